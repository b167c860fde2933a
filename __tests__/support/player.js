import { waitFor } from '@testing-library/react-native';

import { usePlayerStore } from '@/store/player-store';

export const getPlayerState = usePlayerStore.getState;

export const waitForStatus = (status) =>
  waitFor(() => expect(getPlayerState().status).toBe(status));

/** The caller restores `Date.now` after its test. */
export function advanceClock(durationMs) {
  const now = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(now + durationMs);
}
