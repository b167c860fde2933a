import { z } from 'zod';

import type { Story } from '@/services/api/types';
import { getServices } from '@/services/services';
import { createPersistedStore } from '@/store/persisted-store';

const storySummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  mode: z.enum(['parent', 'counselor']),
  childIds: z.array(z.string()),
  groupId: z.string().optional(),
  themeId: z.string().optional(),
  skillId: z.string().optional(),
  favorite: z.boolean(),
  sessionDate: z.string().optional(),
  createdAt: z.string(),
});

/** What lists, filters and counts need, so that none of them reads story files. */
export type StorySummary = z.infer<typeof storySummarySchema>;

const librarySchema = z.object({
  /** Newest first, with queued edits applied. */
  summaries: z.array(storySummarySchema),
  /** Stored with the summaries, so that a lost index restarts the sync from the beginning. */
  cursor: z.string().optional(),
  hasSynced: z.boolean(),
});

export const useLibraryStore = createPersistedStore<z.infer<typeof librarySchema>>({
  name: 'library-index.json',
  scope: 'cache',
  schema: librarySchema,
  initialState: { summaries: [], hasSynced: false },
  // A file, because Android's AsyncStorage holds 2 MB a row and a large library's index exceeds that.
  storage: {
    getItem: (path) => getServices().files.readText(path),
    setItem: (path, text) => getServices().files.writeText(path, text),
    removeItem: (path) => getServices().files.removeFile(path),
  },
});

export function summarizeStory(story: Story): StorySummary {
  const { id, title, mode, groupId, themeId, skillId, favorite, sessionDate } = story;
  const childIds = story.heroes.flatMap((hero) => hero.childId ?? []);
  // One format and time zone, so that comparing the strings compares the times.
  const createdAt = new Date(story.createdAt).toISOString();
  return { id, title, mode, childIds, groupId, themeId, skillId, favorite, sessionDate, createdAt };
}

export function isStoryInLibrary(storyId: string): boolean {
  return useLibraryStore.getState().summaries.some(({ id }) => id === storyId);
}
