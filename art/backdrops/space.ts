import { darkenColor, lightenColor, mixColors } from '../shared/color';
import { pickCyclic, repeatAlongSpan, scatterShapes } from '../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawHalo,
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceArch,
  traceCircle,
} from '../shared/shapes';
import { addMirrorImage, clipToPath, makeEmissive, positionSvg, type Svg } from '../shared/svg';
import { drawCrystals, drawGlow, drawLitPane, drawStar } from './parts/lights';
import { CORAL, CREAM, GOLD, LEAF, NAVY, PINK, VIOLET, WHITE } from './parts/palette';
import { drawLeaf, drawLeafFan } from './parts/plants';
import { drawStarField, drawSunOrMoon } from './parts/sky';
import { drawGround, drawHills, drawPebbles, drawRock } from './parts/terrain';
import { drawTree } from './parts/trees';

const drawSpaceSky = (seed: number): Svg => [
  {
    day: drawRect(0, 0, 1000, 780, ['#4B4FC4', '#7E74E0', '#D49BE0', '#FFD2B8']),
    night: drawRect(0, 0, 1000, 780, ['#11154F', '#25247C', '#5239A0', '#B266B4']),
  },
  makeEmissive([
    drawHalo(220, 330, 400, 200, PINK, 0.25),
    drawHalo(800, 200, 380, 220, '#5FD6E8', 0.22),
  ]),
  drawStarField(seed, 620),
];

const drawRingedPlanet = (color: string): Svg =>
  makeEmissive([
    drawHalo(0, 0, 200, 200, color, 0.3),
    drawStroke('M-140 0a140 32 0 0 1 280 0', '#E8C9B8', 13),
    drawCircle(0, 0, 80, [lightenColor(color, 0.4), color, darkenColor(color, 0.3)]),
    clipToPath(
      traceCircle(0, 0, 80),
      drawStroke('M-80 -44Q0 -24 80 -44M-80 -10Q0 12 80 -10', CREAM, 11, 0.35),
    ),
    drawStroke('M-140 0a140 32 0 0 0 280 0', '#FFEBCF', 13),
  ]);

const earth: Svg = makeEmissive([
  drawHalo(0, 0, 170, 170, '#9FE3FF', 0.5),
  drawCircle(0, 0, 80, ['#86D4FA', '#3F83DD']),
  clipToPath(traceCircle(0, 0, 80), [
    drawPath(
      'M-80 -50Q-30 -84 -8 -50Q-4 -30 -28 -20Q-36 -4 -14 8Q2 36 -28 64Q-46 40 -46 14Q-84 0 -80 -50ZM30 -50Q70 -70 90 0Q70 50 46 36Q44 10 24 0Q10 -20 30 -50Z',
      '#86D48A',
    ),
    drawStroke('M-10 -62h44M0 44h40M-76 24h22', WHITE, 9, 0.8),
  ]),
]);

const comet: Svg = makeEmissive([
  drawPath('M0 -7L190 0L0 7Z', { horizontal: [CREAM, `${CREAM}/0`] }),
  positionSvg(0, 0, 0.6, drawStar('#FFF1BE')),
]);

function drawCrater(color: string): Svg {
  return [
    drawEllipse(0, 2, 70, 18, lightenColor(color, 0.4)),
    drawEllipse(0, 0, 56, 12, [darkenColor(color, 0.4), darkenColor(color, 0.12)]),
  ];
}

const drawCrateredGround = (seed: number, color: string): Svg => [
  drawGround([lightenColor(color, 0.35), color, mixColors(color, '#4A42B4', 0.55)]),
  drawPebbles(seed, darkenColor(color, 0.3)),
  [
    positionSvg(95, 815, 1, drawCrater(color)),
    positionSvg(900, 850, 1.1, drawCrater(color)),
    positionSvg(520, 965, 0.9, drawCrater(color)),
    positionSvg(610, 750, 0.5, drawCrater(color)),
  ],
  addMirrorImage([
    positionSvg(20, 1010, 2, drawRock('#4A42A0')),
    positionSvg(160, 1015, 0.9, drawRock('#39348A')),
  ]),
];

const habitatDome: Svg = [
  drawShadow(0, 0, 240),
  drawLitPane('M-170 -70a170 170 0 0 1 340 0Z', ['#D6F6FF', '#7CCBEA']),
  positionSvg(0, -50, 0.5, drawTree()),
  addMirrorImage(positionSvg(96, -66, 0.55, drawLeafFan(LEAF)), 0),
  drawStroke(
    'M-170 -70a170 170 0 0 1 340 0M-84 -70a84 170 0 0 1 168 0M-146 -156Q0 -136 146 -156',
    WHITE,
    6,
  ),
  drawRect(-186, -78, 372, 78, shadeCylinder('#F6F3FF'), 14),
  drawRect(-186, -78, 372, 14, CORAL, 7),
  drawPath(traceArch(0, 0, 84, 104), CORAL),
  drawLitPane(traceArch(0, 0, 60, 90)),
  [-140, -88, 88, 140].map((x) => drawLitPane(traceCircle(x, -32, 14))),
  drawGlow(0, -110, 280),
];

