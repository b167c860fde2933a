import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import { getErrorMessage } from '@/services/api/api-error';
import type { Story } from '@/services/api/types';
import { watchHeadphoneDisconnection } from '@/services/narration/audio-output';
import {
  configureAudioSession,
  getLockScreenMetadata,
  tryToPlay,
} from '@/services/narration/audio-session';
import { loadNarration } from '@/services/narration/load-narration';
import { removeStoryAudio, useSavedAudioStore } from '@/services/narration/saved-audio';
import { applySleepTimer, clearExpiredSleepTimer } from '@/services/narration/sleep-timer';
import { getPageNumberAt, getPageStartMs } from '@/services/narration/timings';
import { isStoryInLibrary, useLibraryStore } from '@/store/library-store';
import { IDLE_PLAYER_STATE, usePlayerStore } from '@/store/player-store';
import {
  COVER_PAGE_NUMBER,
  getClosingPageNumber,
  saveReadingPosition,
} from '@/store/reading-position-store';
import { useSettingsStore } from '@/store/settings-store';
import { useTokenStore } from '@/store/token-store';

const STATUS_INTERVAL_MS = 150;
const PLAYBACK_ERROR_MESSAGE = 'The audio couldn’t be played.';

/** The resources of one story's playback. They outlive the Reader, so no component owns them. */
interface Playback {
  story: Story;
  abortController: AbortController;
  cleanups: (() => void)[];
  /** Set once the audio file has loaded. */
  player?: AudioPlayer;
  pendingSeekCount: number;
}

let playback: Playback | null = null;

function releasePlayback(): void {
  playback?.abortController.abort();
  playback?.cleanups.forEach((cleanup) => cleanup());
  playback = null;
}

export function stopNarration(): void {
  releasePlayback();
  usePlayerStore.setState(IDLE_PLAYER_STATE);
}

function setPageNumber(story: Story, pageNumber: number): void {
  if (pageNumber === usePlayerStore.getState().pageNumber) return;
  usePlayerStore.setState({ pageNumber });
  saveReadingPosition(story, pageNumber);
}

function setPosition(story: Story, positionMs: number): void {
  const timings = usePlayerStore.getState().narration?.timings ?? [];
  usePlayerStore.setState({ positionMs });
  setPageNumber(story, getPageNumberAt(timings, positionMs));
}

/** The Reader observes the closing page before the player is reset. */
function finishNarration(story: Story): void {
  setPageNumber(story, getClosingPageNumber(story));
  stopNarration();
}

function failNarration(errorMessage: string): void {
  usePlayerStore.setState({ status: 'failed', narration: null, errorMessage });
}

export async function seekToPosition(positionMs: number): Promise<void> {
  const current = playback;
  if (!current?.player) return;
  setPosition(current.story, positionMs);
  current.pendingSeekCount += 1;
  try {
    await current.player.seekTo(positionMs / 1000, 0, 0);
  } finally {
    current.pendingSeekCount -= 1;
  }
}

/** Moves the narration to a page that the user turned to. It does nothing for another story. */
export function seekToPage(storyId: string, pageNumber: number): void {
  if (playback?.story.id !== storyId) return;
  const { story, player } = playback;
  const { narration, status } = usePlayerStore.getState();
  // Reading on dismisses the error, which would otherwise take room from every page.
  if (status === 'failed') stopNarration();
  else if (pageNumber === getClosingPageNumber(story)) finishNarration(story);
  else if (player && narration) void seekToPosition(getPageStartMs(narration, pageNumber));
  else setPageNumber(story, pageNumber);
}

function resumePlayer(player: AudioPlayer): void {
  clearExpiredSleepTimer();
  if (tryToPlay(player)) usePlayerStore.setState({ status: 'playing' });
  else failNarration(PLAYBACK_ERROR_MESSAGE);
}

/** Pauses the audio, or cancels its preparation. */
export function pauseNarration(): void {
  const { status } = usePlayerStore.getState();
  if (!playback?.player || status === 'preparing' || status === 'failed') return stopNarration();
  playback.player.pause();
  usePlayerStore.setState({ status: 'paused' });
}

