import type { HeroIdentity } from '@/components/hero/hero-look';
import type { Box } from '@/components/hero/svg-shapes';
import type { Scene } from '@/services/api/types';

import { arrangeCast, type SceneLayer } from './scene-cast';

/** A backdrop is a square of SCENE_SIZE units with its ground line at GROUND_Y. */
const SCENE_SIZE = 1000;
const GROUND_Y = 880;
const CLOSE_ZOOM = 1.45;
/** Fractions of the viewport. */
const SIDE_MARGIN = 0.04;
const TOP_MARGIN = 0.03;
const BOTTOM_MARGIN = 0.12;

export const SHADOW_COLOR = '#0A103038';

export interface Size {
  width: number;
  height: number;
}

/** The heights that other views cover at the viewport's edges. */
export interface SceneInsets {
  top: number;
  bottom: number;
}

export interface SceneLayout {
  backdropBox: Box;
  layers: SceneLayer[];
}

/**
 * Positions a scene in viewport coordinates. The backdrop covers the viewport; a cast that would
 * be cropped with it is scaled down instead.
 */
export function getSceneLayout(
  scene: Scene,
  heroes: HeroIdentity[],
  viewport: Size,
  insets: SceneInsets = { top: 0, bottom: 0 },
): SceneLayout {
  const cast = arrangeCast(scene, heroes);
  const coverScale = Math.max(viewport.width, viewport.height) / SCENE_SIZE;
  const groundDepth = Math.min(
    viewport.height * BOTTOM_MARGIN + insets.bottom,
    (SCENE_SIZE - GROUND_Y) * coverScale,
  );
  const groundY = viewport.height - groundDepth;
  const fitScale = Math.min(
    (viewport.width * (1 - 2 * SIDE_MARGIN)) / cast.width,
    (groundY - Math.max(viewport.height * TOP_MARGIN, insets.top)) / cast.height,
    groundDepth / cast.depth,
  );
  const castScale = Math.min(fitScale, coverScale * (scene.framing === 'close' ? CLOSE_ZOOM : 1));
  const backdropScale = Math.max(coverScale, castScale);

  const backdropSize = SCENE_SIZE * backdropScale;
  const castX = (viewport.width - cast.width * castScale) / 2;
  return {
    backdropBox: {
      x: (viewport.width - backdropSize) / 2,
      y: groundY - GROUND_Y * backdropScale,
      width: backdropSize,
      height: backdropSize,
    },
    layers: cast.layers.map((layer) => ({
      ...layer,
      box: {
        x: castX + layer.box.x * castScale,
        y: groundY + layer.box.y * castScale,
        width: layer.box.width * castScale,
        height: layer.box.height * castScale,
      },
    })),
  };
}
