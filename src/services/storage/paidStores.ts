export const paidStoreDefinitions = {};
