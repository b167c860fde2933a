/** A stand-in for expo-audio. A test reports what the native player would with `emitStatus`. */
class FakeAudioPlayer {
  playing = false;
  currentTime = 0;
  volume = 1;
  listeners = new Set();
  setPlaybackRate = jest.fn();
  setActiveForLockScreen = jest.fn();
  clearLockScreenControls = jest.fn();
  remove = jest.fn();
  release = jest.fn();

  constructor(source) {
    this.replace(source);
  }

  replace(source) {
    Object.assign(this, { source, isLoaded: false, currentTime: 0 });
    void Promise.resolve().then(() => {
      this.isLoaded = true;
      this.emitStatus();
    });
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus({ playing = this.playing, currentTime = this.currentTime, ...overrides } = {}) {
    Object.assign(this, { playing, currentTime });
    const status = { isLoaded: this.isLoaded, error: null, playing, currentTime, ...overrides };
    [...this.listeners].forEach((listener) => listener(status));
  }

  play() {
    this.emitStatus({ playing: true });
  }

  pause() {
    this.emitStatus({ playing: false });
  }

  async seekTo(seconds) {
    this.currentTime = seconds;
  }
}

export const createAudioPlayer = jest.fn((source) => new FakeAudioPlayer(source));

export const setAudioModeAsync = jest.fn(async () => undefined);

export const setIsAudioActiveAsync = jest.fn(async () => undefined);

export const getLatestPlayer = () => createAudioPlayer.mock.results.at(-1).value;
