import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RosterScreen } from '@/screens/roster-screen';
import { useProfileStore } from '@/store/profile-store';

import { buildErrorReply } from '../support/fake-api';
import { buildChild, buildGroup } from '../support/fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function previewRoster(text, { saveReply = {}, ...account } = {}) {
  const { api } = await setUpSignedIn({ routes: { 'POST /rosters': saveReply }, ...account });
  const { getRoute } = await renderScreen(RosterScreen, { text });
  pressButton('Preview');
  return async function saveRoster() {
    pressButton('Save');
    await waitFor(() => expect(getRoute().name).toBe('Tabs'));
    return api.getRequests('POST /rosters')[0].body;
  };
}

const getChildren = (body) => body.children.map(({ child }) => child);

it('sends first names and ages, and no other column', async () => {
  const saveRoster = await previewRoster('ID\tFirst name\tLast name\tAge\n17\tMila\tNovak\t7');
  expect(getChildren(await saveRoster())).toEqual([
    { name: 'Mila', heroFirstName: 'Mila', age: 7, readingLevel: 'early' },
  ]);
});

it('gives the shared age only to rows without their own', async () => {
  const saveRoster = await previewRoster('Mila, 3\nTheo');
  pressButton('Older');
  expect(getChildren(await saveRoster()).map(({ age }) => age)).toEqual([3, 4]);
});

it('saves the names as edited in the preview', async () => {
  const saveRoster = await previewRoster('Mila\nTheo\nAmri');
  pressButton('Remove Mila');
  fireEvent.changeText(screen.getByLabelText('Name 2'), 'Amir');
  expect(getChildren(await saveRoster()).map(({ name }) => name)).toEqual(['Theo', 'Amir']);
});

it('asks which part is the first name', async () => {
  const saveRoster = await previewRoster('Novak, Mila\nBrandt, Theo');
  pressButton('Mila');
  expect(getChildren(await saveRoster()).map(({ name }) => name)).toEqual(['Mila', 'Theo']);
});

it('puts an existing child in the group without a second profile', async () => {
  const saveRoster = await previewRoster('Owls:\nmila\nTheo', { children: [buildChild()] });
  const { children, group } = await saveRoster();
  expect(children).toMatchObject([{ child: { name: 'Theo' } }]);
  expect(group.group).toEqual({ name: 'Owls', childIds: ['child-1', children[0].id] });
});

it('adds to the members of a group with the same name', async () => {
  const saveRoster = await previewRoster('sunflower room:\nTheo\nAmir', {
    children: [buildChild()],
    groups: [buildGroup({ childIds: ['child-1'] })],
  });
  expect((await saveRoster()).group).toMatchObject({
    id: 'group-1',
    group: { childIds: { length: 3 } },
  });
});

it('asks to tell a repeated name apart', async () => {
  await previewRoster('Emma\nEmma');
  pressButton('Save');
  expect(await screen.findByText(/This name is here twice/)).toBeOnTheScreen();
});

it('keeps the text beside the message for an unreadable line', async () => {
  await previewRoster('Mila\n555 0100');
  expect(screen.getByText(/^Line 2/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Names')).toHaveDisplayValue('Mila\n555 0100');
});

it('saves no one when the server rejects a row', async () => {
  await previewRoster('Mila\nTheo', {
    saveReply: buildErrorReply(422, 'invalid_input', 'Refused.', {
      'children.1.child.name': 'Try another.',
    }),
  });
  pressButton('Save');
  expect(await screen.findByText('Try another.')).toBeOnTheScreen();
  expect(useProfileStore.getState().children).toEqual([]);
});
