const { expect, pressButton } = require('./test');

const SYNTHESIS_TIMEOUT_MS = 90_000;

/** Opens a story from the shelf on Home. */
async function openStory(page, { title }) {
  await page.getByRole('button', { name: title }).first().click();
  await expect(page.getByRole('button', { name: 'Next page' })).toBeVisible();
}

async function turnPages(page, turnCount) {
  for (let turn = 0; turn < turnCount; turn += 1) await pressButton(page, 'Next page');
}

/** Presses Play and waits for sound, which on a first Play includes the speech synthesis. */
async function startNarration(page) {
  await pressButton(page, 'Play');
  await page.getByRole('button', { name: 'Pause' }).waitFor({ timeout: SYNTHESIS_TIMEOUT_MS });
}

async function chooseMenuItem(page, label) {
  await pressButton(page, 'More');
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

/** Matches on the open page only: its neighbors are in the document too. */
const getOpenPageText = (page, text) =>
  page.locator(':not([aria-hidden="true"] *)').and(page.getByText(text, { exact: true }));

async function lockWithNewPin(page, pin) {
  await chooseMenuItem(page, 'Hand to child');
  await page.getByLabel('Choose a 4-digit PIN').fill(pin);
  await page.getByLabel('Enter the PIN again').fill(pin);
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
}

module.exports = {
  chooseMenuItem,
  getOpenPageText,
  lockWithNewPin,
  openStory,
  startNarration,
  turnPages,
};
