import {
  pauseNarration,
  playNarration,
  seekToPage,
  seekToPosition,
  stopNarration,
} from '@/services/narration/player';
import { getSavedVoices } from '@/services/narration/saved-audio';
import { setSleepTimer } from '@/services/narration/sleep-timer';
import { queueEdit } from '@/services/sync/edit-queue';
import { getReadingPosition } from '@/store/reading-position-store';
import { useSettingsStore } from '@/store/settings-store';

import { buildErrorReply } from '../../support/fake-api';
import { createAudioPlayer, getLatestPlayer } from '../../support/fake-audio';
import { buildStory } from '../../support/fixtures';
import {
  buildNarration,
  buildPageNarration,
  CREATE_NARRATION_ROUTE,
} from '../../support/narration-fixtures';
import { advanceClock, getPlayerState, waitForStatus } from '../../support/player';
import { setUpSignedIn } from '../../support/test-account';

const story = buildStory();
const WHOLE_STORY_ROUTE = 'GET /stories/story-1/narration';
const WHOLE_STORY_URI = 'file:///stories/story-1/audio/standard.mp3';
const getPageRoute = (pageIndex) => `${WHOLE_STORY_ROUTE}/pages/${pageIndex}`;
let api;
let files;
let resolveWholeStoryRequest;

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const listAudioPaths = () => [...files.contents.keys()].filter((path) => path.endsWith('.mp3'));

/** The URL from which the file in the player was downloaded. */
const getPlayingUrl = () =>
  files.contents.get(getLatestPlayer().source.uri.replace('file:///', ''));

/** Makes `route` wait, and returns the function that answers it. */
function delayRoute(route) {
  let resolveReply;
  const reply = new Promise((resolve) => (resolveReply = resolve));
  api.routes[route] = () => reply;
  return (body) => {
    resolveReply(body);
    return flushPromises();
  };
}

async function startPlaying(pageNumber = 0) {
  await playNarration(story, pageNumber);
  await flushPromises();
  return getLatestPlayer();
}

async function finishFile(player) {
  player.emitStatus({ playing: false, didJustFinish: true });
  await flushPromises();
}

beforeEach(async () => {
  const routes = {
    [CREATE_NARRATION_ROUTE]: buildNarration({ status: 'generating' }),
    [getPageRoute(0)]: buildPageNarration(0),
    [getPageRoute(1)]: buildPageNarration(1),
  };
  const context = await setUpSignedIn({ stories: [story], routes });
  api = context.api;
  files = context.services.files;
  resolveWholeStoryRequest = delayRoute(WHOLE_STORY_ROUTE);
});

afterEach(async () => {
  stopNarration();
  await resolveWholeStoryRequest(buildNarration({ status: 'failed' }));
  createAudioPlayer.mockClear();
  Date.now.mockRestore?.();
});

