export * from './name-index.ts';
export * from './prominence.ts';
export { foldName, foldWords, soundOf } from './spelling.ts';
export * from './territories.ts';
