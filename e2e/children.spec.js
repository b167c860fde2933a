const { createAccount } = require('./support/account');
const { apiUrl } = require('./support/environment');
const { expect, getVisibleText, openTab, pressButton, test } = require('./support/test');

const listChildren = async (account) => (await account.call('GET', '/children')).items;
const getChildRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, Age`) });

async function renameChild(page, name, newName) {
  await getChildRow(page, name).click();
  await page.getByLabel('First name', { exact: true }).fill(newName);
  await pressButton(page, 'Save');
  await expect(getChildRow(page, newName)).toBeVisible();
}

/** Unlike `setOffline`, this still lets the page reload, as an installed app would relaunch. */
const blockApi = (page) => page.route(`${apiUrl}/**`, (route) => route.abort());

async function relaunchApp(page) {
  await page.reload();
  await openTab(page, 'Children');
}

test('acceptance 11: deleting a child with their stories removes the child and both stories', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const { id: childId } = await account.addChild();
  const stories = [
    await account.addStory({ childId, setting: 'Bedtime' }),
    await account.addStory({ childId, setting: 'Hard day' }),
  ];
  await openApp(account);
  for (const { title } of stories) await expect(getVisibleText(page, title).first()).toBeVisible();

  await openTab(page, 'Children');
  await getChildRow(page, 'Mila').click();
  await pressButton(page, 'Delete profile');
  await expect(page.getByText('Mila is in 2 stories.')).toBeVisible();
  await pressButton(page, 'Delete stories too');

  await expect(page.getByText('Add your first child to start')).toBeVisible();
  await openTab(page, 'Library');
  await expect(getVisibleText(page, /No stories yet – create one/)).toBeVisible();
  await expect.poll(() => listChildren(account)).toEqual([]);
  expect((await account.call('GET', '/stories')).items).toEqual([]);
});

test('a profile edited offline survives a relaunch and then syncs', async ({
  page,
  context,
  openApp,
}) => {
  const account = await createAccount();
  await account.addChild();
  await openApp(account);
  await openTab(page, 'Children');
  await expect(getChildRow(page, 'Mila')).toBeVisible();

  await context.setOffline(true);
  await renameChild(page, 'Mila', 'Milena');
  await blockApi(page);
  await context.setOffline(false);
  await relaunchApp(page);
  await expect(getChildRow(page, 'Milena')).toBeVisible();
  expect(await listChildren(account)).toMatchObject([{ name: 'Mila' }]);

  await page.unrouteAll();
  await relaunchApp(page);
  await expect.poll(() => listChildren(account)).toMatchObject([{ name: 'Milena' }]);
});

test.describe('on two devices', () => {
  let account;
  let tablet;

  test.beforeEach(async ({ browser, page: phone, openApp }) => {
    account = await createAccount();
    await account.addChild();
    tablet = await (await browser.newContext()).newPage();
    for (const device of [phone, tablet]) {
      await openApp(account, device);
      await openTab(device, 'Children');
      await expect(getChildRow(device, 'Mila')).toBeVisible();
    }
  });

  test.afterEach(() => tablet.context().close());

  test('the last edit wins, even when an earlier one arrives after it', async ({ page: phone }) => {
    await phone.context().setOffline(true);
    await renameChild(phone, 'Mila', 'Earlier');
    await renameChild(tablet, 'Mila', 'Later');
    await phone.context().setOffline(false);

    await expect(getChildRow(phone, 'Later')).toBeVisible();
    expect(await listChildren(account)).toMatchObject([{ name: 'Later' }]);
  });

  test('a deleted child stays deleted, and the refused edit can be reopened', async ({
    page: phone,
  }) => {
    await phone.context().setOffline(true);
    await getChildRow(tablet, 'Mila').click();
    await pressButton(tablet, 'Delete profile');
    await pressButton(tablet, 'Delete');
    await expect.poll(() => listChildren(account)).toEqual([]);
    await renameChild(phone, 'Mila', 'Milena');
    await phone.context().setOffline(false);

    await expect(phone.getByText('Add your first child to start')).toBeVisible();
    expect(await listChildren(account)).toEqual([]);
    await pressButton(phone, 'Reopen');
    await expect(phone.getByLabel('First name', { exact: true })).toHaveValue('Milena');
  });
});
