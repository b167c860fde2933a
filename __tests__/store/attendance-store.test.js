import { selectAbsentChildIds, setAttendance, useAttendanceStore } from '@/store/attendance-store';

const MONDAY_MORNING = new Date(2027, 0, 11, 8);
const MONDAY_NIGHT = new Date(2027, 0, 11, 23, 59);
const TUESDAY_MORNING = new Date(2027, 0, 12, 0, 1);

const getAbsentIds = (now) => selectAbsentChildIds(useAttendanceStore.getState(), now);

beforeEach(() => {
  useAttendanceStore.setState(useAttendanceStore.getInitialState());
  setAttendance(['mila'], false, MONDAY_MORNING);
});

it('keeps an absence for the whole local day', () => {
  expect(getAbsentIds(MONDAY_NIGHT)).toEqual(['mila']);
});

it('resets on the next day', () => {
  expect(getAbsentIds(TUESDAY_MORNING)).toEqual([]);
});

it('does not carry yesterday’s absences into today’s', () => {
  setAttendance(['theo'], false, TUESDAY_MORNING);
  expect(getAbsentIds(TUESDAY_MORNING)).toEqual(['theo']);
});
