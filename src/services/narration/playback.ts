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
  /** Increases whenever an awaited page is no longer the one to play. */
  private pageRequestId = 0;

  constructor(
    readonly story: Story,
    startPageNumber: number,
    private readonly onEnd: () => void,
  ) {
    this.loader = new RecordingLoader(story.id, startPageNumber);
    this.audio = new NarrationAudio(story, {
      onLoad: () => void this.handleLoad(),
      onProgress: (positionMs, isPlaying) => this.handleProgress(positionMs, isPlaying),
      onFinish: () => this.handleFinish(),
      onError: () => this.handleError(),
    });
    this.loader.wholeStoryRequest.then(
      () => this.setPosition(this.recordingPositionMs),
      // The loaded pages play on, and `goToPage` reports the error at the first missing one.
      () => undefined,
    );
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
    if (!this.recording) usePlayerStore.setState({ status: 'preparing' });
    else if (this.audio.play()) usePlayerStore.setState({ status: 'playing' });
    else this.fail(PLAYBACK_ERROR_MESSAGE);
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

  private openPage(recording: Recording, pageNumber: number): void {
    this.openRecording(recording, getPageStartMs(recording.narration, pageNumber));
    if (!recording.isWholeStory) void this.loader.requestPage(getNextPageNumber(recording));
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
    if (recording === this.recording && !isPaused()) this.resume();
  }

  private handleProgress(positionMs: number, isPlaying: boolean): void {
    // A call, unplugged headphones and the lock screen all change `isPlaying` outside the app.
    usePlayerStore.setState({ status: isPlaying ? 'playing' : 'paused' });
    this.setPosition(positionMs);
    const { recording } = this;
    if (!recording || recording.isWholeStory || !isPlaying || !this.audio.isPlaying) return;
    if (isBetweenSentences(recording.narration.timings, positionMs))
      this.seekToPosition(usePlayerStore.getState().positionMs);
  }

  private handleFinish(): void {
    if (!this.recording || this.recording.isWholeStory)
      return void this.goToPage(getClosingPageNumber(this.story));
    // A player can report that it has stopped just before it reports the end of its file.
    usePlayerStore.setState({ status: 'playing' });
    void this.goToPage(getNextPageNumber(this.recording));
  }

  private handleError(): void {
    this.fail(PLAYBACK_ERROR_MESSAGE);
    // The file may be damaged, so Retry downloads it again.
    void removeStoryAudio(this.story.id);
  }
}
