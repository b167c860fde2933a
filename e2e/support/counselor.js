const { readFile } = require('node:fs/promises');
const { extractText } = require('unpdf');

const { createAccount } = require('./account');
const { openTab, pressButton } = require('./test');

const WORRY = { themeId: 'big-worries', skillId: 'belly-breathing' };
const ANGER = { themeId: 'cooling-anger', skillId: 'squeeze-and-release' };

/** A counselor with the students `amir` and `zoe`. */
async function createCounselor({ plan } = { plan: 'counselor_pro' }) {
  const account = await createAccount({ role: 'counselor', plan });
  const amir = await account.addChild({
    name: 'Amir Haddad',
    age: 7,
    readingLevel: 'early',
    pronouns: 'he/him',
    studentRef: 'RM-2B',
    interests: ['dinosaurs', 'space'],
    friends: ['Xavier'],
    appearance: {
      skinTone: 'bronze',
      hairStyle: 'coils',
      hairColor: 'black',
      clothingColor: 'blue',
      glasses: false,
      hearingAid: false,
      wheelchair: false,
    },
  });
  const zoe = await account.addChild({ name: 'Zoë Novak', age: 12, readingLevel: 'fluent' });

  async function addSession(student, { title, sessionDate, ...input }) {
    const story = await account.addStory({ childId: student.id, ...input });
    return account.call('PATCH', `/stories/${story.id}`, { title, sessionDate });
  }
  return { ...account, amir, zoe, addSession };
}

async function openReport(page, story) {
  await openTab(page, 'Library');
  await pressButton(page, `Options for ${story.title}`);
  await pressButton(page, 'Parent Report');
}

/** Presses Share. The browser's stand-in for the share sheet downloads the file. */
async function sharePdf(page) {
  const downloadEvent = page.waitForEvent('download', { timeout: 60_000 });
  await pressButton(page, 'Share');
  const download = await downloadEvent;
  const bytes = await readFile(await download.path());
  const { text: pageTexts } = await extractText(new Uint8Array(bytes));
  return { bytes, fileName: download.suggestedFilename(), pageTexts };
}

module.exports = { ANGER, createCounselor, openReport, sharePdf, WORRY };
