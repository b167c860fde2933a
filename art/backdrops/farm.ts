import { darkenColor } from '../shared/color';
import { repeatRadially, repeatShape, scatterShapes } from '../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
} from '../shared/shapes';
import {
  addMirrorImage,
  applyOpacity,
  flipHorizontally,
  makeEmissive,
  positionSvg,
  type Svg,
} from '../shared/svg';
import {
  drawFireflies,
  drawFloodlight,
  drawGlow,
  drawLampPost,
  drawLitPane,
  drawStringLights,
} from './parts/lights';
import {
  BARK,
  CORAL,
  CREAM,
  GOLD,
  LEAF,
  LIME,
  NAVY,
  PINK,
  TEAL,
  WHITE,
  WOOD,
} from './parts/palette';
import {
  drawBlossom,
  drawFernFrame,
  drawLeafFrame,
  drawMeadow,
  drawReeds,
  drawVine,
} from './parts/plants';
import { drawSky, GOLDEN_SKY } from './parts/sky';
import { drawArchedWindow, drawCrate, drawFence } from './parts/structures';
import { drawHills, drawRipples, drawWater } from './parts/terrain';
import { drawTree } from './parts/trees';

const barn: Svg = [
  drawShadow(0, 0, 290),
  drawRect(150, -310, 104, 310, shadeCylinder('#C9D6EA')),
  drawStroke('M152 -250h100M152 -180h100M152 -110h100M152 -40h100', '#8F9BC4', 3, 0.6),
  drawPath('M144 -308a58 58 0 0 1 116 0Z', shadeCylinder(TEAL)),
  drawStroke('M0 -340V-410M-26 -392H28l-10 -8m10 8l-10 8', NAVY, 4),
  drawPath('M-176 0V-180L-124 -284L0 -342L124 -284L176 -180V0Z', ['#F2685A', '#D2484F']),
  repeatShape(11, (index) =>
    drawStroke(
      `M${index * 30 - 150} -2V${Math.abs(index - 5) ** 2 * 4 - 322}`,
      '#A93848',
      2.5,
      0.3,
    ),
  ),
  drawStroke('M-190 -166L-128 -288L0 -348L128 -288L190 -166', '#6B4F7A', 22),
  drawStroke('M-178 -162L-119 -278L0 -334L119 -278L178 -162', CREAM, 8),
  drawLitPane('M-40 -150H40V0H-40Z', ['#6B405A', '#A8645A']),
  addMirrorImage(
    [
      drawRect(-118, -150, 82, 150, '#C23F4B'),
      drawStroke('M-118 -150H-36V-4H-118ZM-118 -150L-36 -4M-36 -150L-118 -4M-40 -150H0', CREAM, 8),
    ],
    0,
  ),
  positionSvg(0, -206, 1, drawArchedWindow()),
  drawGlow(0, -70, 230),
];

const hayBale: Svg = [
  drawShadow(0, 0, 80),
  drawRect(-58, -64, 116, 64, shadeVertically('#F5C85F'), 14),
  drawStroke('M-46 -46h18M-10 -30h24M30 -48h16M-48 -18h16M32 -16h14', '#D39A3E', 3),
  drawStroke('M-24 -63V-1M24 -63V-1', BARK, 3.5),
];

const drawSunflower = (height: number): Svg => [
  drawVine([0, 0, 0, -height, 0], 4),
  positionSvg(0, -height, 1, [
    repeatRadially(12, drawEllipse(0, -25, 7, 14, GOLD)),
    drawCircle(0, 0, 17, shadeVertically(BARK)),
  ]),
];

const drawFields = (seed: number): Svg => [
  drawHills(seed, 520, 50, ['#B5D6D2', '#DCEBD0']),
  drawPath('M0 560Q240 500 620 640V780H0Z', ['#F5DF8E', '#E0CE7A']),
  drawStroke(
    'M0 584Q200 530 480 630M0 610Q180 566 400 650M0 638Q160 600 320 668',
    '#D9B85F',
    5,
    0.6,
  ),
  drawPath('M300 660Q700 520 1000 560V780H300Z', ['#B5DE94', '#86C67F']),
  drawStroke('M520 640Q760 556 1000 586M600 660Q800 592 1000 614', '#74B874', 5, 0.6),
  drawHills(seed + 1, 680, 16, '#8FCB7C'),
];

const redBarn: Svg = [
  drawSky(12, 220, 200),
  drawFields(1),
  drawFence(-4, 720, 33),
  drawMeadow(15),
  positionSvg(485, 732, 1.05, barn),
  drawFloodlight(120, 620, 180),
  positionSvg(960, 745, 1.35, drawTree()),
  positionSvg(880, 790, 1, hayBale),
  positionSvg(905, 728, 0.85, hayBale),
  positionSvg(50, 800, 1.1, drawSunflower(230), -3),
  positionSvg(135, 780, 1, drawSunflower(170), 4),
  drawFireflies(12),
  drawLeafFrame(),
];

