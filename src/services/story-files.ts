import { z } from 'zod';

import type { Story } from '@/services/api/types';
import { getServices } from '@/services/services';
import { STORAGE_VERSION } from '@/store/persisted-store';

const storyFileSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  story: z.looseObject({
    id: z.string(),
    pages: z.array(z.string()).min(1),
    scenes: z.array(z.looseObject({ heroes: z.array(z.unknown()) })),
    heroes: z.array(z.unknown()),
  }),
});

/** Holds all that the device stores for a story, so that removing it deletes text, audio and PDFs. */
export function getStoryDirectory(storyId: string): string {
  return `stories/${storyId}`;
}

function getStoryPath(storyId: string): string {
  return `${getStoryDirectory(storyId)}/story.json`;
}

export function writeStoryFile(story: Story): Promise<void> {
  return getServices().files.writeText(
    getStoryPath(story.id),
    JSON.stringify({ version: STORAGE_VERSION, story }),
  );
}

/** Resolves to null for a missing or corrupt file. */
export async function readStoryFile(storyId: string): Promise<Story | null> {
  const text = await getServices().files.readText(getStoryPath(storyId));
  if (text === null) return null;
  try {
    return storyFileSchema.parse(JSON.parse(text)).story as Story;
  } catch {
    return null;
  }
}

export async function removeStoryFiles(storyIds: string[]): Promise<void> {
  await Promise.all(
    storyIds.map((storyId) => getServices().files.removeDirectory(getStoryDirectory(storyId))),
  );
}
