import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BuilderScreen } from '@/screens/builder-screen';
import { useConnectivityStore } from '@/store/connectivity-store';

import { buildErrorReply } from '../support/fake-api';
import { buildChild, buildStory } from '../support/fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const children = [buildChild(), buildChild({ id: 'child-2', name: 'Theo' })];
const generatingStory = buildStory({ status: 'generating' });

async function renderBuilder(createReply = generatingStory, user) {
  const { api } = await setUpSignedIn({ user, children, routes: { 'POST /stories': createReply } });
  return { api, ...(await renderScreen(BuilderScreen)) };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function typeIdea(text) {
  fireEvent.press(screen.getByRole('radio', { name: 'My own idea' }));
  fireEvent.changeText(screen.getByLabelText('Your idea'), text);
}

it('sends only the hero ids and the story options', async () => {
  const { api, getRoute } = await renderBuilder();
  pressButton('Create');
  await waitFor(() => expect(getRoute().name).toBe('Generating'));
  expect(api.getRequests('POST /stories')[0].body).toEqual({
    childIds: ['child-1'],
    setting: 'Bedtime',
    length: 'short',
    tone: 'calm',
  });
});

it('sends siblings as co-heroes', async () => {
  const { api, getRoute } = await renderBuilder();
  pressButton('Pick several');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Theo' }));
  pressButton('Create');
  await waitFor(() => expect(getRoute().name).toBe('Generating'));
  expect(api.getRequests('POST /stories')[0].body.childIds).toEqual(['child-1', 'child-2']);
});

it.each([
  [402, 'quota_exceeded', 'Paywall'],
  [403, 'plan_required', 'Paywall'],
  [422, 'safety_concern', 'Safety'],
])('answers %i %s with the %s screen', async (status, code, expectedRouteName) => {
  const { getRoute } = await renderBuilder(buildErrorReply(status, code));
  pressButton('Create');
  await waitFor(() => expect(getRoute().name).toBe(expectedRouteName));
});

it('shows a rejected setting beside its field and keeps the text', async () => {
  await renderBuilder(
    buildErrorReply(422, 'content_rejected', 'Refused.', { setting: 'Try a gentler idea.' }),
  );
  typeIdea('zombie fights');
  pressButton('Create');
  expect(await screen.findByText('Try a gentler idea.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your idea')).toHaveDisplayValue('zombie fights');
});

it('accepts a setting of 200 user-perceived characters', async () => {
  const { getRoute } = await renderBuilder();
  typeIdea('👨‍👩‍👧'.repeat(200));
  pressButton('Create');
  await waitFor(() => expect(getRoute().name).toBe('Generating'));
});

it('rejects a setting of 201 characters', async () => {
  await renderBuilder();
  typeIdea('a'.repeat(201));
  pressButton('Create');
  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
});

it('retries a failed request with the same idempotency key', async () => {
  const { api, getRoute } = await renderBuilder(buildErrorReply(503, 'unavailable'));
  pressButton('Create');
  await screen.findByRole('button', { name: 'Retry' });
  api.routes['POST /stories'] = generatingStory;
  pressButton('Retry');
  await waitFor(() => expect(getRoute().name).toBe('Generating'));
  const [firstKey, secondKey] = api
    .getRequests('POST /stories')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
});

it('disables Create under the offline banner', async () => {
  await renderBuilder();
  act(() => useConnectivityStore.setState({ isOnline: false }));
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

it('sends nothing when the user declines the LLM notice', async () => {
  const { api } = await renderBuilder(generatingStory, { storyWriter: 'llm' });
  pressButton('Create');
  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Create' })).toBeEnabled());
  expect(api.requests).toEqual([]);
});