const windmill: Svg = [
  drawPath('M-56 0L-34 -190H34L56 0Z', shadeCylinder(CREAM)),
  drawPath('M-42 -188Q0 -270 42 -188Z', shadeCylinder(CORAL)),
  positionSvg(0, -16, 0.75, drawArchedWindow(WOOD)),
  positionSvg(
    0,
    -190,
    1,
    repeatRadially(4, [
      drawRect(2, -136, 32, 104, '#FFFBEF', 3),
      drawStroke('M0 0V-138M0 -110h32M0 -84h32M0 -58h32', WOOD, 4),
    ]),
    30,
  ),
  drawCircle(0, -190, 9, BARK),
];

const drawDuck = (color: string): Svg => [
  drawEllipse(0, 0, 46, 7, WHITE, 0.4),
  drawPath('M32 -48L52 -42L32 -36Z', '#FF9A45'),
  drawPath('M-42 -32Q-20 -18 8 -28C44 -28 40 2 10 2H-14Q-40 -2 -42 -32Z', shadeVertically(color)),
  drawCircle(20, -43, 17, color),
  drawCircle(26, -47, 2.4, NAVY),
  drawStroke('M-20 -16Q-6 -4 8 -14', darkenColor(color, 0.15), 3),
];

const lilyPad: Svg = [
  drawPath('M0 0L30 -5A34 10 0 1 0 32 4Z', LEAF),
  positionSvg(-6, -7, 0.8, drawBlossom(PINK)),
];

const duckPond: Svg = [
  drawSky(13, 740, 210, GOLDEN_SKY),
  positionSvg(0, -50, 1, drawFields(4)),
  positionSvg(800, 540, 0.34, barn),
  positionSvg(400, 560, 0.95, windmill),
  drawHills(2, 590, 14, ['#A9D98A', '#7DC46E']),
  drawMeadow(16),
  drawEllipse(500, 668, 420, 80, '#E8DCA0'),
  drawWater('M96 666a404 70 0 1 1 808 0a404 70 0 1 1 -808 0Z'),
  drawRipples(3, 9, [200, 620, 600, 90]),
  scatterShapes(2, 4, [170, 640, 700, 70], () => lilyPad),
  positionSvg(540, 670, 1.1, drawDuck(WHITE)),
  positionSvg(462, 676, 0.55, drawDuck('#FFDB5E')),
  positionSvg(410, 668, 0.55, drawDuck('#FFDB5E')),
  drawFloodlight(480, 600, 260),
  positionSvg(30, 740, 1.7, drawTree(LIME)),
  positionSvg(140, 745, 1, drawReeds()),
  positionSvg(860, 740, 1.15, drawReeds()),
  positionSvg(950, 770, 1.05, drawLampPost()),
  drawFireflies(13),
  drawFernFrame(),
];

const apple: Svg = makeEmissive([
  drawCircle(0, 0, 11, shadeVertically('#F0524F')),
  drawCircle(-4, -4, 2.6, CREAM, 0.7),
  drawStroke('M0 -10l2 -6', BARK, 2.5),
]);

const appleTree: Svg = [
  drawTree(),
  scatterShapes(2, 7, [-118, -222, 236, 56], () => apple),
  scatterShapes(6, 4, [-66, -300, 132, 50], () => apple),
];

const appleBasket: Svg = [
  drawShadow(0, 0, 66),
  scatterShapes(1, 7, [-36, -62, 72, 12], () => positionSvg(0, 0, 1.4, apple)),
  drawPath('M-48 -50H48L38 0H-38Z', shadeCylinder('#E0A468')),
  drawStroke('M-48 -50H48M-43 -32H43M-40 -15H40', BARK, 4, 0.6),
];

const orchard: Svg = [
  drawSky(14, 680, 150, GOLDEN_SKY),
  drawFields(6),
  repeatShape(8, (index) => positionSvg(40 + index * 132, 684, 0.45, applyOpacity(0.7, appleTree))),
  drawMeadow(17),
  positionSvg(490, 732, 1.25, appleTree),
  positionSvg(
    556,
    738,
    1,
    [
      drawStroke('M-20 0V-220M20 0V-220', '#EBB87C', 7),
      repeatShape(6, (index) => drawStroke(`M-20 ${-24 - index * 35}h40`, '#EBB87C', 6)),
    ],
    -9,
  ),
  positionSvg(60, 780, 1.75, appleTree),
  flipHorizontally(positionSvg(50, 780, 1.7, appleTree)),
  drawStringLights([150, 480, 380, 500, 34], 5),
  drawStringLights([610, 500, 860, 486, 34], 5),
  drawFloodlight(490, 520, 280),
  positionSvg(430, 742, 0.75, appleBasket),
  positionSvg(140, 805, 1, appleBasket),
  positionSvg(880, 810, 0.85, drawCrate()),
  positionSvg(880, 732, 1.2, apple),
  drawFireflies(14),
  drawLeafFrame(),
];

export const farm = [redBarn, duckPond, orchard];
