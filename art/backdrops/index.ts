import { bedroom } from './bedroom';
import { castle } from './castle';
import { classroom } from './classroom';
import { clinic } from './clinic';
import { dinosaurs } from './dinosaurs';
import { farm } from './farm';
import { forest } from './forest';
import { jungle } from './jungle';
import { kitchen } from './kitchen';
import { livingRoom } from './living-room';
import { music } from './music';
import { ocean } from './ocean';
import { playground } from './playground';
import { robots } from './robots';
import { snow } from './snow';
import { space } from './space';
import { sports } from './sports';
import { trains } from './trains';
import type { Svg } from '../shared/svg';

/** Keys and list order match server/internal/scene/vocabulary.json. */
export const backdropsByLocation: Record<string, Svg[]> = {
  bedroom,
  castle,
  classroom,
  clinic,
  dinosaurs,
  farm,
  forest,
  jungle,
  kitchen,
  living_room: livingRoom,
  music,
  ocean,
  playground,
  robots,
  snow,
  space,
  sports,
  trains,
};
