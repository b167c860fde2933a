import { del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { FileStore } from '@/services/services';

export async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} answered with HTTP status ${response.status}`);
  return response.blob();
}

async function listPaths(directory: string): Promise<string[]> {
  return (await keys<string>()).filter(
    (path) => directory === '' || path.startsWith(`${directory}/`),
  );
}

async function readBlob(path: string): Promise<Blob | undefined> {
  const content = await get<Blob | string>(path);
  return typeof content === 'string' ? new Blob([content]) : content;
}

/** Keeps each file in IndexedDB under its path. */
export const browserFileStore: FileStore = {
  readText: async (path) => (await get<string>(path)) ?? null,
  writeText: set,
  downloadFile: async ({ url, headers }, path) => set(path, await fetchBlob(url, { headers })),
  removeFile: del,
  removeDirectory: async (path) => delMany(await listPaths(path)),

  async uploadFile(path, { url, headers }) {
    await fetchBlob(url, { method: 'PUT', headers, body: await readBlob(path) });
  },

  async getUri(path) {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async getDirectoryByteCount(path) {
    const contents = await getMany<Blob | string>(await listPaths(path));
    return new Blob(contents.map((content) => content ?? '')).size;
  },
};
