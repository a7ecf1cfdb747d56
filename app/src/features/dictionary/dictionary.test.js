import { fireEvent, screen } from 'expo-router/testing-library';
import { speak } from 'expo-speech';

import { buildAnswer, buildAttempt } from '../../../test/attemptFactories';
import { IGNORING_WORD_JOINERS } from '../../../test/koreanText';
import { renderLoop } from '../../../test/practiceActions';
import { flushUpdates, mockApi } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const LOOKUP_PATH = '/dictionary/lookup';
const TRANSCRIPT = 'Yes 🙂 I went home.';
const SAVED_LABEL = 'Saved to Review, Tap to remove';

function buildEntry(overrides) {
  return {
    headword: 'go',
    partOfSpeech: 'verb',
    gloss: '가다',
    example: 'I go by bus.',
    attribution: null,
    reviewItemId: null,
    ...overrides,
  };
}

function buildResult(overrides) {
  return { tappedForm: 'went', entries: [buildEntry()], affixes: [], ...overrides };
}

async function pressWord() {
  const attempt = buildAttempt('think');
  const answer = buildAnswer({ transcript: TRANSCRIPT, items: [] });
  await renderLoop({ ...attempt, think: { ...attempt.think, answer } });
  fireEvent.press(screen.getByText('went'));
  await flushUpdates();
}

async function openEntry(overrides) {
  mockApi.onPost(LOOKUP_PATH).reply(200, buildResult(overrides));
  await pressWord();
}

const getLastBody = (url) =>
  JSON.parse(mockApi.history.post.findLast((each) => each.url === url).data);

test('Think says that words can be tapped', async () => {
  await renderLoop(buildAttempt('think'));

  expect(screen.getByText('Tap any word to look it up')).toBeOnTheScreen();
});

test('a look-up sends the sentence and the index of the word in code points', async () => {
  await openEntry();

  expect(getLastBody(LOOKUP_PATH)).toEqual({ lang: 'en', text: TRANSCRIPT, index: 8 });
});

test('an entry has its headword, part of speech, gloss, example and tapped form', async () => {
  await openEntry();

  expect(screen.getByRole('heading', { name: 'go' })).toBeOnTheScreen();
  for (const text of ['Verb', '가다', 'I go by bus.', 'You tapped “went”']) {
    expect(screen.getByText(text, IGNORING_WORD_JOINERS)).toBeOnTheScreen();
  }
});

test('the headword can be played', async () => {
  await openEntry();

  await pressButton(/: go$/);

  expect(speak).toHaveBeenCalledWith('go', expect.anything());
});

test('an affix is explained', async () => {
  await openEntry({ affixes: [{ headword: '-었', partOfSpeech: 'ending', gloss: 'Past tense.' }] });

  expect(screen.getByText('Past tense.')).toBeOnTheScreen();
});

test('an imported entry names its source and licence', async () => {
  const attribution = { source: 'krdict', licence: 'CC BY-SA' };

  await openEntry({ entries: [buildEntry({ attribution })] });

  expect(screen.getByText('Source: krdict (CC BY-SA), adapted')).toBeOnTheScreen();
});

test('saving sends the gloss as the cue and the headword as the answer', async () => {
  mockApi.onPost('/review').reply(200, { id: 'review-1' });
  await openEntry();

  await pressButton('Save to Review');

  expect(getLastBody('/review')).toEqual({ front: '가다', back: 'go', lang: 'en' });
  expect(screen.getByRole('button', { name: SAVED_LABEL })).toBeOnTheScreen();
});

test('a related entry is saved separately', async () => {
  mockApi.onPost('/review').reply(200, { id: 'review-1' });
  await openEntry({ entries: [buildEntry(), buildEntry({ headword: 'go home', gloss: '귀가' })] });

  await pressButton('Save to Review: go home');

  expect(screen.getByRole('button', { name: 'Remove from Review: go home' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to Review' })).toBeOnTheScreen();
});

test.each([204, 404])('a saved entry is removed when the server answers %i', async (status) => {
  mockApi.onDelete('/review/review-1').reply(status, { code: 'not_found' });
  await openEntry({ entries: [buildEntry({ reviewItemId: 'review-1' })] });

  await pressButton(SAVED_LABEL);

  expect(mockApi.history.delete).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Save to Review' })).toBeOnTheScreen();
});

test('a failed removal names the operation that failed', async () => {
  mockApi.onDelete('/review/review-1').networkError();
  await openEntry({ entries: [buildEntry({ reviewItemId: 'review-1' })] });

  await pressButton(SAVED_LABEL);

  expect(screen.getByText('We couldn’t remove this from Review')).toBeOnTheScreen();
});

test('a failed save is shown in the sheet and leaves the entry unsaved', async () => {
  mockApi.onPost('/review').networkError();
  await openEntry();

  await pressButton('Save to Review');

  expect(screen.getByText(/connection|offline/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to Review' })).toBeOnTheScreen();
});

test('an unknown word can be played but not saved', async () => {
  await openEntry({ entries: [] });

  expect(screen.getByText('No entry for “went”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hear it' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save to Review' })).toBeNull();
});

test('a pending look-up shows a placeholder', async () => {
  mockApi.onPost(LOOKUP_PATH).reply(() => new Promise(() => {}));

  await pressWord();

  expect(screen.getByRole('progressbar', { name: /Loading/ })).toBeOnTheScreen();
});

test('a look-up without a network needs a connection', async () => {
  mockApi.onPost(LOOKUP_PATH).networkError();

  await pressWord();

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a failed look-up can be retried', async () => {
  mockApi.onPost(LOOKUP_PATH).replyOnce(500, { code: 'server_error' });
  await openEntry();

  await pressButton('Try again');

  expect(screen.getByText('가다', IGNORING_WORD_JOINERS)).toBeOnTheScreen();
});
