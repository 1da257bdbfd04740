export { BorderPapers } from './screens/BorderPapers';
export { ChecklistItemScreen } from './screens/ChecklistItemScreen';
export { VehicleSegment } from './screens/VehicleSegment';
