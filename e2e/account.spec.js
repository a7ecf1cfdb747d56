const { createEmail, PASSWORD } = require('./support/accounts');
const { apiUrl } = require('./support/environment');
const { expect, test } = require('./support/fixtures');

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getStartButton = (page) => page.getByRole('button', { name: 'Start speaking' });
const getWelcomeButton = (page) => page.getByRole('button', { name: 'Get started' });

async function submitSignUp(
  page,
  { email = createEmail(), password = PASSWORD, birthYear = 1990 } = {},
) {
  await page.goto('/');
  await getWelcomeButton(page).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Birth year').fill(String(birthYear));
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await clickButton(page, 'Create account');
}

async function submitSignIn(page, { email, password }) {
  await page.goto('/');
  await clickButton(page, 'I already have an account');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Sign in');
}

async function chooseOption(page, name) {
  await page.getByRole('radio', { name }).click();
  await clickButton(page, 'Continue');
}

test('acceptance 1: onboarding with Korean, Travel and target 3 leads to 0/3 and a Korean travel situation', async ({
  page,
}) => {
  await submitSignUp(page);
  await chooseOption(page, /^Korean/);
  await chooseOption(page, /^Travel/);
  await clickButton(page, 'Continue');
  const homeResponse = page.waitForResponse(
    (response) => response.url() === `${apiUrl}/home` && response.request().method() === 'GET',
  );
  await clickButton(page, 'Skip and start at A1');

  const { situation } = (await (await homeResponse).json()).recommendation;
  expect(situation).toMatchObject({
    lang: 'ko',
    goal: 'travel',
    title: expect.stringMatching(/[가-힣]/),
  });
  await expect(page.getByText('0/3', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: situation.title })).toBeVisible();
  await expect(getStartButton(page)).toBeInViewport();
});

test('acceptance 2: a birth year 15 years ago is blocked with an adults-only message', async ({
  page,
  callApi,
}) => {
  const email = createEmail();

  await submitSignUp(page, { email, birthYear: new Date().getFullYear() - 15 });

  await expect(page.getByRole('heading', { name: 'Malmun is for adults only' })).toBeVisible();
  await expect(callApi('POST', '/auth/login', { email, password: PASSWORD })).rejects.toThrow(
    '401',
  );
});

test('the terms open from sign-up and the form keeps its values', async ({ page, callApi }) => {
  const terms = await callApi('GET', '/legal/terms');
  await page.goto('/sign-up');
  await page.getByLabel('Email').fill('mina@example.com');

  await page.getByRole('link', { name: 'Terms of use' }).click();
  await expect(page.getByText(terms.sections[0].paragraphs[0])).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByLabel('Email')).toHaveValue('mina@example.com');
});

test('onboarding resumes at its step after a restart', async ({ page, signIn }) => {
  await signIn({ isOnboarded: false });
  await page.goto('/');
  await chooseOption(page, /^Korean/);
  await page.waitForFunction(() =>
    localStorage.getItem('persist:onboarding')?.includes('"stepIndex":"1"'),
  );

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Why are you learning Korean?' })).toBeVisible();
});

test('a long Korean password works for sign-up and sign-in', async ({ page }) => {
  const credentials = { email: createEmail(), password: '까치가울면반가운손님이온다'.repeat(3) };
  await submitSignUp(page, credentials);
  await expect(page.getByRole('radio', { name: /^Korean/ })).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Sign out');
  await expect(getWelcomeButton(page)).toBeVisible();

  await submitSignIn(page, credentials);

  await expect(page.getByRole('radio', { name: /^Korean/ })).toBeVisible();
});

test('sign-in ignores the case of the email and spaces around it', async ({
  page,
  createLearner,
}) => {
  const { email, password } = await createLearner();

  await submitSignIn(page, { email: ` ${email.toUpperCase()} `, password });

  await expect(getStartButton(page)).toBeVisible();
});

test('sign-out revokes the token and leaves nothing of the account stored', async ({
  page,
  signIn,
}) => {
  const learner = await signIn();
  await page.goto('/settings');

  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getWelcomeButton(page)).toBeVisible();
  await expect(() => expect(learner.callApi('GET', '/me')).rejects.toThrow('401')).toPass();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).not.toContain(learner.email);
  await expect.poll(readStorage).not.toContain(learner.token);
});

test('a revoked token signs the learner out', async ({ page, signIn }) => {
  const learner = await signIn();
  await learner.callApi('POST', '/auth/logout');

  await page.goto('/');

  await expect(getWelcomeButton(page)).toBeVisible();
});

test('a start without connection keeps the session, and a retry loads Home', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();

  await page.unrouteAll();
  await clickButton(page, 'Try again');

  await expect(getStartButton(page)).toBeVisible();
});

test('the interface language applies at once and reaches the account', async ({ page, signIn }) => {
  const learner = await signIn();
  await page.goto('/settings');

  await page.getByRole('button', { name: /^App language/ }).click();
  await page.getByRole('radio', { name: '한국어' }).click();

  await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();
  await expect.poll(() => learner.callApi('GET', '/me')).toMatchObject({ uiLang: 'ko' });
});

test('on a small phone, sign-up scrolls to a missing consent', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/sign-up');
  await page.getByLabel('Email').fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Birth year').fill('1990');

  await clickButton(page, 'Create account');

  await expect(page.getByText('Accept the terms.')).toBeInViewport();
});
