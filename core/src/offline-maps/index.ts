export type { CorridorBox } from './box.ts';
export * from './cells.ts';
export { corridorBoxes } from './corridor-boxes.ts';
export { lineCoverage } from './coverage.ts';
export { queuedRegion } from './queue.ts';
export { RECIPE } from './recipe.ts';
export {
  boxesOf,
  changeBoxes,
  envelopeOf,
  isUnderWay,
  savedBoxesOf,
  savedShare,
  tilesIn,
  type MapRegion,
  type RegionBox,
  type RegionReason,
} from './region.ts';
export * from './room.ts';
export { SavedTiles } from './saved-tiles.ts';
export { tripCorridors } from './trip-corridors.ts';
export * from './trip-maps.ts';
export * from './update.ts';
