import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeCallDevice } from '../../../test/fakeCallDevice';
import { buildReviewItem } from '../../../test/fakeReviewServer';
import { socketServer } from '../../../test/fakeSocketServer';
import { renderLobby } from '../../../test/missionActions';
import { SESSION_ID } from '../../../test/missionFactories';
import { flushUpdates, mockApi } from '../../../test/renderApp';
import { renderReview } from '../../../test/reviewActions';
import { pressButton, waitForCooldown } from '../../../test/userActions';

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
    [{ unavailableReason: 'mission_quota_exceeded' }, /The next one opens Mar \d+\D+\d\d:\d\d\.$/],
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

    await pressButton('Leave call');
    expect(screen.getByText('Leave the call?')).toBeOnTheScreen();
    await waitForCooldown();
    fireEvent.press(screen.getAllByRole('button', { name: 'Leave call' }).at(-1));
    await flushUpdates();

    expect(socketServer.receivedEvents).toEqual([{ type: 'leave', sessionId: SESSION_ID }]);
  });
});
