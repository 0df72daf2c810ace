export const accountStoreDefinitions = {};
