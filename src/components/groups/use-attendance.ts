import { useMemo } from 'react';

import { getAttendance, type Attendance } from '@/components/groups/group-attendance';
import { useForegroundTime } from '@/hooks/use-foreground-time';
import type { Group } from '@/services/api/types';
import { selectAbsentChildIds, useAttendanceStore } from '@/store/attendance-store';
import { useProfileStore } from '@/store/profile-store';

export function useAttendance(group: Group): Attendance {
  const now = useForegroundTime();
  const children = useProfileStore((state) => state.children);
  const absentChildIds = useAttendanceStore((state) => selectAbsentChildIds(state, now));
  return useMemo(
    () => getAttendance(group, children, absentChildIds),
    [group, children, absentChildIds],
  );
}

export function getPresentChildIds(groupId: string): string[] {
  const group = useProfileStore.getState().groups.find(({ id }) => id === groupId);
  const absentChildIds = selectAbsentChildIds(useAttendanceStore.getState());
  return group?.childIds.filter((id) => !absentChildIds.includes(id)) ?? [];
}
