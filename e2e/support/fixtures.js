const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test: baseTest } = require('@playwright/test');
const { createInstance } = require('i18next');

const {
  createApiCaller,
  registerLearner,
  signInHistoryLearner,
  storeSession,
} = require('./accounts');
const { apiUrl, previewUrl, screenshotDirectory } = require('./environment');
const { loadTranslations } = require('./translations');

const SERIOUS_IMPACTS = ['serious', 'critical'];

async function listSeriousViolations(page) {
  // Legacy mode opens no second tab. It skips only cross-origin frames, and no page has one.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

const test = baseTest.extend({
  uiLang: ['en', { option: true }],

  storageState: {
    cookies: [],
    origins: [{ origin: previewUrl, localStorage: [{ name: 'apiUrl', value: apiUrl }] }],
  },

  /** Fails the test when the app throws. */
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(page);
    expect(pageErrors).toEqual([]);
  },

  /** `callApi(method, path, body)` without a token. */
  callApi: ({ request }, use) => use(createApiCaller(request)),

  /** Restores the server's clock, AI provider and rate limits before every test. */
  resetServer: [
    async ({ callApi }, use) => use(await callApi('POST', '/dev/reset')),
    { auto: true },
  ],

  /** `createLearner({email, targetLang, goal, dailyTarget, isOnboarded, isPlaced})` registers one. */
  createLearner: ({ request, uiLang }, use) =>
    use((options) => registerLearner(request, { uiLang, ...options })),

  /** Like `createLearner`, and also stores the session in `page`. */
  signIn: ({ createLearner, page }, use) =>
    use(async (options) => {
      const learner = await createLearner(options);
      await storeSession(page, learner);
      return learner;
    }),

  /** Like `signIn`, with the shared account that has 30 days of history. */
  signInWithHistory: ({ request, page, uiLang }, use) =>
    use(async () => {
      const learner = await signInHistoryLearner(request, uiLang);
      await storeSession(page, learner);
      return learner;
    }),

  /** The app's translation function for `uiLang`, as in `t('home:start')`. */
  t: async ({ uiLang }, use) => {
    const options = {
      lng: uiLang,
      resources: { [uiLang]: loadTranslations(uiLang) },
      defaultNS: 'common',
    };
    await use(await createInstance().init({ ...options, interpolation: { escapeValue: false } }));
  },

  /**
   * `capture(name)` writes screenshots/FEATURE/NAME.VARIANT.png, where FEATURE is the spec's name,
   * and fails the test if axe finds a serious violation.
   */
  capture: ({ page }, use, testInfo) =>
    use(async (name) => {
      const featureName = path.basename(testInfo.file, '.spec.js');
      await page.evaluate(() => document.fonts.ready);
      // Reanimated transitions expose no signal to wait for; the longest lasts 300 ms.
      await page.waitForTimeout(400);
      await page.screenshot({
        path: path.join(screenshotDirectory, featureName, `${name}.${testInfo.project.name}.png`),
      });
      expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    }),

  /**
   * `captureRequestStates(name, apiPath, openScreen)` captures NAME-loading, NAME-error and
   * NAME-offline. It intercepts the glob `apiPath` and calls `openScreen()` once for each.
   */
  captureRequestStates: ({ page, t, capture }, use) =>
    use(async (name, apiPath, openScreen) => {
      const heldRoutes = [];
      const states = {
        loading: [(route) => heldRoutes.push(route), page.getByLabel(t('components:loading'))],
        error: [
          (route) => route.fulfill({ status: 500 }),
          page.getByText(t('errors:kinds.server')),
        ],
        offline: [(route) => route.abort(), page.getByText(t('components:offlineTitle'))],
      };
      for (const [stateName, [handleRoute, indicator]] of Object.entries(states)) {
        await page.route(apiUrl + apiPath, handleRoute);
        await openScreen();
        await expect(indicator.first()).toBeVisible();
        await capture(`${name}-${stateName}`);
        // `unroute` would let a held request finish, and the app would store its response.
        await Promise.all(heldRoutes.splice(0).map((route) => route.abort()));
        await page.unroute(apiUrl + apiPath);
      }
    }),
});

module.exports = { expect, test };
