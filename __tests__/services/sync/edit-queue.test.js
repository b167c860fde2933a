import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSavedAudioStore } from '@/services/narration/saved-audio';
import { signOut } from '@/services/session';
import { queueEdit, submitEdit } from '@/services/sync/edit-queue';
import { cacheStories } from '@/services/sync/story-cache';
import { requestSync } from '@/services/sync/sync';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { useLibraryStore } from '@/store/library-store';
import { useProfileStore } from '@/store/profile-store';

import { buildErrorReply } from '../../support/fake-api';
import { buildChild, buildGroup, buildStory } from '../../support/fixtures';
import { buildChanges, buildSyncRoutes } from '../../support/sync-routes';
import { setUpSignedIn } from '../../support/test-account';

const buildSaveEdit = (id, name) => ({
  type: 'saveChild',
  id,
  child: { name, age: 5, readingLevel: 'early' },
});
const getChildNames = () => useProfileStore.getState().children.map(({ name }) => name);
const getSentEditRoutes = (api) =>
  api.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));

async function setUpOffline(options) {
  const context = await setUpSignedIn({ ...options, routes: buildSyncRoutes(options?.routes) });
  useConnectivityStore.setState({ isOnline: false });
  return context;
}

function reconnectAndSync() {
  useConnectivityStore.setState({ isOnline: true });
  return requestSync();
}

it('shows an offline edit at once', async () => {
  await setUpOffline();
  await submitEdit(buildSaveEdit('a', 'María José'));
  expect(useProfileStore.getState().children).toMatchObject([
    { name: 'María José', heroFirstName: 'María' },
  ]);
});

it('keeps queued edits across a restart', async () => {
  await setUpOffline();
  await queueEdit(buildSaveEdit('a', 'Mila'));
  const storedQueue = await AsyncStorage.getItem('edit-queue');
  useEditQueueStore.setState({ queuedEdits: [] });
  await AsyncStorage.setItem('edit-queue', storedQueue);

  await useEditQueueStore.persist.rehydrate();
  expect(useEditQueueStore.getState().queuedEdits).toMatchObject([buildSaveEdit('a', 'Mila')]);
});

it('sends queued edits in order', async () => {
  const { api } = await setUpOffline({
    routes: { 'PUT /children/a': {}, 'PUT /children/b': {}, 'DELETE /children/a': {} },
  });
  await queueEdit(buildSaveEdit('a', 'Mila'));
  await queueEdit(buildSaveEdit('b', 'Theo'));
  await queueEdit({ type: 'deleteChild', id: 'a', stories: 'keep' });
  await reconnectAndSync();
  expect(getSentEditRoutes(api)).toEqual([
    'PUT /children/a',
    'PUT /children/b',
    'DELETE /children/a',
  ]);
});

it('sends the time of the edit, not of the sync', async () => {
  const { api } = await setUpOffline({ routes: { 'PUT /children/a': {} } });
  await queueEdit(buildSaveEdit('a', 'Mila'));
  const [{ editedAt }] = useEditQueueStore.getState().queuedEdits;
  await reconnectAndSync();
  expect(api.getRequests('PUT /children/a')[0].body.editedAt).toBe(editedAt);
});

it('dates an offline rename after an online one when the device clock is slow', async () => {
  const { api } = await setUpSignedIn({ routes: { 'PATCH /stories/story-1': {} } });
  api.replyHeaders.date = new Date(Date.now() + 60 * 60_000).toUTCString();
  await submitEdit({ type: 'updateStory', id: 'story-1', patch: { title: 'Older' } });
  useConnectivityStore.setState({ isOnline: false });
  await submitEdit({ type: 'updateStory', id: 'story-1', patch: { title: 'Newer' } });
  const [{ editedAt }] = useEditQueueStore.getState().queuedEdits;
  expect(Date.parse(editedAt)).toBeGreaterThanOrEqual(Date.parse(api.replyHeaders.date));
});

