import { create } from 'zustand';

import type { Narration, Story } from '@/services/api/types';

export type PlayerStatus = 'idle' | 'preparing' | 'playing' | 'paused' | 'failed';

export interface PlayerState {
  story: Story | null;
  status: PlayerStatus;
  /** That of one page, until the whole story has downloaded and `canSeek` is true. */
  narration: Narration | null;
  canSeek: boolean;
  positionMs: number;
  /** The page that the narration is on, or will start from. */
  pageNumber: number;
  /** Text for the user while `status` is failed. */
  errorMessage: string | null;
  sleepTimer: { minuteCount: number; expiresAt: number } | null;
}

export const IDLE_PLAYER_STATE: PlayerState = {
  story: null,
  status: 'idle',
  narration: null,
  canSeek: false,
  positionMs: 0,
  pageNumber: 0,
  errorMessage: null,
  sleepTimer: null,
};

/** Written only by services/narration/. */
export const usePlayerStore = create<PlayerState>(() => IDLE_PLAYER_STATE);

/** Selects from the player as one story sees it: idle while it holds another story. */
export function useStoryPlayer<Value>(storyId: string, select: (state: PlayerState) => Value) {
  return usePlayerStore((state) => select(state.story?.id === storyId ? state : IDLE_PLAYER_STATE));
}
