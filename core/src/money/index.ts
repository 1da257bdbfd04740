export * from './currencies.ts';
export * from './decimal.ts';
export * from './format.ts';
export * from './likely.ts';
export * from './rates.ts';
export * from './read-number.ts';