it('records a rejected edit and sends the next one', async () => {
  const rejection = buildErrorReply(422, 'content_rejected', 'Refused.', {
    favorites: 'Try a gentler favorite.',
  });
  const { api } = await setUpOffline({
    routes: { 'PUT /children/a': rejection, 'PUT /children/b': {} },
  });
  await queueEdit(buildSaveEdit('a', 'Mila'));
  await queueEdit(buildSaveEdit('b', 'Theo'));
  await reconnectAndSync();
  expect(getSentEditRoutes(api)).toContain('PUT /children/b');
  expect(useEditQueueStore.getState()).toMatchObject({
    queuedEdits: [],
    rejectedEdits: [{ edit: { id: 'a' }, message: 'Try a gentler favorite.' }],
  });
});

it.each([
  [500, 'internal'],
  [503, 'unavailable'],
  [429, 'rate_limited'],
  [401, 'unauthorized'],
])('keeps an edit that meets %i', async (status, code) => {
  await setUpOffline({ routes: { 'PUT /children/a': buildErrorReply(status, code) } });
  await queueEdit(buildSaveEdit('a', 'Mila'));
  await reconnectAndSync();
  expect(useEditQueueStore.getState().queuedEdits).toHaveLength(1);
});

describe('an edit that keeps meeting 500', () => {
  async function syncThreeTimes(routes) {
    const context = await setUpOffline({
      routes: {
        'PUT /children/a': buildErrorReply(500, 'internal', 'Something went wrong.'),
        'PUT /children/b': {},
        'PATCH /me': {},
        ...routes,
      },
    });
    await queueEdit(buildSaveEdit('a', 'Mila'));
    await queueEdit(buildSaveEdit('b', 'Theo'));
    await requestSync();
    for (let syncCount = 0; syncCount < 3; syncCount += 1) await reconnectAndSync();
    return context;
  }

  it('is shown as rejected, with its text', async () => {
    await syncThreeTimes();
    expect(useEditQueueStore.getState().rejectedEdits).toMatchObject([
      { edit: buildSaveEdit('a', 'Mila'), message: 'Something went wrong.' },
    ]);
  });

  it('stops blocking the next edit', async () => {
    const { api } = await syncThreeTimes();
    expect(api.getRequests('PUT /children/b')).toHaveLength(1);
  });

  it.each([
    ['reads', 'GET /me'],
    ['writes', 'PATCH /me'],
  ])('stays queued while all %s fail', async (_, route) => {
    await syncThreeTimes({ [route]: buildErrorReply(500, 'internal') });
    expect(useEditQueueStore.getState().queuedEdits).toHaveLength(2);
  });
});

it('treats the deletion of a missing story as done', async () => {
  await setUpOffline({ routes: { 'DELETE /stories/story-1': buildErrorReply(404, 'not_found') } });
  await queueEdit({ type: 'deleteStory', id: 'story-1' });
  await reconnectAndSync();
  expect(useEditQueueStore.getState()).toEqual({ queuedEdits: [], rejectedEdits: [] });
});

it('hands a form the rejection and changes nothing', async () => {
  await setUpSignedIn({
    routes: {
      'PUT /children/a': buildErrorReply(422, 'invalid_input', 'Refused.', { name: 'Too long.' }),
    },
  });
  await expect(submitEdit(buildSaveEdit('a', 'Mila'))).rejects.toMatchObject({
    fields: { name: 'Too long.' },
  });
  expect(getChildNames()).toEqual([]);
});

it('queues a form’s edit when the server is unreachable', async () => {
  await setUpSignedIn();
  await submitEdit(buildSaveEdit('a', 'Mila'));
  expect(getChildNames()).toEqual(['Mila']);
  expect(useEditQueueStore.getState().queuedEdits).toHaveLength(1);
});

it('removes a deleted child from their groups', async () => {
  await setUpOffline({
    children: [buildChild()],
    groups: [buildGroup({ childIds: ['child-1', 'child-2'] })],
  });
  await queueEdit({ type: 'deleteChild', id: 'child-1', stories: 'keep' });
  expect(useProfileStore.getState().groups[0].childIds).toEqual(['child-2']);
});

