import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  pauseNarration,
  playNarration,
  seekToPage,
  stopNarration,
} from '@/services/narration/player';
import {
  getSavedAudioByteCount,
  removeSavedAudio,
  useSavedAudioStore,
} from '@/services/narration/saved-audio';
import { setSleepTimer } from '@/services/narration/sleep-timer';
import { signOut } from '@/services/session';
import { queueEdit } from '@/services/sync/edit-queue';
import { useConnectivityStore } from '@/store/connectivity-store';
import { getReadingPosition } from '@/store/reading-position-store';
import { useSettingsStore } from '@/store/settings-store';

import { buildErrorReply } from '../../support/fake-api';
import {
  createAudioPlayer,
  getLatestPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from '../../support/fake-audio';
import { buildStory } from '../../support/fixtures';
import {
  buildNarration,
  CREATE_NARRATION_ROUTE,
  narrationRoutes,
} from '../../support/narration-fixtures';
import { advanceClock, getPlayerState, waitForStatus } from '../../support/player';
import { setUpSignedIn } from '../../support/test-account';

const mockAudioOutput = { addListener: jest.fn(() => ({ remove: jest.fn() })) };
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) => (name === 'AudioOutput' ? mockAudioOutput : null),
}));

const story = buildStory();
const AUDIO_PATH = 'stories/story-1/audio/standard.mp3';
let api;
let files;

async function setUpAccount(plan) {
  const routes = { ...narrationRoutes };
  const context = await setUpSignedIn({ entitlement: { plan }, stories: [story], routes });
  api = context.api;
  files = context.services.files;
}

async function startPlaying(pageNumber = 0, playedStory = story) {
  await playNarration(playedStory, pageNumber);
  await waitForStatus('playing');
  return getLatestPlayer();
}

async function saveAudio() {
  await startPlaying();
  stopNarration();
}

beforeEach(() => setUpAccount('pro'));
afterEach(() => {
  stopNarration();
  createAudioPlayer.mockClear();
  Date.now.mockRestore?.();
});

describe('loading', () => {
  it('waits until the narration is ready, then plays the downloaded file', async () => {
    api.routes[CREATE_NARRATION_ROUTE] = buildNarration({ status: 'generating' });
    api.routes['GET /stories/story-1/narration'] = buildNarration();
    const player = await startPlaying();
    expect(player.source).toEqual({ uri: `file:///${AUDIO_PATH}` });
  });

  it('downloads a narration once', async () => {
    await saveAudio();
    await startPlaying();
    expect(files.downloadFile).toHaveBeenCalledTimes(1);
  });

  it('plays offline with the stored timings', async () => {
    await saveAudio();
    useConnectivityStore.setState({ isOnline: false });
    await startPlaying();
    expect(getPlayerState().narration).toEqual(buildNarration());
  });

  it('plays another saved voice when the chosen one cannot be fetched', async () => {
    await saveAudio();
    useSettingsStore.setState({ narrationVoice: 'warm' });
    delete api.routes[CREATE_NARRATION_ROUTE];
    await startPlaying();
    expect(getPlayerState().narration.voice).toBe('standard');
  });

  it('requests the standard voice after a plan has lapsed', async () => {
    await setUpAccount('free');
    useSettingsStore.setState({ narrationVoice: 'warm' });
    await startPlaying();
    expect(api.getRequests(CREATE_NARRATION_ROUTE)[0].body.voice).toBe('standard');
  });

  it('fetches the narration again when its timings are corrupt', async () => {
    await saveAudio();
    files.contents.set('stories/story-1/audio/standard.json', '{"version":');
    await startPlaying();
    expect(files.downloadFile).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['a failed job', buildNarration({ status: 'failed' })],
    ['a server error', buildErrorReply(500, 'internal')],
  ])('fails after %s', async (_, reply) => {
    api.routes[CREATE_NARRATION_ROUTE] = reply;
    await playNarration(story, 0);
    expect(getPlayerState().status).toBe('failed');
  });

  it('discards a file that the player cannot decode', async () => {
    (await startPlaying()).emitStatus({ error: 'Source error' });
    await waitFor(() => expect(files.contents.has(AUDIO_PATH)).toBe(false));
    expect(getPlayerState().status).toBe('failed');
  });

  it('stays failed through the updates that follow a playback error', async () => {
    const player = await startPlaying();
    player.emitStatus({ error: 'Source error' });
    player.emitStatus({ playing: false });
    expect(getPlayerState().status).toBe('failed');
  });

  it('fails when the system refuses to play during a call', async () => {
    const player = await startPlaying();
    pauseNarration();
    jest.spyOn(player, 'play').mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    await playNarration(story, 0);
    expect(getPlayerState().status).toBe('failed');
  });

  it('keeps preparing when another story’s audio is saved', async () => {
    const playing = playNarration(story, 0);
    useSavedAudioStore.setState({ voices: { 'story-2': ['standard'] } });
    await playing;
    await waitFor(() => expect(getPlayerState().status).toBe('playing'));
  });

  it('stays silent when the preparation was cancelled', async () => {
    const playing = playNarration(story, 0);
    pauseNarration();
    await playing;
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });
});

