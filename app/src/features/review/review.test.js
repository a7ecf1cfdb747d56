import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import * as Speech from 'expo-speech';

import { buildHome } from '../../../test/factories';
import { DAY_MS, buildReviewItem } from '../../../test/fakeReviewServer';
import { advanceTime } from '../../../test/practiceActions';
import { flushUpdates, mockApi } from '../../../test/renderApp';
import { gradeCard, renderReview } from '../../../test/reviewActions';
import { pressButton, pressButtonImmediately, waitForCooldown } from '../../../test/userActions';
import { api } from '../../shared/api';

const getDueAt = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();

// Resets the clock that the previous test advanced, before `getDueAt` reads it.
beforeEach(() => jest.useFakeTimers());

async function changeAnswerText(text) {
  await pressButton('Edit or delete');
  fireEvent.changeText(screen.getByLabelText('What you say'), text);
}

test('a card hides its answer and grades until it is revealed', async () => {
  await renderReview([buildReviewItem(1)]);

  expect(screen.getByText('cue 1')).toBeOnTheScreen();
  expect(screen.queryByText('answer 1')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Got it/ })).toBeNull();
});

test('each grade shows the interval that the server sent', async () => {
  await renderReview([buildReviewItem(1, { nextIntervalDays: { gotIt: 8, again: 1 } })]);

  await pressButton('Show answer');

  expect(screen.getByRole('button', { name: 'Got it, in 8 days' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Again, tomorrow' })).toBeOnTheScreen();
});

test('the answer plays in the target language', async () => {
  await renderReview([buildReviewItem(1)]);
  await pressButton('Show answer');

  await pressButton(/answer 1/);

  expect(Speech.speak).toHaveBeenLastCalledWith(
    'answer 1',
    expect.objectContaining({ language: expect.stringMatching(/^ko/) }),
  );
});

test('a double tap grades one card once', async () => {
  const { server } = await renderReview([buildReviewItem(1), buildReviewItem(2)]);
  await pressButton('Show answer');
  await waitForCooldown();
  const button = screen.getByRole('button', { name: /^Got it/ });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(server.updates).toHaveLength(1);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a double tap on "Show answer" does not grade the card', async () => {
  const { server } = await renderReview([buildReviewItem(1)]);

  await pressButton('Show answer');
  await pressButtonImmediately(/^Got it/);

  expect(server.updates).toHaveLength(0);
});

test('a double tap on a grade does not reveal the next card', async () => {
  await renderReview([buildReviewItem(1), buildReviewItem(2)]);

  await gradeCard('Got it');
  await pressButtonImmediately('Show answer');

  expect(screen.queryByText('answer 2')).toBeNull();
});

test('a double tap on Dismiss leaves the next refusal', async () => {
  const { server } = await renderReview([buildReviewItem(1), buildReviewItem(2)]);
  server.disconnect();
  await gradeCard('Got it');
  await gradeCard('Got it');
  server.listItems().forEach((item) => server.deleteItem(item.id));
  server.connect();
  await advanceTime(10_000);

  await pressButton('Dismiss');
  await pressButtonImmediately('Dismiss');

  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
});

test('the finished state says when the next cards are due', async () => {
  await renderReview([buildReviewItem(1)]);

  await gradeCard('Got it');

  expect(screen.getByText('All done: 1 phrase reviewed')).toBeOnTheScreen();
  expect(screen.getByText('1 phrase is due in 3 days.')).toBeOnTheScreen();
});

test('the position in the session outlasts a visit to the list', async () => {
  await renderReview([buildReviewItem(1), buildReviewItem(2)]);
  await gradeCard('Got it');

  await pressButton('All saved phrases');
  await pressButton('Back');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('items of another language leave Review empty', async () => {
  await renderReview([buildReviewItem(1, { lang: 'en' })]);

  expect(screen.getByText('Nothing to review — finish a situation.')).toBeOnTheScreen();
});

test('a card appears when it falls due while Review is open', async () => {
  await renderReview([buildReviewItem(1, { dueAt: getDueAt(120_000) })]);
  expect(screen.queryByText('cue 1')).toBeNull();

  await advanceTime(180_000);

  expect(screen.getByText('cue 1')).toBeOnTheScreen();
});

test('a grade that cannot be written keeps the card and sends nothing', async () => {
  const { server } = await renderReview([buildReviewItem(1)]);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await gradeCard('Got it');

  expect(screen.getByText(/^We couldn’t save that on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('answer 1')).toBeOnTheScreen();
  expect(server.updates).toEqual([]);
});

test('a saved word appears in the list at once', async () => {
  const { server, store } = await renderReview([], '/saved');
  mockApi.onPost('/review').reply(() => {
    server.putItem(buildReviewItem(1, { dueAt: getDueAt(DAY_MS) }));
    return [200, {}];
  });

  await act(() => store.dispatch(api.endpoints.saveWord.initiate({})));
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'answer 1, cue 1, Due tomorrow' })).toBeOnTheScreen();
});

test('an item saved from a chat appears in the list at once', async () => {
  const { server, store } = await renderReview([], '/saved');
  mockApi.onAny(/^\/chat\//).reply(() => {
    server.putItem(buildReviewItem(1));
    return [204, ''];
  });

  await act(() =>
    store.dispatch(api.endpoints.saveChatItem.initiate({ chatId: 'a', itemId: 'b' })),
  );
  await flushUpdates();

  expect(screen.getByRole('button', { name: /^answer 1/ })).toBeOnTheScreen();
});

test('the list renders only a window of its items', async () => {
  const items = Array.from({ length: 300 }, (_, index) => buildReviewItem(index));

  await renderReview(items, '/saved');

  expect(screen.getByText('300 phrases')).toBeOnTheScreen();
  expect(screen.getAllByText(/^answer/).length).toBeLessThan(50);
});

test('an edit is sent trimmed', async () => {
  const { server } = await renderReview([buildReviewItem(1)]);
  await changeAnswerText(' new answer\n');

  await pressButton('Save changes');

  expect(server.listItems()).toMatchObject([{ front: 'cue 1', back: 'new answer' }]);
});

test.each([
  [' ', 'Write something here.'],
  ['a'.repeat(1001), 'Use 1,000 characters or fewer.'],
])('invalid text %# cannot be saved', async (text, expectedMessage) => {
  await renderReview([buildReviewItem(1)]);

  await changeAnswerText(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('closing the sheet with unsaved text asks first', async () => {
  await renderReview([buildReviewItem(1)]);
  await changeAnswerText('new answer');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a confirmed deletion removes the item on the device and the server', async () => {
  const { server } = await renderReview([buildReviewItem(1)]);
  await pressButton('Edit or delete');
  await pressButton('Delete phrase');

  await pressButton('Delete');

  expect(screen.queryByText('cue 1')).toBeNull();
  expect(server.listItems()).toEqual([]);
});

test('the deletion question uses the edit sheet’s own modal', async () => {
  await renderReview([buildReviewItem(1)]);
  await pressButton('Edit or delete');

  await pressButton('Delete phrase');

  expect(screen.getByText('Delete this phrase?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('Home counts the due items on the device and opens Review', async () => {
  mockApi.onGet('/home').reply(200, buildHome({ dueReviewCount: 0 }));
  await renderReview([buildReviewItem(1), buildReviewItem(2)], '/');

  await pressButton('2 phrases to review');

  expect(screen).toHavePathname('/review');
});
