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

const INITIAL_POLL_DELAY_MS = 200;
const MAX_POLL_DELAY_MS = 2000;
const POLL_DELAY_GROWTH = 1.2;
const NARRATION_TIMEOUT_MS = 180_000;
const OFFLINE_MESSAGE = 'This story’s audio isn’t saved yet. Connect once to listen.';
const FAILURE_MESSAGE = 'We couldn’t get the narration ready.';

/** The chosen voice, or the standard one while the plan is free. The choice survives a lapse. */
export function getEffectiveVoice(): string {
  const isFree = selectPlan(useAccountStore.getState()) === 'free';
  return isFree ? STANDARD_VOICE : useSettingsStore.getState().narrationVoice;
}

async function requestNarration(
  storyId: string,
  voice: string,
  signal: AbortSignal,
): Promise<Narration> {
  const deadline = Date.now() + NARRATION_TIMEOUT_MS;
  let delayMs = INITIAL_POLL_DELAY_MS;
  let narration = await narrationApi.createNarration(storyId, voice);
  while (narration.status === 'generating' && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal.aborted) throw new Error(`The narration request of story ${storyId} was aborted`);
    delayMs = Math.min(delayMs * POLL_DELAY_GROWTH, MAX_POLL_DELAY_MS);
    narration = await narrationApi.getNarration(storyId, voice);
  }
  if (narration.status !== 'ready') throw new ApiError('unavailable', FAILURE_MESSAGE);
  return narration;
}

async function fetchNarration(
  storyId: string,
  voice: string,
  signal: AbortSignal,
): Promise<SavedNarration> {
  if (!useConnectivityStore.getState().isOnline) throw new ApiError('unreachable', OFFLINE_MESSAGE);
  await saveNarration(storyId, await requestNarration(storyId, voice, signal));
  const savedNarration = await readSavedNarration(storyId, voice);
  if (!savedNarration) throw new ApiError('unavailable', FAILURE_MESSAGE);
  return savedNarration;
}

/** Prefers the saved copy in the chosen voice, then the server, then a saved copy in another voice. */
export async function loadNarration(storyId: string, signal: AbortSignal): Promise<SavedNarration> {
  const voice = getEffectiveVoice();
  try {
    return (
      (await readSavedNarration(storyId, voice)) ?? (await fetchNarration(storyId, voice, signal))
    );
  } catch (error) {
    const otherVoice = getSavedVoices(storyId).find((savedVoice) => savedVoice !== voice);
    const otherNarration = otherVoice && (await readSavedNarration(storyId, otherVoice));
    if (otherNarration) return otherNarration;
    throw error;
  }
}
