export * from './lists.ts';
export * from './steps.ts';
