import { lightenColor } from '../shared/color';
import { pickCyclic, repeatShape, scatterShapes } from '../shared/layout';
import {
  drawEllipse,
  drawHalo,
  drawPath,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceCircle,
} from '../shared/shapes';
import { applyOpacity, flipHorizontally, makeEmissive, positionSvg, type Svg } from '../shared/svg';
import { drawCaveWalls } from './parts/cave';
import { drawCrystals, drawFireflies, drawFloodlight, drawGlow } from './parts/lights';
import {
  BARK,
  CORAL,
  GOLD,
  LEAF,
  LIME,
  NAVY,
  PINE,
  PINK,
  TEAL,
  VIOLET,
  WOOD,
} from './parts/palette';
import {
  drawFern,
  drawFernFrame,
  drawLeafFrame,
  drawMeadow,
  drawReeds,
  drawVine,
} from './parts/plants';
import { drawSky, drawSkyGradient, drawSunOrMoon, GOLDEN_SKY } from './parts/sky';
import {
  drawGround,
  drawHills,
  drawMountain,
  drawPebbles,
  drawRipples,
  drawRock,
  drawSteam,
  drawWater,
} from './parts/terrain';
import { drawPalm, drawTreeLine } from './parts/trees';

const volcano: Svg = [
  positionSvg(0, -296, 1.5, drawSteam()),
  drawPath('M-360 0Q-140 -90 -58 -280Q0 -296 58 -280Q140 -90 360 0Z', [
    '#8563B0',
    '#AE8FC9',
    '#D9CBD8',
  ]),
  drawPath('M22 -287L58 -280Q140 -90 360 0H110Q40 -120 22 -287Z', [NAVY, `${NAVY}/0`], 0.2),
  makeEmissive(
    drawPath(
      'M-58 -280Q0 -298 58 -280L74 -244Q56 -226 44 -250Q40 -196 20 -206Q12 -214 10 -244Q-6 -222 -20 -246Q-30 -214 -46 -222Q-50 -232 -52 -246Q-62 -236 -73 -246Z',
      ['#FFD07A', '#FF8F6B'],
    ),
  ),
  drawGlow(0, -280, 150, '#FF9A6B'),
];

const footprints: Svg = repeatShape(5, (index) =>
  positionSvg(
    290 + index * 100,
    950 + (index % 2) * 24,
    1,
    drawPath('M-16 0Q-16 -9 0 -8L22 -12L12 -3L30 0L12 3L22 12L0 8Q-16 9 -16 0Z', PINE, 0.4),
  ),
);

const fernMeadow: Svg = [
  drawSky(7, 240, 210, GOLDEN_SKY),
  drawHills(2, 570, 60, ['#C3BEE6', '#E8DFDD']),
  positionSvg(490, 660, 1.05, volcano),
  drawHills(5, 650, 30, '#9ACFAE'),
  scatterShapes(3, 9, [0, 690, 1000, 14], () => positionSvg(0, 0, 0.7, drawFern('#62B48C'))),
  positionSvg(170, 710, 0.72, drawPalm('#6DBA98', '#C4A68F')),
  drawMeadow(11, [PINK, GOLD]),
  positionSvg(40, 780, 1.35, drawPalm(PINE)),
  flipHorizontally(positionSvg(50, 770, 1.2, drawPalm(LEAF))),
  positionSvg(110, 790, 0.95, drawFern(PINE)),
  positionSvg(890, 785, 1, drawFern(PINE)),
  positionSvg(490, 730, 0.55, drawFern('#3F9E68')),
  footprints,
  drawFireflies(7),
  drawFernFrame(),
];

