import { BARK, LEAF, PINE, WHITE, WOOD } from './palette';
import { drawBlossom, LEAF_PATH } from './plants';
import { darkenColor, lightenColor } from '../../shared/color';
import { createRandom, repeatAlongSpan, repeatShape, scatterShapes } from '../../shared/layout';
import {
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceCircle,
} from '../../shared/shapes';
import { addMirrorImage, clipToPath, positionSvg, type Svg } from '../../shared/svg';

function traceScallops(seed: number, radiusX: number, radiusY: number): string {
  const random = createRandom(seed);
  const lobeCount = 13;
  const lobeRadius = (radiusX + radiusY) / 7.5;
  let pathData = `M${radiusX} 0`;
  for (let index = 1; index < lobeCount; index += 1) {
    const angle = ((index + random() * 0.5 - 0.25) / lobeCount) * Math.PI * 2;
    pathData += `A${lobeRadius} ${lobeRadius} 0 0 1 ${radiusX * Math.cos(angle)} ${radiusY * Math.sin(angle)}`;
  }
  return `${pathData}A${lobeRadius} ${lobeRadius} 0 0 1 ${radiusX} 0Z`;
}

export const drawFoliage = (seed: number, color: string): Svg => [
  drawPath(traceScallops(seed, 100, 72), [color, darkenColor(color, 0.26)]),
  positionSvg(
    -12,
    -18,
    1,
    drawPath(traceScallops(seed + 1, 76, 50), [lightenColor(color, 0.26), color]),
  ),
  scatterShapes(seed, 9, [-80, -48, 160, 96], (index) =>
    positionSvg(0, 0, 0.14, drawPath(LEAF_PATH, lightenColor(color, 0.45), 0.6), index * 50),
  ),
];

export const drawBush = (color = LEAF, blossomColor?: string): Svg => [
  drawShadow(0, 0, 120),
  clipToPath('M-140 -140H140V-4Q0 10 -140 -4Z', positionSvg(0, -24, 0.85, drawFoliage(4, color))),
  blossomColor ? scatterShapes(5, 7, [-72, -72, 144, 56], () => drawBlossom(blossomColor)) : [],
];

export const drawTree = (color = LEAF): Svg => [
  drawShadow(0, 0, 110),
  drawPath('M-24 0Q-10 -40 -13 -190H13Q10 -40 26 0Z', shadeCylinder(BARK)),
  positionSvg(0, -262, 0.92, drawFoliage(1, lightenColor(color, 0.08))),
  drawStroke('M0 -90Q-20 -130 -56 -160M2 -104Q24 -136 56 -166', BARK, 11),
  positionSvg(-64, -198, 0.74, drawFoliage(2, color)),
  positionSvg(62, -200, 0.76, drawFoliage(3, darkenColor(color, 0.06))),
];

const TIER_PATH =
  'M0 -130Q34 -52 92 -8Q70 8 46 -2Q24 14 0 2Q-24 14 -46 -2Q-70 8 -92 -8Q-34 -52 0 -130Z';
const TIER_SNOW_PATH =
  'M0 -132Q26 -70 68 -30Q50 -18 34 -34Q18 -12 0 -32Q-18 -12 -34 -34Q-50 -18 -68 -30Q-26 -70 0 -132Z';

export const drawPine = (color = PINE, hasSnow = false): Svg => [
  drawShadow(0, 0, 100),
  drawRect(-11, -50, 22, 52, shadeCylinder(BARK), 4),
  repeatShape(4, (index) =>
    positionSvg(0, -42 - index * 62, 1.05 - index * 0.17, [
      drawPath(TIER_PATH, {
        horizontal: [
          lightenColor(color, 0.16 + index * 0.04),
          darkenColor(color, 0.24 - index * 0.06),
        ],
      }),
      hasSnow ? drawPath(TIER_SNOW_PATH, { horizontal: [WHITE, '#D9E6FB'] }) : [],
    ]),
  ),
];

export const drawPineLine = (seed: number, y: number, color: string): Svg => [
  scatterShapes(seed, 22, [-20, y, 1040, 20], () =>
    repeatShape(3, (index) =>
      positionSvg(0, -index * 42, 0.6 - index * 0.11, drawPath(TIER_PATH, color)),
    ),
  ),
  drawRect(0, y - 40, 1000, 840 - y, color),
];

export const drawTreeLine = (seed: number, y: number, color: string): Svg => [
  scatterShapes(seed, 13, [-30, y - 20, 1060, 36], (index) =>
    drawPath(traceScallops(index, 74, 62), [lightenColor(color, 0.18), color, color]),
  ),
  drawRect(0, y, 1000, 800 - y, color),
];

export function drawPalm(color = LEAF, trunkColor = WOOD): Svg {
  const frond = [
    drawPath(
      'M0 0C40 -64 130 -56 172 26L142 4L138 -12L124 2L104 -4L98 -22L84 -6L62 -6L58 -22L44 -4Z',
      shadeVertically(color),
    ),
    drawStroke('M6 -5Q80 -62 156 6', lightenColor(color, 0.35), 2, 0.6),
  ];
  return [
    drawPath('M-18 0Q-18 -190 34 -340H50Q10 -190 20 0Z', shadeCylinder(trunkColor)),
    repeatAlongSpan([0, -20, 6, -200, 0], 5, () =>
      drawStroke('M-11 0q11 7 22 0', darkenColor(trunkColor), 3, 0.5),
    ),
    positionSvg(
      42,
      -340,
      1,
      addMirrorImage(
        [
          positionSvg(0, 0, 0.8, frond, -52),
          positionSvg(0, 0, 0.8, frond, 42),
          positionSvg(0, 0, 1, frond, -8),
        ],
        0,
      ),
    ),
    drawPath(traceCircle(32, -328, 12) + traceCircle(53, -326, 12), darkenColor(trunkColor, 0.3)),
  ];
}
