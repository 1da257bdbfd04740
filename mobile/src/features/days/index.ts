export { dayRows, type DayRow } from './day-rows';
export { DayList } from './screens/DayList';
export { DayScreen } from './screens/DayScreen';
export { NightScreen } from './screens/NightScreen';
export { showDay } from './screens/show-day';
export { TownLinks } from './screens/TownLinks';
export { spareWords } from './words';
