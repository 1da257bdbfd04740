export * from './account.ts';
export * from './errors.ts';
export * from './health.ts';
export * from './map.ts';
export * from './places.ts';
export * from './routes.ts';
