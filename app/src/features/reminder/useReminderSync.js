import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDeviceDate, useDeviceTimeZone } from '../../shared/calendar';
import { useToast } from '../../shared/components';
import { useServices } from '../../shared/services';
import { useCurrentUser } from '../../shared/session';
import { listReminderDates } from './listReminderDates';
import { selectReminder } from './reminderSlice';
import { useReminderPermission } from './useReminderPermission';

/** Keeps the device's scheduled notifications equal to the reminder of the signed-in learner. */
export function useReminderSync() {
  const { t } = useTranslation('reminder');
  const showToast = useToast();
  const { reminderScheduler } = useServices();
  const reminder = useSelector(selectReminder);
  const isActive = useCurrentUser() !== null && reminder.isEnabled;
  const [permission] = useReminderPermission(isActive);
  const date = useDeviceDate();
  const timeZone = useDeviceTimeZone();
  const lastUpdateRef = useRef(Promise.resolve());

  useEffect(() => {
    let isSuperseded = false;

    async function replaceReminders() {
      if (isSuperseded) return;
      await reminderScheduler.cancelReminders();
      if (!isActive || permission === 'denied') return;
      await reminderScheduler.scheduleReminders({
        dates: listReminderDates(reminder, new Date()),
        title: t('notification.title'),
        body: t('notification.body'),
        channelName: t('title'),
      });
    }

    // Updates run in turn, so that a cancellation never overtakes an earlier schedule.
    lastUpdateRef.current = lastUpdateRef.current
      .then(replaceReminders)
      .catch(() => showToast(t('failed'), { isError: true }));
    return () => {
      isSuperseded = true;
    };
  }, [date, isActive, permission, reminder, reminderScheduler, showToast, t, timeZone]);
}
