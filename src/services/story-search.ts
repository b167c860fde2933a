import { storyApi, type StoryQuery } from '@/services/api/story-api';
import { readStoryFile } from '@/services/story-files';
import type { StorySummary } from '@/store/library-store';
import { foldText } from '@/utils/text';

const RESULT_PAGE_SIZE = 30;

export interface SearchPage {
  storyIds: string[];
  nextCursor: string | null;
}

export async function searchServerStories(query: StoryQuery): Promise<SearchPage> {
  const { items, nextCursor } = await storyApi.listStories({ ...query, limit: RESULT_PAGE_SIZE });
  return { storyIds: items.map(({ id }) => id), nextCursor };
}

/** Reads the cached stories from index `cursor` on, until a page of them contains every word of `text`. */
export async function searchCachedStories(
  summaries: StorySummary[],
  text: string,
  cursor = '0',
  signal?: AbortSignal,
): Promise<SearchPage> {
  const words = foldText(text).split(' ');
  const storyIds: string[] = [];
  let index = Number(cursor);
  for (const { id, title } of summaries.slice(index)) {
    if (storyIds.length === RESULT_PAGE_SIZE || signal?.aborted) break;
    const pages = (await readStoryFile(id))?.pages ?? [];
    const storyText = foldText([title, ...pages].join(' '));
    if (words.every((word) => storyText.includes(word))) storyIds.push(id);
    index += 1;
  }
  return { storyIds, nextCursor: index < summaries.length ? String(index) : null };
}
