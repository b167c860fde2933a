import { useState } from 'react';

import { requestSync } from '@/services/sync/sync';

/** The props that make a list sync when it is pulled down. */
export function usePullToSync() {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await requestSync();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: refreshList };
}
