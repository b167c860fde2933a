import { useMutation, useQuery } from '@tanstack/react-query';

import { useHasCounselorPro } from '@/hooks/use-counselor-pro';
import { reportApi } from '@/services/api/report-api';
import type { ParentReport } from '@/services/api/types';
import { queryClient } from '@/services/query-client';
import { useIsOnline } from '@/store/connectivity-store';

const getReportQueryKey = (storyId: string) => ['report', storyId];

export async function cacheReport(report: ParentReport): Promise<void> {
  const filters = { queryKey: getReportQueryKey(report.storyId) };
  await queryClient.cancelQueries(filters);
  queryClient.setQueriesData(filters, report);
}

/** Loads a story's report, which the server writes on the first request. */
export function useReport(storyId: string) {
  const { data, error, refetch } = useQuery({
    // An upgrade changes the key, which repeats a request that was refused with `plan_required`.
    queryKey: [...getReportQueryKey(storyId), useHasCounselorPro()],
    queryFn: () => reportApi.getOrCreateReport(storyId),
    enabled: useIsOnline(),
  });
  return { report: data, error, retry: () => void refetch() };
}

export function useRegeneration(storyId: string) {
  return useMutation({
    mutationFn: () => reportApi.regenerateReport(storyId),
    onSuccess: cacheReport,
  });
}
