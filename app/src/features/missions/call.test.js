import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildHome, buildUser } from '../../../test/factories';
import { createFakeCallDevice } from '../../../test/fakeCallDevice';
import { buildReviewItem } from '../../../test/fakeReviewServer';
import { socketServer } from '../../../test/fakeSocketServer';
import { mockHardwareBack } from '../../../test/hardwareBack';
import {
  SESSION_ID,
  buildEndedSession,
  buildLiveEvent,
  buildLobby,
  buildMatchedEvent,
  buildPartnerStatusEvent,
  buildQueuedEvent,
  getTimeAfter,
} from '../../../test/missionFactories';
import { flushUpdates, mockApi, renderApp } from '../../../test/renderApp';
import { renderReview } from '../../../test/reviewActions';
import { pressButton } from '../../../test/userActions';

const user = buildUser({ targetLang: 'en' });
const TIME_UP_EVENT = {
  type: 'ended',
  sessionId: SESSION_ID,
  reason: 'timeUp',
  isEvidenceDue: true,
};

async function sendServerEvent(event) {
  act(() => socketServer.sendEvent(event));
  await flushUpdates();
}

function renderLobby(lobby, services) {
  mockApi.onGet('/missions').reply(200, buildLobby(lobby));
  mockApi.onGet('/missions/sessions').reply(200, { items: [], nextCursor: null });
  return renderApp({ url: '/missions', user, services });
}

async function renderQueue() {
  const app = await renderLobby();
  await pressButton('Find partner');
  await flushUpdates();
  await sendServerEvent(buildQueuedEvent());
  return app;
}

async function renderLiveCall() {
  const { services } = await renderQueue();
  await sendServerEvent(buildMatchedEvent());
  act(() => services.callDevice.connections[0].setConnectionState('connected'));
  await sendServerEvent(buildLiveEvent());
  return services.callDevice;
}

