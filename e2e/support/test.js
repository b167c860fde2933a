const { AxeBuilder } = require('@axe-core/playwright');
const { test: baseTest, expect } = require('@playwright/test');

const COLOR_SCHEMES = ['dark', 'light'];
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];
const LANDSCAPE_VIEWPORTS = [
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
];
const SETTLE_MS = 400;

const serializeStore = (state) => JSON.stringify({ state, version: 1 });

/** Stores `entries` before the page's first load only, so that a reload acts as a relaunch. */
function seedStorage(page, entries) {
  return page.addInitScript((seededEntries) => {
    if (localStorage.getItem('e2e-seeded')) return;
    for (const [key, value] of Object.entries({ ...seededEntries, 'e2e-seeded': 'true' }))
      localStorage.setItem(key, value);
  }, entries);
}

function waitForImages(page) {
  return page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        image.getBoundingClientRect().top > innerHeight ||
        !image.checkVisibility(),
    ),
  );
}

const test = baseTest.extend({
  savesScreenshots: [false, { option: true }],
  textScale: [1, { option: true }],

  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },

  /** Opens the app signed in to `account`, or as a fresh install without one. */
  openApp: async ({ page, textScale }, provide) => {
    await provide(async (account, targetPage = page) => {
      await seedStorage(targetPage, {
        settings: serializeStore({ textScale }),
        ...(account && {
          'session-token': account.token,
          account: serializeStore({ user: account.user }),
        }),
      });
      await targetPage.goto('/');
    });
  },

  /** Checks the current screen with axe in both themes. `npm run screenshots` saves it at each size instead. */
  checkScreen: async ({ page, savesScreenshots, textScale }, provide) => {
    await provide(async (name, { isLandscape = false } = {}) => {
      const viewports = isLandscape ? LANDSCAPE_VIEWPORTS : VIEWPORTS;
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        for (const viewport of savesScreenshots ? viewports : viewports.slice(-1)) {
          await page.setViewportSize(viewport);
          await page.waitForTimeout(SETTLE_MS);
          if (savesScreenshots) await waitForImages(page);
          if (savesScreenshots)
            await page.screenshot({
              path: `screenshots/${viewport.width}-${colorScheme}-${textScale * 100}/${name}.png`,
            });
        }
        if (savesScreenshots) continue;
        const { violations } = await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
          .analyze();
        const findings = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        );
        expect.soft(findings, `axe violations on ${name}, ${colorScheme}`).toEqual([]);
      }
    });
  },
});

/** Screens below the top one stay in the page, hidden. */
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

const openTab = (page, name) => page.getByRole('tab', { name }).click();

module.exports = { expect, getVisibleText, openTab, pressButton, test };
