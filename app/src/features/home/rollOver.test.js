import { getCalendars } from 'expo-localization';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildDay, buildHome, buildUser } from '../../../test/factories';
import { flushUpdates, mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { rollOverHome } from './rollOverHome';

function buildMondayHome(overrides) {
  const monday = buildDay({ loopsCompleted: 2 });
  return buildHome({ today: monday, week: buildHome().week.with(0, monday), ...overrides });
}

test('a later day of the same week keeps the earlier days', () => {
  const { today, week } = rollOverHome(buildMondayHome(), 2);

  expect(today).toMatchObject({ date: '2026-03-04', loopsCompleted: 0 });
  expect(week[0].loopsCompleted).toBe(2);
});

test('a day of the next week starts an empty week on Monday', () => {
  const { today, week } = rollOverHome(buildMondayHome(), 8);

  expect(today.date).toBe('2026-03-10');
  expect(week[0]).toMatchObject({ date: '2026-03-09', loopsCompleted: 0 });
});

test('an open Home is refetched at local midnight', async () => {
  mockApi.onGet('/home').reply(200, buildMondayHome({ secondsUntilNextDay: 5 }));
  await renderApp({ user: buildUser() });
  mockApi.onGet('/home').reply(200, buildHome({ today: buildDay({ loopsCompleted: 1 }) }));

  await act(() => jest.advanceTimersByTimeAsync(6000));
  await flushUpdates();

  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('a stored Home from yesterday shows no loops today', async () => {
  mockApi.onGet('/home').reply(200, buildMondayHome({ secondsUntilNextDay: 60 }));
  const { services } = await renderApp({ user: buildUser() });
  mockApi.onGet('/home').networkError();
  await restartApp({ services });

  jest.setSystemTime(Date.now() + 61_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('0/3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday: 2 of 3')).toBeOnTheScreen();
});

describe('after the device changes its time zone', () => {
  afterEach(() => getCalendars.mockReturnValue([{ timeZone: 'Asia/Seoul' }]));

  test('the return to the foreground sends the new one', async () => {
    const timeZone = 'America/Los_Angeles';
    mockApi.onGet('/me').reply(200, buildUser());
    mockApi.onPatch('/me').reply(200, buildUser({ timeZone }));
    AppState.addEventListener.mockClear();
    await renderApp({ user: buildUser() });
    getCalendars.mockReturnValue([{ timeZone }]);

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushUpdates();

    expect(JSON.parse(mockApi.history.patch[0].data)).toMatchObject({ timeZone });
  });
});
