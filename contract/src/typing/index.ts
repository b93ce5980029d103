export * from './days';
export * from './holidays';
export * from './numbers';
export * from './phone';
export * from './postcode';
