export * from './check-record.ts';
export * from './merge.ts';
