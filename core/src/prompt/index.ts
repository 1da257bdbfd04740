export * from './days.ts';
export * from './vehicle.ts';
