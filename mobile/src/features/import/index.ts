export { saveImport } from './actions';
export { exportTrip } from './export-trip';
export { attachImportedLines } from './job';
export { usePickedRouteFile } from './store';
export { ImportForm } from './screens/ImportForm';
export { ImportScreen, startImport } from './screens/ImportScreen';
export { TrackLengthNotice } from './screens/TrackLengthNotice';
export { UnreadFile } from './screens/UnreadFile';
