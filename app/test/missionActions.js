import { buildUser } from './factories';
import { buildLobby } from './missionFactories';
import { mockApi, renderApp } from './renderApp';

export function renderLobby(lobby, services) {
  mockApi.onGet('/missions').reply(200, buildLobby(lobby));
  mockApi.onGet('/missions/sessions').reply(200, { items: [], nextCursor: null });
  return renderApp({ url: '/missions', user: buildUser({ targetLang: 'en' }), services });
}
