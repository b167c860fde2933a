import { randomUUID } from 'expo-crypto';

import { narrationApi } from '@/services/api/narration-api';
import { getEffectiveVoice, loadNarration } from '@/services/narration/load-narration';
import { getAudioDirectory, type SavedNarration } from '@/services/narration/saved-audio';
import { getServices } from '@/services/services';

/** An audio file on the device: the whole story, or one page of it. */
export interface Recording extends SavedNarration {
  isWholeStory: boolean;
}

interface WholeStoryRequest {
  isGenerating: Promise<boolean>;
  recording: Promise<Recording>;
}

/** The cover is recorded with the first text page. */
const getPageIndex = (pageNumber: number) => Math.max(pageNumber - 1, 0);

/**
 * Supplies one playback with the whole story's recording, and with single pages until it has that.
 * A request that fails is sent again by the next `loadRecording`.
 */
export class RecordingLoader {
  wholeStory?: Recording;

  private readonly voice = getEffectiveVoice();
  private readonly pageDirectory: string;
  private readonly pages = new Map<number, Recording>();
  private readonly pageRequests = new Map<number, Promise<Recording | null>>();
  private wholeStoryRequest?: WholeStoryRequest;
  private needsPages = true;

  constructor(
    private readonly storyId: string,
    private readonly onWholeStoryLoad: () => void,
  ) {
    const parentDirectory = `${getAudioDirectory(storyId)}/pages`;
    // Pages remain when the app is killed during a first Play.
    void getServices().files.removeDirectory(parentDirectory);
    // Unique, because a download of the previous playback can still be running.
    this.pageDirectory = `${parentDirectory}/${randomUUID()}`;
  }

  /** Returns a recording that holds `pageNumber`, if one has loaded. */
  findRecording(pageNumber: number): Recording | undefined {
    return this.wholeStory ?? this.pages.get(getPageIndex(pageNumber));
  }

  /** Resolves to that page or the whole story, whichever loads first. Rejects when both fail. */
  loadRecording(pageNumber: number): Promise<Recording> {
    const pageIndex = getPageIndex(pageNumber);
    this.wholeStoryRequest ??= this.requestWholeStory(pageIndex);
    const { isGenerating, recording: wholeStory } = this.wholeStoryRequest;
    const page = this.requestPage(pageIndex, isGenerating).then((loaded) => loaded ?? wholeStory);
    return Promise.race([page, wholeStory.catch(() => page)]);
  }

  /** Stops requesting pages, and deletes their files after any running download. */
  async removePages(): Promise<void> {
    if (!this.needsPages) return;
    this.needsPages = false;
    await Promise.all(this.pageRequests.values());
    await getServices().files.removeDirectory(this.pageDirectory);
  }

  private requestWholeStory(startPageIndex: number): WholeStoryRequest {
    const narrationLoad = loadNarration(this.storyId, this.voice, startPageIndex);
    return {
      isGenerating: narrationLoad.then(({ isGenerating }) => isGenerating),
      recording: this.receiveWholeStory(narrationLoad.then(({ result }) => result)),
    };
  }

  private async receiveWholeStory(result: Promise<SavedNarration>): Promise<Recording> {
    try {
      this.wholeStory = { ...(await result), isWholeStory: true };
    } catch (error) {
      this.wholeStoryRequest = undefined;
      throw error;
    }
    this.onWholeStoryLoad();
    return this.wholeStory;
  }

  /** Resolves to null when the page cannot be had on its own. */
  private requestPage(pageIndex: number, isGenerating: Promise<boolean>) {
    const loaded = this.pages.get(pageIndex);
    if (loaded) return Promise.resolve(loaded);
    const request =
      this.pageRequests.get(pageIndex) ??
      isGenerating
        .then((hasPages) => (hasPages ? this.downloadPage(pageIndex) : null))
        .catch(() => null)
        .finally(() => this.pageRequests.delete(pageIndex));
    this.pageRequests.set(pageIndex, request);
    return request;
  }

  private async downloadPage(pageIndex: number): Promise<Recording | null> {
    let narration;
    do {
      if (!this.needsPages) return null;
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
