export * from './checklist-item.ts';
export * from './expense.ts';
export * from './kinds.ts';
export * from './lodging.ts';
export * from './ordering.ts';
export * from './stop.ts';
export * from './trip.ts';
export * from './values.ts';
