import { z } from 'zod';

import { narrationApi } from '@/services/api/narration-api';
import type { Narration } from '@/services/api/types';
import { getServices } from '@/services/services';
import { getStoryDirectory } from '@/services/story-files';
import { isStoryInLibrary } from '@/store/library-store';
import { createPersistedStore, STORAGE_VERSION } from '@/store/persisted-store';

export interface SavedNarration {
  narration: Narration;
  uri: string;
}

const narrationFileSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  narration: z.object({
    voice: z.string(),
    status: z.literal('ready'),
    durationMs: z.number(),
    timings: z.array(
      z.object({ pageIndex: z.int(), text: z.string(), startMs: z.number(), endMs: z.number() }),
    ),
  }),
});

/** An index of the audio files by story id, so that a shelf reads no file for its labels. */
export const useSavedAudioStore = createPersistedStore<{ voices: Record<string, string[]> }>({
  name: 'saved-audio',
  scope: 'cache',
  schema: z.object({ voices: z.record(z.string(), z.array(z.string())) }),
  initialState: { voices: {} },
});

export function getAudioDirectory(storyId: string): string {
  return `${getStoryDirectory(storyId)}/audio`;
}

function getAudioPath(storyId: string, voice: string, extension: 'mp3' | 'json'): string {
  return `${getAudioDirectory(storyId)}/${voice}.${extension}`;
}

export function getSavedVoices(storyId: string): string[] {
  return useSavedAudioStore.getState().voices[storyId] ?? [];
}

export function useHasSavedAudio(storyId: string): boolean {
  return useSavedAudioStore(({ voices }) => storyId in voices);
}

/** Resolves to null when the audio is missing, or its timings are missing or corrupt. */
export async function readSavedNarration(
  storyId: string,
  voice: string,
): Promise<SavedNarration | null> {
  const { files } = getServices();
  const uri = await files.getUri(getAudioPath(storyId, voice, 'mp3'));
  const text = await files.readText(getAudioPath(storyId, voice, 'json'));
  if (uri === null || text === null) return null;
  try {
    return { uri, narration: narrationFileSchema.parse(JSON.parse(text)).narration };
  } catch {
    return null;
  }
}

/** Downloads a ready narration, and stores its timings beside it. */
export async function saveNarration(storyId: string, narration: Narration): Promise<void> {
  const { files } = getServices();
  const { voice } = narration;
  await files.downloadFile(
    narrationApi.getAudioFile(storyId, voice),
    getAudioPath(storyId, voice, 'mp3'),
  );
  // A deletion or a sign-out during the download must leave no audio behind.
  if (!isStoryInLibrary(storyId)) return files.removeDirectory(getStoryDirectory(storyId));

  await files.writeText(
    getAudioPath(storyId, voice, 'json'),
    JSON.stringify({ version: STORAGE_VERSION, narration }),
  );
  useSavedAudioStore.setState(({ voices }) => ({
    voices: { ...voices, [storyId]: [...new Set([voice, ...getSavedVoices(storyId)])] },
  }));
}

/** Removes `storyIds` from the index only. The caller removes their files. */
export function removeSavedVoices(storyIds: string[]): void {
  const voices = { ...useSavedAudioStore.getState().voices };
  if (!storyIds.some((storyId) => storyId in voices)) return;
  for (const storyId of storyIds) delete voices[storyId];
  useSavedAudioStore.setState({ voices });
}

export async function removeStoryAudio(storyId: string): Promise<void> {
  removeSavedVoices([storyId]);
  await getServices().files.removeDirectory(getAudioDirectory(storyId));
}

export async function getSavedAudioByteCount(): Promise<number> {
  const byteCounts = await Promise.all(
    Object.keys(useSavedAudioStore.getState().voices).map((storyId) =>
      getServices().files.getDirectoryByteCount(getAudioDirectory(storyId)),
    ),
  );
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
}

/** Frees the space of every story's audio. The next Play downloads it again. */
export async function removeSavedAudio(): Promise<void> {
  await Promise.all(Object.keys(useSavedAudioStore.getState().voices).map(removeStoryAudio));
}
