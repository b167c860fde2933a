import { moments, type Moment } from '@/constants/moment-options';

/** A selection from the full list replaces the last of `presets`, so that it is always visible. */
export function getVisibleMoments(presets: Moment[], selectedLabel: string): Moment[] {
  const extraMoment = Object.values(moments).find(
    (moment) => moment.label === selectedLabel && !presets.includes(moment),
  );
  return extraMoment ? [...presets.slice(0, -1), extraMoment] : presets;
}
