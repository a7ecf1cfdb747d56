import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildChat } from '../../../test/chatFactories';
import { buildUser } from '../../../test/factories';
import { socketServer } from '../../../test/fakeSocketServer';
import { flushUpdates, mockApi, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const REPLY = 'A large latte, please.';
const EXCHANGE = [{ id: 'turn-1', text: 'Good morning.' }, 'What will it be?'];

const getDrafts = (store) => store.getState().chatDrafts.draftsByChatId;

async function typeReply() {
  mockApi.onPost('/chat').reply(200, buildChat());
  const app = await renderApp({
    url: '/chat/live?chatId=chat-1&situationId=cafe',
    user: buildUser(),
  });
  await pressButton('Type');
  fireEvent.changeText(screen.getByLabelText('Your reply in English'), REPLY);
  return app;
}

/** `storedTexts` are the lines that the server holds after the opening line. */
async function reachTimeLimit(storedTexts = EXCHANGE) {
  mockApi.onGet('/chat/chat-1').reply(200, buildChat(storedTexts, { endReason: 'timeLimit' }));
  act(() => socketServer.sendEvent({ type: 'chat.ended', chatId: 'chat-1' }));
  await flushUpdates();
  await flushUpdates();
}

test.each([
  ['with turns', EXCHANGE],
  ['without turns', []],
])('the summary of a chat %s shows the text that was being typed', async (_name, storedTexts) => {
  await typeReply();

  await reachTimeLimit(storedTexts);

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText(REPLY)).toBeOnTheScreen();
});

test('the summary shows a sent turn that the server did not store', async () => {
  await typeReply();
  await pressButton('Send');

  await reachTimeLimit();

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText(REPLY)).toBeOnTheScreen();
});

test('a turn that the server stored leaves no draft', async () => {
  const { store } = await typeReply();
  await pressButton('Send');
  const { turnId } = socketServer.receivedEvents.find(({ type }) => type === 'chat.turn');

  await reachTimeLimit([{ id: turnId, text: REPLY }]);

  expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
  expect(getDrafts(store)).toEqual({});
});

test('unsent text outlasts a restart of the app', async () => {
  const { services } = await typeReply();
  await reachTimeLimit();

  await restartApp({ services, url: '/chat/chat-1' });

  expect(await screen.findByText(REPLY)).toBeOnTheScreen();
});

test('deleting the chat removes its unsent text', async () => {
  mockApi.onDelete('/chat/chat-1').reply(204, '');
  const { store } = await typeReply();
  await reachTimeLimit();

  await pressButton('Delete chat');
  await pressButton('Delete');

  expect(getDrafts(store)).toEqual({});
});
