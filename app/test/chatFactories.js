/** `texts` follow the opening line. A learner's line is `{id, text}`, a partner's a string. */
export function buildChat(texts = [], fields = {}) {
  const transcript = ['Hello. What would you like?', ...texts].map((entry, index) => ({
    id: `line-${index}`,
    t: index,
    sceneIndex: 0,
    isTyped: false,
    isReported: false,
    items: [],
    ...(typeof entry === 'string'
      ? { speaker: 'partner', text: entry }
      : { speaker: 'learner', ...entry }),
  }));
  const objective = {
    id: 'objective-1',
    label: 'Order a drink',
    isMet: false,
    example: 'A latte, please.',
    isSaved: false,
  };
  const scene = {
    situationId: 'cafe',
    title: 'At a cafe',
    icon: 'cafe',
    role: 'Barista',
    promptText: 'Order a drink.',
    promptTranslation: '음료를 주문하세요.',
    objectives: [objective],
  };
  return {
    id: 'chat-1',
    situationId: scene.situationId,
    title: scene.title,
    icon: scene.icon,
    lang: 'en',
    learnerLevel: 'A1',
    isGuided: true,
    turnCount: transcript.filter(({ speaker }) => speaker === 'learner').length,
    startedAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + 600_000).toISOString(),
    durationSec: null,
    endReason: null,
    scenes: [scene],
    transcript,
    unanalysedTurnCount: 0,
    checkedErrorClasses: [],
    ...fields,
  };
}
