export * from './check-record.ts';
export * from './clock.ts';
export * from './deleted-trip.ts';
export * from './edit.ts';
export * from './merge.ts';
export * from './once.ts';
export * from './push.ts';
export { compareStamps, DELETED, stampOf } from './stamps.ts';
