import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { groupSchema } from '@/components/groups/group-form';
import { GroupEditorScreen } from '@/screens/group-editor-screen';
import { useProfileStore } from '@/store/profile-store';

import { buildChild, buildGroup } from '../support/fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const children = ['Amir', 'Mila', 'Theo'].map((name) => buildChild({ id: name, name }));
const groups = [buildGroup({ childIds: ['Mila', 'Theo'] })];

async function renderEditor(params) {
  await setUpSignedIn({ children, groups });
  return renderScreen(GroupEditorScreen, params);
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const toggleChild = (name) =>
  fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(name) }));

it.each([
  [1, false],
  [2, true],
  [30, true],
  [31, false],
])('treats %i members as valid: %s', (memberCount, expected) => {
  const childIds = Array.from({ length: memberCount }, (_, index) => `child-${index}`);
  expect(groupSchema.safeParse({ name: 'Owls', childIds }).success).toBe(expected);
});

it('adds a group of every child', async () => {
  const { getRoute } = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Group name'), ' Owls ');
  pressButton('Select all');
  pressButton('Save');
  await waitFor(() => expect(getRoute().name).toBe('Tabs'));
  expect(useProfileStore.getState().groups[0]).toMatchObject({
    name: 'Owls',
    childIds: ['Amir', 'Mila', 'Theo'],
  });
});

it('refuses to save a single member', async () => {
  await renderEditor({ groupId: 'group-1' });
  toggleChild('Theo');
  pressButton('Save');
  expect(await screen.findByText('Pick at least two children.')).toBeOnTheScreen();
});

it('deletes the group and keeps its children', async () => {
  const { getRoute } = await renderEditor({ groupId: 'group-1' });
  pressButton('Delete group');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await waitFor(() => expect(getRoute().name).toBe('Tabs'));
  expect(useProfileStore.getState()).toMatchObject({ children, groups: [] });
});
