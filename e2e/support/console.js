const { apiUrl } = require('./environment');

const MODERATOR = { email: 'moderator@example.com', password: 'malmun-dev' };

/** Pairs two learners through bare sockets, and resolves to the session's id. */
async function matchLearners(page, learners) {
  await Promise.all(learners.map(({ callApi }) => callApi('PUT', '/missions/ground-rules')));
  await page.goto(`${apiUrl}/health`);
  return page.evaluate(
    async ({ url, tokens }) => {
      const waitForMatch = (token) =>
        new Promise((resolve, reject) => {
          const socket = new WebSocket(url, ['bearer', token]);
          socket.onopen = () => socket.send(JSON.stringify({ type: 'queue' }));
          socket.onclose = reject;
          socket.onmessage = ({ data }) => {
            const event = JSON.parse(data);
            if (event.type === 'matched') resolve(event.session.id);
          };
        });
      const [sessionId] = await Promise.all(tokens.map(waitForMatch));
      return sessionId;
    },
    { url: `${apiUrl.replace('http', 'ws')}/ws`, tokens: learners.map(({ token }) => token) },
  );
}

async function signInToConsole(page, password = MODERATOR.password) {
  await page.goto(`${apiUrl}/console`);
  await page.getByLabel('Email').fill(MODERATOR.email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

module.exports = { MODERATOR, matchLearners, signInToConsole };
