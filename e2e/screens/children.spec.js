const { createAccount } = require('../support/account');
const { expect, openTab, pressButton, test } = require('../support/test');

const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Bergdorff';
const LOOKS = {
  Amir: ['deep_brown', 'coils', 'black', 'blue'],
  Mila: ['bronze', 'puffs', 'black', 'yellow'],
  Theo: ['peach', 'tousled', 'red', 'teal'],
  Yuna: ['sand', 'bob', 'black', 'pink'],
};

async function createRoom() {
  const account = await createAccount({ role: 'provider' });
  const children = await Promise.all([
    ...Object.entries(LOOKS).map(([name, [skinTone, hairStyle, hairColor, clothingColor]]) => {
      const extras = { glasses: name === 'Theo', hearingAid: false, wheelchair: false };
      return account.addChild({
        name,
        interests: ['dinosaurs', 'space'],
        friends: ['Noor', 'Sam'],
        appearance: { skinTone, hairStyle, hairColor, clothingColor, ...extras },
      });
    }),
    ...[LONG_NAME, 'Zoë'].map((name) => account.addChild({ name, age: 4 })),
  ]);
  await account.addGroup('Sunflower Room', children);
  return account;
}

test('a new provider’s screens', async ({ page, openApp, checkScreen }) => {
  await openApp(await createAccount({ role: 'provider' }));
  await page.getByRole('radio', { name: '4–5' }).click();
  await checkScreen('home-provider-quick');
  await openTab(page, 'Children');
  await expect(page.getByText('Add your first child to start')).toBeVisible();
  await checkScreen('children-empty');
  await pressButton(page, 'Add a child');
  await pressButton(page, 'Save');
  await checkScreen('profile-new');
});

test('a provider’s Home and Builder', async ({ page, openApp, checkScreen }) => {
  await openApp(await createRoom());
  await expect(page.getByText('Sunflower Room')).toBeVisible();
  await checkScreen('home-provider');
  await pressButton(page, /Switch group$/);
  await checkScreen('group-switcher');
  await pressButton(page, 'Close');
  await pressButton(page, 'Who’s here?');
  await page.getByRole('checkbox', { name: 'Theo' }).click();
  await checkScreen('attendance');
  await pressButton(page, 'Done');
  await pressButton(page, 'New story');
  await checkScreen('builder-group');
});

test('profiles and groups', async ({ page, openApp, checkScreen }) => {
  await openApp(await createRoom());
  await openTab(page, 'Children');
  await expect(page.getByText('1 group')).toBeVisible();
  await checkScreen('children');
  await pressButton(page, 'Sunflower Room, 6 children');
  await checkScreen('group-editor');
  await pressButton(page, 'Back');
  await pressButton(page, /^Mila, Age/);
  await checkScreen('profile');
  await page.getByRole('radio', { name: 'Hair' }).click();
  await checkScreen('profile-hair');
  await page.getByRole('button', { name: 'Delete profile' }).scrollIntoViewIfNeeded();
  await checkScreen('profile-details');
});

test('roster paste', async ({ page, openApp, checkScreen }) => {
  await openApp(await createRoom());
  await openTab(page, 'Children');
  await expect(page.getByText('1 group')).toBeVisible();
  await pressButton(page, 'Paste a roster');
  await page.getByRole('textbox', { name: 'Names' }).fill('Owls:\nNoor, 4\ndana@example.com');
  await pressButton(page, 'Preview');
  await checkScreen('roster-error');
  await page
    .getByRole('textbox', { name: 'Names' })
    .fill('Owls:\nAli, Noor, 4\nNovak, Mila\nRuiz, María José (no nuts)');
  await pressButton(page, 'Preview');
  await checkScreen('roster-question');
  await pressButton(page, 'Noor');
  await checkScreen('roster-preview');
  await page.getByRole('button', { name: 'Keep the whole name' }).scrollIntoViewIfNeeded();
  await checkScreen('roster-preview-rows');
});
