export * from './readiness.ts';
export * from './suggestions.ts';
