const { createAccount } = require('./support/account');
const { ANGER, createCounselor, WORRY } = require('./support/counselor');
const { expect, openTab, pressButton, test } = require('./support/test');
const skills = require('../src/data/coping-skills.json');

const getRadios = (page, groupName) =>
  page.getByRole('radiogroup', { name: groupName, exact: true }).getByRole('radio');

async function chooseFilter(page, chipName, optionName) {
  await pressButton(page, chipName);
  await page.getByRole('radio', { name: optionName }).click();
}

test('acceptance 7: Counselor Pro can select 60 themes across 6 domains', async ({
  page,
  openApp,
}) => {
  await openApp(await createCounselor());
  await pressButton(page, 'New story');
  await expect(getRadios(page, 'Domain')).toHaveCount(6);

  const selectedLabels = new Set();
  for (const domain of await getRadios(page, 'Domain').all()) {
    for (let index = 0; index < 10; index++) {
      await domain.click();
      await expect(getRadios(page, 'Theme')).toHaveCount(10);
      await getRadios(page, 'Theme').nth(index).click();
      await expect(getRadios(page, 'Theme')).toBeChecked();
      selectedLabels.add(await getRadios(page, 'Theme').getAttribute('aria-label'));
    }
  }
  expect(selectedLabels.size).toBe(60);
});

test('acceptance 7: Counselor Pro can select 42 skills', async ({ page, openApp }) => {
  await openApp(await createCounselor());
  await pressButton(page, 'New story');
  await pressButton(page, /^Belly breathing/);

  expect(skills).toHaveLength(42);
  for (const { title } of skills) {
    await page.getByLabel('Search skills').fill(title);
    const skill = page.getByRole('radio', { name: `${title}, ` });
    await skill.click();
    await expect(skill).toBeChecked();
  }
});

test('acceptance 9: a student and a theme filter leave their stories, ordered by date', async ({
  page,
  openApp,
}) => {
  const counselor = await createCounselor();
  const { amir, zoe, addSession } = counselor;
  await addSession(amir, { ...WORRY, title: 'Session B', sessionDate: '2026-10-12' });
  await addSession(amir, { ...WORRY, title: 'Session A', sessionDate: '2026-11-30' });
  await addSession(amir, { ...WORRY, title: 'Session C', sessionDate: '2026-09-07' });
  await addSession(amir, { ...ANGER, title: 'Session X' });
  await addSession(zoe, { ...WORRY, title: 'Session Y' });
  await openApp(counselor);
  await openTab(page, 'Library');

  await chooseFilter(page, 'Student: All students', 'Amir Haddad');
  await chooseFilter(page, 'Theme: All themes', 'Calming big worries');

  await expect(page.getByRole('button', { name: /^Session [A-Z], / })).toHaveText([
    /^Session A/,
    /^Session B/,
    /^Session C/,
  ]);
});

test('a changed session date reaches the server', async ({ page, openApp }) => {
  const counselor = await createCounselor();
  const story = await counselor.addSession(counselor.amir, WORRY);
  await openApp(counselor);
  await openTab(page, 'Library');

  await pressButton(page, `Options for ${story.title}`);
  await pressButton(page, 'Change session date');
  await page.getByLabel('Date of the session').fill('2026-03-09');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await counselor.call('GET', `/stories/${story.id}`)).sessionDate)
    .toBe('2026-03-09');
});

test('a new counselor adds a student from the builder and gets a story', async ({
  page,
  openApp,
}) => {
  await openApp(await createAccount({ role: 'counselor' }));
  await pressButton(page, 'New story');
  await pressButton(page, /^Add a student/);
  await page.getByRole('textbox', { name: 'First name', exact: true }).fill('Noor');
  await pressButton(page, 'Save');
  await pressButton(page, 'Create');

  await expect(page.getByRole('button', { name: 'Parent Report' })).toBeVisible();
});

test('the form is intact after a locked theme opens the Paywall', async ({ page, openApp }) => {
  await openApp(await createCounselor({}));
  await pressButton(page, 'New story');
  await page.getByRole('radio', { name: 'Cooling down anger', exact: true }).click();
  await page.getByLabel('Situation note').fill('Recess is hard');
  await pressButton(page, '9 more in Self-management');

  await pressButton(page, /^Waiting my turn.*locked/);
  await expect(page.getByRole('heading', { name: 'Session story' })).toBeHidden();
  await pressButton(page, /^(Back|Close)$/);

  await expect(page.getByLabel('Situation note')).toHaveValue('Recess is hard');
  await expect(page.getByRole('radio', { name: /^Cooling down anger, / })).toBeChecked();
});
