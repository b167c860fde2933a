import { getRemoteFile, sendRequest } from '@/services/api/client';
import type { ParentReport, ReportPatch } from '@/services/api/types';
import { getServices } from '@/services/services';

// A language model can need far longer for a report than the client's default timeout.
const WRITING_TIMEOUT_MS = 120_000;

function writeReport(storyId: string, regenerate: boolean) {
  return sendRequest<ParentReport>('POST', `/stories/${storyId}/report`, {
    data: { regenerate },
    timeout: WRITING_TIMEOUT_MS,
  });
}

export const reportApi = {
  getOrCreateReport: (storyId: string) => writeReport(storyId, false),
  regenerateReport: (storyId: string) => writeReport(storyId, true),
  updateReport: (id: string, data: ReportPatch) =>
    sendRequest<ParentReport>('PATCH', `/reports/${id}`, { data }),
  uploadPdf(id: string, path: string) {
    const { url, headers } = getRemoteFile(`/reports/${id}/pdf`);
    return getServices().files.uploadFile(path, {
      url,
      headers: { ...headers, 'Content-Type': 'application/pdf' },
    });
  },
};
