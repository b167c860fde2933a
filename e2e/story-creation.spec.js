const { createAccount } = require('./support/account');
const { exhaustFreeStories, openBuilder, typeIdea } = require('./support/flows');
const { expect, getVisibleText, openTab, pressButton, test } = require('./support/test');

const listStories = async (account) => (await account.call('GET', '/stories')).items;
const getRemainingCount = async (account) =>
  (await account.call('GET', '/billing/entitlement')).remainingFreeStoryCount;
const waitForReader = (page) =>
  expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();

async function openBuilderWithWriter(page, openApp, mode) {
  const account = await createAccount();
  await account.addChild();
  await account.setWriter(mode);
  await openApp(account);
  await openBuilder(page);
  return account;
}

test('acceptance 2: Mila, 5, Pre-reader, dinosaurs gets a five-page bedtime story', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  await openApp(account);
  await openTab(page, 'Children');
  await pressButton(page, /^Add (a )?child/);
  await page.getByLabel('First name', { exact: true }).fill('Mila');
  await page.getByRole('radio', { name: 'Pre-reader' }).click();
  await page.getByRole('checkbox', { name: 'Dinosaurs' }).click();
  await pressButton(page, 'Save');
  await openTab(page, 'Home');
  await openBuilder(page);
  await page.getByRole('radio', { name: 'Bedtime' }).click();
  await page.getByRole('radio', { name: 'Short' }).click();
  await pressButton(page, 'Create');
  await waitForReader(page);

  const [story] = await listStories(account);
  expect(story).toMatchObject({
    status: 'ready',
    readingLevel: 'pre_reader',
    heroes: [{ name: 'Mila', age: 5 }],
  });
  expect(story.pages).toEqual(Array(5).fill(expect.stringContaining('Mila')));
  expect(story.pages.join(' ')).toContain('dinosaurs');
  await pressButton(page, 'Next page');
  await expect(page.getByText('Page 1 of 5')).toBeVisible();
});

test('a first-time user adds the child inside the Builder', async ({ page, openApp }) => {
  const account = await createAccount();
  await openApp(account);
  await openBuilder(page);
  await page.getByLabel('First name', { exact: true }).fill('Zoë');
  await pressButton(page, 'Create');
  await waitForReader(page);
  await pressButton(page, 'Close');

  await expect(getVisibleText(page, /Where will Zoë go/)).toBeVisible();
  await expect(getVisibleText(page, '2 free stories left')).toBeVisible();
});

test('acceptance 3: a fourth free story opens the Paywall and starts nothing', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  await exhaustFreeStories(account);
  await openApp(account);
  await openBuilder(page);
  await pressButton(page, 'Create');

  await expect(
    page.getByRole('heading', { name: 'You’ve made this month’s 3 free stories' }),
  ).toBeVisible();
  expect(await listStories(account)).toHaveLength(3);
});

test('a purchase returns to the Builder with the idea intact', async ({ page, openApp }) => {
  const account = await createAccount();
  await exhaustFreeStories(account);
  await openApp(account);
  await openBuilder(page);
  await typeIdea(page, 'dentist tomorrow');
  await pressButton(page, 'Create');
  await pressButton(page, 'Get Pro');
  await pressButton(page, 'Continue');

  await expect(page.getByLabel('Your idea')).toHaveValue('dentist tomorrow');
  await pressButton(page, 'Create');
  await waitForReader(page);
});

test('acceptance 4: a writer error shows Retry and costs nothing', async ({ page, openApp }) => {
  const account = await openBuilderWithWriter(page, openApp, 'failing');
  await pressButton(page, 'Create');
  await expect(page.getByRole('heading', { name: 'We couldn’t finish this story' })).toBeVisible();
  expect(await getRemainingCount(account)).toBe(3);

  await account.setWriter('default');
  await pressButton(page, 'Retry');
  await waitForReader(page);
  expect(await getRemainingCount(account)).toBe(2);
});

test('a flagged draft asks for a different idea', async ({ page, openApp }) => {
  await openBuilderWithWriter(page, openApp, 'flagged');
  await pressButton(page, 'Create');
  await expect(page.getByRole('heading', { name: 'Let’s try a different idea' })).toBeVisible();
});

test('Cancel returns to the Builder and costs nothing', async ({ page, openApp }) => {
  const account = await openBuilderWithWriter(page, openApp, 'slow');
  await pressButton(page, 'Create');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('heading', { name: 'New story' })).toBeVisible();
  expect(await getRemainingCount(account)).toBe(3);
});

test('a double tap on Create makes one story', async ({ page, openApp }) => {
  const account = await openBuilderWithWriter(page, openApp, 'default');
  await page
    .getByRole('button', { name: 'Create' })
    .evaluate((button) => [button.click(), button.click()]);
  await waitForReader(page);
  expect(await listStories(account)).toHaveLength(1);
});

test('the Builder shows what it recognizes in free text', async ({ page, openApp }) => {
  await openBuilderWithWriter(page, openApp, 'default');
  await typeIdea(page, 'nervous about the dentsit, loves whales');
  await expect(page.getByText('We’ll write about: Dentist · Ocean')).toBeVisible();
});

test('a safety concern shows help and makes no story', async ({ page, openApp }) => {
  const account = await openBuilderWithWriter(page, openApp, 'default');
  await typeIdea(page, 'he said he wants to die');
  await pressButton(page, 'Create');
  await expect(page.getByText('Stay with the child')).toBeVisible();
  expect(await listStories(account)).toEqual([]);
});
