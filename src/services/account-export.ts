import { getRemoteFile } from '@/services/api/client';
import { getServices } from '@/services/services';

const EXPORT_PATH = 'exports/fablelamp-export.zip';

export async function shareAccountExport(): Promise<void> {
  const { files, documents } = getServices();
  await files.downloadFile(getRemoteFile('/me/export'), EXPORT_PATH);
  await documents.shareFile(EXPORT_PATH, 'zip');
}

/** Called at launch, because on Android the receiving app reads the file after the share sheet closes. */
export function removeAccountExport(): Promise<void> {
  return getServices().files.removeFile(EXPORT_PATH);
}