describe('before the whole story is ready', () => {
  it('plays the first page', async () => {
    const player = await startPlaying();
    expect(getPlayingUrl()).toContain('/audio/pages/0?voice=standard');
    expect(player.playing).toBe(true);
  });

  it('asks for the open page first', async () => {
    await startPlaying(2);
    expect(api.getRequests(CREATE_NARRATION_ROUTE)[0].body.startPageIndex).toBe(1);
    expect(getPlayingUrl()).toContain('/audio/pages/1');
  });

  it('skips the title when it starts at page 1', async () => {
    expect((await startPlaying(1)).currentTime).toBe(2);
  });

  it('asks again for a page that is still generating', async () => {
    const replies = [buildNarration({ status: 'generating' }), buildPageNarration(0)];
    api.routes[getPageRoute(0)] = () => replies.shift();
    expect((await startPlaying()).playing).toBe(true);
  });

  it('cannot seek', async () => {
    await startPlaying();
    expect(getPlayerState().canSeek).toBe(false);
  });

  it('continues with the next page, which it has fetched ahead', async () => {
    const player = await startPlaying();
    delete api.routes[getPageRoute(1)];
    await finishFile(player);
    expect(getPlayingUrl()).toContain('/audio/pages/1');
    expect(getPlayerState()).toMatchObject({ status: 'playing', pageNumber: 2 });
  });

  it('continues when the player reports a stop just before the end of a page', async () => {
    const player = await startPlaying();
    player.emitStatus({ playing: false, currentTime: 6 });
    await finishFile(player);
    expect(player.playing).toBe(true);
  });

  it('stays paused when a seek on the lock screen reaches the end of a page', async () => {
    const player = await startPlaying();
    player.emitStatus({ playing: false, currentTime: 1 });
    await finishFile(player);
    expect([getPlayerState().status, player.playing]).toEqual(['paused', false]);
  });

  it('obeys a sleep timer that expires at the end of a page', async () => {
    const player = await startPlaying();
    setSleepTimer(1);
    advanceClock(60_000);
    player.emitStatus({ currentTime: 5.9 });
    await finishFile(player);
    expect(player.playing).toBe(false);
  });

  it('pauses when a call has begun between two pages', async () => {
    const player = await startPlaying();
    jest.spyOn(player, 'play').mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    await finishFile(player);
    expect(getPlayerState().status).toBe('paused');
  });

  it('requests no page after the last', async () => {
    await startPlaying(2);
    expect(api.getRequests(getPageRoute(2))).toEqual([]);
  });

  it('deletes the pages that a killed app left', async () => {
    const stalePath = 'stories/story-1/audio/pages/earlier/0.mp3';
    files.contents.set(stalePath, 'audio');
    await startPlaying();
    expect(listAudioPaths()).not.toContain(stalePath);
  });

  it('turns one page when the end of a page is reported twice', async () => {
    const player = await startPlaying();
    player.emitStatus({ didJustFinish: true });
    await finishFile(player);
    expect(getPlayerState().pageNumber).toBe(2);
  });

  it('waits for a page that is not recorded yet, and then plays it', async () => {
    const resolvePageRequest = delayRoute(getPageRoute(1));
    await finishFile(await startPlaying());
    expect(getPlayerState().status).toBe('preparing');
    await resolvePageRequest(buildPageNarration(1));
    expect(getPlayerState()).toMatchObject({ status: 'playing', pageNumber: 2 });
  });

  it('stays paused when the user turns to such a page', async () => {
    const resolvePageRequest = delayRoute(getPageRoute(1));
    const player = await startPlaying();
    pauseNarration();
    seekToPage(story.id, 2);
    await resolvePageRequest(buildPageNarration(1));
    expect([getPlayerState().status, player.playing]).toEqual(['paused', false]);
  });

  it('drops an awaited page after the user has turned back', async () => {
    const resolvePageRequest = delayRoute(getPageRoute(1));
    await startPlaying();
    seekToPage(story.id, 2);
    seekToPage(story.id, 1);
    await resolvePageRequest(buildPageNarration(1));
    expect(getPlayerState()).toMatchObject({ status: 'playing', pageNumber: 1 });
  });

  it('ends after the last page', async () => {
    await finishFile(await startPlaying(2));
    expect(getPlayerState().story).toBeNull();
    expect(getReadingPosition(story)).toBe(0);
  });
});

describe('when the whole story has downloaded', () => {
  async function playSecondPageUntilDownloaded() {
    const player = await startPlaying(2);
    player.emitStatus({ currentTime: 1 });
    await resolveWholeStoryRequest(buildNarration());
    return player;
  }

  async function emitPositionBetweenSentences(player) {
    player.emitStatus({ currentTime: 1.75 });
    await flushPromises();
  }

  it('shows the position in the whole story', async () => {
    await playSecondPageUntilDownloaded();
    expect(getPlayerState()).toMatchObject({ canSeek: true, positionMs: 7000 });
  });

  it('does not interrupt a sentence', async () => {
    (await playSecondPageUntilDownloaded()).emitStatus({ currentTime: 1.2 });
    expect(getPlayingUrl()).toContain('/audio/pages/1');
  });

  it('changes to its file at the same point of the next pause', async () => {
    const player = await playSecondPageUntilDownloaded();
    await emitPositionBetweenSentences(player);
    expect(player).toMatchObject({
      source: { uri: WHOLE_STORY_URI },
      currentTime: 7.75,
      playing: true,
    });
  });

  it('keeps the player and its lock-screen controls', async () => {
    const player = await playSecondPageUntilDownloaded();
    await emitPositionBetweenSentences(player);
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.clearLockScreenControls).not.toHaveBeenCalled();
  });

  it('keeps the speed', async () => {
    useSettingsStore.setState({ narrationRate: 0.75 });
    const player = await playSecondPageUntilDownloaded();
    player.setPlaybackRate.mockClear();
    await emitPositionBetweenSentences(player);
    expect(player.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
  });

  it('obeys a Pause during the change of file', async () => {
    const player = await playSecondPageUntilDownloaded();
    player.emitStatus({ currentTime: 1.75 });
    pauseNarration();
    await flushPromises();
    expect([getPlayerState().status, player.playing]).toEqual(['paused', false]);
  });

  it('obeys a sleep timer that expires during the change of file', async () => {
    const player = await playSecondPageUntilDownloaded();
    setSleepTimer(1);
    advanceClock(60_000);
    await emitPositionBetweenSentences(player);
    expect(player.playing).toBe(false);
  });

  it('seeks while paused without playing', async () => {
    const player = await playSecondPageUntilDownloaded();
    pauseNarration();
    seekToPosition(2500);
    await flushPromises();
    expect(player).toMatchObject({
      source: { uri: WHOLE_STORY_URI },
      currentTime: 2.5,
      playing: false,
    });
  });

  it('deletes the pages’ files', async () => {
    await emitPositionBetweenSentences(await playSecondPageUntilDownloaded());
    expect(listAudioPaths()).toEqual(['stories/story-1/audio/standard.mp3']);
  });
});

