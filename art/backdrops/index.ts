import type { Svg } from '../shared/svg';
import { forest } from './forest';

/** Keys and list order match server/internal/scene/vocabulary.json. */
export const backdropsByLocation: Record<string, Svg[]> = {
  forest,
};
