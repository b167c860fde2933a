import { useEffect, useState } from 'react';

import type { ApiError } from '@/services/api/api-error';
import type { Story } from '@/services/api/types';
import { watchStory } from '@/services/story-watcher';

interface StoryProgress {
  story: Story | null;
  /** Set while the server cannot be reached. The story may still finish there. */
  pollError: ApiError | null;
}

export function useStoryProgress(storyId: string): StoryProgress {
  const [progress, setProgress] = useState<StoryProgress>({ story: null, pollError: null });
  useEffect(
    () =>
      watchStory(storyId, {
        onStory: (story) => setProgress({ story, pollError: null }),
        onPollError: (pollError) => setProgress(({ story }) => ({ story, pollError })),
      }),
    [storyId],
  );
  return progress;
}
