export const SESSION_ID = 'session-1';

/** Returns the ISO time that is `seconds` from now. */
export const getTimeAfter = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

function buildMission(overrides) {
  return {
    id: 'en-a1-hotel',
    title: 'Choose a hotel',
    icon: 'bed',
    goal: 'travel',
    level: 'A1',
    skillTag: 'en-a1-ask-for-information',
    skillName: 'Ask for information',
    sharedGoal: 'Find one hotel that fits both of you.',
    sharedGoalTranslation: '두 사람 모두에게 맞는 호텔 하나를 찾으세요.',
    durationSec: 480,
    ...overrides,
  };
}

export function buildLobby(overrides) {
  return {
    missions: [buildMission({ isRecommended: true })],
    unavailableReason: null,
    quota: { tier: 'free', limit: 1, remaining: 1, resetsAt: '2026-03-03T15:00:00Z' },
    suspension: null,
    hasAcceptedGroundRules: true,
    activeSessionId: null,
    evidenceDueSessionId: null,
    ...overrides,
  };
}

function buildSession(overrides) {
  return {
    id: SESSION_ID,
    state: 'matching',
    mission: buildMission(),
    options: ['Harbour Inn', 'Park Lodge'],
    role: {
      roleKey: 'planner',
      name: 'The planner',
      privateInfo: ['You can pay $140 a night.'],
      usefulPhrases: ['How much is it?'],
    },
    alias: 'Calm Otter',
    partner: {
      alias: 'Brave Heron',
      level: 'A2',
      roleName: 'The finder',
      isBlocked: false,
      isRematchDeclined: false,
      isReported: false,
    },
    attemptId: null,
    endsAt: null,
    endReason: null,
    evidence: null,
    ...overrides,
  };
}

/** A session that ran to its end, with `evidence` or without any yet. */
export const buildEndedSession = (evidence = null) =>
  buildSession({ state: 'ended', endReason: 'timeUp', evidence });

export function buildEvidence(overrides) {
  return {
    id: 'evidence-1',
    status: 'evaluated',
    text: 'We chose Park Lodge because it is cheap.',
    audioPath: null,
    keepAudio: false,
    solvedClaim: true,
    result: {
      evalScore: 85,
      isPassed: true,
      verdict: 'solved',
      evalNote: 'You found the answer and explained why it fits.',
      corrections: [],
      solution: {
        option: 'Park Lodge',
        explanation: 'Its desk is open until midnight.',
        partnerInfo: ['Park Lodge is $130.'],
      },
      isLoopCompleted: false,
      targetDay: null,
    },
    ...overrides,
  };
}

export const buildQueuedEvent = () => ({
  type: 'queued',
  expiresAt: getTimeAfter(120),
  serverTime: getTimeAfter(0),
});

export function buildMatchedEvent(overrides) {
  return {
    type: 'matched',
    session: buildSession(),
    rtcConfiguration: { iceServers: [], iceTransportPolicy: 'relay' },
    isOfferer: true,
    serverTime: getTimeAfter(0),
    ...overrides,
  };
}

export const buildLiveEvent = () => ({
  type: 'live',
  sessionId: SESSION_ID,
  endsAt: getTimeAfter(480),
  serverTime: getTimeAfter(0),
});

export function buildPartnerStatusEvent(overrides) {
  return {
    type: 'partnerStatus',
    sessionId: SESSION_ID,
    isOnline: true,
    reconnectDeadline: null,
    isReadyToFinish: false,
    ...overrides,
  };
}
