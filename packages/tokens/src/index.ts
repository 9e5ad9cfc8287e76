export * from './backgrounds';
export * from './charts';
export * from './colors';
export * from './metrics';
export * from './postcard';
export * from './sign-in-colors';
export * from './typography';
export * from './weather-colors';
