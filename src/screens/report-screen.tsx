import { buildReportContent } from '@/components/report/report-content';
import { ReportPreview } from '@/components/report/report-preview';
import { ReportUnavailable } from '@/components/report/report-unavailable';
import { useReport } from '@/components/report/use-report';
import { Screen } from '@/components/ui/screen';
import { useStory } from '@/hooks/use-story';
import type { ScreenProps } from '@/navigation/routes';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const { story, error: storyError, retry: retryStory } = useStory(params.storyId);
  const { report, error, retry } = useReport(params.storyId);

  if (story && report)
    return <ReportPreview report={report} content={buildReportContent(story, report)} />;
  return (
    <Screen title="Parent Report">
      <ReportUnavailable error={error ?? storyError} onRetry={error ? retry : retryStory} />
    </Screen>
  );
}
