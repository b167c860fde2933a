const { createCounselor, openReport, sharePdf, WORRY } = require('./support/counselor');
const { apiUrl } = require('./support/environment');
const { expect, getVisibleText, openTab, pressButton, test } = require('./support/test');

/** A PDF's line breaks and word spacing are not those of its source text. */
const removeWhitespace = (text) => text.replace(/\s+/g, '');

async function createReport(sessionInput) {
  const counselor = await createCounselor();
  const story = await counselor.addSession(counselor.amir, { ...WORRY, ...sessionInput });
  const report = await counselor.call('POST', `/stories/${story.id}/report`);
  return { counselor, story, report };
}

test('acceptance 8: Share gives a PDF with the theme, the skill, 3 questions and the story', async ({
  page,
  openApp,
}) => {
  const counselor = await createCounselor();
  const story = await counselor.addSession(counselor.amir, WORRY);
  await openApp(counselor);
  await openTab(page, 'Library');
  await page.getByRole('button', { name: `${story.title}, Today, Belly breathing` }).click();

  await pressButton(page, 'Parent Report');
  const { pageTexts } = await sharePdf(page);

  const { questions } = await counselor.call('POST', `/stories/${story.id}/report`);
  const pdfText = removeWhitespace(pageTexts.join(''));
  expect(questions).toHaveLength(3);
  for (const expectedText of [
    'Calming big worries',
    'Belly breathing',
    ...questions,
    ...story.pages,
  ])
    expect(pdfText).toContain(removeWhitespace(expectedText));
});

test('the note, student label, surname and other children reach neither story, PDF nor file name', async ({
  page,
  openApp,
}) => {
  const { counselor, story } = await createReport({
    note: 'Amir Haddad of RM-2B frets about the custody hearing, and Zoë teases him.',
    length: 'long',
  });
  await openApp(counselor);
  await openReport(page, story);

  const { fileName, pageTexts } = await sharePdf(page);

  const sharedText = [fileName, story.title, ...story.pages, ...pageTexts].join(' ');
  expect(sharedText).toContain('Amir');
  expect(sharedText).not.toMatch(/Haddad|RM-2B|custody|Zoë|Novak|Xavier/i);
});

test('the server stores the PDF that was shared', async ({ page, openApp }) => {
  const { counselor, story, report } = await createReport();
  await openApp(counselor);
  await openReport(page, story);

  const { bytes } = await sharePdf(page);

  await expect(async () => {
    const response = await fetch(`${apiUrl}/reports/${report.id}/pdf`, {
      headers: { Authorization: `Bearer ${counselor.token}` },
    });
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  }).toPass({ timeout: 15_000 });
});

test('an edit reaches the PDF', async ({ page, openApp }) => {
  const { counselor, story } = await createReport();
  await openApp(counselor);
  await openReport(page, story);
  await pressButton(page, 'Edit');
  await page.getByLabel('Question 1').fill('What is <b>your</b> worry & mine?');
  await pressButton(page, 'Save');

  const { pageTexts } = await sharePdf(page);

  expect(pageTexts[0]).toContain('What is <b>your</b> worry & mine?');
});

test('the longest text keeps the questions and the tip together on their own page', async ({
  page,
  openApp,
}) => {
  const { counselor, story, report } = await createReport();
  const createText = (length) => 'We talked it through. '.repeat(50).slice(0, length);
  await counselor.call('PATCH', `/reports/${report.id}`, {
    summary: createText(1000),
    questions: [createText(300), createText(300), createText(300)],
    homeTip: createText(1000),
  });
  await openApp(counselor);
  await openReport(page, story);

  const { pageTexts } = await sharePdf(page);

  expect(pageTexts[1]).toMatch(/Talk about it together.*Try this at home.*Made with Fablelamp/s);
});

test('Regenerate replaces edited text after a confirmation', async ({ page, openApp }) => {
  const { counselor, story, report } = await createReport();
  await counselor.call('PATCH', `/reports/${report.id}`, { summary: 'My own summary.' });
  await openApp(counselor);
  await openReport(page, story);
  await expect(getVisibleText(page, 'My own summary.')).toBeVisible();

  await pressButton(page, 'Regenerate');
  await pressButton(page, 'Replace my edits');

  await expect(getVisibleText(page, 'My own summary.')).toBeHidden();
});
