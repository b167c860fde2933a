import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import type { Story } from '@/services/api/types';
import { getLockScreenMetadata, tryToPlay } from '@/services/narration/audio-session';
import { applySleepTimer } from '@/services/narration/sleep-timer';
import { useSettingsStore } from '@/store/settings-store';

const PLAYER_OPTIONS = {
  updateInterval: 150,
  // With the screen off, iOS can refuse to activate the session again for the next file.
  keepAudioSessionActive: true,
};

export interface NarrationAudioListener {
  onLoad: () => void;
  onProgress: (positionMs: number, isPlaying: boolean) => void;
  onFinish: () => void;
  onError: () => void;
}

/**
 * Plays one file after another on one native player, so that the lock-screen controls and
 * Android's foreground service last through each change of file.
 */
export class NarrationAudio {
  private player?: AudioPlayer;
  private subscription?: { remove: () => void };
  private fileState: 'closed' | 'loading' | 'loaded' = 'closed';
  private isOnLockScreen = false;
  private pendingSeekCount = 0;

  constructor(
    private readonly story: Story,
    private readonly listener: NarrationAudioListener,
  ) {}

  get isLoaded(): boolean {
    return this.fileState === 'loaded';
  }

  private get loadedPlayer(): AudioPlayer | undefined {
    return this.isLoaded ? this.player : undefined;
  }

  /** Loads `uri` without playing it. Until `onLoad`, `seek` and `applyRate` do nothing. */
  openFile(uri: string): void {
    this.closeFile();
    this.fileState = 'loading';
    if (this.player) return this.player.replace({ uri });
    const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
    this.player = player;
    this.subscription = player.addListener('playbackStatusUpdate', (status) =>
      this.handleStatus(player, status),
    );
  }

  /** Silences the current file and ignores its remaining status updates. */
  closeFile(): void {
    this.fileState = 'closed';
    this.pause();
  }

  /** Returns false when no file is loaded or the system refuses. */
  tryToPlay(): boolean {
    return this.loadedPlayer !== undefined && tryToPlay(this.loadedPlayer);
  }

  pause(): void {
    this.player?.pause();
  }

  async seek(positionMs: number): Promise<void> {
    this.pendingSeekCount += 1;
    try {
      await this.loadedPlayer?.seekTo(positionMs / 1000, 0, 0);
    } finally {
      this.pendingSeekCount -= 1;
    }
  }

  applyRate(): void {
    this.loadedPlayer?.setPlaybackRate(useSettingsStore.getState().narrationRate, 'high');
  }

  release(): void {
    this.closeFile();
    this.subscription?.remove();
    this.player?.clearLockScreenControls();
    this.player?.remove();
    this.player?.release();
  }

  /** Reads the player's properties, because `status` can predate a pause, a seek or a new file. */
  private handleStatus(player: AudioPlayer, status: AudioStatus): void {
    if (this.fileState === 'closed') return;
    if (status.error) {
      this.listener.onError();
    } else if (this.fileState === 'loading') {
      if (player.isLoaded) this.handleLoad(player);
    } else if (status.didJustFinish) {
      this.listener.onFinish();
    } else if (this.pendingSeekCount === 0 && !status.isBuffering) {
      this.listener.onProgress(player.currentTime * 1000, player.playing);
      if (this.isLoaded) applySleepTimer(player);
    }
  }

  private handleLoad(player: AudioPlayer): void {
    this.fileState = 'loaded';
    this.applyRate();
    if (!this.isOnLockScreen) {
      this.isOnLockScreen = true;
      player.setActiveForLockScreen(true, getLockScreenMetadata(this.story), {
        showSeekBackward: true,
        showSeekForward: true,
      });
    }
    this.listener.onLoad();
  }
}
