export * from './ledger.ts';
export * from './party.ts';
export * from './repayments.ts';
export * from './shares.ts';
