import { useState } from 'react';

import { AttendanceSheet } from '@/components/groups/attendance-sheet';
import { useAttendance } from '@/components/groups/use-attendance';
import { Icon } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import type { Group } from '@/services/api/types';

/** Shows today's attendance and opens the sheet that changes it. */
export function AttendanceRow({ group, onClose }: { group: Group; onClose?: () => void }) {
  const { members, presentMembers } = useAttendance(group);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet() {
    setIsSheetOpen(false);
    onClose?.();
  }

  return (
    <>
      <OptionRow
        label="Who’s here today?"
        description={`${presentMembers.length} of ${members.length} children`}
        leading={<Icon name="hand-right" color="accent" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AttendanceSheet group={group} onClose={closeSheet} />}
    </>
  );
}
