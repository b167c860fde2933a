import AsyncStorage from '@react-native-async-storage/async-storage';

import { shareAccountExport } from '@/services/account-export';
import { accountApi } from '@/services/api/account-api';
import { deleteAccount, restoreSession, signIn, signOut, updateUser } from '@/services/session';
import { queueEdit } from '@/services/sync/edit-queue';
import { useAccountStore } from '@/store/account-store';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { useProfileStore } from '@/store/profile-store';
import { useTokenStore } from '@/store/token-store';

import { buildErrorReply } from '../support/fake-api';
import { buildChild, buildStory, buildUser } from '../support/fixtures';
import { setUpSignedIn, setUpSignedOut } from '../support/test-account';

async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function expireSessionThenSignIn(userId) {
  const { api } = await setUpSignedIn({ children: [buildChild()] });
  await queueEdit({ type: 'deleteGroup', id: 'group-1' });
  api.routes['GET /me'] = buildErrorReply(401, 'unauthorized');
  await accountApi.getUser().catch(() => undefined);
  api.routes['POST /auth/verify'] = { token: 'token-2', user: buildUser({ id: userId }) };
  await signIn({ token: 'link' });
}

it('ignores a Keychain token left by an earlier install', async () => {
  const { services } = await setUpSignedOut();
  await services.secureStorage.setItem('session-token', 'stale');
  await restoreSession();
  expect(useTokenStore.getState().token).toBeNull();
});

it('restores the session at a relaunch', async () => {
  await setUpSignedIn();
  useTokenStore.setState({ token: null });
  await restoreSession();
  expect(useTokenStore.getState().token).toBe('token-1');
});

it('leaves no file and no child’s name after an offline sign-out', async () => {
  const { services } = await setUpSignedIn({ children: [buildChild()], stories: [buildStory()] });
  await signOut();
  expect([...services.files.contents.keys()]).toEqual([]);
  expect(await readAsyncStorage()).not.toContain('Mila');
});

it('revokes the session on the server at sign-out', async () => {
  const { api } = await setUpSignedIn({ routes: { 'DELETE /auth/session': {} } });
  await signOut();
  expect(api.getRequests('DELETE /auth/session')[0].headers.Authorization).toBe('Bearer token-1');
});

it('keeps the queue when the same account signs in after an expiry', async () => {
  await expireSessionThenSignIn('user-1');
  expect(useEditQueueStore.getState().queuedEdits).toHaveLength(1);
});

it('clears the queue and the cache when another account signs in', async () => {
  await expireSessionThenSignIn('user-2');
  expect(useEditQueueStore.getState().queuedEdits).toEqual([]);
  expect(useProfileStore.getState().children).toEqual([]);
});

it('removes the profiles and files when the server refuses the session', async () => {
  const { services } = await setUpSignedIn({
    children: [buildChild()],
    stories: [buildStory()],
    routes: { 'GET /me': buildErrorReply(401, 'unauthorized') },
  });
  await expect(accountApi.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
  expect([...services.files.contents.keys()]).toEqual([]);
  expect(await readAsyncStorage()).not.toContain('Mila');
});

it('removes the profiles and files at a sign-out on a full disk', async () => {
  const { services } = await setUpSignedIn({ children: [buildChild()], stories: [buildStory()] });
  services.files.writeText = () => Promise.reject(new Error('Disk full'));
  await AsyncStorage.setItem.withImplementation(services.files.writeText, signOut);
  expect([...services.files.contents.keys()]).toEqual([]);
  expect(await readAsyncStorage()).not.toContain('Mila');
});

it('drops a user that arrives after sign-out', async () => {
  await setUpSignedIn({ routes: { 'PATCH /me': () => signOut().then(() => buildUser()) } });
  await expect(updateUser({ role: 'provider' })).rejects.toMatchObject({ code: 'unauthorized' });
  expect(useAccountStore.getState().user).toBeNull();
});

it('finishes an account deletion that another request reports first', async () => {
  await setUpSignedIn({
    routes: {
      'GET /me': buildErrorReply(401, 'unauthorized'),
      'DELETE /me': () => accountApi.getUser().catch(() => undefined),
    },
  });
  await deleteAccount();
  expect(useAccountStore.getState().user).toBeNull();
});

describe('a launch', () => {
  it('removes the files of an interrupted sign-out', async () => {
    const { services } = await setUpSignedOut();
    await services.files.writeText('stories/story-1/story.json', 'Mila');
    await restoreSession();
    expect([...services.files.contents.keys()]).toEqual([]);
  });

  it('removes the last data export', async () => {
    const { services } = await setUpSignedIn();
    await shareAccountExport();
    await restoreSession();
    expect([...services.files.contents.keys()]).toEqual(['library-index.json']);
  });

  it('fails and keeps the stored account when the storage cannot be read', async () => {
    await setUpSignedIn();
    await AsyncStorage.getItem.withImplementation(
      () => Promise.reject(new Error('I/O error')),
      () => expect(restoreSession()).rejects.toThrow('I/O error'),
    );
    expect(await AsyncStorage.getItem('account')).toContain('user-1');
  });

  it('continues past a store that holds invalid JSON', async () => {
    await setUpSignedIn();
    await AsyncStorage.setItem('edit-queue', '{"state":');
    await expect(restoreSession()).resolves.toBeUndefined();
  });

  it('continues past a cache that cannot be read', async () => {
    const { services } = await setUpSignedIn();
    services.files.readText.mockRejectedValue(new Error('I/O error'));
    await expect(restoreSession()).resolves.toBeUndefined();
  });
});
