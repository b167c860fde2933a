import { limits } from '@/constants/limits';
import type { Child, Group } from '@/services/api/types';
import { formatCount } from '@/utils/text';

export interface Attendance {
  members: Child[];
  presentMembers: Child[];
}

export function getAttendance(
  group: Group,
  children: Child[],
  absentChildIds: string[],
): Attendance {
  const members = children.filter(({ id }) => group.childIds.includes(id));
  return { members, presentMembers: members.filter(({ id }) => !absentChildIds.includes(id)) };
}

export function needsMoreMembers({ members }: Attendance): boolean {
  return members.length < limits.minGroupSize;
}

/** "14 children", "12 of 14 here today" or "Needs another child". */
export function describeAttendance({ members, presentMembers }: Attendance): string {
  if (members.length === 0) return 'Needs two children';
  if (members.length === 1) return 'Needs another child';
  return presentMembers.length === members.length
    ? formatCount(members.length, 'child', 'children')
    : `${presentMembers.length} of ${members.length} here today`;
}
