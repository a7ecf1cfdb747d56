import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { buildUser } from '../../../test/factories';
import { createSlowReply, flushUpdates, mockApi, renderApp, TOKEN } from '../../../test/renderApp';
import { pressButton, pressButtonImmediately } from '../../../test/userActions';
import { readAllEntries, writeEntry } from '../../shared/outbox/storage';
import { signedOut } from '../../shared/store';

const user = buildUser();
const openSettings = () => renderApp({ url: '/settings', user });

async function prepareExport() {
  await pressButton('Export my data');
  await pressButton('Prepare my file');
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete for good');
  await flushUpdates();
}

test('an export is downloaded with the token and shared', async () => {
  const { downloads } = (await openSettings()).services;

  await prepareExport();
  await pressButton('Save or share');

  expect(downloads.downloadFile.mock.lastCall[0]).toMatchObject({
    url: 'http://api.test/me/export',
    headers: { Authorization: `Bearer ${TOKEN}` },
  });
  expect(downloads.shareArchive.mock.lastCall[0].uri).toMatch(/^file:.*\.zip$/);
});

test.each([
  [() => Promise.resolve({ status: 429 }), /^Too many tries/],
  [() => Promise.reject(new Error('connection lost')), /^Needs connection/],
])('a failed export gives its reason (%#)', async (download, expectedMessage) => {
  (await openSettings()).services.downloads.downloadFile.mockImplementation(download);

  await prepareExport();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('deletion warns of store billing, and Cancel sends nothing', async () => {
  await openSettings();

  await pressButton('Delete account');
  expect(screen.getByText(/keeps billing you/)).toBeOnTheScreen();
  await pressButton('Cancel');

  expect(mockApi.history.delete).toHaveLength(0);
});

test('Cancel is disabled while the deletion is in flight', async () => {
  mockApi.onDelete('/me').reply(createSlowReply(204, ''));
  await openSettings();

  await confirmDeletion();

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('the dialog cannot be dismissed while the deletion is in flight', async () => {
  mockApi.onDelete('/me').reply(createSlowReply(204, ''));
  await openSettings();
  await confirmDeletion();

  fireEvent(
    screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible),
    'requestClose',
  );

  expect(screen.getByRole('button', { name: 'Delete for good', busy: true })).toBeOnTheScreen();
});

test('a double tap on "Delete account" does not confirm the deletion', async () => {
  await openSettings();

  await pressButton('Delete account');
  await pressButtonImmediately('Delete for good');

  expect(mockApi.history.delete).toHaveLength(0);
});

test('deletion signs out and clears the device', async () => {
  mockApi.onDelete('/me').reply(204, '');
  const { services } = await openSettings();

  await confirmDeletion();

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(screen).toHavePathname('/welcome');
  expect(JSON.stringify(storedItems)).not.toContain(user.id);
  expect(await services.tokenStorage.readToken()).toBeNull();
  expect(services.recordingStore.deleteAll).toHaveBeenCalledWith({ keptIds: [] });
  expect(services.downloads.deleteAll).toHaveBeenCalled();
});

test('the outbox is cleared even if the socket is revoked before the response', async () => {
  const { store } = await openSettings();
  await writeEntry({
    id: 'grade-1',
    userId: user.id,
    type: 'grade',
    sequenceNumber: 1,
    payload: {},
    refusal: null,
  });
  expect(await readAllEntries()).toHaveLength(1);
  mockApi.onDelete('/me').reply(() => {
    act(() => store.dispatch(signedOut({ isTokenInvalid: true })));
    return [204, ''];
  });

  await confirmDeletion();

  expect(await readAllEntries()).toEqual([]);
});

test('a deletion without a connection keeps the session', async () => {
  mockApi.onDelete('/me').networkError();
  const { services } = await openSettings();

  await confirmDeletion();

  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  expect(await services.tokenStorage.readToken()).toBe(TOKEN);
});
