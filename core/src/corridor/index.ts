export type { CorridorBox } from './box.ts';
export { corridorBoxes, type Corridor, type CorridorOptions } from './corridor-boxes.ts';
export { lineCoverage, type CoverageRange } from './coverage.ts';
export { SavedTiles } from './saved-tiles.ts';
export { tripCorridors } from './trip-corridors.ts';
