import { BAR_COUNT, normalizeLevels, summarizeLevels } from './levels';

test('a quiet and a loud microphone give the same levels', () => {
  expect(normalizeLevels([-58, -43, -28])).toEqual(normalizeLevels([-35, -20, -5]));
});

test('steady room noise stays near zero', () => {
  expect(Math.max(...normalizeLevels([-50, -48, -51]))).toBeLessThan(0.05);
});

test.each([0, 5, 750])('%i levels are summarised as one finite level per bar', (levelCount) => {
  const summary = summarizeLevels(new Array(levelCount).fill(0.5));

  expect(summary.filter(Number.isFinite)).toHaveLength(BAR_COUNT);
});
