export * from './find-places.ts';
export { indexNames, type NameIndex } from './name-index.ts';
export * from './nearest-town.ts';
export * from './place-grid.ts';
export * from './prominence.ts';
export * from './search.ts';
export * from './spelling.ts';
export { BRAZILIAN_STATES, COUNTRY_NAMES } from './territories.ts';
export { FILLERS, GENERICS } from './vocabulary.ts';
