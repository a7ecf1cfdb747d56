import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildHome, buildUser } from '../../../test/factories';
import { socketServer } from '../../../test/fakeSocketServer';
import { mockHardwareBack } from '../../../test/hardwareBack';
import { renderLobby } from '../../../test/missionActions';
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
import { pressButton } from '../../../test/userActions';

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

  test.each([
    ['mission_quota_exceeded', 0],
    ['already_in_call', 1],
  ])('the refusal %s has %i retry buttons', async (code, expectedCount) => {
    await renderQueue();

    await sendServerEvent({ type: 'error', eventType: 'queue', code });

    expect(screen.getByRole('button', { name: 'Back to missions' })).toBeVisible();
    expect(screen.queryAllByRole('button', { name: 'Try again' })).toHaveLength(expectedCount);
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

  test('the main button finishes the call once the partner is ready', async () => {
    await renderLiveCall();

    await sendServerEvent(buildPartnerStatusEvent({ isReadyToFinish: true }));

    expect(screen.getByRole('button', { name: 'Finish the call' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'We’re done' })).toBeNull();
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

  await renderApp({ user: buildUser({ targetLang: 'en' }) });
  await flushUpdates();

  expect(screen).toHavePathname(pathname);
});