describe('a failure', () => {
  it.each([
    ['has no audio', () => (api.routes[getPageRoute(0)] = buildNarration({ status: 'none' }))],
    ['cannot be requested', () => delete api.routes[getPageRoute(0)]],
    ['cannot be downloaded', () => files.downloadFile.mockRejectedValueOnce(new Error('404'))],
  ])('of a page that %s leaves the whole story to play', async (_, injectFailure) => {
    injectFailure();
    void playNarration(story, 0);
    await flushPromises();
    await resolveWholeStoryRequest(buildNarration());
    expect(getLatestPlayer()).toMatchObject({ source: { uri: WHOLE_STORY_URI }, playing: true });
  });

  it('of one request is repaired at the next missing page', async () => {
    api.routes[getPageRoute(1)] = buildNarration({ status: 'none' });
    const player = await startPlaying();
    await resolveWholeStoryRequest(buildErrorReply(502, 'unavailable'));
    api.routes[CREATE_NARRATION_ROUTE] = buildNarration();
    await finishFile(player);
    expect(player).toMatchObject({
      source: { uri: WHOLE_STORY_URI },
      currentTime: 6,
      playing: true,
    });
  });

  it('of the whole story’s request does not drop an awaited page', async () => {
    const resolvePageRequest = delayRoute(getPageRoute(1));
    await finishFile(await startPlaying());
    await resolveWholeStoryRequest(buildErrorReply(502, 'unavailable'));
    await resolvePageRequest(buildPageNarration(1));
    expect(getPlayerState()).toMatchObject({ status: 'playing', pageNumber: 2 });
  });

  it('to fetch a page ahead is repaired when that page is due', async () => {
    delete api.routes[getPageRoute(1)];
    const player = await startPlaying();
    api.routes[getPageRoute(1)] = buildPageNarration(1);
    await finishFile(player);
    expect(getPlayerState()).toMatchObject({ status: 'playing', pageNumber: 2 });
  });

  it('to decode a page keeps the saved story', async () => {
    const player = await startPlaying();
    await resolveWholeStoryRequest(buildNarration());
    player.emitStatus({ error: 'Source error' });
    expect(getSavedVoices(story.id)).toEqual(['standard']);
  });

  it('of the job lets the current page play on', async () => {
    const player = await startPlaying();
    await resolveWholeStoryRequest(buildNarration({ status: 'failed' }));
    expect([getPlayerState().status, player.playing]).toEqual(['playing', true]);
  });

  it('of the job is shown at the first missing page', async () => {
    api.routes[getPageRoute(1)] = buildNarration({ status: 'none' });
    const player = await startPlaying();
    await resolveWholeStoryRequest(buildNarration({ status: 'failed' }));
    await finishFile(player);
    await waitForStatus('failed');
    expect(getPlayerState().pageNumber).toBe(2);
  });
});

describe('after a Stop', () => {
  it('the story is still saved, without its pages', async () => {
    await startPlaying();
    stopNarration();
    await resolveWholeStoryRequest(buildNarration());
    expect(getSavedVoices(story.id)).toEqual(['standard']);
    expect(listAudioPaths()).toEqual(['stories/story-1/audio/standard.mp3']);
  });

  it('the download leaves the player idle', async () => {
    await startPlaying();
    stopNarration();
    await resolveWholeStoryRequest(buildNarration());
    expect(getPlayerState()).toMatchObject({ status: 'idle', narration: null });
  });

  it('another Play shares the running download', async () => {
    await startPlaying();
    stopNarration();
    await startPlaying();
    expect(api.getRequests(WHOLE_STORY_ROUTE)).toHaveLength(1);
  });
});

it('leaves no page behind a download that outlasts its story', async () => {
  files.downloadFile.mockImplementationOnce(async (_, path) => {
    await queueEdit({ type: 'deleteStory', id: story.id });
    files.contents.set(path, 'audio');
  });
  await playNarration(story, 0);
  await flushPromises();
  expect(listAudioPaths()).toEqual([]);
});