it('unlinks the kept stories of a deleted child', async () => {
  await setUpOffline({ children: [buildChild()], stories: [buildStory()] });
  await queueEdit({ type: 'deleteChild', id: 'child-1', stories: 'keep' });
  expect(useLibraryStore.getState().summaries).toMatchObject([{ id: 'story-1', childIds: [] }]);
});

it('removes every file of the stories deleted with a child', async () => {
  const { services } = await setUpOffline({ children: [buildChild()], stories: [buildStory()] });
  await services.files.writeText('stories/story-1/standard.mp3', 'audio');
  await queueEdit({ type: 'deleteChild', id: 'child-1', stories: 'delete' });
  expect([...services.files.contents.keys()]).toEqual(['library-index.json']);
});

it('drops the saved-audio entry of a deleted story', async () => {
  await setUpOffline({ stories: [buildStory()] });
  useSavedAudioStore.setState({ voices: { 'story-1': ['standard'] } });
  await queueEdit({ type: 'deleteStory', id: 'story-1' });
  expect(useSavedAudioStore.getState().voices).toEqual({});
});

it('keeps no file of a story that arrives while its deletion is queued', async () => {
  const { services } = await setUpOffline({ stories: [buildStory()] });
  await queueEdit({ type: 'deleteStory', id: 'story-1' });
  await cacheStories([buildStory()]);
  expect([...services.files.contents.keys()]).toEqual(['library-index.json']);
});

it('keeps a queued rename over an older title from the server', async () => {
  await setUpOffline({ stories: [buildStory()] });
  await queueEdit({ type: 'updateStory', id: 'story-1', patch: { title: 'Newer' } });
  await cacheStories([buildStory({ title: 'Older' })]);
  expect(useLibraryStore.getState().summaries).toMatchObject([{ title: 'Newer' }]);
});

it.each([
  ['DELETE /stories/story-1', { type: 'deleteStory', id: 'story-1' }],
  ['DELETE /children/child-1', { type: 'deleteChild', id: 'child-1', stories: 'delete' }],
  ['PATCH /stories/story-1', { type: 'updateStory', id: 'story-1', patch: { title: 'Refused' } }],
])('restores the story after a rejected %s', async (route, edit) => {
  const story = buildStory();
  await setUpOffline({
    stories: [story],
    routes: {
      [route]: buildErrorReply(409, 'conflict'),
      'GET /stories/changes': ({ params }) => buildChanges({ items: params.cursor ? [] : [story] }),
    },
  });
  useLibraryStore.setState({ cursor: 'end' });
  await queueEdit(edit);
  await reconnectAndSync();
  expect(useLibraryStore.getState().summaries).toMatchObject([{ title: story.title }]);
});

it('queues nothing from a form whose request outlasts the sign-out', async () => {
  await setUpSignedIn({
    routes: { 'PUT /children/a': () => signOut().then(() => buildErrorReply(503, 'unavailable')) },
  });
  await expect(submitEdit(buildSaveEdit('a', 'Mila'))).rejects.toThrow();
  expect(useEditQueueStore.getState().queuedEdits).toEqual([]);
});

it('queues a form’s edit when the session has expired', async () => {
  await setUpSignedIn({ routes: { 'PUT /children/a': buildErrorReply(401, 'unauthorized') } });
  await submitEdit(buildSaveEdit('a', 'Mila'));
  expect(useEditQueueStore.getState().queuedEdits).toHaveLength(1);
});

describe('on a full disk', () => {
  it('refuses a form’s offline edit', async () => {
    await setUpOffline();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await expect(submitEdit(buildSaveEdit('a', 'Mila'))).rejects.toThrow('Free up some space');
    expect(useEditQueueStore.getState().queuedEdits).toEqual([]);
  });

  it('still sends a deletion', async () => {
    const { api } = await setUpOffline({ routes: { 'DELETE /stories/story-1': {} } });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await queueEdit({ type: 'deleteStory', id: 'story-1' });
    await reconnectAndSync();
    expect(getSentEditRoutes(api)).toEqual(['DELETE /stories/story-1']);
  });
});
