const { createAccount } = require('./support/account');
const { expect, getVisibleText, openTab, pressButton, test } = require('./support/test');

const listItems = async (account, path) => (await account.call('GET', path)).items;

// Home's moments follow the clock, and one of these two is offered at every hour.
const ROOM_MOMENT = /^(Group time|Tidy up)$/;

async function expectOpenStory(page, account) {
  await expect(page.getByRole('button', { name: 'Next page' })).toBeVisible();
  const [story] = await listItems(account, '/stories');
  await expect(page.getByRole('heading', { name: story.title }).first()).toBeVisible();
  return story;
}

test('a new provider opens a story in three taps', async ({ page, openApp }) => {
  const account = await createAccount({ role: 'provider' });
  await openApp(account);

  await page.getByRole('radio', { name: '4–5' }).click();
  await page.getByRole('radio', { name: ROOM_MOMENT }).first().click();
  await pressButton(page, 'Create');

  const story = await expectOpenStory(page, account);
  expect(story.joinInCue).toBeTruthy();
});

test('with a group, one tap opens a story that names every child', async ({ page, openApp }) => {
  const account = await createAccount({ role: 'provider' });
  const names = ['Amir', 'Mila', 'Theo', 'Yuna'];
  await account.addGroup(
    'Sunflower Room',
    await Promise.all(names.map((name) => account.addChild({ name }))),
  );
  await openApp(account);

  await page.getByRole('button', { name: ROOM_MOMENT }).first().click();

  const { pages } = await expectOpenStory(page, account);
  for (const name of names) expect(pages.join(' ')).toContain(name);
});

test('a pasted spreadsheet becomes profiles and the group on Home', async ({ page, openApp }) => {
  const account = await createAccount({ role: 'provider' });
  await account.addChild({ name: 'Amir' });
  await openApp(account);
  await openTab(page, 'Children');
  await expect(getVisibleText(page, '1 child')).toBeVisible();
  await pressButton(page, 'Paste a roster');
  await page
    .getByRole('textbox', { name: 'Names' })
    .fill('Sunflower Room\nName\tAge\nNovak, Mila\t4\nBrandt, Theo\t3\nHaddad, Amir\t5');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Mila');
  await expect(page.getByText('Already saved')).toBeVisible();
  await pressButton(page, 'Save');

  await openTab(page, 'Home');
  await expect(page.getByText('3 children · one tap starts a story')).toBeVisible();
  const children = await listItems(account, '/children');
  expect(children.map(({ name, age }) => `${name} ${age}`).sort()).toEqual([
    'Amir 5',
    'Mila 4',
    'Theo 3',
  ]);
});
