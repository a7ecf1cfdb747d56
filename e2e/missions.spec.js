const { hasCoturn } = require('./support/environment');
const { expect } = require('./support/fixtures');
const { SITUATION_IDS, advanceToLive, createLoopDriver } = require('./support/loop');
const {
  MATCHING_TIMEOUT_SECONDS,
  MISSION_DURATION_SECONDS,
  SOLVING_STATEMENT,
  startCall,
  test,
} = require('./support/missions');

const RELAY_SKIP_MESSAGE = 'coturn is not installed: turnserver is not on PATH';

const findEntry = (stats, type) => stats.find((entry) => entry.type === type);

async function getReceivedAudio(learner) {
  const entry = findEntry(await learner.getStats(), 'inbound-rtp');
  return { packetCount: entry?.packetsReceived ?? 0, energy: entry?.totalAudioEnergy ?? 0 };
}

async function expectAudioFromPartner(learner) {
  const initial = await getReceivedAudio(learner);
  await expect
    .poll(async () => {
      const { packetCount, energy } = await getReceivedAudio(learner);
      return packetCount > initial.packetCount + 50 && energy > initial.energy + 0.001;
    })
    .toBe(true);
}

async function claimSolved(learner) {
  await learner.selectOption('missions:evidence.claims.yes');
  await learner.pressButton('continue');
}

const relayTitle = 'relay call: two learners hear each other through coturn';
test(
  hasCoturn ? relayTitle : `${relayTitle} (skipped: ${RELAY_SKIP_MESSAGE})`,
  async ({ learner, partner }) => {
    test.skip(!hasCoturn, RELAY_SKIP_MESSAGE);

    await startCall(learner, partner);

    for (const participant of [learner, partner]) {
      await expectAudioFromPartner(participant);
      const stats = await participant.getStats();
      const getById = (id) => stats.find((entry) => entry.id === id);
      const pair = getById(findEntry(stats, 'transport').selectedCandidatePairId);
      expect(getById(pair.localCandidateId).candidateType).toBe('relay');
      expect(getById(pair.remoteCandidateId).candidateType).toMatch(/^(relay|prflx)$/);
      expect(stats.filter((entry) => entry.kind === 'video')).toEqual([]);
    }
  },
);

test('acceptance 8: a learner is never matched with someone they blocked', async ({
  advanceClock,
  learner,
  partner,
}) => {
  await startCall(learner, partner);
  await learner.pressButton('missions:call.report');
  await learner.pressRow('missions:safety.block.title');
  await learner.pressButton('missions:safety.block.submit');
  await expect(learner.getText('missions:safety.block.doneTitle')).toBeVisible();
  await expect(partner.getHeading('missions:aborted.partnerLeft.title')).toBeVisible();
  // Renews the quota. The 30-day exclusion also ends, so only the block keeps the two apart.
  await advanceClock(31 * 24 * 3600);

  for (const participant of [learner, partner]) {
    await participant.openQueue();
    await participant.waitUntilQueued();
  }
  await advanceClock(MATCHING_TIMEOUT_SECONDS);

  for (const participant of [learner, partner]) {
    await expect(participant.page.getByText('No partner now — try later')).toBeVisible();
    expect((await participant.callApi('GET', '/missions/sessions')).items).toHaveLength(1);
  }
});

test('acceptance 9: when the partner leaves, the session is aborted with no evidence', async ({
  learner,
  partner,
}) => {
  await startCall(learner, partner);

  await partner.pressButton('missions:call.leave');
  await partner.pressButton('missions:leave.confirm');

  await expect(learner.page.getByRole('heading', { name: 'Partner left' })).toBeVisible();
  await expect(learner.getHeading('missions:evidence.question')).toBeHidden();
  expect(await learner.getLatestSession()).toMatchObject({ state: 'aborted', evidence: null });
  await learner.page.goto('/missions');
  await expect(learner.page.getByText('1 of 1 left today')).toBeVisible();
  await expect(learner.getText('missions:lobby.evidenceDue.title')).toBeHidden();
});

test('acceptance 10: evidence audio is deleted after evaluation unless it is kept', async ({
  advanceClock,
  callApi,
  learner,
  partner,
  t,
}) => {
  await callApi('POST', '/dev/ai', { transcriptText: SOLVING_STATEMENT });
  const initialFiles = await callApi('GET', '/dev/files');
  await startCall(learner, partner);
  await advanceClock(MISSION_DURATION_SECONDS);
  const getKeepAudio = ({ page }) => page.getByRole('checkbox', { name: 'Keep my audio' });
  for (const participant of [learner, partner]) {
    await claimSolved(participant);
    await createLoopDriver(participant.page, t).recordAnswer();
    await expect(getKeepAudio(participant)).not.toBeChecked();
  }

  await learner.pressButton('missions:evidence.submit');
  await expect(learner.getHeading('missions:result.passed')).toBeVisible();
  expect((await learner.getLatestSession()).evidence).toMatchObject({
    status: 'evaluated',
    audioPath: null,
  });
  expect(await callApi('GET', '/dev/files')).toEqual(initialFiles);

  await getKeepAudio(partner).click();
  await partner.pressButton('missions:evidence.submit');
  await expect(partner.getText('missions:result.audioKept')).toBeVisible();
  expect(await callApi('GET', '/dev/files')).toHaveLength(initialFiles.length + 1);
});

