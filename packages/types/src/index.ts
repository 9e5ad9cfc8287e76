export * from './payloads';
export * from './rows';
export * from './text';