describe('the system', () => {
  it('is asked for exclusive background audio', async () => {
    await startPlaying();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  it.each([
    ['parent', 'Mila and the Sleepy Giant'],
    ['counselor', 'Story time'],
  ])('shows a %s story on the lock screen as "%s"', async (mode, title) => {
    const player = await startPlaying(0, buildStory({ mode }));
    const [isActive, metadata] = player.setActiveForLockScreen.mock.calls[0];
    expect({ isActive, metadata }).toEqual({
      isActive: true,
      metadata: { title, artist: 'Fablelamp' },
    });
  });

  it('gets the audio session back after a Stop, on iOS only', async () => {
    await startPlaying();
    setIsAudioActiveAsync.mockClear();
    stopNarration();
    expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
  });

  it('pauses the narration when headphones are unplugged', async () => {
    const player = await startPlaying();
    const [, handleDisconnection] = mockAudioOutput.addListener.mock.lastCall;
    handleDisconnection();
    expect(player.playing).toBe(false);
  });

  it('can pause the narration, as for a call', async () => {
    (await startPlaying()).emitStatus({ playing: false });
    expect(getPlayerState().status).toBe('paused');
  });
});

describe('playback', () => {
  it('starts at the open page', async () => {
    expect((await startPlaying(2)).currentTime).toBe(6);
  });

  it('resumes where it was paused', async () => {
    const player = await startPlaying();
    player.emitStatus({ currentTime: 4.5 });
    pauseNarration();
    expect(await startPlaying(1)).toMatchObject({ currentTime: 4.5, playing: true });
  });

  it('stores the page that it has reached', async () => {
    (await startPlaying()).emitStatus({ currentTime: 6.5 });
    expect(getReadingPosition(story)).toBe(2);
  });

  it('ignores a position that was reported before a seek completed', async () => {
    const player = await startPlaying();
    seekToPage(story.id, 2);
    player.emitStatus({ currentTime: 0.5 });
    expect(getPlayerState().pageNumber).toBe(2);
  });

  it('changes speed with pitch correction', async () => {
    const player = await startPlaying();
    useSettingsStore.setState({ narrationRate: 1.25 });
    expect(player.setPlaybackRate).toHaveBeenLastCalledWith(1.25, 'high');
  });

  it('continues on the same page in a new voice', async () => {
    await startPlaying(2);
    useSettingsStore.setState({ narrationVoice: 'warm' });
    await waitForStatus('playing');
    expect(getLatestPlayer()).toMatchObject({
      source: { uri: 'file:///stories/story-1/audio/warm.mp3' },
      currentTime: 6,
    });
  });

  it.each([
    ['the story ends', () => getLatestPlayer().emitStatus({ didJustFinish: true })],
    ['the story is deleted', () => queueEdit({ type: 'deleteStory', id: story.id })],
    ['the user signs out', signOut],
    ['the saved audio is removed', removeSavedAudio],
  ])('releases the player when %s', async (_, trigger) => {
    const player = await startPlaying();
    await trigger();
    expect(player.release).toHaveBeenCalledTimes(1);
    expect(getPlayerState().story).toBeNull();
  });
});

describe('the sleep timer', () => {
  it('fades the audio in its last seconds', async () => {
    const player = await startPlaying();
    setSleepTimer(1);
    advanceClock(55_000);
    player.emitStatus();
    expect(player.volume).toBeCloseTo(0.5, 1);
  });

  it('pauses the audio when it expires', async () => {
    const player = await startPlaying();
    setSleepTimer(1);
    advanceClock(60_000);
    player.emitStatus();
    expect(player.playing).toBe(false);
  });

  it('does not stop a Play that follows its expiry', async () => {
    await startPlaying();
    setSleepTimer(1);
    pauseNarration();
    advanceClock(120_000);
    expect(await startPlaying()).toMatchObject({ playing: true, volume: 1 });
  });
});

describe('saved audio', () => {
  it('is counted', async () => {
    await saveAudio();
    expect(await getSavedAudioByteCount()).toBeGreaterThan(0);
  });

  it('is removed without its story', async () => {
    await saveAudio();
    await removeSavedAudio();
    const paths = [...files.contents.keys()].filter((path) => path.startsWith('stories/'));
    expect(paths).toEqual(['stories/story-1/story.json']);
  });

  it('is not left behind by a download that outlasts its story', async () => {
    files.downloadFile.mockImplementationOnce(async (_, path) => {
      await queueEdit({ type: 'deleteStory', id: story.id });
      files.contents.set(path, 'audio');
    });
    await playNarration(story, 0);
    expect(files.contents.has(AUDIO_PATH)).toBe(false);
  });
});
