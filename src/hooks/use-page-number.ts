import { useCallback, useEffect, useState } from 'react';

import type { Story } from '@/services/api/types';
import { seekToPage, stopNarration } from '@/services/narration/player';
import { usePlayerStore } from '@/store/player-store';
import { getReadingPosition, saveReadingPosition } from '@/store/reading-position-store';

/** The open page. It starts where the user left off, follows the narration, and moves the narration. */
export function usePageNumber(story: Story) {
  const [pageNumber, setPageNumber] = useState(() => getReadingPosition(story));

  useEffect(() => {
    const narratedStory = usePlayerStore.getState().story;
    if (narratedStory && narratedStory.id !== story.id) stopNarration();
    return usePlayerStore.subscribe((player) => {
      if (player.story?.id === story.id) setPageNumber(player.pageNumber);
    });
  }, [story.id]);

  const turnToPage = useCallback(
    (nextPageNumber: number) => {
      setPageNumber(nextPageNumber);
      saveReadingPosition(story, nextPageNumber);
      seekToPage(story.id, nextPageNumber);
    },
    [story],
  );

  return { pageNumber, turnToPage };
}
