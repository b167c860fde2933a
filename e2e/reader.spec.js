const { createAccount, readMailbox } = require('./support/account');
const { readSharedPdf } = require('./support/pdf');
const {
  chooseMenuItem,
  getOpenPageText,
  lockWithNewPin,
  openStory,
  startNarration,
  turnPages,
} = require('./support/reader');
const { expect, getVisibleText, pressButton, test: baseTest } = require('./support/test');

const test = baseTest.extend({
  heroName: ['Mila', { option: true }],

  /** A Short story that is open at its cover. */
  reading: [
    async ({ page, openApp, heroName }, provide) => {
      const account = await createAccount();
      const child = await account.addChild({ name: heroName });
      const story = await account.addStory({ childId: child.id, setting: 'Bedtime' });
      await openApp(account);
      await openStory(page, story);
      await provide({ account, story });
    },
    { auto: true },
  ],
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const expectOpenPage = (page, label) => expect(getOpenPageText(page, label)).toBeVisible();
const enterPin = (page, pin) => page.getByLabel('PIN', { exact: true }).fill(pin);

/** Drags most of a page's width to the left, and keeps the finger down. */
async function dragPage(page) {
  await page.mouse.move(340, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 12 });
}

async function expectAudioToAdvance(page) {
  const getPosition = async () =>
    Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
  const startPosition = await getPosition();
  await expect.poll(getPosition).toBeGreaterThan(startPosition);
}

test('acceptance 5: narration plays, and plays again in airplane mode', async ({
  page,
  reading: { story },
}) => {
  await startNarration(page);
  await expectAudioToAdvance(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Stop narration');
  await page.reload();
  await expect(getVisibleText(page, 'Audio saved')).toBeVisible();

  await page.context().setOffline(true);
  await openStory(page, story);
  await startNarration(page);
  await expectAudioToAdvance(page);
});

test('narration turns the pages', async ({ page }) => {
  await startNarration(page);
  await expectOpenPage(page, 'Page 1 of 5');
});

test('narration plays page by page until the whole story has downloaded', async ({ page }) => {
  let allowDownload;
  const permission = new Promise((resolve) => (allowDownload = resolve));
  await page.route(/\/audio\?voice=/, (route) => permission.then(() => route.continue()));

  await startNarration(page);
  await expect(getOpenPageText(page, 'Page 2 of 5')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('slider')).toBeHidden();

  allowDownload();
  await expectAudioToAdvance(page);
  await expect(getOpenPageText(page, 'Page 3 of 5')).toBeVisible({ timeout: 60_000 });
});

test('dragging the seek bar moves to the last page', async ({ page }) => {
  await startNarration(page);
  await pressButton(page, 'Pause');
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.92, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expectOpenPage(page, 'Page 5 of 5');
});

test('a page follows the finger and turns on release', async ({ page, reading: { story } }) => {
  const title = page.getByRole('heading', { name: story.title });
  const { x: restingX } = await title.boundingBox();
  await dragPage(page);
  await expect.poll(async () => (await title.boundingBox()).x).toBeLessThan(restingX - 150);
  await page.mouse.up();
  await expectOpenPage(page, 'Page 1 of 5');
});

test('a page stays in position under reduced motion', async ({ page, reading: { story } }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const title = page.getByRole('heading', { name: story.title });
  const restingBox = await title.boundingBox();
  await dragPage(page);
  expect(await title.boundingBox()).toEqual(restingBox);
  await page.mouse.up();
  await expectOpenPage(page, 'Page 1 of 5');
});

test('a tablet in landscape shows the picture beside the text', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await turnPages(page, 1);
  const getLabelX = async () => (await getOpenPageText(page, 'Page 1 of 5').boundingBox()).x;
  const getPictureWidth = async () => (await page.getByRole('img').last().boundingBox()).width;
  await expect.poll(getPictureWidth).toBe(590);
  expect(await getLabelX()).toBeGreaterThan(590);
});

test('a story resumes at its page after a relaunch', async ({ page, reading: { story } }) => {
  await turnPages(page, 3);
  await expectOpenPage(page, 'Page 3 of 5');
  await page.reload();
  await openStory(page, story);
  await expectOpenPage(page, 'Page 3 of 5');
});

test('"Another like this" opens a new story', async ({ page, reading: { story } }) => {
  await turnPages(page, 6);
  await pressButton(page, 'Another like this');
  await expect(page.getByRole('heading', { level: 1, name: 'Mila' })).not.toHaveText(story.title);
  await expect(getButton(page, 'Previous page')).toBeDisabled();
});

test('a content flag reaches the server', async ({ page }) => {
  await chooseMenuItem(page, 'Report this story');
  await page.getByRole('radio', { name: 'It’s frightening' }).click();
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, 'Thank you for telling us')).toBeVisible();
});

for (const heroName of ['Zoë', 'Дарья', '<b>Al</b>']) {
  test.describe(`the book of ${heroName}`, () => {
    test.use({ heroName });

    test('has a cover and five sheets that name the hero', async ({ page }) => {
      const { pageTexts } = await readSharedPdf(page, () =>
        chooseMenuItem(page, 'Share as a book'),
      );
      expect(pageTexts.map((text) => text.includes(heroName))).toEqual(Array(6).fill(true));
    });
  });
}

test.describe('Hand to child', () => {
  test.beforeEach(({ page }) => lockWithNewPin(page, '2468'));

  test('holds across a relaunch until the PIN is entered', async ({ page }) => {
    await page.reload();
    await pressButton(page, 'Unlock');
    await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
    await enterPin(page, '2468');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('keeps the delay of five wrong tries across a relaunch', async ({ page }) => {
    await page.clock.setFixedTime(Date.now());
    await pressButton(page, 'Unlock');
    for (let attempt = 1; attempt < 5; attempt += 1) {
      await enterPin(page, '0000');
      await expect(page.getByLabel('PIN', { exact: true })).toHaveValue('');
    }
    await enterPin(page, '0000');
    await expect(getVisibleText(page, 'Too many wrong tries.')).toBeVisible();
    await page.reload();
    await pressButton(page, 'Unlock');
    await expect(getVisibleText(page, 'Too many wrong tries.')).toBeVisible();
  });

  test('is reset by signing in again', async ({ page, reading: { account } }) => {
    await pressButton(page, 'Unlock');
    await pressButton(page, 'Forgot your PIN?');
    await pressButton(page, 'Sign in again');
    await page.getByLabel(/email/i).and(page.getByRole('textbox')).fill(account.email);
    await pressButton(page, 'Email me a code');
    const codeField = page.getByLabel('6-digit code');
    await expect(codeField).toBeAttached();
    await codeField.fill((await readMailbox(account.email)).code);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
