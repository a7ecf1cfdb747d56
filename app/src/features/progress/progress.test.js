import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildDay, buildHome, buildUser } from '../../../test/factories';
import { flushUpdates, mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { addDays } from '../../shared/calendar';

const CAN_DO = {
  skillTag: 'order',
  skillName: 'Order food',
  statement: 'I can order a meal',
  evidenceCount: 3,
  transferSuccesses: 2,
  transferTries: 4,
  transferRate: 50,
  requiredSuccesses: 3,
  achievedAt: null,
};

function buildProgress(overrides) {
  const days = Array.from({ length: 30 }, (_, index) =>
    buildDay({ date: addDays('2026-02-01', index) }),
  );
  Object.assign(days[14], { loopsCompleted: 3, successfulReuses: 2, isTargetMet: true });
  Object.assign(days[29], { loopsCompleted: 1 });
  return {
    targetLang: 'ko',
    level: 'A2',
    transferRate: 50,
    achievedCount: 0,
    loopCount: 4,
    days,
    secondsUntilNextDay: 60,
    canDos: [CAN_DO],
    nextSkillTag: 'order',
    mistakes: [],
    ...overrides,
  };
}

function buildEvidence(text, overrides) {
  const entry = { source: 'transfer', title: 'Lunch', score: 85, isPassed: true, isTyped: false };
  return { ...entry, id: text, text, date: '2026-02-15', ...overrides };
}

function openProgress(overrides) {
  mockApi.onGet('/cando').reply(200, buildProgress(overrides));
  return renderApp({ url: '/progress', user: buildUser() });
}

function mockCanDo(pagesByCursor) {
  const detail = { ...CAN_DO, explanation: 'End with 주세요.', practiceSituationId: 'situation-2' };
  mockApi.onGet('/cando/order').reply(200, detail);
  mockApi
    .onGet('/cando/order/evidence')
    .reply(({ params }) => [200, pagesByCursor[params.cursor ?? 'first']]);
}

test('a learner without a loop sees the empty state', async () => {
  await openProgress({ loopCount: 0, canDos: [] });

  expect(screen.getByText('Your progress starts here')).toBeOnTheScreen();
});

test('a can-do shows its evidence count and transfer rate', async () => {
  await openProgress();

  expect(screen.getByText('3 pieces of evidence · 50% reused')).toBeOnTheScreen();
});

test('a long list shows its first can-dos and the next to practise until it is expanded', async () => {
  const canDos = [...'abcdefg'].map((skillTag) => ({ ...CAN_DO, skillTag }));
  await openProgress({ canDos, nextSkillTag: 'g' });
  const collapsedCount = screen.getAllByText(CAN_DO.statement).length;

  await pressButton('Show all 7');

  expect([collapsedCount, screen.getAllByText(CAN_DO.statement).length]).toEqual([5, 7]);
});

test('the chart has a text equivalent', async () => {
  await openProgress();

  expect(screen.getByLabelText(/on 2 of the last 30 days.*Feb 15: 3 of 3 loops/)).toBeOnTheScreen();
});

test('a touch on the chart selects the nearest day', async () => {
  await openProgress();
  const chart = screen.getByLabelText(/last 30 days/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 145 } });

  expect(screen.getByText('3 of 3 loops · 2 reused well')).toBeOnTheScreen();
});

test('a mistake shows its kind, frequency and example', async () => {
  const mistake = {
    errorClass: 'article',
    attemptCount: 4,
    original: 'a egg',
    corrected: 'an egg',
  };

  await openProgress({ mistakes: [mistake] });

  expect(
    screen.getByLabelText('articles, In 4 loops. You said a egg instead of an egg.'),
  ).toBeOnTheScreen();
});

test('a mistake that only lacks a word is not struck through', async () => {
  const mistake = {
    errorClass: 'preposition',
    attemptCount: 2,
    original: 'go school',
    corrected: 'go to school',
  };

  await openProgress({ mistakes: [mistake] });

  expect(screen.getByText('go school')).not.toHaveStyle({ textDecorationLine: 'line-through' });
});

test('at midnight without a connection, the chart moves on by a day', async () => {
  await openProgress();
  mockApi.onGet('/cando').networkError();
  jest.setSystemTime(Date.now() + 120_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await pressButton('Previous day');

  expect(screen.getByText('1 of 3 loops · 0 reused well')).toBeOnTheScreen();
});

test('Progress shows its last data after an offline start', async () => {
  const { services } = await openProgress();
  mockApi.onGet('/cando').networkError();

  await restartApp({ services, url: '/progress' });

  expect(screen.getByLabelText('Reused well: 50%')).toBeOnTheScreen();
  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
});

test('a badge on Home opens the sentences of its can-do', async () => {
  mockApi.onGet('/home').reply(200, buildHome({ canDos: [CAN_DO] }));
  mockCanDo({ first: { items: [buildEvidence('We chose Park Lodge.', { source: 'mission' })] } });
  await renderApp({ user: buildUser() });

  await pressButton('Order food 2/3');
  await flushUpdates();

  expect(screen.getByText('We chose Park Lodge.')).toBeOnTheScreen();
  expect(screen.getByText('Feb 15 · Mission')).toBeOnTheScreen();
});

test('earlier tries load on request', async () => {
  mockCanDo({
    first: { items: [buildEvidence('Newer')], nextCursor: 'second' },
    second: { items: [buildEvidence('Older')], nextCursor: null },
  });
  await renderApp({ url: '/cando/order', user: buildUser() });

  await pressButton('Show earlier tries');

  expect(screen.getAllByText(/^(Newer|Older)$/)).toHaveLength(2);
});

test('"Practise this" starts a loop in the skill', async () => {
  mockCanDo({ first: { items: [] } });
  await renderApp({ url: '/cando/order', user: buildUser() });

  await pressButton('Practise this');

  expect(screen).toHavePathname('/practice/new');
  expect(screen.getSearchParams()).toMatchObject({ situationId: 'situation-2' });
});
