export * from './common';
export * from './failures';
export * from './problems';
export * from './route-words';
