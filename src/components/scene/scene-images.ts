import type { Scene } from '@/services/api/types';

import { backdropImages } from './backdrop-images';
import { companionImages } from './companion-images';
import { propImages } from './prop-images';
import type { SceneLayer } from './scene-cast';

const DEFAULT_LOCATION = 'forest';

/** An unknown backdrop falls back to the location's first, and an unknown location to the forest. */
export function getBackdropImage({ location, backdrop, timeOfDay }: Scene): number {
  const light = timeOfDay === 'night' ? 'night' : 'day';
  const image =
    backdropImages[`${location}-${backdrop}-${light}`] ??
    backdropImages[`${location}-1-${light}`] ??
    backdropImages[`${DEFAULT_LOCATION}-1-${light}`];
  if (image === undefined) {
    throw new Error(`backdropImages has no default image "${DEFAULT_LOCATION}-1-${light}"`);
  }
  return image;
}

export function getLayerImage(layer: Extract<SceneLayer, { kind: 'companion' | 'prop' }>): number {
  return layer.kind === 'companion'
    ? companionImages[layer.imageName]
    : propImages[layer.imageName];
}
