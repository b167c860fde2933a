import { Asset } from 'expo-asset';
import { set } from 'idb-keyval';

import { getRemoteFile } from '@/services/api/client';
import type { Documents } from '@/services/services';

import { browserFileStore, fetchBlob } from './browser-file-store';

/** Prints through the dev server's Chromium, and downloads a file where a phone shares it. */
export const browserDocuments: Documents = {
  async getAssetDataUri(asset) {
    const blob = await fetchBlob(Asset.fromModule(asset).uri);
    return new Promise((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.readAsDataURL(blob);
    });
  },

  async printPdf(html, path) {
    const { url, headers } = getRemoteFile('/dev/pdf');
    await set(
      path,
      await fetchBlob(url, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'text/html' },
        body: html,
      }),
    );
  },

  async shareFile(path) {
    const link = document.createElement('a');
    link.href = (await browserFileStore.getUri(path)) ?? '';
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
};
