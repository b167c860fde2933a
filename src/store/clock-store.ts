import { z } from 'zod';

import { createPersistedStore } from '@/store/persisted-store';

/** The Date header has whole seconds and takes time to arrive, so a smaller offset is noise. */
const TOLERANCE_MS = 5000;

const useClockStore = createPersistedStore({
  name: 'clock',
  scope: 'device',
  schema: z.object({ serverOffsetMs: z.number() }),
  initialState: { serverOffsetMs: 0 },
});

/** Measures the device clock's error from the reply to a request that was sent at `sentAtMs`. */
export function recordServerTime(dateHeader: string, sentAtMs: number): void {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  const isDelayed = Date.now() - sentAtMs > TOLERANCE_MS;
  if (isDelayed || Number.isNaN(offsetMs)) return;
  const serverOffsetMs = Math.abs(offsetMs) > TOLERANCE_MS ? offsetMs : 0;
  if (serverOffsetMs !== useClockStore.getState().serverOffsetMs)
    useClockStore.setState({ serverOffsetMs });
}

/** The time for `editedAt`. On a slow device clock, a new edit would lose to an older one. */
export function getServerTime(): Date {
  return new Date(Date.now() + useClockStore.getState().serverOffsetMs);
}
