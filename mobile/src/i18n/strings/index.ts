export * from './common';
export * from './failures';
export * from './problems';
export * from './sign-in';
export * from './trips';
export * from './paywall';
