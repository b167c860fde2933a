const { expect } = require('@playwright/test');
const { randomUUID } = require('node:crypto');

const { apiUrl } = require('./environment');

const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

async function callApi(method, path, { body, token } = {}) {
  const headers = {
    ...(body && { 'Content-Type': 'application/json' }),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const response = await fetch(apiUrl + path, {
    method,
    headers,
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Resolves to the `{ code, link }` of the newest sign-in email. */
async function readMailbox(email) {
  let message;
  await expect(async () => {
    message = await callApi('GET', `/dev/mailbox?email=${encodeURIComponent(email)}`);
  }).toPass({ timeout: 15_000 });
  return message;
}

/** Signs in through the API, and returns helpers that arrange the account's data there. */
async function createAccount({ role = 'parent', plan, email = createEmail() } = {}) {
  await callApi('POST', '/auth/email', { body: { email } });
  const { code } = await readMailbox(email);
  const { token, user } = await callApi('POST', '/auth/verify', { body: { email, code, role } });
  const call = (method, path, body) => callApi(method, path, { body, token });
  if (plan) await call('POST', '/dev/billing/grant', { plan });

  return {
    email,
    token,
    user,
    call,
    addChild: (child) =>
      call('PUT', `/children/${randomUUID()}`, {
        name: 'Mila',
        age: 5,
        readingLevel: 'pre_reader',
        ...child,
      }),
    addGroup: (name, children) =>
      call('PUT', `/groups/${randomUUID()}`, { name, childIds: children.map(({ id }) => id) }),
    setWriter: (mode) => call('POST', '/dev/writer', { mode }),

    async addStory(input) {
      const { id } = await call('POST', '/stories', input);
      const getStory = () => call('GET', `/stories/${id}`);
      await expect.poll(async () => (await getStory()).status, { intervals: [50] }).toBe('ready');
      return getStory();
    },
  };
}

module.exports = { createAccount, createEmail, readMailbox };
