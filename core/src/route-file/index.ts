export type * from './imported-route.ts';
export { withoutMarkup } from './notes.ts';
export * from './read-route-file.ts';
export { explainRefusal, MAX_IMPORTED_LODGINGS, MAX_ROUTE_FILE_BYTES } from './refusal.ts';
export * from './track-length.ts';
export { cleanName, cleanText } from './values.ts';
export * from './write-gpx.ts';
