import { drawFigure, type Figure } from '../../src/components/hero/draw-hero';
import { getHeroLook, type HeroIdentity } from '../../src/components/hero/hero-look';
import type { PropId } from '../../src/components/scene/prop-metrics';
import {
  applyTransform,
  CORAL,
  drawDots,
  drawEllipse,
  drawPath,
  drawShadedEllipse,
  drawShadedPath,
  drawSparkle,
  drawStroke,
  mirrorShapes,
  WHITE,
} from '../character-shapes';
import { propShapes } from '../props';

/** A disc of night sky, which gives a 500-unit spot the same ground in both themes. */
export function drawNightDisc() {
  return [
    drawShadedEllipse(250, 250, 212, 212, ['#3A3FA6', '#8A62C4']),
    drawShadedPath('M72 365Q250 318 428 365A212 212 0 0 1 72 365Z', ['#5348AE', '#3C368F']),
    drawSparkle(104, 146, 11, '#FFF3C9') +
      drawSparkle(348, 88, 8, '#FFF3C9') +
      drawSparkle(428, 232, 7, '#FFF3C9'),
    drawDots(
      [
        [186, 78],
        [306, 66],
        [82, 206],
        [432, 190],
        [66, 280],
        [236, 54],
      ],
      2.6,
      '#D9D6FF',
    ),
  ].join('');
}

export function drawShadow(x: number, y: number, radius: number) {
  return drawEllipse(x, y, radius, 11, '#0A1030', 0.28);
}

/** (x, y) is the center of the cloud's flat base. */
export function drawCloud(
  x: number,
  y: number,
  scale: number,
  colors: [string, string] = [WHITE, '#C9CFF7'],
) {
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    drawShadedPath(
      'M-76 0A28 28 0 0 1-74-56A36 36 0 0 1-14-74A42 42 0 0 1 60-52A27 27 0 1 1 76 0Z',
      colors,
    ),
  );
}

/** (x, y) is the base of the spine. */
export function drawOpenBook(x: number, y: number, scale: number) {
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    drawEllipse(0, -4, 22, 12, '#C93F47'),
    mirrorShapes(
      drawPath('M0-4Q70-22 164-4Q172-4 168-14L138-76H0Z', CORAL),
      drawPath('M0-10Q60-34 154-16L128-82H0Z', '#E8CFA6'),
      drawShadedPath('M0-12C34-48 96-40 146-30L120-98C80-108 28-112 0-82Z', [WHITE, '#FFEFD2']),
      drawStroke('M22-76Q56-94 106-84M22-60Q60-78 112-68M22-44Q44-58 78-56', '#DDC49B', 4),
    ),
    drawStroke('M0-80V-14', '#DDC49B', 3),
  );
}

/** (x, y) is the point on which the prop rests. */
export function placeProp(id: PropId, x: number, y: number, scale: number, rotation = 0) {
  return applyTransform(
    `translate(${x} ${y}) rotate(${rotation}) scale(${scale}) translate(-50 -96)`,
    propShapes[id],
  );
}

export function placeHero(
  hero: HeroIdentity,
  pose: Figure['pose'],
  x: number,
  y: number,
  scale: number,
) {
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    drawFigure({ look: getHeroLook(hero), pose, mood: 'happy' }),
  );
}