async function startPlayer(current: Playback, player: AudioPlayer): Promise<void> {
  const { narration, pageNumber } = usePlayerStore.getState();
  current.player = player;
  player.setPlaybackRate(useSettingsStore.getState().narrationRate, 'high');
  player.setActiveForLockScreen(true, getLockScreenMetadata(current.story), {
    showSeekBackward: true,
    showSeekForward: true,
  });
  await seekToPosition(narration ? getPageStartMs(narration, pageNumber) : 0);
  if (playback === current) resumePlayer(player);
}

function handleStatus(current: Playback, player: AudioPlayer, status: AudioStatus): void {
  // Android follows an error with ordinary updates, which would turn `failed` into `paused`.
  if (usePlayerStore.getState().status === 'failed') return;
  if (status.error) {
    // The file may be damaged, so Retry downloads it again.
    failNarration(PLAYBACK_ERROR_MESSAGE);
    void removeStoryAudio(current.story.id);
  } else if (!current.player) {
    if (status.isLoaded) void startPlayer(current, player);
  } else if (status.didJustFinish) {
    finishNarration(current.story);
  } else if (current.pendingSeekCount === 0 && !status.isBuffering) {
    // A call, unplugged headphones and the lock screen all change `playing` outside the app.
    usePlayerStore.setState({ status: status.playing ? 'playing' : 'paused' });
    setPosition(current.story, status.currentTime * 1000);
    applySleepTimer(player);
  }
}

function openAudio(current: Playback, uri: string): void {
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    handleStatus(current, player, status),
  );
  current.cleanups.push(watchHeadphoneDisconnection(pauseNarration), () => {
    subscription.remove();
    player.pause();
    player.clearLockScreenControls();
    player.remove();
    player.release();
  });
}

function changeVoice(story: Story): void {
  const { status, pageNumber } = usePlayerStore.getState();
  if (status === 'playing' || status === 'preparing') void preparePlayback(story, pageNumber);
  else stopNarration();
}

function watchStores(current: Playback): void {
  const { story } = current;
  // Not the listener's previous state: a restart subscribes during the notification, and receives it too.
  const initialVoice = useSettingsStore.getState().narrationVoice;
  current.cleanups.push(
    useTokenStore.subscribe(({ token }) => token === null && stopNarration()),
    useLibraryStore.subscribe(() => !isStoryInLibrary(story.id) && stopNarration()),
    useSavedAudioStore.subscribe(({ voices }, previous) => {
      const wasRemoved = story.id in previous.voices && !(story.id in voices);
      const hasFailed = usePlayerStore.getState().status === 'failed';
      if (wasRemoved && !hasFailed) stopNarration();
    }),
    useSettingsStore.subscribe(({ narrationRate, narrationVoice }, previous) => {
      if (narrationVoice !== initialVoice) changeVoice(story);
      else if (narrationRate !== previous.narrationRate)
        current.player?.setPlaybackRate(narrationRate, 'high');
    }),
  );
}

async function preparePlayback(story: Story, pageNumber: number): Promise<void> {
  releasePlayback();
  const abortController = new AbortController();
  const current: Playback = { story, abortController, cleanups: [], pendingSeekCount: 0 };
  playback = current;
  watchStores(current);
  usePlayerStore.setState(({ sleepTimer }) => ({
    ...IDLE_PLAYER_STATE,
    story,
    status: 'preparing',
    pageNumber,
    sleepTimer,
  }));

  try {
    const { narration, uri } = await loadNarration(story.id, abortController.signal);
    await configureAudioSession();
    if (playback !== current) return;
    usePlayerStore.setState({ narration });
    openAudio(current, uri);
  } catch (error) {
    if (playback === current) failNarration(getErrorMessage(error));
  }
}

/** Resumes `story` where it was paused, or starts it at `pageNumber`. A failure goes to the store. */
export async function playNarration(story: Story, pageNumber: number): Promise<void> {
  const isPaused = usePlayerStore.getState().status === 'paused';
  if (isPaused && playback?.player && playback.story.id === story.id)
    return resumePlayer(playback.player);
  const isFinished = pageNumber === getClosingPageNumber(story);
  await preparePlayback(story, isFinished ? COVER_PAGE_NUMBER : pageNumber);
}
