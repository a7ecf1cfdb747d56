export { ReminderRow } from './components/ReminderRow';
export { reminderSlice } from './reminderSlice';
export { useReminderSync } from './useReminderSync';
