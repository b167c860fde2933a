import { signOut } from '@/services/session';
import { readStoryFile } from '@/services/story-files';
import { loadStory } from '@/services/sync/story-cache';
import { requestSync, useSyncStore } from '@/services/sync/sync';
import { useLibraryStore } from '@/store/library-store';
import { hydrateStores } from '@/store/persisted-store';

import { buildErrorReply } from '../../support/fake-api';
import { buildStory } from '../../support/fixtures';
import { buildChanges, buildList, buildSyncRoutes } from '../../support/sync-routes';
import { setUpSignedIn } from '../../support/test-account';

const getStoryIds = () => useLibraryStore.getState().summaries.map(({ id }) => id);

function setUpChanges(changes, stories) {
  return setUpSignedIn({ stories, routes: buildSyncRoutes({ 'GET /stories/changes': changes }) });
}

it('stores every story of every page of changes', async () => {
  await setUpChanges(({ params }) =>
    params.cursor
      ? buildChanges({ items: [buildStory({ id: 'b' })] })
      : buildChanges({ items: [buildStory({ id: 'a' })], nextCursor: '1', hasMore: true }),
  );
  await requestSync();
  expect(await readStoryFile('a')).toMatchObject({ id: 'a' });
  expect(await readStoryFile('b')).toMatchObject({ id: 'b' });
});

it('has the newest stories before a large first sync has finished', async () => {
  const { api } = await setUpChanges(({ params }) =>
    params.cursor
      ? buildErrorReply(503, 'unavailable')
      : buildChanges({ items: [buildStory({ id: 'oldest' })], nextCursor: '1', hasMore: true }),
  );
  api.routes['GET /stories'] = buildList([buildStory({ id: 'newest' })]);
  await requestSync();
  expect(getStoryIds()).toContain('newest');
});

it('continues from the stored cursor', async () => {
  const { api } = await setUpChanges(buildChanges({ items: [buildStory()], nextCursor: '7' }));
  await requestSync();
  await requestSync();
  expect(api.getRequests('GET /stories/changes').map(({ params }) => params.cursor)).toEqual([
    undefined,
    '7',
  ]);
});

it('removes a story deleted on another device', async () => {
  await setUpChanges(buildChanges({ deletedIds: ['story-1'] }), [buildStory()]);
  await requestSync();
  expect(getStoryIds()).toEqual([]);
  expect(await readStoryFile('story-1')).toBeNull();
});

it('orders stories by time across UTC offsets', async () => {
  await setUpSignedIn({
    stories: [
      buildStory({ id: 'older', createdAt: '2027-01-04T23:00:00+09:00' }),
      buildStory({ id: 'newer', createdAt: '2027-01-04T15:00:00Z' }),
    ],
  });
  expect(getStoryIds()).toEqual(['newer', 'older']);
});

it('reports an unreachable server and keeps the library', async () => {
  await setUpSignedIn({ stories: [buildStory()] });
  await requestSync();
  expect(useSyncStore.getState().error.code).toBe('unreachable');
  expect(getStoryIds()).toEqual(['story-1']);
});

it('drops a reply that arrives after sign-out', async () => {
  const { services } = await setUpChanges(async () => {
    await signOut();
    return buildChanges({ items: [buildStory()] });
  });
  await requestSync();
  expect([...services.files.contents.keys()]).toEqual([]);
});

it.each(['{"version":1,"sto', '{"version":1,"story":{"id":"story-1"}}', ''])(
  'refetches a story whose file holds %j',
  async (corruptText) => {
    const { services } = await setUpSignedIn({
      stories: [buildStory()],
      routes: { 'GET /stories/story-1': buildStory() },
    });
    await services.files.writeText('stories/story-1/story.json', corruptText);
    expect(await loadStory('story-1')).toEqual(buildStory());
    expect(await readStoryFile('story-1')).toEqual(buildStory());
  },
);

it('starts with 5,000 stories by reading the index alone', async () => {
  const stories = Array.from({ length: 5000 }, (_, index) => buildStory({ id: `story-${index}` }));
  const { services } = await setUpSignedIn({ stories });
  services.files.readText.mockClear();
  await hydrateStores();
  expect(services.files.readText.mock.calls).toEqual([['library-index.json']]);
  expect(getStoryIds()).toHaveLength(5000);
});
