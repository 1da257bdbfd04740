export { exportTrip } from './export-trip';
export { ImportScreen, startImport } from './screens/ImportScreen';
export { TrackLengthNotice } from './screens/TrackLengthNotice';
