export { exportCsv, shareDays } from './actions';
