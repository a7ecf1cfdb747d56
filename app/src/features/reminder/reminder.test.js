import dayjs from 'dayjs';
import { act, screen } from 'expo-router/testing-library';

import { buildDay, buildHome, buildUser } from '../../../test/factories';
import { flushUpdates, mockApi, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { api } from '../../shared/api';
import { uiLangSelected } from '../../shared/session';
import { signedOut } from '../../shared/store';
import { listReminderDates } from './listReminderDates';

const REMINDER = { hour: 19, minute: 0, targetMetDate: null };
const NOON = new Date('2027-03-10T12:00');

const formatTime = (date) => dayjs(date).format('MM-DD HH:mm');

async function enableReminder(permission = 'granted') {
  const { services, store } = await renderApp({ url: '/settings', user: buildUser() });
  jest.setSystemTime(NOON);
  services.reminderScheduler.permission = permission;
  await pressButton(/Daily reminder/);
  await pressButton('Turn on reminder');
  return { services, store, scheduler: services.reminderScheduler };
}

test('a time that has passed today starts tomorrow', () => {
  const [firstDate] = listReminderDates({ ...REMINDER, hour: 8 }, NOON);

  expect(formatTime(firstDate)).toBe('03-11 08:00');
});

test('the reminder is scheduled for 60 days at the chosen time', async () => {
  const { scheduler } = await enableReminder();

  const times = scheduler.reminders.dates.map(formatTime);
  expect([times[0], times.at(-1), times.length]).toEqual(['03-10 19:00', '05-08 19:00', 60]);
});

test('reaching the target skips today and keeps the following days', async () => {
  const { scheduler, store } = await enableReminder();
  const today = buildDay({ date: '2027-03-10', loopsCompleted: 3, isTargetMet: true });
  mockApi.onGet('/home').reply(200, buildHome({ today }));

  act(() => void store.dispatch(api.endpoints.getHome.initiate(undefined, { forceRefetch: true })));
  await flushUpdates();

  expect(scheduler.reminders.dates.slice(0, 2).map(formatTime)).toEqual([
    '03-11 19:00',
    '03-12 19:00',
  ]);
});

test('the text follows the interface language', async () => {
  const { scheduler, store } = await enableReminder();

  act(() => void store.dispatch(uiLangSelected('ko')));
  await flushUpdates();

  expect(scheduler.reminders.title).toBe('말해 볼 시간이에요');
});

test('a denied permission schedules nothing and offers the system settings', async () => {
  const { scheduler, services } = await enableReminder('denied');

  await pressButton('Open settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(services.openSystemSettings).toHaveBeenCalled();
  expect(scheduler.reminders).toBeNull();
});

test('turning the reminder off cancels it', async () => {
  const { scheduler } = await enableReminder();
  await pressButton(/Daily reminder, 7:00/);

  await pressButton('Turn off reminder');

  expect(scheduler.reminders).toBeNull();
});

test('signing out cancels the reminder', async () => {
  const { scheduler, store } = await enableReminder();

  act(() => void store.dispatch(signedOut()));
  await flushUpdates();

  expect(scheduler.reminders).toBeNull();
});