test('acceptance 11: in airplane mode, Missions shows Needs connection', async ({
  context,
  learner,
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Missions, / })).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Missions' }).click();

  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();
  await expect(learner.getButton('missions:lobby.findPartner')).toBeHidden();
  await context.setOffline(false);
  await expect(learner.getButton('missions:lobby.findPartner')).toBeVisible();
});

test('a first mission runs from the ground rules to a scored answer', async ({
  learner,
  page,
  partner,
  t,
}) => {
  await partner.openQueue();
  await page.goto('/missions');
  await learner.pressButton('missions:lobby.findPartner');
  await learner.pressButton('missions:rules.accept');
  await learner.waitUntilConnected();
  await expect(page.getByRole('group', { name: /^Partner, .*, speaking$/ })).toBeVisible();

  await partner.pressButton('missions:call.finish');
  await learner.pressButton('missions:call.finishNow');
  await claimSolved(learner);
  await createLoopDriver(page, t).typeAnswer(SOLVING_STATEMENT);
  await learner.pressButton('missions:evidence.submit');

  await expect(learner.getHeading('missions:result.passed')).toBeVisible();
  await learner.pressButton('missions:result.done');
  await expect(page.getByText('0 of 1 left today')).toBeVisible();
});

test('a muted learner sends silence', async ({ learner, partner }) => {
  await startCall(learner, partner);
  await expectAudioFromPartner(partner);

  await learner.page.getByRole('switch', { name: 'Mute' }).click();

  // The sample speech loops with pauses shorter than 100 packets, which is 2 s.
  let previous = await getReceivedAudio(partner);
  await expect
    .poll(async () => {
      const current = await getReceivedAudio(partner);
      if (current.energy > previous.energy + 1e-6) previous = current;
      return current.packetCount - previous.packetCount;
    })
    .toBeGreaterThan(100);
});

test('either learner can restart the app and carry on with the call', async ({
  learner,
  partner,
}) => {
  await startCall(learner, partner);

  for (const participant of [learner, partner]) {
    await participant.page.goto('/');
    await participant.waitUntilConnected();
    await Promise.all([learner, partner].map(expectAudioFromPartner));
  }

  expect((await learner.getLatestSession()).state).toBe('live');
});

test('lost audio is repaired by an ICE restart', async ({ learner, partner }) => {
  const participants = [learner, partner];
  const getIceUsername = async (participant) =>
    findEntry(await participant.getStats(), 'transport').iceLocalUsernameFragment;
  await startCall(learner, partner);
  const initialUsername = await getIceUsername(learner);

  await Promise.all(participants.map((each) => each.overrideConnectionState('disconnected')));
  await expect(learner.getText('missions:call.reconnectingTitle')).toBeVisible();
  await expect.poll(() => getIceUsername(learner)).not.toBe(initialUsername);
  await Promise.all(participants.map((each) => each.overrideConnectionState(null)));

  await learner.waitUntilConnected();
  await Promise.all(participants.map(expectAudioFromPartner));
});

test('a call survives a short loss of the network', async ({ context, learner, partner }) => {
  await startCall(learner, partner);

  await context.setOffline(true);
  await expect(learner.getText('missions:call.reconnectingTitle')).toBeVisible();
  await context.setOffline(false);

  await learner.waitUntilConnected();
  await partner.waitUntilConnected();
  await Promise.all([learner, partner].map(expectAudioFromPartner));
});

test('a partner who does not come back within 30 s ends the call, and can be reported', async ({
  advanceClock,
  learner,
  partner,
}) => {
  await startCall(learner, partner);
  await partner.page.close();
  await expect(learner.getText('missions:call.partnerReconnectingTitle')).toBeVisible();
  await advanceClock(30);
  await expect(learner.getText('missions:aborted.partnerDropped.message')).toBeVisible();

  await learner.pressButton('missions:safety.open');
  await learner.pressRow('missions:safety.report.title');
  await learner.selectOption('missions:safety.report.reasons.harassment');
  await learner.pressButton('missions:safety.report.submit');
  await learner.pressRow('missions:safety.noRematch.title');

  await expect(learner.getText('missions:safety.noRematch.doneTitle')).toBeVisible();
  expect((await learner.getLatestSession()).partner).toMatchObject({
    isReported: true,
    isRematchDeclined: true,
    isBlocked: false,
  });
});

test('“Try with a learner” completes the loop with a mission', async ({
  advanceClock,
  callApi,
  learner,
  page,
  partner,
  t,
}) => {
  await callApi('POST', '/dev/ai', {});
  const attempt = await advanceToLive(learner, SITUATION_IDS.en, 'Can I have a coffee, please?');
  await partner.page.goto('/missions');
  await partner.pressButton('missions:lobby.findPartner');
  await partner.pressButton('missions:rules.accept');
  await page.goto(`/practice/${attempt.id}`);

  await learner.pressButton('practice:live.tryWithLearner');
  await learner.pressButton('missions:rules.accept');
  await learner.waitUntilConnected();
  await advanceClock(MISSION_DURATION_SECONDS);
  await claimSolved(learner);
  await createLoopDriver(page, t).typeAnswer('We chose the lemon cake because it has no nuts.');
  await learner.pressButton('missions:evidence.submit');
  await learner.pressButton('missions:backToLoop');

  await expect(learner.getHeading('practice:missionResult.title')).toBeVisible();
  expect((await learner.callApi('GET', '/home')).today.loopsCompleted).toBe(1);
});
