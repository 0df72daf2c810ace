export * from './coordinates';
export * from './lookup';
export * from './plane';
export * from './polygon';
export * from './routingLookup';
export * from './types';
