export { addDayEnd, addDays, listDays, useElapsedDays } from './days';
export { DATE_FORMAT, subscribeToAppState, useDeviceDate, useDeviceTimeZone } from './device';
