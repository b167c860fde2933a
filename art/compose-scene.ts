import path from 'node:path';
import sharp from 'sharp';

import { applyTransform, drawEllipse } from './character-shapes';
import { PROJECT_ROOT } from './image-output';
import { drawFigure, getFigureBox } from '../src/components/hero/draw-hero';
import type { HeroIdentity } from '../src/components/hero/hero-look';
import type { Box } from '../src/components/hero/svg-shapes';
import type { SceneLayer } from '../src/components/scene/scene-cast';
import { getSceneLayout, SHADOW_COLOR, type Size } from '../src/components/scene/scene-layout';
import type { Scene } from '../src/services/api/types';

export type SceneOptions = Partial<Omit<Scene, 'heroes'>> & {
  cast: [hero: HeroIdentity, pose: string, mood: string][];
};

async function embedAsset(assetName: string, { x, y, width, height }: Box) {
  // The SVG renderer of sharp does not decode WebP.
  const png = await sharp(path.join(PROJECT_ROOT, 'assets', `${assetName}.webp`))
    .resize(Math.ceil(width))
    .png()
    .toBuffer();
  return `<image x="${x}" y="${y}" width="${width}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

async function drawLayer(layer: SceneLayer) {
  const { x, y, width, height } = layer.box;
  switch (layer.kind) {
    case 'shadow':
      return drawEllipse(x + width / 2, y + height / 2, width / 2, height / 2, SHADOW_COLOR);
    case 'hero': {
      const figureBox = getFigureBox(layer.figure);
      const transform = `translate(${x} ${y}) scale(${width / figureBox.width}) translate(${-figureBox.x} ${-figureBox.y})`;
      return applyTransform(transform, drawFigure(layer.figure));
    }
    default:
      return embedAsset(`${layer.kind}s/${layer.imageName}`, layer.box);
  }
}

/** Draws a scene with the app's own layout, from the images that are already in assets/. */
export async function composeScene({ cast, ...options }: SceneOptions, viewport: Size) {
  const scene: Scene = {
    location: 'forest',
    backdrop: 1,
    timeOfDay: 'day',
    framing: 'wide',
    description: '',
    heroes: cast.map(([, pose, mood], heroIndex) => ({ heroIndex, pose, mood })),
    ...options,
  };
  const { backdropBox, layers } = getSceneLayout(
    scene,
    cast.map(([hero]) => hero),
    viewport,
  );
  const backdropName = `backdrops/${scene.location}-${scene.backdrop}-${scene.timeOfDay}`;
  const shapes = await Promise.all([
    embedAsset(backdropName, backdropBox),
    ...layers.map(drawLayer),
  ]);
  return shapes.join('');
}
