const { createAccount } = require('./support/account');
const { apiUrl } = require('./support/environment');
const { getBook, openBuilder } = require('./support/flows');
const { expect, getVisibleText, openTab, pressButton, test } = require('./support/test');

async function openLibrary(page, openApp) {
  const account = await createAccount();
  const mila = await account.addChild({ interests: ['dinosaurs'] });
  const zoe = await account.addChild({ name: 'Zoë', interests: ['space'] });
  const milaStory = await account.addStory({ childId: mila.id, setting: 'Bedtime' });
  const zoeStory = await account.addStory({ childId: zoe.id, setting: 'First day' });
  await openApp(account);
  await openTab(page, 'Library');
  await expect(getBook(page, zoeStory)).toBeVisible();
  return { account, milaStory, zoeStory };
}

test('acceptance 10: offline, a story never opened is readable and Create is disabled', async ({
  page,
  context,
  openApp,
}) => {
  const { milaStory } = await openLibrary(page, openApp);
  await context.setOffline(true);
  await getBook(page, milaStory).click();
  await pressButton(page, 'Next page');
  await expect(getVisibleText(page, milaStory.pages[0])).toBeVisible();

  await pressButton(page, 'Close');
  await openTab(page, 'Home');
  await openBuilder(page);
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create' })).toBeDisabled();
});

for (const isOffline of [false, true]) {
  test(`search ignores case and accents ${isOffline ? 'offline' : 'online'}`, async ({
    page,
    context,
    openApp,
  }) => {
    const { milaStory, zoeStory } = await openLibrary(page, openApp);
    await context.setOffline(isOffline);
    await page.getByLabel('Search titles and pages').fill('ZOE');
    await expect(getBook(page, milaStory)).toBeHidden();
    await expect(getBook(page, zoeStory)).toBeVisible();
  });
}

test('the child filter keeps only that child’s stories', async ({ page, openApp }) => {
  const { milaStory, zoeStory } = await openLibrary(page, openApp);
  await pressButton(page, 'Child: All children');
  await page.getByRole('radio', { name: 'Mila' }).click();
  await expect(getBook(page, zoeStory)).toBeHidden();
  await expect(getBook(page, milaStory)).toBeVisible();
});

test('a relaunch shows the library from the cache while the API is unreachable', async ({
  page,
  openApp,
}) => {
  const { milaStory } = await openLibrary(page, openApp);
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(getBook(page, milaStory)).toBeVisible();
});
