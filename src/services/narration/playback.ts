import { getErrorMessage } from '@/services/api/api-error';
import type { Story } from '@/services/api/types';
import { configureAudioSession } from '@/services/narration/audio-session';
import { NarrationAudio } from '@/services/narration/narration-audio';
import { RecordingLoader, type Recording } from '@/services/narration/recording-loader';
import { removeStoryAudio } from '@/services/narration/saved-audio';
import {
  convertPosition,
  getPageNumberAt,
  getPageStartMs,
  isBetweenSentences,
} from '@/services/narration/timings';
import { usePlayerStore } from '@/store/player-store';
import { getClosingPageNumber, saveReadingPosition } from '@/store/reading-position-store';

const PLAYBACK_ERROR_MESSAGE = 'The audio couldn’t be played.';

// A player can report that it has stopped just before it reports the end of its file.
const END_OF_FILE_TOLERANCE_MS = 200;

const isPaused = () => usePlayerStore.getState().status === 'paused';

const getNextPageNumber = ({ narration }: Recording) =>
  getPageNumberAt(narration.timings, narration.durationMs) + 1;

/**
 * Plays one story and reports to `usePlayerStore`. On a first Play it starts with single pages,
 * and changes to the whole story's file in a pause between sentences, once that has downloaded.
 */
export class Playback {
  private readonly loader: RecordingLoader;
  private readonly audio: NarrationAudio;
  /** The file in `audio`. It is null while a page is awaited, after a failure and after `release`. */
  private recording: Recording | null = null;
  private recordingPositionMs = 0;
  private hasPlayed = false;
  /** Increases whenever an awaited page is no longer the one to play. */
  private pageRequestId = 0;

  constructor(
    readonly story: Story,
    private readonly onEnd: () => void,
  ) {
    this.loader = new RecordingLoader(story.id, () => this.setPosition(this.recordingPositionMs));
    this.audio = new NarrationAudio(story, {
      onLoad: () => void this.handleLoad(),
      onProgress: (positionMs, isPlaying) => this.handleProgress(positionMs, isPlaying),
      onFinish: () => this.handleFinish(),
      onError: () => this.handleError(),
    });
  }

  /** Opens `pageNumber`, and plays it unless the narration is paused. */
  async goToPage(pageNumber: number): Promise<void> {
    this.setPageNumber(pageNumber);
    // The Reader observes the closing page before the player is reset.
    if (pageNumber === getClosingPageNumber(this.story)) return this.onEnd();
    const loaded = this.loader.findRecording(pageNumber);
    if (loaded) return this.openPage(loaded, pageNumber);

    this.closeRecording();
    const requestId = this.pageRequestId;
    usePlayerStore.setState({ status: isPaused() ? 'paused' : 'preparing' });
    try {
      const [recording] = await Promise.all([
        this.loader.loadRecording(pageNumber),
        configureAudioSession(),
      ]);
      if (requestId === this.pageRequestId) this.openPage(recording, pageNumber);
    } catch (error) {
      if (requestId === this.pageRequestId) this.fail(getErrorMessage(error));
    }
  }

  /** `positionMs` is a position in the whole story, so this does nothing until that has downloaded. */
  seekToPosition(positionMs: number): void {
    if (this.recording && this.loader.wholeStory)
      this.openRecording(this.loader.wholeStory, positionMs);
  }

  resume(): void {
    // While a page is awaited or a file loads, `handleLoad` starts the audio.
    if (!this.audio.isLoaded) usePlayerStore.setState({ status: 'preparing' });
    else if (!this.tryToPlay()) this.fail(PLAYBACK_ERROR_MESSAGE);
  }

  pause(): void {
    this.audio.pause();
    usePlayerStore.setState({ status: 'paused' });
  }

  applyRate(): void {
    this.audio.applyRate();
  }

  release(): void {
    this.closeRecording();
    this.audio.release();
    void this.loader.removePages();
  }

  private tryToPlay(): boolean {
    if (!this.audio.tryToPlay()) return false;
    this.hasPlayed = true;
    usePlayerStore.setState({ status: 'playing' });
    return true;
  }

  private openPage(recording: Recording, pageNumber: number): void {
    this.openRecording(recording, getPageStartMs(recording.narration, pageNumber));
    const nextPageNumber = getNextPageNumber(recording);
    if (recording.isWholeStory || nextPageNumber === getClosingPageNumber(this.story)) return;
    // After a failure, `goToPage` tries again at the end of this page.
    this.loader.loadRecording(nextPageNumber).catch(() => undefined);
  }

  private openRecording(recording: Recording, positionMs: number): void {
    const isOpen = recording === this.recording;
    this.pageRequestId += 1;
    this.recording = recording;
    this.setPosition(positionMs);
    if (isOpen) void this.audio.seek(positionMs);
    else this.audio.openFile(recording.uri);
  }

  private closeRecording(): void {
    this.pageRequestId += 1;
    this.recording = null;
    this.audio.closeFile();
  }

  private setPageNumber(pageNumber: number): void {
    if (pageNumber === usePlayerStore.getState().pageNumber) return;
    usePlayerStore.setState({ pageNumber });
    saveReadingPosition(this.story, pageNumber);
  }

  /** The store gets the whole story's timings and position as soon as those exist. */
  private setPosition(recordingPositionMs: number): void {
    if (!this.recording) return;
    this.recordingPositionMs = recordingPositionMs;
    const { narration, isWholeStory } = this.loader.wholeStory ?? this.recording;
    const positionMs = convertPosition(recordingPositionMs, this.recording.narration, narration);
    usePlayerStore.setState({ narration, positionMs, canSeek: isWholeStory });
    this.setPageNumber(getPageNumberAt(narration.timings, positionMs));
  }

  private fail(errorMessage: string): void {
    this.closeRecording();
    usePlayerStore.setState({ status: 'failed', narration: null, canSeek: false, errorMessage });
  }

  private async handleLoad(): Promise<void> {
    const { recording } = this;
    if (recording?.isWholeStory) void this.loader.removePages();
    await this.audio.seek(this.recordingPositionMs);
    if (recording !== this.recording || isPaused() || this.tryToPlay()) return;
    // A call that begins between two files pauses the story, as it does within one.
    if (this.hasPlayed) this.pause();
    else this.fail(PLAYBACK_ERROR_MESSAGE);
  }

  private handleProgress(positionMs: number, isPlaying: boolean): void {
    const { recording } = this;
    if (!recording) return;
    const { durationMs, timings } = recording.narration;
    const isAtEnd = positionMs >= durationMs - END_OF_FILE_TOLERANCE_MS;
    // A call, unplugged headphones and the lock screen all change `isPlaying` outside the app.
    if (isPlaying || !isAtEnd)
      usePlayerStore.setState({ status: isPlaying ? 'playing' : 'paused' });
    this.setPosition(positionMs);
    if (isPlaying && !recording.isWholeStory && isBetweenSentences(timings, positionMs))
      this.switchToWholeStory();
  }

  private switchToWholeStory(): void {
    const { wholeStory } = this.loader;
    if (wholeStory) this.openRecording(wholeStory, usePlayerStore.getState().positionMs);
  }

  private handleFinish(): void {
    const { recording, story } = this;
    const isPage = recording && !recording.isWholeStory;
    void this.goToPage(isPage ? getNextPageNumber(recording) : getClosingPageNumber(story));
  }

  private handleError(): void {
    const isSavedFile = this.recording?.isWholeStory;
    this.fail(PLAYBACK_ERROR_MESSAGE);
    // The file may be damaged, so Retry downloads it again.
    if (isSavedFile) void removeStoryAudio(this.story.id);
  }
}
