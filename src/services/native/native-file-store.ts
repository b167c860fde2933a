import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/services';

// The document directory, because the system evicts the cache directory and offline stories must stay.
const ROOT_DIRECTORY_NAME = 'account';

export function getNativeFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, ...path.split('/'));
}

function getNativeDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, ...path.split('/').filter(Boolean));
}

export function createParentDirectory(path: string): void {
  getNativeFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

function createTemporaryFile(path: string): File {
  createParentDirectory(path);
  return getNativeFile(`${path}.partial`);
}

export const nativeFileStore: FileStore = {
  async readText(path) {
    const file = getNativeFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    const temporaryFile = createTemporaryFile(path);
    temporaryFile.write(text);
    temporaryFile.moveSync(getNativeFile(path), { overwrite: true });
  },

  async downloadFile({ url, headers }, path) {
    const temporaryFile = createTemporaryFile(path);
    await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true });
    await temporaryFile.move(getNativeFile(path), { overwrite: true });
  },

  async uploadFile(path, { url, headers }) {
    const { status } = await getNativeFile(path).upload(url, { httpMethod: 'PUT', headers });
    if (status >= 300) throw new Error(`Upload failed with HTTP status ${status}`);
  },

  async getUri(path) {
    const file = getNativeFile(path);
    return file.exists ? file.uri : null;
  },

  async removeFile(path) {
    const file = getNativeFile(path);
    if (file.exists) file.delete();
  },

  async removeDirectory(path) {
    const directory = getNativeDirectory(path);
    if (directory.exists) directory.delete();
  },

  async getDirectoryByteCount(path) {
    return getNativeDirectory(path).size ?? 0;
  },
};
