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

// Pages share pictures, and two downloads of one asset would write to the same file.
const downloadableAssets = new Map<number, Asset>();

/** In an Android release build, `fromModule` marks an image as downloaded to a resource name that is no file. */
function getDownloadableAsset(assetModule: number): Asset {
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const asset = downloadableAssets.get(assetModule) ?? new Asset({ name, type, hash, uri });
  downloadableAssets.set(assetModule, asset);
  return asset;
}

export const nativeDocuments: Documents = {
  async getAssetDataUri(assetModule) {
    const { localUri, uri, type } = await getDownloadableAsset(assetModule).downloadAsync();
    const mimeType = type === 'ttf' ? 'font/ttf' : `image/${type}`;
    return `data:${mimeType};base64,${await new File(localUri ?? uri).base64()}`;
  },

  async printPdf(html, path) {
    // Android otherwise applies the system's text size, and each sheet overflows.
    const { uri } = await printToFileAsync({ html, textZoom: 100 });
    createParentDirectory(path);
    await new File(uri).move(getNativeFile(path), { overwrite: true });
  },

  shareFile: (path, type) => shareAsync(getNativeFile(path).uri, SHARE_OPTIONS[type]),
};
