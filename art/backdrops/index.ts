import type { Svg } from '../shared/svg';
import { bedroom } from './bedroom';
import { castle } from './castle';
import { classroom } from './classroom';
import { clinic } from './clinic';
import { dinosaurs } from './dinosaurs';
import { farm } from './farm';
import { forest } from './forest';
import { kitchen } from './kitchen';
import { livingRoom } from './living-room';
import { ocean } from './ocean';
import { playground } from './playground';
import { space } from './space';

/** Keys and list order match server/internal/scene/vocabulary.json. */
export const backdropsByLocation: Record<string, Svg[]> = {
  bedroom,
  castle,
  classroom,
  clinic,
  dinosaurs,
  farm,
  forest,
  kitchen,
  living_room: livingRoom,
  ocean,
  playground,
  space,
};
