import { z } from 'zod';

import type { Story } from '@/services/api/types';
import { createPersistedStore } from '@/store/persisted-store';

/** The text pages are numbered from 1, and the closing page follows the last of them. */
export const COVER_PAGE_NUMBER = 0;

export function getClosingPageNumber(story: Story): number {
  return story.pages.length + 1;
}

const useReadingPositionStore = createPersistedStore<{ pageNumbers: Record<string, number> }>({
  name: 'reading-positions',
  scope: 'account',
  schema: z.object({ pageNumbers: z.record(z.string(), z.int().positive()) }),
  initialState: { pageNumbers: {} },
});

export function getReadingPosition(story: Story): number {
  return useReadingPositionStore.getState().pageNumbers[story.id] ?? COVER_PAGE_NUMBER;
}

/** Stores text pages only, so that a finished story opens at its cover again. */
export function saveReadingPosition(story: Story, pageNumber: number): void {
  const pageNumbers = { ...useReadingPositionStore.getState().pageNumbers };
  if (story.pages[pageNumber - 1] === undefined) delete pageNumbers[story.id];
  else pageNumbers[story.id] = pageNumber;
  useReadingPositionStore.setState({ pageNumbers });
}
