import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createParentDirectory, getNativeFile } from '@/services/native/native-file-store';
import type { Documents } from '@/services/services';

const SHARE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const nativeDocuments: Documents = {
  async getAssetDataUri(assetModule) {
    const { localUri, uri, type } = await Asset.fromModule(assetModule).downloadAsync();
    const mimeType = type === 'ttf' ? 'font/ttf' : `image/${type}`;
    return `data:${mimeType};base64,${await new File(localUri ?? uri).base64()}`;
  },

  async printPdf(html, path) {
    const { uri } = await printToFileAsync({ html });
    createParentDirectory(path);
    await new File(uri).move(getNativeFile(path), { overwrite: true });
  },

  shareFile: (path, type) => shareAsync(getNativeFile(path).uri, SHARE_OPTIONS[type]),
};