describe('the lobby', () => {
  test('without a connection, leads to the phrases that are due', async () => {
    mockApi.onGet('/missions').networkError();
    await renderReview([buildReviewItem(1), buildReviewItem(2)], '/missions');
    expect(screen.getByText('Needs connection')).toBeVisible();

    await pressButton('Review 2 phrases');

    expect(screen).toHavePathname('/review');
  });

  test.each([
    [{ unavailableReason: 'missions_english_only' }, /Missions are in English only/],
    [{ unavailableReason: 'mission_quota_exceeded' }, /The next one opens Mar \d/],
    [
      { unavailableReason: 'account_suspended', suspension: { until: '2026-04-15T12:00:00Z' } },
      /suspended your missions until Apr 1\d/,
    ],
    [{ unavailableReason: 'account_suspended', suspension: { until: null } }, /permanently/],
  ])('explains %j and offers no search', async (lobby, expectedText) => {
    await renderLobby(lobby);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Find partner' })).toBeNull();
  });

  test('says so when the build has no call module', async () => {
    await renderLobby({}, { callDevice: { ...createFakeCallDevice(), isAvailable: () => false } });

    expect(screen.getByText('This version can’t make calls')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Find partner' })).toBeNull();
  });

  test('queues for the chosen mission', async () => {
    await renderLobby();

    await pressButton(/^Choose a hotel/);
    await pressButton('Start this mission');
    await flushUpdates();

    expect(socketServer.receivedEvents).toEqual([{ type: 'queue', missionId: 'en-a1-hotel' }]);
  });

  test('shows the ground rules before the first search', async () => {
    await renderLobby({ hasAcceptedGroundRules: false });

    await pressButton('Find partner');

    expect(screen.getByText('Ground rules')).toBeVisible();
    expect(socketServer.sockets).toEqual([]);
  });

  test('ends a call that is open on another device', async () => {
    await renderLobby({ activeSessionId: SESSION_ID });

    await pressButton('End call');
    await pressButton('Leave call');

    expect(socketServer.receivedEvents).toEqual([{ type: 'leave', sessionId: SESSION_ID }]);
  });
});

describe('matching', () => {
  test('shows the elapsed time', async () => {
    await renderQueue();

    await act(() => jest.advanceTimersByTimeAsync(12_500));

    expect(screen.getByRole('timer')).toHaveTextContent('0:12 / 2:00');
  });

  test('Cancel leaves the queue and closes the microphone', async () => {
    const { services } = await renderQueue();

    await pressButton('Cancel');

    expect(socketServer.receivedEvents.at(-1)).toEqual({ type: 'cancelQueue' });
    expect(services.callDevice.closeMicrophone).toHaveBeenCalled();
    expect(screen).toHavePathname('/missions');
  });

  test('does not queue when the app left the foreground before the search began', async () => {
    const { services } = await renderLobby();
    const previousState = AppState.currentState;
    AppState.currentState = 'background';

    await pressButton('Find partner');
    await flushUpdates();
    AppState.currentState = previousState;

    expect(socketServer.receivedEvents).toEqual([]);
    expect(services.callDevice.closeMicrophone).toHaveBeenCalled();
    expect(screen.getByText('Search paused')).toBeVisible();
  });

  test('queues again after a timeout', async () => {
    await renderQueue();
    await sendServerEvent({ type: 'queueEnded', reason: 'timeout' });

    await pressButton('Try again');
    await flushUpdates();

    expect(socketServer.receivedEvents).toEqual([{ type: 'queue' }, { type: 'queue' }]);
  });
});

describe('the call', () => {
  test('counts down on the server’s clock', async () => {
    await renderLiveCall();

    socketServer.clockOffsetMs = 60_000;
    await act(() => jest.advanceTimersByTimeAsync(10_500));

    expect(screen.getByRole('timer')).toHaveTextContent('6:50');
  });

  test('the reconnect countdown starts at 30 s although the clock estimate lags', async () => {
    await renderLiveCall();

    await sendServerEvent(
      buildPartnerStatusEvent({ isOnline: false, reconnectDeadline: getTimeAfter(30.8) }),
    );

    expect(screen.getByText('We’ll keep trying for 30 s.')).toBeVisible();
  });

  test('Mute disables the microphone and Speaker changes the route', async () => {
    const callDevice = await renderLiveCall();

    fireEvent.press(screen.getByRole('switch', { name: 'Mute' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

    expect(callDevice.track.enabled).toBe(false);
    expect(callDevice.setSpeakerOn).toHaveBeenCalledWith(false);
  });

  test('Leave asks first', async () => {
    await renderLiveCall();

    await pressButton('Leave');
    expect(socketServer.receivedEvents).not.toContainEqual({
      type: 'leave',
      sessionId: SESSION_ID,
    });
    await pressButton('Leave call');

    expect(socketServer.receivedEvents.at(-1)).toEqual({ type: 'leave', sessionId: SESSION_ID });
    expect(screen.getByText('You left the call')).toBeVisible();
  });

  test('Android’s back button asks before leaving', async () => {
    const pressHardwareBack = mockHardwareBack();
    await renderLiveCall();

    pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Leave call' })).toBeOnTheScreen();
  });

  test('a revoked session signs out and closes the microphone', async () => {
    const callDevice = await renderLiveCall();

    act(() => socketServer.closeSocket(4401));
    await flushUpdates();

    expect(screen).toHavePathname('/welcome');
    expect(callDevice.closeMicrophone).toHaveBeenCalled();
  });

  test('Block ends the audio even when its request fails, and can be repeated', async () => {
    mockApi.onPost('/blocks').networkErrorOnce().onPost('/blocks').reply(204, '');
    const callDevice = await renderLiveCall();
    await pressButton('Report');
    await pressButton(/^Block,/);

    await pressButton('Block partner');
    expect(callDevice.connections[0].close).toHaveBeenCalled();
    await pressButton('Block partner');

    expect(screen.getByText('Blocked')).toBeOnTheScreen();
  });

  test('a report that is being written outlasts the end of the call', async () => {
    mockApi.onPost('/reports').reply(204, '');
    mockApi.onGet(`/missions/sessions/${SESSION_ID}`).reply(200, buildEndedSession());
    await renderLiveCall();
    await pressButton('Report');
    await pressButton(/^Report,/);
    fireEvent.press(screen.getByRole('radio', { name: 'Seems to be under 18' }));
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Said they were 15.');

    await sendServerEvent(TIME_UP_EVENT);
    await pressButton('Send report');
    await pressButton('Close');
    await flushUpdates();

    expect(JSON.parse(mockApi.history.post[0].data)).toEqual({
      sessionId: SESSION_ID,
      reason: 'minor',
      note: 'Said they were 15.',
    });
    expect(screen.getByText('Did you solve it?')).toBeVisible();
  });

  test('a note in a closed report is still there after the call', async () => {
    mockApi.onGet(`/missions/sessions/${SESSION_ID}`).reply(200, buildEndedSession());
    await renderLiveCall();
    await pressButton('Report');
    await pressButton(/^Report,/);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Said they were 15.');
    await pressButton('Close');

    await sendServerEvent(TIME_UP_EVENT);
    await flushUpdates();
    await pressButton('Report or block');
    await pressButton(/^Report,/);

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Said they were 15.');
  });
});

test.each([
  [SESSION_ID, '/mission/call'],
  [null, '/'],
])('after a kill during a call, activeSessionId %s opens %s', async (activeSessionId, pathname) => {
  const storedState = {
    activeSessionId: JSON.stringify(SESSION_ID),
    celebratedSessionId: 'null',
    evidenceDrafts: '{}',
    _persist: '{"version":1}',
  };
  await AsyncStorage.setItem('persist:missions', JSON.stringify(storedState));
  mockApi.onGet('/home').reply(200, buildHome());
  mockApi.onGet('/missions').reply(200, buildLobby({ activeSessionId }));

  await renderApp({ user });
  await flushUpdates();

  expect(screen).toHavePathname(pathname);
});
