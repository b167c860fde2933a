const { createAccount, createEmail } = require('../support/account');
const { apiUrl } = require('../support/environment');
const { exhaustFreeStories, openBuilder, typeIdea } = require('../support/flows');
const { expect, getVisibleText, openTab, pressButton, test } = require('../support/test');

const buildLook = (skinTone, hairStyle, hairColor, clothingColor, glasses = false) => ({
  skinTone,
  hairStyle,
  hairColor,
  clothingColor,
  glasses,
  hearingAid: false,
  wheelchair: false,
});

async function createFamily() {
  const account = await createAccount({ plan: 'pro' });
  const children = [
    await account.addChild({
      name: 'Amir',
      age: 12,
      readingLevel: 'fluent',
      interests: ['space', 'robots'],
      appearance: buildLook('deep_brown', 'coils', 'black', 'blue'),
    }),
    await account.addChild({
      name: 'Theo',
      age: 7,
      readingLevel: 'early',
      interests: ['the ocean', 'trains'],
      appearance: buildLook('peach', 'tousled', 'red', 'teal', true),
    }),
    await account.addChild({
      pronouns: 'she/her',
      interests: ['dinosaurs'],
      appearance: buildLook('bronze', 'puffs', 'black', 'yellow'),
    }),
  ];
  for (const setting of ['First day', 'Bedtime']) {
    for (const { id } of children) await account.addStory({ childId: id, setting });
  }
  return account;
}

const waitForHeading = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

test('sign-in screens', async ({ page, openApp, checkScreen }) => {
  await openApp();
  await waitForHeading(page, 'Every child is the hero');
  await checkScreen('welcome');
  await page.getByLabel('Your email').fill('dana@');
  await pressButton(page, 'Email me a code');
  await checkScreen('welcome-error');
  await pressButton(page, 'Privacy');
  await checkScreen('privacy');
  await pressButton(page, 'Back');
  await page.getByLabel('Your email').fill(createEmail());
  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').fill('481');
  await checkScreen('code');
});

test('a new account’s screens', async ({ page, openApp, checkScreen }) => {
  await openApp(await createAccount());
  await expect(getVisibleText(page, 'No stories yet')).toBeVisible();
  await checkScreen('home-empty');
  await openTab(page, 'Library');
  await checkScreen('library-empty');
  await openTab(page, 'Settings');
  await checkScreen('settings');
  await pressButton(page, /^Text size/);
  await checkScreen('settings-option');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete account');
  await checkScreen('settings-delete-account');
  await pressButton(page, 'Cancel');
  await openTab(page, 'Home');
  await pressButton(page, 'New story');
  await pressButton(page, 'Join waitlist for Story Starters');
  await checkScreen('story-type');
  await pressButton(page, 'Personalized Story');
  await checkScreen('builder-first-child');
  await pressButton(page, /^Choose their look/);
  await checkScreen('builder-look');
});

test('a family’s screens', async ({ page, context, openApp, checkScreen }) => {
  await openApp(await createFamily());
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await checkScreen('home');
  await openTab(page, 'Library');
  await checkScreen('library');
  await page.getByLabel('Search titles and pages').fill('xylophonist');
  await waitForHeading(page, 'No stories match');
  await checkScreen('library-no-match');
  await openTab(page, 'Home');
  await openBuilder(page);
  await checkScreen('builder');
  await pressButton(page, 'More moments');
  await checkScreen('builder-moments');
  await pressButton(page, 'Close');
  await typeIdea(page, 'Nervous about the dentist, loves whales');
  await page.getByText('We’ll write about').scrollIntoViewIfNeeded();
  await checkScreen('builder-own-idea');
  await context.setOffline(true);
  await checkScreen('builder-offline');
});

test('Welcome in landscape', async ({ page, openApp, checkScreen }) => {
  await openApp();
  await waitForHeading(page, 'Every child is the hero');
  await checkScreen('welcome', { isLandscape: true });
});

test('a family’s screens in landscape', async ({ page, openApp, checkScreen }) => {
  await openApp(await createFamily());
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await checkScreen('home', { isLandscape: true });
  await openTab(page, 'Library');
  await checkScreen('library', { isLandscape: true });
});

test('generation screens', async ({ page, openApp, checkScreen }) => {
  const account = await createAccount();
  await account.addChild({ name: 'Wolfeschlegelsteinhausenbergerdorffsenio' });
  await account.setWriter('failing');
  await openApp(account);
  await expect(getVisibleText(page, /Where will your hero go/)).toBeVisible();
  await checkScreen('home-long-name');
  await openBuilder(page);
  await pressButton(page, 'Create');
  await waitForHeading(page, 'We couldn’t finish this story');
  await checkScreen('generating-failed');
  await account.setWriter('slow');
  await pressButton(page, 'Retry');
  await waitForHeading(page, 'is on its way');
  await checkScreen('generating');
  await pressButton(page, 'Cancel');
  await typeIdea(page, 'he said he wants to die');
  await pressButton(page, 'Create');
  await waitForHeading(page, 'Let’s pause here');
  await checkScreen('safety');
});

test('paywall screens', async ({ page, openApp, checkScreen }) => {
  const account = await createAccount();
  await exhaustFreeStories(account);
  await openApp(account);
  await openBuilder(page);
  await checkScreen('builder-no-stories-left');
  await pressButton(page, 'Create');
  await expect(page.getByRole('button', { name: 'Get Pro' })).toBeVisible();
  await checkScreen('paywall');
  await pressButton(page, 'Get Pro');
  await waitForHeading(page, 'Welcome to Pro');
  await checkScreen('paywall-purchased');
});

test('loading and error states of a first sync', async ({ page, openApp, checkScreen }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${apiUrl}/**`, (route) => failure.then(() => route.abort()));
  await openApp(await createAccount());
  await openTab(page, 'Library');
  await checkScreen('library-loading');
  failRequests();
  await waitForHeading(page, 'Your stories didn’t load');
  await checkScreen('library-error');
});
