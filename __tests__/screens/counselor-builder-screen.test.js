import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CounselorBuilderScreen } from '@/screens/counselor-builder-screen';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useProfileStore } from '@/store/profile-store';

import {
  amir,
  buildSession,
  FREE_COUNSELOR,
  PRO_COUNSELOR,
  zoe,
} from '../support/counselor-fixtures';
import { buildErrorReply } from '../support/fake-api';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

async function renderBuilder({
  account = PRO_COUNSELOR,
  children = [amir],
  reply = buildSession({ status: 'generating' }),
} = {}) {
  const { api } = await setUpSignedIn({ ...account, children, routes: { 'POST /stories': reply } });
  const { getRoute } = await renderScreen(CounselorBuilderScreen);

  async function submitForm() {
    pressButton('Create');
    await waitFor(() => expect(getRoute().name).toBe('Generating'));
    return api.getRequests('POST /stories')[0].body;
  }
  return { api, getRoute, submitForm };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pressRadio = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const getNoteField = () => screen.getByLabelText('Situation note (optional)');

it('sends ids and options, and no name or student label', async () => {
  const { submitForm } = await renderBuilder();
  expect(await submitForm()).toEqual({
    childId: 'amir',
    themeId: 'big-worries',
    skillId: 'belly-breathing',
    length: 'short',
  });
});

it('preselects the suggested skill of a chosen theme', async () => {
  const { submitForm } = await renderBuilder();
  pressRadio('Self-awareness');
  pressRadio(/^Naming my feelings/);
  expect(await submitForm()).toMatchObject({
    themeId: 'naming-feelings',
    skillId: 'name-the-feeling',
  });
});

it('selects the domain of a theme found by search', async () => {
  await renderBuilder();
  pressButton('Search all 60');
  fireEvent.changeText(screen.getByLabelText('Search themes'), 'grief');
  pressRadio(/^Missing someone who died/);
  expect(screen.getByRole('radio', { name: 'Change and resilience' })).toBeChecked();
});

it('sends another skill than the suggested one', async () => {
  const { submitForm } = await renderBuilder();
  pressButton(/^Belly breathing/);
  pressRadio(/^Box breathing/);
  pressButton('Done');
  expect(await submitForm()).toMatchObject({ skillId: 'box-breathing' });
});

it('sends a reading level that overrides the profile', async () => {
  const { submitForm } = await renderBuilder();
  pressRadio(/^Fluent/);
  expect(await submitForm()).toMatchObject({ readingLevel: 'fluent' });
});

it('drops the override when the student changes', async () => {
  const { submitForm } = await renderBuilder();
  pressRadio(/^Fluent/);
  await act(async () => useProfileStore.setState({ children: [amir, zoe] }));
  expect(await submitForm()).not.toHaveProperty('readingLevel');
});

it('asks for the student when there are several', async () => {
  const { api } = await renderBuilder({ children: [amir, zoe] });
  pressButton('Create');
  expect(await screen.findByLabelText('Search names and labels')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('opens the profile editor when there is no student', async () => {
  const { getRoute } = await renderBuilder({ children: [] });
  pressButton(/^Add a student/);
  await waitFor(() => expect(getRoute().name).toBe('ChildEditor'));
});

it('selects a student who was just added', async () => {
  const { submitForm } = await renderBuilder({ children: [] });
  await act(async () => useProfileStore.setState({ children: [zoe] }));
  expect(await submitForm()).toMatchObject({ childId: 'zoe' });
});

it('accepts a note of 500 characters', async () => {
  const { submitForm } = await renderBuilder();
  fireEvent.changeText(getNoteField(), 'a'.repeat(500));
  expect((await submitForm()).note).toHaveLength(500);
});

it('rejects a note of 501 characters', async () => {
  await renderBuilder();
  fireEvent.changeText(getNoteField(), 'a'.repeat(501));
  pressButton('Create');
  expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
});

it('shows the server’s rejection beside the note', async () => {
  const fields = { note: 'Try gentler words.' };
  await renderBuilder({ reply: buildErrorReply(422, 'content_rejected', 'Refused.', fields) });
  pressButton('Create');
  expect(await screen.findByText('Try gentler words.')).toBeOnTheScreen();
});

it('disables Create offline', async () => {
  await renderBuilder();
  act(() => useConnectivityStore.setState({ isOnline: false }));
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

describe('without Counselor Pro', () => {
  const paywallRoute = { name: 'Paywall', params: { reason: 'catalog' } };

  it('offers a free theme of another domain in one tap', async () => {
    const { submitForm } = await renderBuilder({ account: FREE_COUNSELOR });
    pressRadio('Making a friend');
    expect(await submitForm()).toMatchObject({ themeId: 'making-friends', skillId: 'five-senses' });
  });

  it('opens the Paywall for a locked theme', async () => {
    const { getRoute } = await renderBuilder({ account: FREE_COUNSELOR });
    pressRadio('Self-awareness');
    pressButton(/^Naming my feelings.*locked/);
    await waitFor(() => expect(getRoute()).toMatchObject(paywallRoute));
  });

  it('opens the Paywall for a locked skill', async () => {
    const { getRoute } = await renderBuilder({ account: FREE_COUNSELOR });
    pressButton(/^Belly breathing/);
    fireEvent.changeText(screen.getByLabelText('Search skills'), 'turtle');
    pressButton(/^Turtle shoulders.*locked/);
    await waitFor(() => expect(getRoute()).toMatchObject(paywallRoute));
  });
});
