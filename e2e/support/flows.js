const { pressButton } = require('./test');

async function openBuilder(page) {
  await pressButton(page, 'New story');
  await pressButton(page, 'Personalized Story');
}

async function typeIdea(page, text) {
  await page.getByRole('radio', { name: 'My own idea' }).click();
  await page.getByLabel('Your idea').fill(text);
}

async function exhaustFreeStories(account) {
  const child = await account.addChild();
  for (let count = 0; count < 3; count += 1)
    await account.addStory({ childId: child.id, setting: 'Bedtime' });
}

const getBook = (page, { title }) => page.getByRole('button', { name: title });

module.exports = { getBook, openBuilder, typeIdea, exhaustFreeStories };
