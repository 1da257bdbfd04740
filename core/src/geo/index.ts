export * from './bbox.ts';
export * from './distance.ts';
export { isMapLink, type Spot } from './map-link.ts';
export * from './measured-line.ts';
export * from './nearness.ts';
export * from './once-each.ts';
export * from './polyline.ts';
export * from './tiles.ts';
export * from './typed-coordinates.ts';
