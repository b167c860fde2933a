import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LockedReaderScreen } from '@/screens/locked-reader-screen';
import { ReaderScreen } from '@/screens/reader-screen';
import { stopNarration } from '@/services/narration/player';
import { useChildLockStore } from '@/store/child-lock-store';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useLibraryStore } from '@/store/library-store';
import { saveReadingPosition } from '@/store/reading-position-store';

import { getLatestPlayer } from '../support/fake-audio';
import { buildStory } from '../support/fixtures';
import {
  buildNarration,
  CREATE_NARRATION_ROUTE,
  narrationRoutes,
} from '../support/narration-fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const queryButton = (name) => screen.queryByRole('button', { name });
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const getSummary = () => useLibraryStore.getState().summaries[0];

async function renderReader({ story: overrides, pageNumber = 0, component = ReaderScreen } = {}) {
  const story = buildStory(overrides);
  const context = await setUpSignedIn({ stories: [story], routes: { ...narrationRoutes } });
  saveReadingPosition(story, pageNumber);
  const navigation = await renderScreen(component, { storyId: story.id });
  await screen.findByRole('button', { name: 'Next page' });
  return { ...context, ...navigation };
}

async function renderClosingPage(options) {
  const context = await renderReader({ ...options, pageNumber: 2 });
  await pressButton('Next page');
  await expectText('The end');
  return context;
}

async function chooseMenuItem(name) {
  await pressButton('More');
  await pressButton(name);
}

async function startNarration() {
  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });
  return getLatestPlayer();
}

afterEach(() => act(stopNarration));

describe('pages', () => {
  it('open at the cover', async () => {
    await renderReader();
    expect(screen.getByRole('heading', { name: 'Mila and the Sleepy Giant' })).toBeOnTheScreen();
  });

  it('resume at the last page that was read', async () => {
    await renderReader({ pageNumber: 2 });
    await expectText('Page 2 of 2');
  });

  it('are announced', async () => {
    await renderReader();
    await pressButton('Next page');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Page 1 of 2');
  });

  it('turn with a swipe', async () => {
    await renderReader();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('page-drag'), [{ translationX: -400, velocityX: 0 }]),
    );
    await expectText('Page 1 of 2');
  });

  it('are mounted three at a time', async () => {
    const pages = Array.from({ length: 12 }, (_, index) => `Text ${index}.`);
    await renderReader({ story: { pages }, pageNumber: 6 });
    expect(screen.getAllByText(/^Text \d+/, { includeHiddenElements: true })).toHaveLength(3);
  });

  it('stay left to right when they start with an Arabic name', async () => {
    await renderReader({ story: { pages: ['“محمد, wake up!”'] }, pageNumber: 1 });
    await expectText('\u200e“محمد, wake up!”');
  });

  it('show the join-in cue in circle time', async () => {
    await renderReader({ story: { joinInCue: 'Stomp twice.' }, pageNumber: 1 });
    await pressButton('Circle time');
    await expectText(/Stomp twice\./);
  });

  it('load on Retry after a failure', async () => {
    const { api } = await setUpSignedIn();
    await renderScreen(ReaderScreen, { storyId: 'story-1' });
    await expectText('This story didn’t open');
    api.routes['GET /stories/story-1'] = buildStory();
    await pressButton('Retry');
    await expectText('Mila and the Sleepy Giant');
  });
});

describe('the closing page', () => {
  it('repeats the request for "Another like this"', async () => {
    const { api } = await renderClosingPage();
    await pressButton('Another like this');
    await waitFor(() =>
      expect(api.getRequests('POST /stories')[0]?.body).toEqual({ repeatStoryId: 'story-1' }),
    );
  });

  it('repeats no counselor story', async () => {
    await renderClosingPage({ story: { mode: 'counselor' } });
    expect(queryButton('Another like this')).toBeNull();
  });

  it('passes typed names to the roster', async () => {
    const heroes = ['Ivy', 'Theo'].map((name) => ({ name, age: 4 }));
    const { getRoute } = await renderClosingPage({ story: { heroes } });
    await pressButton('Save as a group');
    expect(getRoute()).toMatchObject({ name: 'Roster', params: { text: 'Ivy\nTheo', age: 4 } });
  });
});

