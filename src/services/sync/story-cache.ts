import { createSessionGuard } from '@/services/api/client';
import { storyApi } from '@/services/api/story-api';
import type { Story } from '@/services/api/types';
import { removeSavedVoices } from '@/services/narration/saved-audio';
import { queryClient } from '@/services/query-client';
import { readStoryFile, removeStoryFiles, writeStoryFile } from '@/services/story-files';
import { applyEditToSummaries } from '@/services/sync/apply-edit';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { summarizeStory, useLibraryStore, type StorySummary } from '@/store/library-store';

export function getStoryQueryKey(storyId: string) {
  return ['story', storyId];
}

/** Removes the files of each of `storyIds` that the library's index does not list. */
async function removeUnlistedStories(storyIds: string[]): Promise<void> {
  const listedIds = new Set(useLibraryStore.getState().summaries.map(({ id }) => id));
  const unlistedIds = storyIds.filter((id) => !listedIds.has(id));
  removeSavedVoices(unlistedIds);
  await removeStoryFiles(unlistedIds);
}

/** Sets the library's index and removes the files of each story that has left it. */
export async function replaceSummaries(summaries: StorySummary[]): Promise<void> {
  const previousSummaries = useLibraryStore.getState().summaries;
  if (summaries === previousSummaries) return;
  useLibraryStore.setState({ summaries });
  await removeUnlistedStories(previousSummaries.map(({ id }) => id));
}

async function mergeStories(stories: Story[], deletedIds: string[]): Promise<void> {
  for (const story of stories) {
    const queryKey = getStoryQueryKey(story.id);
    if (queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, story);
  }

  const replacedIds = new Set([...deletedIds, ...stories.map(({ id }) => id)]);
  const mergedSummaries = useLibraryStore
    .getState()
    .summaries.filter(({ id }) => !replacedIds.has(id))
    .concat(stories.map(summarizeStory))
    .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
  await replaceSummaries(
    useEditQueueStore.getState().queuedEdits.reduce(applyEditToSummaries, mergedSummaries),
  );
}

/** Merges ready stories and deletions from the server into the device's library. */
export async function cacheStories(stories: Story[], deletedIds: string[] = []): Promise<void> {
  const assertSameSession = createSessionGuard();
  try {
    await Promise.all(stories.map(writeStoryFile));
    assertSameSession();
    await mergeStories(stories, deletedIds);
  } finally {
    // A queued deletion, a sign-out or a failed write keeps a written story out of the index.
    await removeUnlistedStories(stories.map(({ id }) => id));
  }
  assertSameSession();
}

/** Reads a story from its file, and refetches it when the file is missing or corrupt. */
export async function loadStory(storyId: string): Promise<Story> {
  const cachedStory = await readStoryFile(storyId);
  if (cachedStory) return cachedStory;
  const story = await storyApi.getStory(storyId);
  await cacheStories([story]);
  return story;
}
