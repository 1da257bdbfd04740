export { describePath, LEG_RULES_VERSION } from './describe-path.ts';
export { windingFactor } from './driving-time.ts';
export { labelWays } from './label-ways.ts';
export { byKm, roundKm } from './path.ts';
export type { Booth, CountryRun, Edge, KmRange, Path } from './path.ts';
export { readStoredLeg, writeStoredLeg } from './stored-leg.ts';
export { ACCESS, ANY_ONWARD, reversedAccess } from './cells/contents.ts';
export type { CellCountries, CellEdge, Junction, RoadKind, SavedPlace } from './cells/contents.ts';
export {
  cellAt,
  cellBox,
  cellsIn,
  cellsNear,
  SAVED_WITHIN_KM,
  SIDE_STEPS,
  type CellId,
} from './cells/grid.ts';
export { withBendsFilled } from './cells/hull.ts';
export type { RoadLine } from './cells/read-roads.ts';
export { cellFault, sealCell, type CellFault } from './cells/sections.ts';
export { writeCell } from './cells/write-cell.ts';
export { costOptions } from './costs.ts';
export { findRoad } from './find-road.ts';
export { findOpenRoad } from './open-road.ts';
export { PlaceFinder } from './place-finder.ts';
export { fromEndToEnd, thinReadings } from './profile.ts';
export {
  asCourse,
  offRoadKmOf,
  standingStill,
  staysPut,
  turningPoints,
  VIA_REACH_KM,
  WIDE_SEARCH_KM,
} from './road.ts';
export type { FoundRoad, LegQuestion, Pin, RoadSearch } from './road.ts';
export { SavedRoads } from './router/saved-roads.ts';
export { Weights } from './router/weights.ts';
export { simplify } from './simplify.ts';
export { withLeastGravel } from './least-gravel.ts';