describe('actions', () => {
  it('favorite the story', async () => {
    await renderReader();
    await pressButton('Add to favorites');
    expect(getSummary().favorite).toBe(true);
  });

  it('rename the story', async () => {
    await renderReader();
    await chooseMenuItem('Rename');
    fireEvent.changeText(await screen.findByLabelText('Title'), ' Goodnight ');
    await pressButton('Save');
    await waitFor(() => expect(getSummary().title).toBe('Goodnight'));
  });

  it('refuse an empty title', async () => {
    await renderReader();
    await chooseMenuItem('Rename');
    fireEvent.changeText(await screen.findByLabelText('Title'), ' ');
    await pressButton('Save');
    await expectText('Enter a title.');
  });

  it('delete the story after a confirmation', async () => {
    const { getRoute } = await renderReader();
    await chooseMenuItem('Delete');
    await pressButton('Delete story');
    await waitFor(() => expect([getSummary(), getRoute().name]).toEqual([undefined, 'Tabs']));
  });

  it('keep the comment of a content flag that failed', async () => {
    await renderReader();
    await chooseMenuItem('Report this story');
    fireEvent.press(await screen.findByRole('radio', { name: 'It’s frightening' }));
    fireEvent.changeText(screen.getByLabelText('Tell us more (optional)'), 'Page 2');
    await pressButton('Send report');
    await expectText(/couldn’t reach Fablelamp/);
    expect(screen.getByDisplayValue('Page 2')).toBeOnTheScreen();
  });

  it('share the book when Retry follows a failure', async () => {
    const { documents } = (await renderReader()).services;
    documents.printPdf.mockRejectedValueOnce(new Error('No space left'));
    await chooseMenuItem('Share as a book');
    await pressButton('Retry');
    await waitFor(() =>
      expect(documents.shareFile).toHaveBeenCalledWith(
        'stories/story-1/book/Mila and the Sleepy Giant.pdf',
        'pdf',
      ),
    );
  });

  it('open the Parent Report of a counselor story', async () => {
    const { getRoute } = await renderReader({ story: { mode: 'counselor' } });
    await pressButton('Parent Report');
    expect(getRoute()).toMatchObject({ name: 'Report', params: { storyId: 'story-1' } });
  });

  it('disable the Parent Report offline', async () => {
    await renderReader({ story: { mode: 'counselor' } });
    act(() => useConnectivityStore.setState({ isOnline: false }));
    expect(queryButton('Parent Report')).toBeDisabled();
  });
});

describe('narration', () => {
  it('turns the page and highlights the spoken sentence', async () => {
    await renderReader();
    const player = await startNarration();
    act(() => player.emitStatus({ currentTime: 8.5 }));
    expect(screen.getByText('Up went a long neck.')).toHaveStyle({
      textDecorationLine: 'underline',
    });
  });

  it('seeks to a page that the user turns to', async () => {
    await renderReader({ pageNumber: 1 });
    const player = await startNarration();
    await pressButton('Next page');
    expect(player.currentTime).toBe(6);
  });

  it('ends on the closing page', async () => {
    await renderReader();
    const player = await startNarration();
    act(() => player.emitStatus({ didJustFinish: true }));
    await expectText('The end');
  });

  it('dismisses its error at the next page turn', async () => {
    const { api } = await renderReader();
    delete api.routes[CREATE_NARRATION_ROUTE];
    await pressButton('Play');
    await screen.findByRole('button', { name: 'Retry' });
    await pressButton('Next page');
    expect(queryButton('Retry')).toBeNull();
  });

  it('plays on Retry after a failure', async () => {
    const { api } = await renderReader();
    api.routes[CREATE_NARRATION_ROUTE] = buildNarration({ status: 'failed' });
    await pressButton('Play');
    await expectText('We couldn’t get the narration ready.');
    api.routes[CREATE_NARRATION_ROUTE] = buildNarration();
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('Hand to child', () => {
  it('does not lock with a PIN that was mistyped', async () => {
    await renderReader();
    await chooseMenuItem('Hand to child');
    fireEvent.changeText(await screen.findByLabelText('Choose a 4-digit PIN'), '2468');
    fireEvent.changeText(screen.getByLabelText('Enter the PIN again'), '2469');
    await expectText(/Those didn’t match/);
    expect(useChildLockStore.getState().lockedStoryId).toBeNull();
  });

  it('offers no way out of the story', async () => {
    await renderClosingPage({ component: LockedReaderScreen });
    expect(['Close', 'More', 'Another like this'].filter(queryButton)).toEqual([]);
  });

  it('consumes the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderReader({ component: LockedReaderScreen });
    // A child's effects run first, so the screen subscribes before the navigation container.
    const [, handleBackPress] = addListener.mock.calls[0];
    addListener.mockRestore();
    expect(handleBackPress()).toBe(true);
  });
});
