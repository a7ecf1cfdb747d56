import { mockApi } from './renderApp';

export const DAY_MS = 24 * 60 * 60 * 1000;

const ITEM_PATH = /^\/review\/([^/]+)$/;
const GRADES_PATH = /^\/review\/([^/]+)\/grades$/;

/** A Korean word that is overdue. */
export function buildReviewItem(index, overrides) {
  return {
    id: `item-${index.toString(16).padStart(4, '0')}`,
    lang: 'ko',
    kind: 'word',
    category: null,
    front: `cue ${index}`,
    back: `answer ${index}`,
    reason: null,
    dueAt: '2020-01-01T00:00:00Z',
    nextIntervalDays: { gotIt: 3, again: 1 },
    ...overrides,
  };
}

/**
 * Answers the review routes of `mockApi`, applying each request id once as the server does.
 * Replace `transmit(request, respond)` to simulate a network; `respond()` runs the route.
 */
export function createFakeReviewServer(initialItems) {
  const changesById = new Map();
  const appliedIds = new Set();
  let changeNumber = 0;

  function putItem(item) {
    changeNumber += 1;
    changesById.delete(item.id);
    changesById.set(item.id, { ...item, changeNumber });
  }

  function listChanges({ params: { after } }) {
    const changes = [...changesById.values()].filter((change) => change.changeNumber > after);
    const page = changes.slice(0, server.pageSize);
    const body = {
      items: page.filter((change) => !change.isDeleted),
      deletedIds: page.filter((change) => change.isDeleted).map((change) => change.id),
      cursor: page.at(-1)?.changeNumber ?? after,
      hasMore: changes.length > page.length,
    };
    return [200, body];
  }

  const createUpdateRoute = (path, getChanges) => (request) => {
    const body = JSON.parse(request.data);
    const [, itemId] = request.url.match(path);
    const item = changesById.get(itemId);
    if (item.isDeleted) return [404, { code: 'not_found' }];
    if (!appliedIds.has(body.id)) {
      appliedIds.add(body.id);
      server.updates.push({ itemId, ...body });
      putItem({ ...item, ...getChanges(item, body) });
    }
    return [200, changesById.get(itemId)];
  };

  const gradeItem = createUpdateRoute(GRADES_PATH, (item, { grade }) => ({
    dueAt: new Date(Date.now() + item.nextIntervalDays[grade] * DAY_MS).toISOString(),
  }));
  const editItem = createUpdateRoute(ITEM_PATH, (_, { front, back }) => ({ front, back }));

  function deleteItem({ url }) {
    server.deleteItem(url.match(ITEM_PATH)[1]);
    return [204, ''];
  }

  const server = {
    pageSize: 500,
    /** The grades and edits that were applied, in order. */
    updates: [],
    putItem,
    deleteItem: (id) => putItem({ id, isDeleted: true }),
    listItems: () => [...changesById.values()].filter((change) => !change.isDeleted),
    transmit: (_request, respond) => respond(),
    connect() {
      server.transmit = (_request, respond) => respond();
    },
    disconnect() {
      server.transmit = failWithNetworkError;
    },
  };
  const viaNetwork = (route) => async (request) => server.transmit(request, () => route(request));

  initialItems.forEach(putItem);
  mockApi.onGet('/review/changes').reply(viaNetwork(listChanges));
  mockApi.onPost(GRADES_PATH).reply(viaNetwork(gradeItem));
  mockApi.onPatch(ITEM_PATH).reply(viaNetwork(editItem));
  mockApi.onDelete(ITEM_PATH).reply(viaNetwork(deleteItem));
  return server;
}

export const listRequestedCursors = () =>
  mockApi.history.get
    .filter(({ url }) => url === '/review/changes')
    .map(({ params }) => params.after);

export function failWithNetworkError() {
  throw Object.assign(new Error('Network Error'), { isAxiosError: true });
}
