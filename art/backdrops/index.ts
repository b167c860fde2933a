import type { Svg } from '../shared/svg';
import { bedroom } from './bedroom';
import { classroom } from './classroom';
import { clinic } from './clinic';
import { forest } from './forest';
import { kitchen } from './kitchen';
import { livingRoom } from './living-room';
import { playground } from './playground';

/** Keys and list order match server/internal/scene/vocabulary.json. */
export const backdropsByLocation: Record<string, Svg[]> = {
  bedroom,
  classroom,
  clinic,
  forest,
  kitchen,
  living_room: livingRoom,
  playground,
};