const warmLake: Svg = [
  drawSky(8, 480, 330, GOLDEN_SKY),
  positionSvg(210, 560, 0.72, volcano),
  positionSvg(820, 560, 0.72, drawMountain('#B5A2DA', '#C9B9E6')),
  drawTreeLine(3, 580, '#94CBAA'),
  drawWater('M0 566Q500 548 1000 566V780H0Z', ['#FFF0CC', '#7FDCD5', '#3CB4C6', '#35A2C4']),
  makeEmissive(drawHalo(480, 610, 130, 90, '#FFF3C9', 0.6)),
  drawRipples(2, 14, [80, 580, 840, 120]),
  scatterShapes(4, 4, [220, 610, 600, 50], () => applyOpacity(0.7, drawSteam())),
  positionSvg(350, 650, 0.5, drawRock('#B9A0B8')),
  positionSvg(720, 630, 0.7, drawRock('#B9A0B8')),
  drawGround(['#F7E2AC', '#E9C48C', '#C99B7B']),
  drawPebbles(3, '#B98C6C'),
  positionSvg(30, 790, 1.3, drawPalm()),
  flipHorizontally([
    positionSvg(110, 740, 0.85, drawPalm(LIME)),
    positionSvg(10, 790, 1.45, drawPalm(PINE)),
  ]),
  positionSvg(140, 745, 1, drawReeds()),
  positionSvg(60, 810, 1.1, drawRock('#B9A0B8')),
  positionSvg(940, 810, 0.75, drawFern()),
  drawFireflies(8),
  drawLeafFrame(),
];

const drawEgg = (color: string): Svg =>
  makeEmissive([
    drawPath('M0 -116C48 -116 70 0 0 0S-48 -116 0 -116Z', shadeCylinder(lightenColor(color, 0.7))),
    drawPath(
      traceCircle(-12, -84, 8) +
        traceCircle(18, -62, 10) +
        traceCircle(-20, -46, 7) +
        traceCircle(12, -96, 4),
      color,
    ),
  ]);

const nest: Svg = [
  drawGlow(0, -70, 280),
  drawShadow(0, 0, 190),
  drawEllipse(0, -58, 128, 26, BARK),
  positionSvg(-56, -30, 0.9, drawEgg(TEAL), -16),
  positionSvg(58, -30, 0.9, drawEgg(VIOLET), 16),
  positionSvg(0, -30, 1.1, drawEgg(CORAL)),
  drawPath('M-136 -62Q0 -26 136 -62Q130 4 0 4T-136 -62Z', shadeVertically(WOOD)),
  scatterShapes(2, 24, [-104, -44, 208, 32], (index) =>
    positionSvg(
      0,
      0,
      1,
      drawStroke('M-30 0Q0 10 30 0', pickCyclic([GOLD, BARK, '#EBC48F'], index), 4),
      (index % 5) * 9 - 18,
    ),
  ),
];

const drawCeilingRock = (index: number, wallColor: string): Svg =>
  drawEllipse(0, 6, pickCyclic([46, 30, 38], index), pickCyclic([30, 22, 34, 20], index), [
    wallColor,
    lightenColor(wallColor, 0.14),
  ]);

const nestCave: Svg = [
  positionSvg(0, 220, 1, drawSkyGradient(9)),
  positionSvg(590, 440, 0.6, drawSunOrMoon(true)),
  drawHills(2, 610, 40, '#BFC6E4'),
  drawTreeLine(1, 690, '#8CC8A4'),
  drawCaveWalls('#FBC08F', '#7A4488', drawCeilingRock),
  drawGround(['#F3CC9C', '#D9A184', '#9F6C82']),
  drawPebbles(5, '#9A6475'),
  drawVine([110, -10, 130, 430, 0], 13, LEAF),
  drawVine([50, -10, 40, 300, 0], 9),
  drawVine([900, -10, 880, 370, 0], 11, LEAF),
  positionSvg(495, 738, 1.2, nest),
  drawFloodlight(495, 640, 380),
  positionSvg(130, 760, 1, drawCrystals(GOLD)),
  positionSvg(880, 765, 1.15, drawCrystals(PINK)),
  positionSvg(40, 800, 0.9, drawRock('#B07C92')),
  drawFireflies(9, [150, 300, 700, 350]),
  drawFernFrame(),
];

export const dinosaurs = [fernMeadow, warmLake, nestCave];
