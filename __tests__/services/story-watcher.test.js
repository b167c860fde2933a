import { watchStory } from '@/services/story-watcher';

import { buildStory } from '../support/fixtures';
import { setUpSignedIn } from '../support/test-account';

let socket;
const listeners = { onStory: jest.fn(), onPollError: jest.fn() };

async function startWatching(routes) {
  const { api } = await setUpSignedIn({ routes });
  jest.useFakeTimers();
  watchStory('story-1', listeners);
  return api;
}

beforeEach(() => {
  jest.clearAllMocks();
  global.WebSocket = jest.fn((url) => (socket = { url, send: jest.fn(), close: jest.fn() }));
});

afterEach(() => jest.useRealTimers());

it('authenticates in the first message, not in the URL', async () => {
  await startWatching();
  socket.onopen();
  expect(socket.url).toBe('ws://api.test/stories/events');
  expect(JSON.parse(socket.send.mock.calls[0][0])).toEqual({
    token: 'token-1',
    storyId: 'story-1',
  });
});

it('stops polling once the socket reports the end', async () => {
  const api = await startWatching();
  socket.onmessage({ data: JSON.stringify(buildStory()) });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listeners.onStory).toHaveBeenCalledTimes(1);
  expect(api.requests).toEqual([]);
});

it('finds the story by polling when the socket is silent', async () => {
  await startWatching({ 'GET /stories/story-1': buildStory() });
  await jest.advanceTimersByTimeAsync(2000);
  expect(listeners.onStory).toHaveBeenCalledWith(buildStory());
});

it('keeps polling after a failed poll', async () => {
  const api = await startWatching();
  await jest.advanceTimersByTimeAsync(2000);
  api.routes['GET /stories/story-1'] = buildStory();
  await jest.advanceTimersByTimeAsync(2000);
  expect(listeners.onPollError).toHaveBeenCalledTimes(1);
  expect(listeners.onStory).toHaveBeenCalledTimes(1);
});
