import { buildUser } from './factories';
import { createFakeReviewServer } from './fakeReviewServer';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Opens `url` with `items` on the server and, after the first sync, on the device. */
export async function renderReview(items, url = '/review') {
  const server = createFakeReviewServer(items);
  return { server, ...(await renderApp({ url, user: buildUser() })) };
}

export async function gradeCard(gradeLabel) {
  await pressButton('Show answer');
  await pressButton(new RegExp(`^${gradeLabel},`));
}
