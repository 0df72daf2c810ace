/** Returns the fields of `values` that `baseline` lacks or holds with another value. */
export function getChangedFields<Values extends object>(
  values: Values,
  baseline: Partial<Values>,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== baseline[field as keyof Values],
    ),
  ) as Partial<Values>;
}
