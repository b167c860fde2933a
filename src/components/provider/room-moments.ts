import { moments, type Moment } from '@/constants/moment-options';

/** A typical childcare day. Each entry applies until its `endHour`. */
const DAY_SCHEDULE = [
  { endHour: 9, moments: [moments.dropOff, moments.groupTime, moments.washingUp] },
  { endHour: 11, moments: [moments.groupTime, moments.goingOutside, moments.tidyUp] },
  { endHour: 13, moments: [moments.tidyUp, moments.mealtime, moments.napTime] },
  { endHour: 15, moments: [moments.napTime, moments.transition, moments.groupTime] },
  { endHour: 19, moments: [moments.goingOutside, moments.tidyUp, moments.homeTime] },
];
const EVENING_MOMENTS = [moments.groupTime, moments.homeTime, moments.bedtime];

export function getRoomMoments(now: Date): Moment[] {
  return DAY_SCHEDULE.find(({ endHour }) => now.getHours() < endHour)?.moments ?? EVENING_MOMENTS;
}
