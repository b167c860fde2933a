import type { Story } from '@/services/api/types';
import { watchHeadphoneDisconnection } from '@/services/narration/audio-output';
import { deactivateAudioSession } from '@/services/narration/audio-session';
import { Playback } from '@/services/narration/playback';
import { useSavedAudioStore } from '@/services/narration/saved-audio';
import { clearExpiredSleepTimer } from '@/services/narration/sleep-timer';
import { isStoryInLibrary, useLibraryStore } from '@/store/library-store';
import { IDLE_PLAYER_STATE, usePlayerStore } from '@/store/player-store';
import { COVER_PAGE_NUMBER, getClosingPageNumber } from '@/store/reading-position-store';
import { useSettingsStore } from '@/store/settings-store';
import { useTokenStore } from '@/store/token-store';

// These outlive the Reader, so no component owns them.
let playback: Playback | null = null;
let subscriptions: (() => void)[] = [];

function releasePlayback(): void {
  subscriptions.forEach((unsubscribe) => unsubscribe());
  subscriptions = [];
  playback?.release();
  playback = null;
}

export function stopNarration(): void {
  const hadPlayback = playback !== null;
  releasePlayback();
  if (hadPlayback) deactivateAudioSession();
  usePlayerStore.setState(IDLE_PLAYER_STATE);
}

export function seekToPosition(positionMs: number): void {
  playback?.seekToPosition(positionMs);
}

/** Moves the narration to a page that the user turned to. It does nothing for another story. */
export function seekToPage(storyId: string, pageNumber: number): void {
  if (playback?.story.id !== storyId) return;
  // Reading on dismisses the error, which would otherwise take room from every page.
  if (usePlayerStore.getState().status === 'failed') stopNarration();
  else void playback.goToPage(pageNumber);
}

/** Pauses the audio, or cancels its preparation. */
export function pauseNarration(): void {
  const { status } = usePlayerStore.getState();
  if (status === 'preparing' || status === 'failed') stopNarration();
  else playback?.pause();
}

function changeVoice(story: Story): void {
  const { status, pageNumber } = usePlayerStore.getState();
  if (status === 'playing' || status === 'preparing') void startPlayback(story, pageNumber);
  else stopNarration();
}

function subscribeToChanges(story: Story): (() => void)[] {
  // Not the listener's previous state: a restart subscribes during the notification, and receives it too.
  const initialVoice = useSettingsStore.getState().narrationVoice;
  return [
    watchHeadphoneDisconnection(pauseNarration),
    useTokenStore.subscribe(({ token }) => token === null && stopNarration()),
    useLibraryStore.subscribe(() => !isStoryInLibrary(story.id) && stopNarration()),
    useSavedAudioStore.subscribe(({ voices }, previous) => {
      const wasRemoved = story.id in previous.voices && !(story.id in voices);
      const hasFailed = usePlayerStore.getState().status === 'failed';
      if (wasRemoved && !hasFailed) stopNarration();
    }),
    useSettingsStore.subscribe(({ narrationRate, narrationVoice }, previous) => {
      if (narrationVoice !== initialVoice) changeVoice(story);
      else if (narrationRate !== previous.narrationRate) playback?.applyRate();
    }),
  ];
}

function startPlayback(story: Story, pageNumber: number): Promise<void> {
  releasePlayback();
  usePlayerStore.setState(({ sleepTimer }) => ({
    ...IDLE_PLAYER_STATE,
    story,
    status: 'preparing',
    pageNumber,
    sleepTimer,
  }));
  playback = new Playback(story, stopNarration);
  subscriptions = subscribeToChanges(story);
  return playback.goToPage(pageNumber);
}

/** Resumes `story` where it was paused, or starts it at `pageNumber`. A failure goes to the store. */
export async function playNarration(story: Story, pageNumber: number): Promise<void> {
  clearExpiredSleepTimer();
  const isPaused = usePlayerStore.getState().status === 'paused';
  if (isPaused && playback?.story.id === story.id) return playback.resume();
  const isFinished = pageNumber === getClosingPageNumber(story);
  await startPlayback(story, isFinished ? COVER_PAGE_NUMBER : pageNumber);
}
