import { buildAnswer, buildFeedbackItem } from '../../../test/attemptFactories';
import {
  getAlternativeKind,
  getAlternativeMarks,
  getAnswerAlternative,
  mergeMissedObjectives,
} from './alternatives';

test.each([
  ['an apple', 'I want an apple.', 'wholeSentence'],
  ['Could you give me', 'Could I please have tea?', 'moreNatural'],
  ['주세요', '주세요.', null],
  ['could you wait', 'Could you wait?', null],
])('with the correction "%s", the kind of "%s" is %s', (corrected, alternative, expectedKind) => {
  expect(getAlternativeKind(buildFeedbackItem({ corrected, alternative }))).toBe(expectedKind);
});

describe('a missed objective', () => {
  const buildObjective = (overrides) =>
    buildFeedbackItem({ errorClass: 'objective', corrected: 'A small one.', ...overrides });

  test.each([
    ['Make it a large, please.', 'anotherWay'],
    ['A latte, please. A small one.', null],
  ])('with the alternative "%s" has the kind %s', (alternative, expectedKind) => {
    expect(getAlternativeKind(buildObjective({ alternative }))).toBe(expectedKind);
  });

  test('has no alternative after another missed objective', () => {
    const items = mergeMissedObjectives([buildObjective(), buildObjective()]);

    expect(items.map(getAlternativeKind)).toEqual(['anotherWay', null]);
  });

  test('joins an unconfirmed one that has the same correction', () => {
    const items = ['Name a drink.', 'Name a size.'].map((reason) =>
      buildObjective({ reason, confirmed: false }),
    );

    expect(mergeMissedObjectives(items)).toMatchObject([{ reason: 'Name a drink.\nName a size.' }]);
  });

  test('replaces the alternative for the whole answer', () => {
    expect(getAnswerAlternative(buildAnswer({ items: [buildObjective()] }))).toBeNull();
  });
});

test('the change is marked at its index in the sentence', () => {
  const item = buildFeedbackItem({ alternative: 'I want an apple.' });

  expect(getAlternativeMarks(item)).toEqual([{ startIndex: 7, endIndex: 9, kind: 'changed' }]);
});

test('a correction that occurs twice in the sentence is not marked', () => {
  const item = buildFeedbackItem({ alternative: 'I want an apple and an apple pie.' });

  expect(getAlternativeMarks(item)).toEqual([]);
});
