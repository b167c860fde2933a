import { getServices } from '@/services/services';
import { useChildLockStore } from '@/store/child-lock-store';

export const PIN_DIGIT_COUNT = 4;

const PIN_KEY = 'child-lock-pin';
const FAILURE_COUNT_BEFORE_DELAY = 5;
const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 60 * 60_000;

/** Zero for the first four failures, then 30 seconds, doubling up to an hour. */
export function getRetryDelayMs(failedAttemptCount: number): number {
  if (failedAttemptCount < FAILURE_COUNT_BEFORE_DELAY) return 0;
  const doublingCount = failedAttemptCount - FAILURE_COUNT_BEFORE_DELAY;
  return Math.min(INITIAL_DELAY_MS * 2 ** doublingCount, MAX_DELAY_MS);
}

export async function hasSavedPin(): Promise<boolean> {
  return (await getServices().secureStorage.getItem(PIN_KEY)) !== null;
}

export function savePin(pin: string): Promise<void> {
  return getServices().secureStorage.setItem(PIN_KEY, pin);
}

export function lockToStory(storyId: string): void {
  useChildLockStore.setState({ lockedStoryId: storyId });
}

function clearLock(): void {
  useChildLockStore.setState({ lockedStoryId: null, failedAttemptCount: 0, retryAt: 0 });
}

/** Resolves to whether `pin` unlocked the app. During a delay no PIN does. */
export async function unlockWithPin(pin: string): Promise<boolean> {
  const savedPin = await getServices().secureStorage.getItem(PIN_KEY);
  const lock = useChildLockStore.getState();
  if (Date.now() < lock.retryAt) return false;
  if (pin === savedPin) {
    clearLock();
    return true;
  }
  const failedAttemptCount = lock.failedAttemptCount + 1;
  const delayMs = getRetryDelayMs(failedAttemptCount);
  useChildLockStore.setState({
    failedAttemptCount,
    retryAt: delayMs > 0 ? Date.now() + delayMs : 0,
  });
  return false;
}

/** Called at each sign-in, which proves that the account's owner holds the device. */
export async function resetChildLock(): Promise<void> {
  await getServices().secureStorage.removeItem(PIN_KEY);
  clearLock();
}
