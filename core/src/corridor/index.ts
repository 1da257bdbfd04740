export type { CorridorBox } from './box.ts';
export { corridorBoxes, type Corridor } from './corridor-boxes.ts';
export { lineCoverage } from './coverage.ts';
export { SavedTiles } from './saved-tiles.ts';
export { tripCorridors } from './trip-corridors.ts';
