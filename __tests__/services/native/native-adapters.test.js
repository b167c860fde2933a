import NetInfo from '@react-native-community/netinfo';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createNativeServices } from '@/services/native/native-services';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { files, documents, watchConnectivity } = createNativeServices('https://api.test');
const remoteFile = { url: 'https://api.test/audio', headers: { Authorization: 'Bearer t' } };

afterEach(() => files.removeDirectory(''));

it('replaces a text file', async () => {
  await files.writeText('stories/a/story.json', 'first');
  await files.writeText('stories/a/story.json', 'second');
  expect(await files.readText('stories/a/story.json')).toBe('second');
});

it('reads a missing file as null', async () => {
  expect(await files.readText('missing.json')).toBeNull();
});

it('keeps files in the document directory', async () => {
  await files.writeText('a.txt', 'text');
  expect((await files.getUri('a.txt')).startsWith(Paths.document.uri)).toBe(true);
});

it('removes one directory and keeps its sibling', async () => {
  await files.writeText('stories/a/story.json', 'a');
  await files.writeText('stories/b/story.json', 'b');
  await files.removeDirectory('stories/a');
  expect([
    await files.readText('stories/a/story.json'),
    await files.readText('stories/b/story.json'),
  ]).toEqual([null, 'b']);
});

it('leaves no file at the path of an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, destination) => {
    destination.write('half');
    throw new Error('Connection lost');
  });
  await expect(files.downloadFile(remoteFile, 'audio/a.mp3')).rejects.toThrow('Connection lost');
  expect(await files.getUri('audio/a.mp3')).toBeNull();
});

it('downloads with the session’s headers', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementationOnce(async (_, destination) => destination.write('whole'));
  await files.downloadFile(remoteFile, 'audio/a.mp3');
  expect(download.mock.lastCall[2].headers).toEqual(remoteFile.headers);
  expect(await files.readText('audio/a.mp3')).toBe('whole');
});

it('shares a printed PDF under its own name and type', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await documents.printPdf('<p>Hi</p>', 'stories/a/Report.pdf');
  await documents.shareFile('stories/a/Report.pdf', 'pdf');
  expect(await files.readText('stories/a/Report.pdf')).toBe('%PDF');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Report\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('prints at the document’s own text size', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await documents.printPdf('<p>Hi</p>', 'stories/a/Report.pdf');
  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

describe('an image of an Android release build', () => {
  let downloadAsset;

  beforeEach(() => {
    const resource = new Asset({ name: 'sky', type: 'webp', hash: 'a1', uri: 'assets_sky' });
    Object.assign(resource, { localUri: 'assets_sky', downloaded: true });
    jest.spyOn(Asset, 'fromModule').mockReturnValue(resource);
    const extractedFile = new File(Paths.cache, 'sky.webp');
    extractedFile.write('sky');
    // Like the real method, it skips an asset that is marked as downloaded.
    downloadAsset = jest.spyOn(Asset.prototype, 'downloadAsync').mockReset();
    downloadAsset.mockImplementation(async function () {
      if (!this.downloaded) this.localUri = extractedFile.uri;
      return this;
    });
  });

  it('is inlined from a copy of its resource', async () => {
    expect(await documents.getAssetDataUri(1)).toBe(`data:image/webp;base64,${btoa('sky')}`);
  });

  it('has one download for the pages that share it', async () => {
    await Promise.all([documents.getAssetDataUri(2), documents.getAssetDataUri(2)]);
    expect(new Set(downloadAsset.mock.contexts).size).toBe(1);
  });
});

it('probes only our own API for reachability', () => {
  watchConnectivity(jest.fn());
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  watchConnectivity(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
