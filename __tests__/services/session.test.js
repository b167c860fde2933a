import AsyncStorage from '@react-native-async-storage/async-storage';

import { accountApi } from '@/services/api/account-api';
import { restoreSession, signIn, signOut } from '@/services/session';
import { queueEdit } from '@/services/sync/edit-queue';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { useProfileStore } from '@/store/profile-store';
import { useTokenStore } from '@/store/token-store';

import { buildErrorReply } from '../support/fake-api';
import { buildChild, buildStory, buildUser } from '../support/fixtures';
import { setUpSignedIn, setUpSignedOut } from '../support/test-account';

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
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('Mila');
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
