const { createAccount } = require('./account');
const { readSharedPdf } = require('./pdf');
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

const sharePdf = (page) => readSharedPdf(page, () => pressButton(page, 'Share'));

module.exports = { ANGER, createCounselor, openReport, sharePdf, WORRY };
