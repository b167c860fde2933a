const { createAccount } = require('./support/account');
const { expect, getVisibleText, openTab, pressButton, test } = require('./support/test');

test('acceptance 6: a joined waitlist persists after a relaunch', async ({ page, openApp }) => {
  const account = await createAccount();
  const storyWorlds = page.getByRole('group', { name: 'Story Worlds' });
  await openApp(account);
  await pressButton(page, 'New story');
  await pressButton(page, 'Join waitlist for Story Worlds');
  await expect(storyWorlds).toContainText('On the list ✓');
  await expect
    .poll(async () => (await account.call('GET', '/waitlist')).items)
    .toMatchObject([{ mode: 'worlds' }]);

  await page.reload();
  await pressButton(page, 'New story');
  await expect(storyWorlds).toContainText('On the list ✓');
});

test('the export is shared as a ZIP', async ({ page, openApp }) => {
  await openApp(await createAccount());
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export my data/);
  const [firstChunk] = await (await (await download).createReadStream()).toArray();
  expect(firstChunk.toString('latin1')).toMatch(/^PK.*account\.json/s);
});

test('deleting the account ends its session', async ({ page, openApp }) => {
  const account = await createAccount();
  await openApp(account);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('heading', { name: 'Every child is the hero' })).toBeVisible();
  await expect(account.call('GET', '/me')).rejects.toThrow('401');
});

test('changing the role to counselor opens Counselor mode', async ({ page, openApp }) => {
  await openApp(await createAccount());
  await openTab(page, 'Settings');
  await pressButton(page, /^Role/);
  await page.getByRole('radio', { name: 'School counselor' }).click();
  await expect(page.getByRole('tab', { name: 'Students' })).toBeVisible();
});

test('a lapsed plan returns to free and keeps its stories', async ({ page, openApp }) => {
  const account = await createAccount({ plan: 'pro' });
  const story = await account.addStory({
    childId: (await account.addChild()).id,
    setting: 'Bedtime',
  });
  await account.call('POST', '/dev/billing/grant', {
    plan: 'pro',
    endsAt: new Date(Date.now() - 1000).toISOString(),
  });
  await openApp(account);
  await expect(getVisibleText(page, /free stories left/)).toBeVisible();
  await expect(getVisibleText(page, story.title)).toBeVisible();
});
