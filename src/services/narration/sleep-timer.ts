import type { AudioPlayer } from 'expo-audio';

import { usePlayerStore } from '@/store/player-store';

const FADE_OUT_MS = 10_000;

/** A `minuteCount` of 0 turns the timer off. */
export function setSleepTimer(minuteCount: number): void {
  const expiresAt = Date.now() + minuteCount * 60_000;
  usePlayerStore.setState({ sleepTimer: minuteCount > 0 ? { minuteCount, expiresAt } : null });
}

/** Called before playback starts, so that a timer that ran out during a pause does not stop it. */
export function clearExpiredSleepTimer(): void {
  const { sleepTimer } = usePlayerStore.getState();
  if (sleepTimer && sleepTimer.expiresAt <= Date.now()) setSleepTimer(0);
}

/**
 * Fades `player` out and pauses it when the timer expires. The player's status updates drive this,
 * because Android suspends JavaScript timers while the screen is off.
 */
export function applySleepTimer(player: AudioPlayer): void {
  const { sleepTimer } = usePlayerStore.getState();
  const remainingMs = sleepTimer ? sleepTimer.expiresAt - Date.now() : Infinity;
  if (remainingMs > 0) {
    player.volume = Math.min(remainingMs / FADE_OUT_MS, 1);
    return;
  }
  setSleepTimer(0);
  player.pause();
  usePlayerStore.setState({ status: 'paused' });
}
