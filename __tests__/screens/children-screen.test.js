import { act, fireEvent, screen } from '@testing-library/react-native';

import { ChildrenScreen } from '@/screens/children-screen';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { useProfileStore } from '@/store/profile-store';

import { buildChild, buildGroup } from '../support/fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const children = [buildChild({ studentRef: '2B' }), buildChild({ id: 'child-2', name: 'Zoë' })];

async function renderChildren(account) {
  await setUpSignedIn({ children, ...account });
  return renderScreen(ChildrenScreen);
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getChildRows = () => screen.queryAllByRole('button', { name: /, Age \d/ });

it('invites the first child', async () => {
  await renderChildren({ children: [] });
  expect(screen.getByText('Add your first child to start')).toBeOnTheScreen();
});

it('shows a skeleton until the first sync', async () => {
  await renderChildren({ children: [] });
  await act(async () => useProfileStore.setState({ hasSynced: false }));
  expect(screen.getByRole('progressbar', { name: 'Loading profiles' })).toBeOnTheScreen();
});

it.each([
  ['parent', 'Mila, Age 5 · Pre-reader', 'ChildEditor'],
  ['counselor', 'Mila, Age 5 · Pre-reader · 2B', 'Student'],
])('leads a %s from the row “%s” to %s', async (role, rowName, expectedRouteName) => {
  const { getRoute } = await renderChildren({ user: { role } });
  pressButton(rowName);
  expect(getRoute()).toMatchObject({ name: expectedRouteName, params: { childId: 'child-1' } });
});

it('searches without regard to case and accents', async () => {
  await renderChildren();
  fireEvent.changeText(screen.getByLabelText('Search children'), 'ZOE');
  expect(
    getChildRows().map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
  ).toEqual(['Zoë, Age 5 · Pre-reader']);
});

it('mounts only the first rows of 500 profiles', async () => {
  await renderChildren({
    children: Array.from({ length: 500 }, (_, index) => buildChild({ id: `child-${index}` })),
  });
  expect(getChildRows().length).toBeLessThan(30);
});

it('marks a group that has dropped below two members', async () => {
  await renderChildren({ groups: [buildGroup({ childIds: ['child-1'] })] });
  expect(screen.getByText('Needs another child')).toBeOnTheScreen();
});

it('reopens a rejected profile edit with all of its values', async () => {
  const { getRoute } = await renderChildren();
  const draft = { name: 'Mila', age: 6, readingLevel: 'early', favorites: ['red boots'] };
  const edit = { type: 'saveChild', id: 'child-1', child: draft };
  await act(async () =>
    useEditQueueStore.setState({ rejectedEdits: [{ edit, message: 'Refused.' }] }),
  );
  pressButton('Reopen');
  expect(getRoute()).toMatchObject({ name: 'ChildEditor', params: { childId: 'child-1', draft } });
});
