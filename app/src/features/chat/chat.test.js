import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildChat } from '../../../test/chatFactories';
import { buildSituation, buildUser } from '../../../test/factories';
import {
  createSlowReply,
  flushUpdates,
  mockApi,
  renderApp,
  waitForSlowReply,
} from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const LIVE_URL = '/chat/live?chatId=chat-1&situationId=cafe';
const EXCHANGE = [{ id: 'turn-1', text: 'Good morning.' }, 'What will it be?'];

async function openLobby() {
  const canDo = { skillTag: 'ask', skillName: 'Ask for things' };
  const situations = [buildSituation({ title: 'Taxi' })];
  mockApi.onGet('/catalog').reply(200, { skills: [{ canDo, situations }] });
  await renderApp({ url: '/chat', user: buildUser() });
}

async function openConversation() {
  mockApi.onPost('/chat').reply(200, buildChat());
  await renderApp({ url: LIVE_URL, user: buildUser() });
}

async function openSummary(fields) {
  mockApi
    .onGet('/chat/chat-1')
    .reply(200, buildChat(EXCHANGE, { endReason: 'learner', ...fields }));
  await renderApp({ url: '/chat/chat-1', user: buildUser() });
  await flushUpdates();
}

test('a chat that cannot start needs a connection and can be retried', async () => {
  mockApi.onPost('/chat').networkErrorOnce().onPost('/chat').reply(200, buildChat());
  await renderApp({ url: LIVE_URL, user: buildUser() });
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('AI · Guided conversation')).toBeOnTheScreen();
});

test('a double tap on a situation starts one chat', async () => {
  mockApi.onPost('/chat').reply(200, buildChat());
  await openLobby();
  const row = screen.getByRole('button', { name: /^Taxi/ });

  fireEvent.press(row);
  fireEvent.press(row);
  await flushUpdates();

  expect(mockApi.history.post).toHaveLength(1);
});

test('the lobby starts another chat after a return to it', async () => {
  mockApi.onPost('/chat').networkError();
  await openLobby();
  await pressButton(/^Taxi/);
  await pressButton('Close');

  await pressButton(/^Taxi/);

  expect(mockApi.history.post).toHaveLength(2);
});

test('the hint shows an example for the open objective', async () => {
  await openConversation();

  await pressButton(/^What can I say/);

  expect(screen.getByText('A latte, please.')).toBeOnTheScreen();
});

test('a word of a line opens the dictionary', async () => {
  await openConversation();

  fireEvent.press(screen.getByText('like'));
  await flushUpdates();

  const request = mockApi.history.post.find(({ url }) => url === '/dictionary/lookup');
  expect(JSON.parse(request.data).text).toBe('Hello. What would you like?');
});

test('a reply can be reported', async () => {
  mockApi.onPost('/chat/chat-1/items/line-0/report').reply(204, '');
  await openConversation();

  await pressButton(/^Report “Hello/);
  await pressButton(/^Report as offensive/);

  expect(screen.getByText('Thanks. Your report was sent.')).toBeOnTheScreen();
});

test('a failed analysis keeps the transcript, and a retry continues to the last turn', async () => {
  const buildSummary = (unanalysedTurnCount) =>
    buildChat(EXCHANGE, { endReason: 'learner', unanalysedTurnCount });
  mockApi.onPost('/chat/chat-1/summary').replyOnce(503, { code: 'feedback_unavailable' });
  mockApi.onPost('/chat/chat-1/summary').replyOnce(200, buildSummary(1));
  mockApi.onPost('/chat/chat-1/summary').replyOnce(200, buildSummary(0));
  await openSummary({ unanalysedTurnCount: 2 });
  expect(screen.getByText('What will it be?')).toBeOnTheScreen();

  await pressButton('Try again');
  await flushUpdates();
  await flushUpdates();

  expect(screen.getByText('No mistakes found')).toBeOnTheScreen();
});

test('an example that meets two open objectives is shown once', async () => {
  const [scene] = buildChat().scenes;
  const [objective] = scene.objectives;
  const objectives = [objective, { ...objective, id: 'objective-2', label: 'Be polite' }];

  await openSummary({ scenes: [{ ...scene, objectives }] });

  expect(screen.getByText('Next time: Order a drink · Be polite')).toBeOnTheScreen();
  expect(screen.getAllByText('A latte, please.')).toHaveLength(1);
});

test('a failed save is undone', async () => {
  mockApi.onPut('/chat/chat-1/items/objective-1/save').networkError();
  await openSummary();

  await pressButton('Save to Review: A latte, please.');

  expect(
    screen.getByRole('button', { name: 'Save to Review: A latte, please.' }),
  ).toBeOnTheScreen();
  expect(mockApi.history.put).toHaveLength(1);
});

test('a late confirmation of a deletion does not close another screen', async () => {
  mockApi.onDelete('/chat/chat-1').reply(createSlowReply(204, ''));
  await openSummary();
  await pressButton('Delete chat');
  await pressButton('Delete');
  act(() => router.navigate('/about'));

  await waitForSlowReply();

  expect(screen).toHavePathname('/about');
});

test('the history appends older chats on request', async () => {
  mockApi
    .onGet('/chat')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [buildChat([], { id: 'chat-2', title: 'Taxi' })], nextCursor: null }
        : { items: [buildChat()], nextCursor: 'next' },
    ]);
  await renderApp({ url: '/chat/history', user: buildUser() });

  await pressButton('Show older');

  expect(screen.getAllByText(/^(At a cafe|Taxi)$/)).toHaveLength(2);
});
