export type * from './api-schemas';
export * from './payloads';
export * from './rows';
export * from './text';
