import { createFigureSvg } from '@/components/hero/draw-hero';
import type { HeroIdentity } from '@/components/hero/hero-look';
import type { Box } from '@/components/hero/svg-shapes';
import { escapeHtml } from '@/components/pdf/html';
import type { Scene } from '@/services/api/types';

import type { SceneLayer } from './scene-cast';
import { getBackdropImage, getLayerImage } from './scene-images';
import { getSceneLayout, SHADOW_COLOR } from './scene-layout';

type GetImageDataUri = (asset: number) => Promise<string>;

const PERCENT_VIEWPORT = { width: 100, height: 100 };

function formatPosition({ x, y, width, height }: Box) {
  const [left, top, boxWidth, boxHeight] = [x, y, width, height].map((value) => value.toFixed(2));
  return `position:absolute;left:${left}%;top:${top}%;width:${boxWidth}%;height:${boxHeight}%`;
}

function renderImage(dataUri: string, box: Box) {
  return `<img alt="" src="${dataUri}" style="${formatPosition(box)};max-width:none">`;
}

async function renderLayer(layer: SceneLayer, getImageDataUri: GetImageDataUri) {
  const position = formatPosition(layer.box);
  switch (layer.kind) {
    case 'shadow':
      // An SVG shape, because printing drops CSS backgrounds by default.
      return `<svg style="${position}"><ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill="${SHADOW_COLOR}"/></svg>`;
    case 'hero':
      return `<div style="${position}">${createFigureSvg(layer.figure)}</div>`;
    default:
      return renderImage(await getImageDataUri(getLayerImage(layer)), layer.box);
  }
}

/** Returns self-contained markup for a square picture as wide as its parent element. */
export async function renderSceneHtml(
  scene: Scene,
  heroes: HeroIdentity[],
  getImageDataUri: GetImageDataUri,
): Promise<string> {
  const { backdropBox, layers } = getSceneLayout(scene, heroes, PERCENT_VIEWPORT);
  const backdrop = renderImage(await getImageDataUri(getBackdropImage(scene)), backdropBox);
  const cast = await Promise.all(layers.map((layer) => renderLayer(layer, getImageDataUri)));
  const style = 'position:relative;width:100%;padding-top:100%;overflow:hidden;line-height:0';
  return `<div role="img" aria-label="${escapeHtml(scene.description)}" style="${style}">${backdrop}${cast.join('')}</div>`;
}
