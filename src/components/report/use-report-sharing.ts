import { useMutation } from '@tanstack/react-query';

import type { ReportContent } from '@/components/report/report-content';
import { printReport } from '@/components/report/report-pdf';
import { reportApi } from '@/services/api/report-api';
import type { ParentReport } from '@/services/api/types';
import { getServices } from '@/services/services';

export function useReportSharing(report: ParentReport, content: ReportContent) {
  const upload = useMutation({
    mutationFn: (path: string) => reportApi.uploadPdf(report.id, path),
  });
  const sharing = useMutation({
    async mutationFn() {
      const path = await printReport(report.storyId, content);
      // `shareFile` resolves only when the share sheet closes, so the upload does not wait for it.
      const shareSheet = getServices().documents.shareFile(path, 'pdf');
      upload.mutate(path);
      await shareSheet;
    },
  });
  return { sharing, upload };
}
