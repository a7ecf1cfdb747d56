import { createAudioPlayer } from 'expo-audio';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildUser } from '../../../test/factories';
import { flushUpdates, mockApi, renderApp } from '../../../test/renderApp';
import { pressButton, waitForCooldown } from '../../../test/userActions';

const TIME = '2026-03-02T00:00:00Z';
const RECORDING = {
  id: 'evidence-1',
  missionTitle: 'Pick a hotel',
  text: 'We chose Park Lodge.',
  audioPath: '/missions/audio/evidence-1',
  submittedAt: TIME,
};

const buildBlock = (alias) => ({ id: alias, alias, missionTitle: 'Pick a hotel', createdAt: TIME });
const openScreen = (url) => renderApp({ url, user: buildUser() });

const createFakePlayer = () => ({
  addListener: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
});

/** Serves `item` at `path`, and an empty list once its deletion got `deletionReply`. */
function serveItem(path, item, deletionReply = [204, '']) {
  mockApi.onGet(path).reply(200, { items: [item], nextCursor: null });
  mockApi.onDelete(`${path}/${item.id}`).reply(() => {
    mockApi.onGet(path).reply(200, { items: [], nextCursor: null });
    return deletionReply;
  });
}

function serveTwoPages() {
  mockApi
    .onGet('/blocks')
    .reply(({ params }) => [
      200,
      params.cursor
        ? { items: [buildBlock('Heron')], nextCursor: null }
        : { items: [buildBlock('Otter')], nextCursor: 'next' },
    ]);
}

async function unblockOtter() {
  await pressButton('Unblock Otter');
  await waitForCooldown();
  // The row's button has the same visible text as the dialog's.
  fireEvent.press(screen.getByLabelText('Unblock'));
  await flushUpdates();
  await flushUpdates();
}

test.each([[[204, '']], [[404, { code: 'not_found' }]]])(
  'an unblock answered with %j removes the entry',
  async (deletionReply) => {
    serveItem('/blocks', buildBlock('Otter'), deletionReply);
    await openScreen('/blocked-users');

    await unblockOtter();

    expect(screen.getByText('No one is blocked')).toBeOnTheScreen();
  },
);

test('a failed unblock is shown in the dialog', async () => {
  mockApi.onGet('/blocks').reply(200, { items: [buildBlock('Otter')], nextCursor: null });
  mockApi.onDelete().networkError();
  await openScreen('/blocked-users');

  await unblockOtter();

  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
});

test('"Show more" appends the next page', async () => {
  serveTwoPages();
  await openScreen('/blocked-users');

  await pressButton('Show more');

  expect(screen.getAllByRole('button', { name: /^Unblock / })).toHaveLength(2);
});

test('a failed page keeps the earlier ones, and a retry appends it', async () => {
  serveTwoPages();
  await openScreen('/blocked-users');
  mockApi.onGet('/blocks').networkError();
  await pressButton('Show more');
  expect(screen.getByText('Otter')).toBeOnTheScreen();
  serveTwoPages();

  await pressButton('Try again');

  expect(screen.getAllByRole('button', { name: /^Unblock / })).toHaveLength(2);
});

test('a failed refetch is shown above the loaded pages', async () => {
  serveTwoPages();
  await openScreen('/blocked-users');
  await pressButton('Show more');
  mockApi.onDelete().reply(204, '');
  mockApi.onGet('/blocks').networkError();

  await unblockOtter();

  expect(screen.getByText(/^Needs connection\./)).toBeOnTheScreen();
  expect(screen.getByText('Heron')).toBeOnTheScreen();
});

test('kept audio plays from a download', async () => {
  serveItem('/missions/audio', RECORDING);
  await openScreen('/kept-audio');

  await pressButton('Play Pick a hotel');

  expect(createAudioPlayer.mock.lastCall[0]).toEqual({ uri: 'file:///cache/evidence-1.m4a' });
});

test('a file that the player cannot decode ends the playback with a message', async () => {
  const player = createFakePlayer();
  createAudioPlayer.mockReturnValueOnce(player);
  serveItem('/missions/audio', RECORDING);
  await openScreen('/kept-audio');
  await pressButton('Play Pick a hotel');
  const [, sendStatus] = player.addListener.mock.lastCall;

  act(() => sendStatus({ currentTime: 0, error: 'Source error' }));

  expect(screen.getByText('That couldn’t be played.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play Pick a hotel' })).toBeOnTheScreen();
});

test('the failed download of a stopped playback does not stop the next one', async () => {
  createAudioPlayer.mockReturnValueOnce(createFakePlayer());
  serveItem('/missions/audio', RECORDING);
  const { services } = await openScreen('/kept-audio');
  let resolveDownload;
  services.downloads.downloadFile.mockReturnValueOnce(
    new Promise((resolve) => (resolveDownload = resolve)),
  );
  await pressButton('Play Pick a hotel');
  await pressButton('Stop');
  await pressButton('Play Pick a hotel');

  resolveDownload({ status: 500 });
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('deleting kept audio removes it from the list and the device', async () => {
  serveItem('/missions/audio', RECORDING);
  const { services } = await openScreen('/kept-audio');

  await pressButton('Delete Pick a hotel');
  await pressButton('Delete');
  await flushUpdates();

  expect(screen.getByText('No kept audio')).toBeOnTheScreen();
  expect(services.downloads.deleteAll).toHaveBeenCalled();
});
