import { convertToApiError, type ApiError } from '@/services/api/api-error';
import { getRemoteFile } from '@/services/api/client';
import { storyApi } from '@/services/api/story-api';
import type { Story } from '@/services/api/types';
import { useTokenStore } from '@/store/token-store';

const POLL_INTERVAL_MS = 2000;

interface StoryListeners {
  onStory(story: Story): void;
  onPollError(error: ApiError): void;
}

/**
 * Reports each status of a story until it is ready or failed, and returns the function that stops.
 * The poll runs beside the WebSocket, because a socket can die silently in the background.
 */
export function watchStory(storyId: string, { onStory, onPollError }: StoryListeners): () => void {
  let isStopped = false;

  function stopWatching() {
    isStopped = true;
    clearInterval(pollTimer);
    socket.close();
  }

  function receiveStory(story: Story) {
    if (isStopped) return;
    if (story.status !== 'generating') stopWatching();
    onStory(story);
  }

  const socket = new WebSocket(getRemoteFile('/stories/events').url.replace(/^http/, 'ws'));
  socket.onopen = () =>
    socket.send(JSON.stringify({ token: useTokenStore.getState().token, storyId }));
  socket.onmessage = ({ data }) => receiveStory(JSON.parse(data) as Story);

  const pollTimer = setInterval(() => {
    storyApi
      .getStory(storyId)
      .then(receiveStory, (error: unknown) => isStopped || onPollError(convertToApiError(error)));
  }, POLL_INTERVAL_MS);

  return stopWatching;
}
