import { drawGlow } from './lights';
import { BARK, CORAL, CREAM, GOLD, LEAF, NAVY, PINE, PINK, WHITE } from './palette';
import { drawGround, GRASS } from './terrain';
import { darkenColor, lightenColor } from '../../shared/color';
import {
  pickCyclic,
  repeatAlongSpan,
  repeatRadially,
  scatterShapes,
  traceSpan,
  type Span,
} from '../../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceCircle,
} from '../../shared/shapes';
import { addMirrorImage, makeEmissive, positionSvg, scaleAxes, type Svg } from '../../shared/svg';

export const LEAF_PATH = 'M0 0C-34 -26 -28 -72 0 -100C28 -72 34 -26 0 0Z';

export const drawLeaf = (color: string): Svg => [
  drawPath(LEAF_PATH, [lightenColor(color, 0.16), darkenColor(color, 0.12)]),
  drawPath('M0 0C34 -26 28 -72 0 -100Z', NAVY, 0.14),
  drawStroke(
    'M0 0V-84M-13 -38L0 -24L13 -38M-13 -58L0 -44L13 -58M-8 -73L0 -63L8 -73',
    lightenColor(color, 0.4),
    1.2,
    0.55,
  ),
];

export const drawLeafFan = (color: string): Svg =>
  [-66, 62, -34, 32, -2].map((degrees, index) =>
    positionSvg(
      0,
      0,
      0.8 + index * 0.08,
      drawLeaf(darkenColor(color, 0.2 - index * 0.05)),
      degrees,
    ),
  );

export function drawFrond(color: string): Svg {
  const stem: Span = [0, 0, 220, 0, -28];
  const drawLeaflets = (index: number, degrees: number) =>
    [32, 148].map((offset) =>
      positionSvg(
        0,
        0,
        0.52 - index * 0.033,
        scaleAxes(0.66, 1, drawPath(LEAF_PATH, color)),
        degrees + offset,
      ),
    );
  return [drawStroke(traceSpan(stem), color, 4), repeatAlongSpan(stem, 11, drawLeaflets)];
}

export const drawFern = (color = LEAF): Svg =>
  addMirrorImage(
    [
      positionSvg(0, 0, 0.8, drawFrond(darkenColor(color, 0.14)), -24),
      positionSvg(0, 0, 1, drawFrond(color), -60),
    ],
    0,
  );

export const drawBlossom = (color: string): Svg => [
  repeatRadially(5, drawEllipse(0, -8, 5.5, 7, color)),
  drawCircle(0, 0, 4.5, color === GOLD ? CORAL : GOLD),
];

export const drawFlower = (color: string): Svg => [
  drawStroke('M0 0Q3 -14 0 -28', PINE, 2.6),
  positionSvg(1, -3, 0.17, drawPath(LEAF_PATH, PINE), 50),
  positionSvg(0, -30, 0.9, drawBlossom(color)),
];

const drawTuft = (color: string): Svg =>
  drawPath(
    'M-10 0Q-11 -12 -19 -20Q-7 -16 -4 -6Q-5 -20 1 -30Q5 -18 4 -6Q9 -17 19 -20Q11 -10 10 0Z',
    color,
    0.7,
  );

export const drawMushroom = (color = CORAL): Svg => [
  drawGlow(0, -30, 80),
  drawPath('M-8 -30H8L12 0Q0 5 -12 0Z', shadeCylinder(CREAM)),
  makeEmissive([
    drawPath('M-33 -28C-30 -68 30 -68 33 -28Q0 -19 -33 -28Z', shadeVertically(color)),
    drawPath(traceCircle(-14, -39, 5) + traceCircle(4, -48, 4) + traceCircle(17, -35, 4.5), CREAM),
  ]),
];

export const drawReeds = (): Svg =>
  [-16, 2, 17].map((degrees, index) =>
    positionSvg(
      index * 10,
      0,
      1 + (index % 2) * 0.2,
      [
        drawPath('M0 0Q-8 -60 -30 -92Q-4 -70 6 0Z', LEAF),
        drawStroke('M0 0V-128', PINE, 3),
        drawStroke('M0 -84V-114', BARK, 12),
      ],
      degrees,
    ),
  );

export function drawVine(span: Span, leafCount: number, color = PINE): Svg {
  const drawVineLeaf = (index: number, degrees: number) =>
    positionSvg(
      0,
      0,
      0.36,
      drawPath(LEAF_PATH, lightenColor(color, (index % 3) * 0.1)),
      degrees + (index % 2 === 0 ? 40 : 140),
    );
  return [drawStroke(traceSpan(span), color, 4), repeatAlongSpan(span, leafCount, drawVineLeaf)];
}

export const drawButterfly = (color: string): Svg => ({
  day: [
    addMirrorImage(drawPath('M0 0C6 -24 28 -16 14 1C22 14 4 18 0 2Z', color), 0),
    drawStroke('M0 -6V8', NAVY, 2.5),
  ],
});

export function drawMeadow(seed: number, flowerColors = [WHITE, PINK, WHITE, GOLD]): Svg {
  const drawNthFlower = (index: number) => drawFlower(pickCyclic(flowerColors, index));
  return [
    drawGround(GRASS),
    scatterShapes(seed, 24, [0, 750, 1000, 240], () => drawTuft('#4C9F62')),
    scatterShapes(seed + 1, 10, [120, 950, 760, 45], drawNthFlower),
    scatterShapes(seed + 2, 4, [10, 770, 150, 120], drawNthFlower),
    scatterShapes(seed + 3, 4, [850, 770, 150, 120], drawNthFlower),
  ];
}

export const drawFernFrame = (): Svg =>
  addMirrorImage([
    positionSvg(-14, 990, 1.15, drawFrond('#23756A'), -72),
    positionSvg(-10, 1020, 1.1, drawFrond('#175A5C'), -44),
    positionSvg(20, 1035, 0.9, drawFrond('#124A52'), -18),
  ]);

export const drawLeafFrame = (): Svg =>
  addMirrorImage([
    positionSvg(0, 1010, 1.8, drawLeafFan('#1F7564'), 22),
    positionSvg(120, 1030, 0.95, drawLeafFan('#175A58'), 10),
  ]);
