import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProviderCard } from '@/components/provider/provider-card';
import { getRoomMoments } from '@/components/provider/room-moments';
import { BuilderScreen } from '@/screens/builder-screen';
import { useConnectivityStore } from '@/store/connectivity-store';

import { buildChild, buildGroup, buildStory } from '../../support/fixtures';
import { renderScreen } from '../../support/render-screen';
import { setUpSignedIn } from '../../support/test-account';

const NOON = new Date(2027, 0, 11, 12);
const children = ['Amir', 'Mila', 'Theo'].map((name) => buildChild({ id: name, name }));
const sunflowerRoom = buildGroup({ childIds: ['Amir', 'Mila', 'Theo'] });
const owls = buildGroup({ id: 'group-2', name: 'Owls', childIds: ['Amir', 'Mila'] });

const NoonCard = () => <ProviderCard now={NOON} />;
const pressControl = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

/** Resolves to a function that waits for the story to start and returns its request's body. */
async function renderForProvider(groups, component = NoonCard, params) {
  const { api } = await setUpSignedIn({
    user: { role: 'provider' },
    children,
    groups,
    routes: { 'POST /stories': buildStory({ status: 'generating' }) },
  });
  const { getRoute } = await renderScreen(component, params);
  return async function waitForStoryInput() {
    await waitFor(() => expect(getRoute().name).toBe('Generating'));
    return api.getRequests('POST /stories')[0].body;
  };
}

it.each([
  [8, 'Drop-off'],
  [12, 'Mealtime'],
  [13, 'Nap time'],
  [17, 'Home time'],
  [20, 'Bedtime'],
])('at %i o’clock offers %s', (hour, expectedLabel) => {
  expect(getRoomMoments(new Date(2027, 0, 11, hour)).map(({ label }) => label)).toContain(
    expectedLabel,
  );
});

describe('with a group', () => {
  it('starts a story for the children who are here', async () => {
    const waitForStoryInput = await renderForProvider([sunflowerRoom]);
    pressControl('button', 'Who’s here?');
    pressControl('checkbox', 'Theo');
    pressControl('button', 'Done');
    pressControl('button', 'Nap time');
    expect(await waitForStoryInput()).toEqual({
      groupId: 'group-1',
      childIds: ['Amir', 'Mila'],
      setting: 'Nap time',
    });
  });

  it('switches to another group', async () => {
    const waitForStoryInput = await renderForProvider([sunflowerRoom, owls]);
    pressControl('button', /Switch group/);
    pressControl('radio', /^Owls/);
    pressControl('button', 'Tidy up');
    expect((await waitForStoryInput()).groupId).toBe('group-2');
  });

  it('keeps the quick story reachable', async () => {
    await renderForProvider([sunflowerRoom]);
    pressControl('button', /Switch group/);
    pressControl('button', /^Another room/);
    expect(screen.getByText('A story for the whole room')).toBeOnTheScreen();
  });

  it('asks for another child below two members', async () => {
    await renderForProvider([buildGroup({ childIds: ['Mila'] })]);
    expect(screen.getByText('A group story needs at least two children.')).toBeOnTheScreen();
  });

  it('disables the moments while offline', async () => {
    await renderForProvider([sunflowerRoom]);
    act(() => useConnectivityStore.setState({ isOnline: false }));
    expect(screen.getByRole('button', { name: 'Nap time' })).toBeDisabled();
  });
});

describe('without a group', () => {
  it('sends the band’s youngest age and the parsed names', async () => {
    const waitForStoryInput = await renderForProvider([]);
    pressControl('radio', '6–8');
    pressControl('radio', 'Tidy up');
    pressControl('button', 'Add names');
    fireEvent.changeText(screen.getByLabelText('First names (optional)'), 'mila, theo and amir');
    pressControl('button', 'Create');
    expect(await waitForStoryInput()).toEqual({
      quickGroup: { age: 6, readingLevel: 'early', names: ['Mila', 'Theo', 'Amir'] },
      setting: 'Tidy up',
    });
  });

  it('asks for the ages instead of guessing them', async () => {
    await renderForProvider([]);
    pressControl('button', 'Create');
    expect(await screen.findByText('Pick the children’s ages.')).toBeOnTheScreen();
  });
});

describe('in the Builder', () => {
  it('sends the group with today’s attendance', async () => {
    const waitForStoryInput = await renderForProvider([sunflowerRoom], BuilderScreen, {
      groupId: 'group-1',
    });
    pressControl('button', /^Who’s here today/);
    pressControl('checkbox', 'Amir');
    pressControl('button', 'Done');
    pressControl('button', 'Create');
    expect(await waitForStoryInput()).toMatchObject({
      groupId: 'group-1',
      childIds: ['Mila', 'Theo'],
    });
  });

  it('replaces the group with one child', async () => {
    const waitForStoryInput = await renderForProvider([sunflowerRoom], BuilderScreen, {
      groupId: 'group-1',
    });
    pressControl('radio', 'One child');
    pressControl('radio', 'Theo');
    pressControl('button', 'Create');
    const { groupId, childIds } = await waitForStoryInput();
    expect({ groupId, childIds }).toEqual({ groupId: undefined, childIds: ['Theo'] });
  });
});
