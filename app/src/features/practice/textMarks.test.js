import {
  getChangeMarks,
  getFeedbackMarks,
  getItemsWithContext,
  isWordInsertion,
  splitIntoSegments,
} from './textMarks';

test.each([
  ['a apple', 'an apple', ['an']],
  ['기차을', '기차를', ['를']],
  ['바꿔 줘', '바꿔 주세요', ['주세요']],
  ['listen music', 'listen to music', ['to']],
  ['go', 'went', ['went']],
  ['discuss about it', 'discuss it', []],
  ['very very', 'very', []],
  ['same', 'same', []],
])('the change from "%s" to "%s" is %j', (original, corrected, expectedParts) => {
  const marks = getChangeMarks(original, corrected);

  expect(marks.map((mark) => corrected.slice(mark.startIndex, mark.endIndex))).toEqual(
    expectedParts,
  );
});

test.each([
  ['부산에', '저기요, 부산에', true],
  ['go school', 'go to school', true],
  ['Can I', 'Excuse me, can I', true],
  ['학교', '학교에', false],
  ['a apple', 'an apple', false],
  ['i', 'I', false],
  ['you are', 'how are you', false],
  ['discuss about it', 'discuss it', false],
])('isWordInsertion("%s", "%s") is %s', (original, corrected, expected) => {
  expect(isWordInsertion(original, corrected)).toBe(expected);
});

test('marks count code points, so an emoji does not shift them', () => {
  const marks = [{ startIndex: 2, endIndex: 3, kind: 'confirmed' }];

  expect(splitIntoSegments('🍎 a apple', marks, false)).toEqual([
    { text: '🍎 ' },
    { text: 'a', kind: 'confirmed' },
    { text: ' apple' },
  ]);
});

test('a mark inside a word leaves both segments with the whole word', () => {
  const marks = [{ startIndex: 2, endIndex: 3, kind: 'changed' }];

  expect(splitIntoSegments('기차를!', marks, true)).toEqual([
    { text: '기차', word: '기차를', wordIndex: 0 },
    { text: '를', word: '기차를', wordIndex: 0, kind: 'changed' },
    { text: '!' },
  ]);
});

describe('the context of a short correction', () => {
  const article = { span: { startIndex: 0, endIndex: 1 }, original: 'a', corrected: 'an' };

  test('is the next word', () => {
    const [item] = getItemsWithContext({ transcript: 'a apple, please', items: [article] });

    expect(item).toMatchObject({ original: 'a apple', corrected: 'an apple' });
  });

  test('is left out when the next word has its own correction', () => {
    const noun = { span: { startIndex: 2, endIndex: 8 }, original: 'apples', corrected: 'apple' };

    expect(getItemsWithContext({ transcript: 'a apples', items: [article, noun] })).toEqual([
      article,
      noun,
    ]);
  });
});

test('a missed objective marks nothing', () => {
  const item = { errorClass: 'objective', span: { startIndex: 0, endIndex: 9 } };

  expect(getFeedbackMarks([item])).toEqual([]);
});
