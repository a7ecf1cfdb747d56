import { buildDay, buildSituation } from './factories';

export function buildFeedbackItem(overrides) {
  return {
    id: 'item-1',
    category: 'form',
    errorClass: 'article',
    span: { startIndex: 7, endIndex: 14 },
    original: 'a apple',
    corrected: 'an apple',
    alternative: 'Could I have an apple?',
    reason: 'Use “an” before a vowel sound.',
    confidence: 0.95,
    confirmed: true,
    isSaved: false,
    willAutoSave: true,
    isReported: false,
    ...overrides,
  };
}

export function buildScore(overrides) {
  return {
    total: 90,
    isPassed: true,
    objectives: { points: 50, maxPoints: 50 },
    skill: { points: 25, maxPoints: 25 },
    accuracy: { points: 15, maxPoints: 25 },
    capReason: null,
    ...overrides,
  };
}

export function buildAnswer(overrides) {
  return {
    id: 'answer-1',
    transcript: 'I want a apple.',
    isTyped: false,
    items: [buildFeedbackItem()],
    checkedErrorClasses: ['article', 'tense'],
    alternative: 'One apple, please.',
    objectives: [{ label: 'Ask for fruit', isMet: true }],
    score: buildScore(),
    ...overrides,
  };
}

function buildPrompt(overrides) {
  return buildSituation({
    lang: 'en',
    title: 'At the market',
    promptText: 'Buy some fruit.',
    partner: 'Seller',
    openingLine: 'What would you like?',
    ...overrides,
  });
}

const GUIDE = {
  translation: { title: '시장에서', promptText: '과일을 사세요.', openingLine: '뭐 드릴까요?' },
  objectiveLabels: ['Ask for fruit'],
  modelAnswers: [
    { id: 'say-0', text: 'Two pears, please.', translation: '배 두 개 주세요.', isSaved: false },
  ],
  skill: {
    name: 'Ask for things',
    statement: 'I can ask',
    explanation: 'Add please.',
    examples: [],
  },
};

export function buildLive(overrides) {
  const situation = buildPrompt({ id: 'transfer-1', promptText: 'Ask for a towel.' });
  return { situation, misheardTranscript: null, result: null, ...overrides };
}

export function buildLiveResult(overrides) {
  return {
    answer: buildAnswer({ items: [] }),
    guide: GUIDE,
    canDo: {
      statement: 'I can ask',
      transferSuccesses: 1,
      transferTries: 1,
      requiredSuccesses: 3,
      achievedAt: null,
    },
    isCanDoJustAchieved: false,
    day: buildDay({ loopsCompleted: 1 }),
    isDailyTargetJustMet: false,
    retrySituationId: null,
    ...overrides,
  };
}

/** An attempt with the results of every step before `step`. */
export function buildAttempt(step, overrides) {
  const stepIndex = ['say', 'think', 'rebuild', 'live', 'done'].indexOf(step);
  const rebuild = {
    answer: buildAnswer({ transcript: 'I want an apple.', items: [] }),
    firstScore: 58,
    changedSpans: [{ startIndex: 7, endIndex: 9 }],
    points: [{ confirmed: true, isFixed: true }],
  };
  return {
    id: 'attempt-1',
    kind: 'loop',
    step,
    situation: buildPrompt(),
    think: stepIndex >= 1 ? { answer: buildAnswer(), guide: GUIDE } : null,
    rebuild: stepIndex >= 2 ? rebuild : null,
    live: stepIndex >= 3 ? buildLive({ result: step === 'done' ? buildLiveResult() : null }) : null,
    ...overrides,
  };
}
