const { randomUUID } = require('node:crypto');

const { apiUrl, timeZone } = require('./environment');

const PASSWORD = 'correct horse battery';
const HISTORY_TIMEOUT_MS = 80_000;
const DEFAULT_PROFILE = { targetLang: 'en', goal: 'travel', dailyTarget: 3 };

const createEmail = () => `learner-${randomUUID().slice(0, 8)}@example.com`;

/** Returns `callApi(method, path, body)`, which resolves to the JSON body and throws on an error. */
function createApiCaller(request, token) {
  return async function callApi(method, path, body) {
    const response = await request.fetch(apiUrl + path, {
      method,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      failOnStatusCode: true,
    });
    return response.status() === 204 ? undefined : response.json();
  };
}

async function registerLearner(
  request,
  { uiLang, email = createEmail(), isOnboarded = true, isPlaced = true, ...profile },
) {
  const credentials = { email, password: PASSWORD };
  const { token } = await createApiCaller(request)('POST', '/auth/register', {
    ...credentials,
    birthYear: 1990,
    isAdultConfirmed: true,
    hasAcceptedTerms: true,
    uiLang,
    timeZone,
  });
  const callApi = createApiCaller(request, token);
  if (isOnboarded) {
    await callApi('PATCH', '/me', { ...DEFAULT_PROFILE, ...profile });
    if (isPlaced) await callApi('POST', '/placement/skip');
  }
  return { ...credentials, token, callApi, user: await callApi('GET', '/me') };
}

/** Signs in to an account with 30 days of history. Tests share it, so they must not change it. */
async function signInHistoryLearner(request, uiLang) {
  const targetLang = uiLang === 'en' ? 'ko' : 'en';
  const response = await request.post(`${apiUrl}/dev/history`, {
    data: { uiLang, targetLang, timeZone },
    failOnStatusCode: true,
    timeout: HISTORY_TIMEOUT_MS,
  });
  const { token, user } = await createApiCaller(request)(
    'POST',
    '/auth/login',
    await response.json(),
  );
  return { token, user, callApi: createApiCaller(request, token) };
}

/** Writes what the preview stores at sign-in. The next `page.goto` starts signed in. */
async function storeSession(page, { token, user }) {
  await page.goto('/metadata.json');
  const session = JSON.stringify({ user: JSON.stringify(user), _persist: '{"version":1}' });
  await page.evaluate(
    (items) => Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value)),
    { sessionToken: token, 'persist:session': session },
  );
}

module.exports = {
  PASSWORD,
  createApiCaller,
  createEmail,
  registerLearner,
  signInHistoryLearner,
  storeSession,
};
