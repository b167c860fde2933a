const { createAccount } = require('../support/account');
const {
  chooseMenuItem,
  lockWithNewPin,
  openStory,
  startNarration,
  turnPages,
} = require('../support/reader');
const { expect, openTab, pressButton, test } = require('../support/test');

const LONGEST_NAME = 'Wolfeschlegelsteinhausenbergerdorffsenio';

const closeSheet = (page) =>
  page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

async function openChildStory({ page, openApp }, child) {
  const account = await createAccount();
  const { id } = await account.addChild({ interests: ['dinosaurs'], ...child });
  const story = await account.addStory({ childId: id, setting: 'Bedtime' });
  await openApp(account);
  await openStory(page, story);
}

test('reader pages', async ({ page, openApp, checkScreen }) => {
  await openChildStory({ page, openApp });
  await checkScreen('reader-cover');
  await turnPages(page, 2);
  await startNarration(page);
  await pressButton(page, 'Pause');
  await expect(page.getByRole('slider')).toBeVisible();
  await checkScreen('reader-narration');
  await pressButton(page, 'Close');
  await checkScreen('mini-player');
  await pressButton(page, /^Now playing/);
  while (await page.getByRole('button', { name: 'Next page' }).isEnabled())
    await turnPages(page, 1);
  await checkScreen('reader-closing');
});

test('reader before the whole narration has downloaded', async ({ page, openApp, checkScreen }) => {
  await openChildStory({ page, openApp });
  await page.route(/\/audio(\/pages\/1)?\?voice=/, () => undefined);
  await turnPages(page, 1);
  await startNarration(page);
  await checkScreen('reader-narration-first-page');
  await page.getByRole('button', { name: 'Cancel narration' }).waitFor({ timeout: 60_000 });
  await checkScreen('reader-narration-preparing');
});

test('reader page of a fluent reader', async ({ page, openApp, checkScreen }) => {
  await openChildStory({ page, openApp }, { name: 'Amir', age: 11, readingLevel: 'fluent' });
  await turnPages(page, 2);
  await checkScreen('reader-fluent');
  await page.context().setOffline(true);
  await pressButton(page, 'Play');
  await checkScreen('reader-narration-failed');
});

test('reader with the longest name', async ({ page, openApp, checkScreen }) => {
  await openChildStory({ page, openApp }, { name: LONGEST_NAME });
  await checkScreen('reader-long-name-cover');
  await turnPages(page, 1);
  await checkScreen('reader-long-name');
  await pressButton(page, 'Close');
  await openTab(page, 'Library');
  await checkScreen('library-long-name');
});

test('reader in landscape', async ({ page, openApp, checkScreen }) => {
  await openChildStory({ page, openApp }, { name: 'Amir', age: 11, readingLevel: 'fluent' });
  await checkScreen('reader-cover', { isLandscape: true });
  await turnPages(page, 2);
  await checkScreen('reader-fluent', { isLandscape: true });
});

test('reader loading and error', async ({ page, openApp, checkScreen }) => {
  await openChildStory({ page, openApp });
  await lockWithNewPin(page, '2468');
  // The lock reopens the story at the next launch, which now has neither a file nor a reply for it.
  const heldRoutes = [];
  await page.route('**/stories/*', (route) => heldRoutes.push(route));
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'indexeddb',
  });
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Opening the story' })).toBeVisible();
  await checkScreen('reader-loading');
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await checkScreen('reader-error');
});

test('reader sheets', async ({ page, openApp, checkScreen }) => {
  await openChildStory({ page, openApp });
  await pressButton(page, 'More');
  await checkScreen('reader-menu');
  await closeSheet(page);
  await chooseMenuItem(page, 'Narration voice');
  await expect(page.getByRole('radio')).toBeVisible();
  await checkScreen('voice-sheet');
  await closeSheet(page);
  await chooseMenuItem(page, 'Report this story');
  await checkScreen('content-flag-sheet');
  await closeSheet(page);
  await chooseMenuItem(page, 'Sleep timer');
  await checkScreen('sleep-timer-sheet');
  await closeSheet(page);
  await pressButton(page, 'Text size');
  await checkScreen('text-size-sheet');
  await closeSheet(page);
  await chooseMenuItem(page, 'Rename');
  await checkScreen('rename-sheet');
});

test('circle time', async ({ page, openApp, checkScreen }) => {
  const account = await createAccount({ role: 'provider' });
  const story = await account.addStory({
    quickGroup: { age: 4, readingLevel: 'pre_reader', names: ['Mila', 'Theo', 'Amir', 'Ivy'] },
    setting: 'Tidy up',
  });
  await openApp(account);
  await openStory(page, story);
  await checkScreen('reader-group-cover');
  await pressButton(page, 'Circle time');
  await turnPages(page, 2);
  await checkScreen('reader-circle-time');
});

test('hand to child', async ({ page, openApp, checkScreen }) => {
  const account = await createAccount({ role: 'counselor' });
  const { id } = await account.addChild({ name: 'Amir', age: 7, readingLevel: 'early' });
  const input = { childId: id, themeId: 'big-worries', skillId: 'belly-breathing' };
  const story = await account.addStory(input);
  await openApp(account);
  await openStory(page, story);
  await turnPages(page, 3);
  await checkScreen('reader-counselor');
  await chooseMenuItem(page, 'Hand to child');
  await checkScreen('hand-to-child-sheet');
  await closeSheet(page);
  await lockWithNewPin(page, '2468');
  await checkScreen('reader-locked');
  await pressButton(page, 'Unlock');
  await page.getByLabel('PIN', { exact: true }).fill('1111');
  await checkScreen('unlock-sheet');
});
