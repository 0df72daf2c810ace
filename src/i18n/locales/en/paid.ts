export const paid = {} as const;
