/** `reminders` is what is scheduled, or null. A test sets `permission` to the learner's answer. */
export function createFakeReminderScheduler() {
  const scheduler = {
    permission: 'granted',
    reminders: null,
    getPermission: async () => scheduler.permission,
    requestPermission: async () => scheduler.permission,
    cancelReminders: async () => (scheduler.reminders = null),
    scheduleReminders: async (reminders) => (scheduler.reminders = reminders),
  };
  return scheduler;
}
