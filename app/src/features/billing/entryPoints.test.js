import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { AD_TEXT, mockBillingServer, PREMIUM, renderWithStore } from '../../../test/fakeBilling';
import { buildLobby } from '../../../test/missionFactories';
import { flushUpdates, mockApi } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const UPGRADE_LABEL = 'More with Premium';

const queryAd = () => screen.queryByText(AD_TEXT, { includeHiddenElements: true });

beforeEach(() => {
  mockBillingServer();
});

describe('the ad banner', () => {
  async function renderHome(options) {
    await renderWithStore({ url: '/', ...options });
    // A skeleton has no banner either.
    expect(screen.getByRole('button', { name: /^Start speaking/ })).toBeVisible();
  }

  test('is on Home for the free tier', async () => {
    await renderHome();

    expect(queryAd()).toBeVisible();
  });

  test('is absent for Premium', async () => {
    await renderHome({ user: PREMIUM });

    expect(queryAd()).toBeNull();
  });

  test('leaves nothing on Home in a build without ads', async () => {
    await renderHome({ services: { AdBanner: null } });

    expect(screen.queryByRole('button', { name: 'Remove ads' })).toBeNull();
  });

  test.each(['/practice/attempt-1', '/mission/call', '/review'])(
    'is unmounted under %s',
    async (url) => {
      await renderHome();

      act(() => router.navigate(url));
      await flushUpdates();

      expect(queryAd()).toBeNull();
    },
  );

  test('is gone after an upgrade', async () => {
    await renderHome();

    await pressButton('Remove ads');
    await pressButton(/^Subscribe/);
    await pressButton('Done');

    expect(screen).toHavePathname('/');
    expect(queryAd()).toBeNull();
  });
});

describe('a used-up mission quota', () => {
  function renderUsedQuota({ tier = 'free', ...options }) {
    const quota = { ...buildLobby().quota, tier, remaining: 0 };
    const lobby = buildLobby({ unavailableReason: 'mission_quota_exceeded', quota });
    mockApi.onGet('/missions').reply(200, lobby);
    mockApi.onGet('/missions/sessions').reply(200, { items: [], nextCursor: null });
    return renderWithStore({ url: '/missions', ...options });
  }

  test('links to Premium in the lobby', async () => {
    await renderUsedQuota({});

    await pressButton(UPGRADE_LABEL);

    expect(screen).toHavePathname('/premium');
  });

  test('closes the call screen before it opens Premium', async () => {
    await renderUsedQuota({});
    act(() => router.navigate('/mission/call'));
    await flushUpdates();

    await pressButton(UPGRADE_LABEL);
    await pressButton('Close');

    expect(screen).toHavePathname('/missions');
  });

  test.each([
    ['a subscriber', { tier: 'premium' }],
    ['a build without a store', { services: { billingClient: null } }],
  ])('has no link for %s', async (_, options) => {
    await renderUsedQuota(options);

    expect(screen.getByText('That’s all for today')).toBeVisible();
    expect(screen.queryByRole('button', { name: UPGRADE_LABEL })).toBeNull();
  });
});

test('the plan row of Settings opens Premium', async () => {
  await renderWithStore({ url: '/settings' });

  await pressButton(/^Get Premium/);

  expect(screen).toHavePathname('/premium');
});
