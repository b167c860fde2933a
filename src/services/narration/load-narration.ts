import { ApiError } from '@/services/api/api-error';
import { narrationApi } from '@/services/api/narration-api';
import type { Narration } from '@/services/api/types';
import {
  getSavedVoices,
  readSavedNarration,
  saveNarration,
  type SavedNarration,
} from '@/services/narration/saved-audio';
import { selectPlan, useAccountStore } from '@/store/account-store';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useSettingsStore } from '@/store/settings-store';

export const STANDARD_VOICE = 'standard';

const OFFLINE_MESSAGE = 'This story’s audio isn’t saved yet. Connect once to listen.';
const FAILURE_MESSAGE = 'We couldn’t get the narration ready.';

interface NarrationLoad {
  /** True when the server is still recording, so that single pages are ready before `result`. */
  isGenerating: boolean;
  result: Promise<SavedNarration>;
}

/** By story and voice. A download outlasts its playback, so that a story that was heard plays offline. */
const activeDownloads = new Map<string, Promise<SavedNarration>>();

/** The chosen voice, or the standard one while the plan is free. The choice survives a lapse. */
export function getEffectiveVoice(): string {
  const isFree = selectPlan(useAccountStore.getState()) === 'free';
  return isFree ? STANDARD_VOICE : useSettingsStore.getState().narrationVoice;
}

async function requestNarration(
  storyId: string,
  voice: string,
  startPageIndex: number,
): Promise<Narration> {
  if (!useConnectivityStore.getState().isOnline) throw new ApiError('unreachable', OFFLINE_MESSAGE);
  return narrationApi.createNarration(storyId, voice, startPageIndex);
}

async function downloadNarration(storyId: string, requested: Narration): Promise<SavedNarration> {
  let narration = requested;
  // The server delays each reply, because Android suspends JavaScript timers while the screen is off.
  while (narration.status === 'generating')
    narration = await narrationApi.waitForNarration(storyId, requested.voice);
  if (narration.status !== 'ready') throw new ApiError('unavailable', FAILURE_MESSAGE);

  await saveNarration(storyId, narration);
  const savedNarration = await readSavedNarration(storyId, narration.voice);
  if (!savedNarration) throw new ApiError('unavailable', FAILURE_MESSAGE);
  return savedNarration;
}

function shareDownload(storyId: string, requested: Narration): Promise<SavedNarration> {
  const key = `${storyId}/${requested.voice}`;
  const download =
    activeDownloads.get(key) ??
    downloadNarration(storyId, requested).finally(() => activeDownloads.delete(key));
  activeDownloads.set(key, download);
  return download;
}

/** Prefers the saved copy in `voice`, then the server, then a saved copy in another voice. */
export async function loadNarration(
  storyId: string,
  voice: string,
  startPageIndex: number,
): Promise<NarrationLoad> {
  const savedNarration = await readSavedNarration(storyId, voice);
  if (savedNarration) return { isGenerating: false, result: Promise.resolve(savedNarration) };

  const request = requestNarration(storyId, voice, startPageIndex);
  const requested = await request.catch(() => null);
  const result = request
    .then((narration) => shareDownload(storyId, narration))
    .catch(async (error: unknown) => {
      const otherVoice = getSavedVoices(storyId).find((savedVoice) => savedVoice !== voice);
      const otherNarration = otherVoice && (await readSavedNarration(storyId, otherVoice));
      if (otherNarration) return otherNarration;
      throw error;
    });
  return { isGenerating: requested?.status === 'generating', result };
}
