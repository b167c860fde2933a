import { format } from 'date-fns';
import { z } from 'zod';

import { createPersistedStore } from '@/store/persisted-store';

const attendanceSchema = z.object({
  /** The local date, as yyyy-MM-dd, on which `absentChildIds` applies. */
  date: z.string(),
  absentChildIds: z.array(z.string()),
  /** The group that Home shows. */
  lastGroupId: z.string().nullable(),
});

type AttendanceState = z.infer<typeof attendanceSchema>;

const NO_CHILD_IDS: string[] = [];

/** Stays on the phone: the server learns only who is in each story. */
export const useAttendanceStore = createPersistedStore<AttendanceState>({
  name: 'attendance',
  scope: 'account',
  schema: attendanceSchema,
  initialState: { date: '', absentChildIds: [], lastGroupId: null },
});

const formatDate = (date: Date) => format(date, 'yyyy-MM-dd');

export function selectAbsentChildIds(state: AttendanceState, now = new Date()): string[] {
  return state.date === formatDate(now) ? state.absentChildIds : NO_CHILD_IDS;
}

export function setAttendance(childIds: string[], isPresent: boolean, now = new Date()): void {
  useAttendanceStore.setState((state) => {
    const otherIds = selectAbsentChildIds(state, now).filter((id) => !childIds.includes(id));
    return {
      date: formatDate(now),
      absentChildIds: isPresent ? otherIds : [...otherIds, ...childIds],
    };
  });
}

export function setLastGroup(lastGroupId: string): void {
  useAttendanceStore.setState({ lastGroupId });
}
