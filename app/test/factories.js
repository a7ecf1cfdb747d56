export function buildUser(overrides) {
  return {
    id: 'user-1',
    email: 'mina@example.com',
    birthYear: 1990,
    uiLang: 'en',
    timeZone: 'Asia/Seoul',
    targetLang: 'ko',
    goal: 'travel',
    dailyTarget: 3,
    level: 'A1',
    tier: 'free',
    premiumUntil: null,
    suspendedUntil: null,
    createdAt: '2026-03-02T00:00:00Z',
    ...overrides,
  };
}

/** A user who has not started onboarding. */
export function buildNewUser() {
  return buildUser({ targetLang: null, goal: null, dailyTarget: null, level: null });
}

export function buildSituation(overrides) {
  return {
    id: 'situation-1',
    lang: 'ko',
    goal: 'travel',
    level: 'A1',
    title: '기차표 사기',
    icon: 'train',
    skillTag: 'request',
    skillName: 'Ask for something',
    transferOfId: null,
    ...overrides,
  };
}

export function buildDay(overrides) {
  return {
    date: '2026-03-02',
    loopsCompleted: 0,
    successfulReuses: 0,
    dailyTarget: 3,
    isTargetMet: false,
    ...overrides,
  };
}

export function buildHome(overrides) {
  return {
    targetLang: 'ko',
    goal: 'travel',
    level: 'A1',
    tier: 'free',
    today: buildDay(),
    secondsUntilNextDay: 12 * 3600,
    week: [2, 3, 4, 5, 6, 7, 8].map((day) => buildDay({ date: `2026-03-0${day}` })),
    recommendation: { reason: 'unseen', situation: buildSituation(), attemptId: null },
    newLoop: null,
    alternatives: [],
    drafts: [],
    queuedLives: [],
    dueReviewCount: 0,
    canDos: [],
    ...overrides,
  };
}
