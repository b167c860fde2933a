import { AvatarCluster } from '@/components/groups/avatar-cluster';
import { describeAttendance, needsMoreMembers } from '@/components/groups/group-attendance';
import { useAttendance } from '@/components/groups/use-attendance';
import { OptionRow } from '@/components/ui/option-row';
import { useLayout } from '@/hooks/use-layout';
import type { Group } from '@/services/api/types';

const CLUSTER_SIZE = 48;

interface GroupRowProps {
  group: Group;
  onPress: () => void;
  isSelected?: boolean;
}

export function GroupRow({ group, onPress, isSelected }: GroupRowProps) {
  const { hasLargeText } = useLayout();
  const attendance = useAttendance(group);
  return (
    <OptionRow
      label={group.name}
      description={describeAttendance(attendance)}
      leading={!hasLargeText && <AvatarCluster members={attendance.members} size={CLUSTER_SIZE} />}
      trailingIcon={needsMoreMembers(attendance) ? 'alert-circle' : undefined}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
