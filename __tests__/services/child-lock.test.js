import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  getRetryDelayMs,
  hasSavedPin,
  lockToStory,
  savePin,
  unlockWithPin,
} from '@/services/child-lock';
import { signIn } from '@/services/session';
import { useChildLockStore } from '@/store/child-lock-store';

import { buildUser } from '../support/fixtures';
import { setUpSignedIn } from '../support/test-account';

const PIN = '2468';

async function failAttempts(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await unlockWithPin('0000');
}

const getLockedStoryId = () => useChildLockStore.getState().lockedStoryId;

beforeEach(async () => {
  await setUpSignedIn({ routes: { 'POST /auth/verify': { token: 'token-2', user: buildUser() } } });
  await savePin(PIN);
  lockToStory('story-1');
});
afterEach(() => jest.useRealTimers());

it.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [7, 120_000],
  [2000, 3_600_000],
])('delays failure %i by %i ms', (failedAttemptCount, expectedMs) => {
  expect(getRetryDelayMs(failedAttemptCount)).toBe(expectedMs);
});

it('stays locked after a wrong PIN', async () => {
  await failAttempts(1);
  expect(getLockedStoryId()).toBe('story-1');
});

it('unlocks with the PIN after four failures', async () => {
  await failAttempts(4);
  await unlockWithPin(PIN);
  expect(getLockedStoryId()).toBeNull();
});

it('refuses the PIN during a delay', async () => {
  await failAttempts(5);
  expect(await unlockWithPin(PIN)).toBe(false);
});

it('accepts the PIN after the delay', async () => {
  jest.useFakeTimers();
  await failAttempts(5);
  jest.advanceTimersByTime(30_000);
  expect(await unlockWithPin(PIN)).toBe(true);
});

it('persists the lock and the delay, and not the PIN, in plain storage', async () => {
  await failAttempts(5);
  expect(JSON.parse(await AsyncStorage.getItem('child-lock')).state).toEqual({
    lockedStoryId: 'story-1',
    failedAttemptCount: 5,
    retryAt: expect.any(Number),
  });
});

it('resets the lock and the PIN at the next sign-in', async () => {
  await signIn({ email: 'dana@example.com', code: '123456' });
  expect([getLockedStoryId(), await hasSavedPin()]).toEqual([null, false]);
});
