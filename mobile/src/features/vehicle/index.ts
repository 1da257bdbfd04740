export { ChecklistItemScreen } from './screens/ChecklistItemScreen';
export { VehicleSegment } from './screens/VehicleSegment';
