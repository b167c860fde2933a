const { createAccount } = require('../support/account');
const { ANGER, createCounselor, openReport, WORRY } = require('../support/counselor');
const { expect, getVisibleText, openTab, pressButton, test } = require('../support/test');

const LONGEST_NAME = 'Maximiliana-Josephine Featherstonehaughs';

test('Counselor Builder', async ({ page, openApp, checkScreen }) => {
  const counselor = await createCounselor();
  await counselor.addChild({ name: LONGEST_NAME, studentRef: 'Grade 4, Ms. Okonkwo' });
  await openApp(counselor);
  await pressButton(page, 'New story');
  await pressButton(page, /^Choose a student/);
  await checkScreen('counselor-builder-students');
  await page.getByRole('radio', { name: 'Amir Haddad' }).click();
  await checkScreen('counselor-builder');
  await pressButton(page, /^Belly breathing/);
  await checkScreen('counselor-builder-skills');
  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: /^Long/ }).click();
  await checkScreen('counselor-builder-options');
});

test('a counselor’s Home and students', async ({ page, openApp, checkScreen }) => {
  const counselor = await createCounselor();
  await counselor.addChild({ name: LONGEST_NAME });
  await counselor.addSession(counselor.amir, WORRY);
  await openApp(counselor);
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await checkScreen('home-counselor');
  await openTab(page, 'Students');
  await checkScreen('students');
  await pressButton(page, new RegExp(`^${LONGEST_NAME}`));
  await checkScreen('student-long-name');
});

test('Counselor Builder on the free plan', async ({ page, openApp, checkScreen }) => {
  await openApp(await createAccount({ role: 'counselor' }));
  await pressButton(page, 'New story');
  await checkScreen('counselor-builder-free');
  await pressButton(page, 'Search all 60');
  await checkScreen('counselor-builder-themes-locked');
});

test('Session Library and student page', async ({ page, openApp, checkScreen }) => {
  const counselor = await createCounselor();
  const { amir, zoe, addSession } = counselor;
  await addSession(amir, { ...WORRY, sessionDate: '2026-11-30' });
  await addSession(amir, WORRY);
  await addSession(amir, ANGER);
  await addSession(zoe, WORRY);
  await openApp(counselor);
  await openTab(page, 'Library');
  const optionsButton = page.getByRole('button', { name: /^Options for/ }).first();
  await expect(optionsButton).toBeVisible();
  await checkScreen('session-library');
  await optionsButton.click();
  await pressButton(page, 'Change session date');
  await checkScreen('session-date');
  await pressButton(page, 'Close');
  await pressButton(page, /^Amir Haddad/);
  await checkScreen('student');
});

test('empty Session Library', async ({ page, openApp, checkScreen }) => {
  await openApp(await createCounselor());
  await openTab(page, 'Library');
  await expect(getVisibleText(page, 'No stories yet – create one')).toBeVisible();
  await checkScreen('session-library-empty');
});

test('Parent Report', async ({ page, openApp, checkScreen }) => {
  const counselor = await createCounselor();
  const story = await counselor.addSession(counselor.amir, WORRY);
  await openApp(counselor);
  await openReport(page, story);
  await expect(getVisibleText(page, 'For Amir’s family')).toBeVisible();
  await checkScreen('report');
  await getVisibleText(page, 'Try this at home').scrollIntoViewIfNeeded();
  await checkScreen('report-questions');
  await pressButton(page, 'Edit');
  await checkScreen('report-editor');
});

test('locked Parent Report', async ({ page, openApp, checkScreen }) => {
  const counselor = await createCounselor({});
  const story = await counselor.addSession(counselor.amir, WORRY);
  await openApp(counselor);
  await openReport(page, story);
  await expect(page.getByRole('button', { name: 'See Counselor Pro' })).toBeVisible();
  await checkScreen('report-locked');
});
