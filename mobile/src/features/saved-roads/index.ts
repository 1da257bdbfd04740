export { attachSavedRoads, readerOfCells, saveCells, setCellsInUse } from './job';
export { UnreadableCell } from './api';
export { deleteOtherBuilds, deleteOtherCells } from './queries';
export { useSavedRoads } from './store';
