const { createEmail, readMailbox } = require('./support/account');
const { expect, getVisibleText, openTab, pressButton, test } = require('./support/test');

async function requestCode(page, email) {
  await page.getByLabel('Your email').fill(email);
  await pressButton(page, 'Email me a code');
}

test('acceptance 1: a new parent lands on Home with no stories and 3 free stories left', async ({
  page,
  openApp,
}) => {
  const email = createEmail();
  await openApp();
  await page.getByRole('radio', { name: 'Parent or caregiver' }).click();
  await requestCode(page, ` ${email.toUpperCase()} `);
  await page.getByLabel('6-digit code').fill((await readMailbox(email)).code);

  await expect(getVisibleText(page, 'No stories yet')).toBeVisible();
  await expect(getVisibleText(page, '3 free stories left')).toBeVisible();
});

test('a wrong code is refused', async ({ page, openApp }) => {
  const email = createEmail();
  await openApp();
  await requestCode(page, email);
  const { code } = await readMailbox(email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code didn’t work')).toBeVisible();
});

test('an unreachable API keeps the user on Welcome until Retry succeeds', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.route('**/auth/email', (route) => route.abort(), { times: 1 });
  await requestCode(page, createEmail());
  await pressButton(page, 'Retry');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('the magic link’s token signs in on a cold start, and signing out returns to Welcome', async ({
  page,
  openApp,
}) => {
  const email = createEmail();
  await openApp();
  await requestCode(page, email);
  const { link } = await readMailbox(email);
  await page.goto(`/${new URL(link).search}`);

  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Every child is the hero' })).toBeVisible();
});
