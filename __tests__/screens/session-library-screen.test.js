import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { SessionLibraryScreen } from '@/screens/session-library-screen';
import { ApiError } from '@/services/api/api-error';
import { queueEdit } from '@/services/sync/edit-queue';
import { useSyncStore } from '@/services/sync/sync';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { useLibraryStore } from '@/store/library-store';

import {
  amir,
  buildSession,
  buildSessionSummary,
  PRO_COUNSELOR,
  zoe,
} from '../support/counselor-fixtures';
import { buildStory } from '../support/fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const sessions = [
  buildSession({ id: 'amir-1', title: 'Path of Amir' }),
  buildSession({ id: 'zoe-1', title: 'Path of Zoë', student: zoe }),
];

function FakeDatePicker({ onChange }) {
  return <Button label="March 9" onPress={() => onChange(new Date(2026, 2, 9, 23, 30))} />;
}

async function renderLibrary(stories = sessions) {
  const { services } = await setUpSignedIn({ ...PRO_COUNSELOR, children: [amir, zoe], stories });
  services.DatePicker = FakeDatePicker;
  return renderScreen(SessionLibraryScreen);
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function filterByZoe() {
  pressButton('Student: All students');
  fireEvent.press(screen.getByRole('radio', { name: 'Zoë Novak' }));
}

it('shows the empty state to an account with only parent stories', async () => {
  await renderLibrary([buildStory()]);
  expect(screen.getByText('No stories yet – create one')).toBeOnTheScreen();
});

it('offers Retry when the first sync fails', async () => {
  await renderLibrary([]);
  act(() => {
    useLibraryStore.setState({ hasSynced: false });
    useSyncStore.setState({ error: new ApiError('unreachable', 'No connection.') });
  });
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('hides other students’ stories under a student filter', async () => {
  await renderLibrary();
  filterByZoe();
  expect(screen.getAllByText(/^Path of/)).toEqual([screen.getByText('Path of Zoë')]);
});

it('keeps a deleted student’s stories reachable, even if that student was the filter', async () => {
  const { getRoute } = await renderLibrary();
  filterByZoe();
  await act(() => queueEdit({ type: 'deleteChild', id: 'zoe', stories: 'keep' }));
  pressButton(/^Path of Zoë/);
  expect(getRoute()).toMatchObject({ name: 'Reader', params: { storyId: 'zoe-1' } });
});

it('queues a new session date as the local calendar day', async () => {
  await renderLibrary();
  pressButton('Options for Path of Amir');
  pressButton('Change session date');
  fireEvent.press(await screen.findByRole('button', { name: 'March 9' }));
  pressButton('Save');
  await waitFor(() =>
    expect(useEditQueueStore.getState().queuedEdits).toMatchObject([
      { type: 'updateStory', id: 'amir-1', patch: { sessionDate: '2026-03-09' } },
    ]),
  );
});

it('mounts only the first rows of 5,000 stories', async () => {
  await renderLibrary([]);
  const summaries = Array.from({ length: 5000 }, (_, index) =>
    buildSessionSummary({ id: `story-${index}` }),
  );
  await act(async () => useLibraryStore.setState({ summaries }));
  expect(screen.getAllByText('The Quiet Path').length).toBeLessThan(50);
});
