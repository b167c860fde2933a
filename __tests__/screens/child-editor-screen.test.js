import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ChildEditorScreen } from '@/screens/child-editor-screen';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { useProfileStore } from '@/store/profile-store';

import { buildErrorReply } from '../support/fake-api';
import { buildChild, buildStory } from '../support/fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const SAVE_ROUTE = 'PUT /children/child-1';

async function renderEditor({ params = { childId: 'child-1' }, saveReply = {}, ...account } = {}) {
  const { api } = await setUpSignedIn({
    children: [buildChild()],
    routes: { [SAVE_ROUTE]: saveReply },
    ...account,
  });
  return { api, ...(await renderScreen(ChildEditorScreen, params)) };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function saveProfile({ getRoute }) {
  pressButton('Save');
  await waitFor(() => expect(getRoute().name).toBe('Tabs'));
  return useProfileStore.getState().children.at(-1);
}

it('sends no pronouns and no look that the user did not choose', async () => {
  const editor = await renderEditor();
  await saveProfile(editor);
  expect(editor.api.getRequests(SAVE_ROUTE)[0].body).toEqual({
    name: 'Mila',
    heroFirstName: 'Mila',
    age: 5,
    readingLevel: 'pre_reader',
    interests: [],
    friends: [],
    favorites: [],
    excludedTopics: [],
  });
});

it('requires a name', async () => {
  await renderEditor({ params: {} });
  pressButton('Save');
  expect(await screen.findByText('Enter a first name.')).toBeOnTheScreen();
});

it('says the first word of a longer name', async () => {
  await renderEditor();
  typeText('First name', 'María José');
  expect(screen.getByText('Stories will say: María')).toBeOnTheScreen();
});

it('keeps the whole name after one tap', async () => {
  const editor = await renderEditor();
  typeText('First name', 'María José');
  pressButton('Keep the whole name');
  expect((await saveProfile(editor)).heroFirstName).toBe('María José');
});

it('asks how to say a name that cannot be transliterated', async () => {
  await renderEditor();
  typeText('First name', '美咲');
  expect(screen.getByText(/Spell how it sounds/)).toBeOnTheScreen();
});

it('saves list text that was typed but not added', async () => {
  const editor = await renderEditor();
  typeText('A friend’s first name', 'Theo, Amir');
  expect((await saveProfile(editor)).friends).toEqual(['Theo', 'Amir']);
});

it('keeps a paste that exceeds the list’s limit, with the error', async () => {
  await renderEditor();
  typeText('A friend’s first name', 'A, B, C, D, E, F, G');
  pressButton('Add to Friends');
  expect(screen.getByText('There’s room for 6. Remove 1.')).toBeOnTheScreen();
  expect(screen.getByLabelText('A friend’s first name')).toHaveDisplayValue('A, B, C, D, E, F, G');
});

it('saves the chosen look', async () => {
  const editor = await renderEditor();
  fireEvent.press(screen.getByRole('radio', { name: 'Bronze' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Extras' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Glasses' }));
  expect((await saveProfile(editor)).appearance).toMatchObject({
    skinTone: 'bronze',
    glasses: true,
  });
});

it('suggests a new child’s reading level from the age', async () => {
  await renderEditor({ params: {} });
  pressButton('Older');
  expect(screen.getByRole('radio', { name: /^Early/ })).toBeChecked();
});

it('keeps a saved reading level when the age changes', async () => {
  await renderEditor();
  pressButton('Older');
  expect(screen.getByRole('radio', { name: /^Pre-reader/ })).toBeChecked();
});

it.each([
  ['counselor', 1],
  ['parent', 0],
])('shows a %s %i student label fields', async (role, expectedCount) => {
  await renderEditor({ user: { role } });
  expect(screen.queryAllByLabelText('Student label')).toHaveLength(expectedCount);
});

it('keeps the student label through an edit outside counselor mode', async () => {
  const editor = await renderEditor({ children: [buildChild({ studentRef: '2B' })] });
  expect((await saveProfile(editor)).studentRef).toBe('2B');
});

it('shows the server’s field error and keeps the text', async () => {
  await renderEditor({
    saveReply: buildErrorReply(422, 'content_rejected', 'Refused.', { favorites: 'Try another.' }),
  });
  typeText('A favorite thing', 'swords');
  pressButton('Save');
  expect(await screen.findByText('Try another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('A favorite thing')).toHaveDisplayValue('swords');
});

it('opens the safety screen for text that suggests danger', async () => {
  const { getRoute } = await renderEditor({ saveReply: buildErrorReply(422, 'safety_concern') });
  pressButton('Save');
  await waitFor(() => expect(getRoute().name).toBe('Safety'));
});

it('saves under a new id after another device deleted the profile', async () => {
  const editor = await renderEditor({ saveReply: buildErrorReply(410, 'deleted') });
  pressButton('Save');
  await screen.findByText(/deleted on another device/);
  await saveProfile(editor);
  expect(useEditQueueStore.getState().queuedEdits[0].id).not.toBe('child-1');
});

it('queues the edit while offline', async () => {
  const editor = await renderEditor();
  act(() => useConnectivityStore.setState({ isOnline: false }));
  typeText('First name', 'Milena');
  await saveProfile(editor);
  expect(useEditQueueStore.getState().queuedEdits).toMatchObject([{ child: { name: 'Milena' } }]);
});

it('asks before discarding changes', async () => {
  await renderEditor();
  typeText('A favorite thing', 'pancakes');
  pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('clears the rejection once its draft is saved', async () => {
  const draft = { name: 'Milena', age: 6, readingLevel: 'early' };
  const editor = await renderEditor({ params: { childId: 'child-1', draft } });
  const edit = { type: 'saveChild', id: 'child-1', child: draft };
  useEditQueueStore.setState({ rejectedEdits: [{ edit, message: 'Refused.' }] });
  expect(await saveProfile(editor)).toMatchObject(draft);
  expect(useEditQueueStore.getState().rejectedEdits).toEqual([]);
});

describe('deletion', () => {
  const heroes = ['child-1', 'child-2'].map((childId) => ({ childId, name: 'Hero', age: 5 }));
  const stories = [buildStory(), buildStory({ id: 'story-2', heroes })];

  it('counts group stories', async () => {
    await renderEditor({ stories });
    pressButton('Delete profile');
    expect(await screen.findByText(/in 2 stories, including 1 group story/)).toBeOnTheScreen();
  });

  it.each([
    ['Delete, keep stories', 'keep'],
    ['Delete stories too', 'delete'],
  ])('sends the choice “%s” as %s', async (label, expectedChoice) => {
    const { api } = await renderEditor({ stories });
    pressButton('Delete profile');
    fireEvent.press(await screen.findByRole('button', { name: label }));
    await waitFor(() =>
      expect(api.getRequests('DELETE /children/child-1')[0].params).toEqual({
        stories: expectedChoice,
      }),
    );
  });
});