const rocket: Svg = [
  drawShadow(0, 0, 110),
  addMirrorImage(drawPath('M40 -140Q104 -96 88 0Q66 -46 30 -50Z', shadeVertically(CORAL)), 0),
  drawPath('M-26 -46H26L34 -22H-34Z', NAVY),
  drawPath('M-38 -44C-76 -160 -56 -280 0 -350C56 -280 76 -160 38 -44Z', shadeCylinder('#FAF6FF')),
  drawPath('M-42 -274Q-26 -318 0 -350Q26 -318 42 -274Q0 -262 -42 -274Z', shadeCylinder(CORAL)),
  drawCircle(0, -204, 32, GOLD),
  drawLitPane(traceCircle(0, -204, 23)),
  drawRect(-6, -120, 12, 116, CORAL, 6),
  drawGlow(0, -204, 170),
];

const moonBase: Svg = [
  drawSpaceSky(1),
  positionSvg(690, 220, 1.15, earth),
  positionSvg(300, 170, 1, comet, -24),
  drawHills(2, 590, 70, ['#B6A2E6', '#D9BFE6']),
  drawHills(5, 670, 40, '#A395DA'),
  drawCrateredGround(1, '#B9B0F2'),
  drawRect(660, 676, 190, 40, shadeVertically('#E4E0FA')),
  positionSvg(860, 726, 0.52, habitatDome),
  positionSvg(860, 600, 1, [
    drawStroke('M0 0V-60L22 -96', '#E4E0FA', 6),
    drawPath('M-36 -106Q-30 -30 44 -56Z', shadeVertically(WHITE)),
    makeEmissive(drawCircle(22, -98, 7, CORAL)),
  ]),
  positionSvg(500, 732, 1.15, habitatDome),
  positionSvg(170, 750, 1.1, rocket),
];

const crystalCrater: Svg = [
  drawSpaceSky(4),
  positionSvg(290, 220, 1.15, drawRingedPlanet('#FFAE73'), -18),
  positionSvg(790, 170, 0.4, earth),
  positionSvg(650, 310, 0.8, comet, -24),
  drawHills(1, 560, 70, ['#C79FE3', '#F2C4E0']),
  drawPath('M-40 760Q90 700 150 600Q500 520 850 600Q910 700 1040 760Z', ['#B79AE8', '#8873CF']),
  drawEllipse(500, 610, 352, 62, '#DCC8F7'),
  drawEllipse(500, 614, 324, 48, ['#5B49AE', '#86C9EE']),
  positionSvg(340, 650, 0.95, drawCrystals(PINK), -10),
  positionSvg(670, 650, 1, drawCrystals(GOLD), 10),
  positionSvg(500, 668, 2.1, drawCrystals('#62D8EE')),
  drawPath('M148 610C190 690 810 690 852 610Q910 700 1040 760H-40Q90 700 148 610Z', [
    '#A283E0',
    '#6F58C0',
  ]),
  repeatAlongSpan([170, 650, 830, 650, 36], 11, (index) =>
    drawStroke(`M0 0l${(index - 5) * 5} 34`, '#5B49AE', 7, 0.4),
  ),
  drawStroke('M152 612C200 686 800 686 848 612', '#DCC8F7', 12),
  drawCrateredGround(2, '#B9A2E8'),
  positionSvg(70, 780, 1.5, drawCrystals(VIOLET), 8),
  positionSvg(935, 785, 1.3, drawCrystals(PINK), -8),
];

const drawStarFlower = (height: number, color: string): Svg => [
  drawStroke(`M0 0Q-22 ${-height / 2} 0 ${-height}`, '#3FB5A6', 7),
  positionSvg(-6, -height * 0.2, 0.55, drawLeaf('#4CC7B0'), -56),
  positionSvg(-10, -height * 0.4, 0.5, drawLeaf('#4CC7B0'), 54),
  drawGlow(0, -height, 120, color),
  positionSvg(
    0,
    -height,
    1.9,
    makeEmissive([drawStar(color), positionSvg(0, 0, 0.5, drawStar('#FFFBE3'))]),
    height % 30,
  ),
];

const STAR_COLORS = ['#FFD666', '#FFA9C6', '#8FE8F0'];

const starGarden: Svg = [
  drawSpaceSky(6),
  positionSvg(760, 180, 0.85, drawRingedPlanet(PINK), 16),
  positionSvg(250, 190, 0.8, drawSunOrMoon(true)),
  drawHills(4, 580, 60, ['#A795E3', '#D3B3E6']),
  drawHills(7, 660, 34, '#6FAFCB'),
  scatterShapes(3, 12, [0, 670, 1000, 36], (index) =>
    positionSvg(0, 0, 0.45, drawStarFlower(150, pickCyclic(STAR_COLORS, index))),
  ),
  drawCrateredGround(3, '#72C9C6'),
  positionSvg(495, 732, 1.5, drawStarFlower(222, '#FFD666')),
  positionSvg(370, 728, 1, drawStarFlower(250, '#FFA9C6'), -10),
  positionSvg(630, 728, 1, drawStarFlower(262, '#8FE8F0'), 12),
  positionSvg(160, 760, 1.15, drawStarFlower(280, '#FFD666'), -4),
  positionSvg(60, 780, 1, drawStarFlower(190, '#8FE8F0'), -6),
  positionSvg(850, 760, 1.15, drawStarFlower(304, '#FFA9C6'), 5),
  positionSvg(945, 790, 1, drawStarFlower(200, '#FFD666'), 4),
];

export const space = [moonBase, crystalCrater, starGarden];
