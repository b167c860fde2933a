import { randomUUID } from 'expo-crypto';

import { narrationApi } from '@/services/api/narration-api';
import {
  getEffectiveVoice,
  loadNarration,
  type NarrationLoad,
} from '@/services/narration/load-narration';
import { getAudioDirectory, type SavedNarration } from '@/services/narration/saved-audio';
import { getServices } from '@/services/services';

/** An audio file on the device: the whole story, or one page of it. */
export interface Recording extends SavedNarration {
  isWholeStory: boolean;
}

/** The cover is recorded with the first text page. */
const getPageIndex = (pageNumber: number) => Math.max(pageNumber - 1, 0);

/** Supplies one playback with the whole story's recording, and with single pages until it has that. */
export class RecordingLoader {
  readonly wholeStoryRequest: Promise<Recording>;
  wholeStory?: Recording;

  private readonly voice = getEffectiveVoice();
  private readonly load: Promise<NarrationLoad>;
  private readonly pageDirectory: string;
  private readonly pageRequests = new Map<number, Promise<Recording | null>>();
  private readonly pages = new Map<number, Recording>();
  private needsPages = true;

  constructor(
    private readonly storyId: string,
    startPageNumber: number,
  ) {
    // Unique, because a download of the previous playback can still be running.
    this.pageDirectory = `${getAudioDirectory(storyId)}/pages-${randomUUID()}`;
    this.load = loadNarration(storyId, this.voice, getPageIndex(startPageNumber));
    this.wholeStoryRequest = this.loadWholeStory();
  }

  /** Returns a recording that holds `pageNumber`, if one has loaded. */
  findRecording(pageNumber: number): Recording | undefined {
    return this.wholeStory ?? this.pages.get(getPageIndex(pageNumber));
  }

  /** Resolves to the first recording that holds `pageNumber`. Rejects when the whole story fails. */
  async loadRecording(pageNumber: number): Promise<Recording> {
    const page = await Promise.race([this.requestPage(pageNumber), this.wholeStoryRequest]);
    return page ?? this.wholeStoryRequest;
  }

  /** Resolves to null when the page cannot be had on its own; the whole story then supplies it. */
  requestPage(pageNumber: number): Promise<Recording | null> {
    const pageIndex = getPageIndex(pageNumber);
    const request =
      this.pageRequests.get(pageIndex) ?? this.downloadPage(pageIndex).catch(() => null);
    this.pageRequests.set(pageIndex, request);
    return request;
  }

  /** Stops requesting pages, and deletes their files after any running download. */
  async removePages(): Promise<void> {
    if (!this.needsPages) return;
    this.needsPages = false;
    await Promise.all(this.pageRequests.values());
    await getServices().files.removeDirectory(this.pageDirectory);
  }

  private async loadWholeStory(): Promise<Recording> {
    const { result } = await this.load;
    this.wholeStory = { ...(await result), isWholeStory: true };
    return this.wholeStory;
  }

  private async downloadPage(pageIndex: number): Promise<Recording | null> {
    const { isGenerating } = await this.load;
    let narration;
    do {
      if (!isGenerating || !this.needsPages) return null;
      narration = await narrationApi.waitForPageNarration(this.storyId, this.voice, pageIndex);
    } while (narration.status === 'generating');
    if (narration.status !== 'ready' || !this.needsPages) return null;

    const { files } = getServices();
    const path = `${this.pageDirectory}/${pageIndex}.mp3`;
    await files.downloadFile(
      narrationApi.getPageAudioFile(this.storyId, this.voice, pageIndex),
      path,
    );
    const uri = await files.getUri(path);
    if (uri === null) return null;
    const page = { narration, uri, isWholeStory: false };
    this.pages.set(pageIndex, page);
    return page;
  }
}
