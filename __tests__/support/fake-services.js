import { API_URL } from './fake-api';

function createMemoryFileStore() {
  const contents = new Map();
  const listPaths = (directory) =>
    [...contents.keys()].filter((path) => directory === '' || path.startsWith(`${directory}/`));
  return {
    contents,
    readText: jest.fn(async (path) => contents.get(path) ?? null),
    writeText: async (path, text) => void contents.set(path, text),
    downloadFile: jest.fn(async ({ url }, path) => void contents.set(path, url)),
    uploadFile: jest.fn(async () => undefined),
    getUri: async (path) => (contents.has(path) ? `file:///${path}` : null),
    removeFile: async (path) => void contents.delete(path),
    removeDirectory: async (directory) =>
      listPaths(directory).forEach((path) => contents.delete(path)),
    getDirectoryByteCount: async (directory) =>
      listPaths(directory).reduce((sum, path) => sum + contents.get(path).length, 0),
  };
}

export function createFakeServices() {
  const secrets = new Map();
  const files = createMemoryFileStore();
  return {
    apiUrl: API_URL,
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    files,
    documents: {
      getAssetDataUri: async () => 'data:image/webp;base64,',
      printPdf: jest.fn((html, path) => files.writeText(path, html)),
      shareFile: jest.fn(async () => undefined),
    },
    billing: { getPlans: jest.fn(), purchase: jest.fn(), restore: jest.fn() },
    watchConnectivity: () => () => undefined,
    setSystemColorScheme: jest.fn(),
    DatePicker: () => null,
  };
}
