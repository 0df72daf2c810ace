export * from './coordinates';
export * from './lookup';
export * from './types';
