const PERMISSION_KEY = 'reminderPermission';
const REMINDERS_KEY = 'scheduledReminders';

/** Shows no notification. The schedule and the permission are in localStorage, for tests. */
export const previewReminderScheduler = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'granted',
  requestPermission: () => previewReminderScheduler.getPermission(),
  cancelReminders: async () => localStorage.removeItem(REMINDERS_KEY),
  scheduleReminders: async (reminders) =>
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders)),
};
