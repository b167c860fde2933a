import { darkenColor, lightenColor } from '../shared/color';
import { pickCyclic, repeatRadially, repeatShape } from '../shared/layout';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeVertically,
  traceCircle,
} from '../shared/shapes';
import { applyOpacity, positionSvg, type Svg } from '../shared/svg';
import {
  drawBlocks,
  drawBooks,
  drawFlowerPicture,
  drawPottedPlant,
  drawRainbowPicture,
  drawShelf,
  drawTable,
} from './parts/furniture';
import {
  drawPendantLamp,
  drawPlankFloor,
  drawRoomFrame,
  drawRug,
  drawWainscot,
  drawWall,
  drawWallpaper,
  drawWindow,
} from './parts/interior';
import {
  ACCENT_COLORS,
  BARK,
  BLUE,
  CORAL,
  CREAM,
  GOLD,
  LIME,
  PINK,
  VIOLET,
  WHITE,
  WOOD,
} from './parts/palette';
import { drawBlossom } from './parts/plants';
import { drawBunting, drawClock } from './parts/structures';

const chalkboard: Svg = [
  drawRect(-220, -135, 440, 270, shadeVertically(WOOD), 14),
  drawRect(-205, -120, 410, 240, ['#2F7D72', '#3E9482'], 6),
  applyOpacity(0.9, [
    positionSvg(-130, -56, 1, [
      drawStroke(traceCircle(0, 0, 20), GOLD, 4),
      repeatRadially(9, drawStroke('M0 -30v-12', GOLD, 4)),
    ]),
    drawStroke('M-44 86V10H52V86M-58 14L4 -48L66 14M-8 86V44H18V86M-180 88Q0 80 180 90', CREAM, 4),
    drawStroke('M130 86V36M130 70q-22 -2 -24 -20M-130 86V56', '#BDEBA4', 4),
    positionSvg(130, 20, 1.6, drawBlossom(PINK)),
    positionSvg(-130, 46, 1.1, drawBlossom(CREAM)),
    drawStroke('M88 -56a14 14 0 0 1 8 -26a22 22 0 0 1 42 -2a14 14 0 0 1 12 28Z', '#BDE3FA', 4),
  ]),
  drawShelf(-228, 128, 456),
  drawStroke('M-150 124h26', WHITE, 7),
  drawRect(120, 110, 48, 18, CORAL, 4),
];

const cubbies: Svg = [
  drawShadow(0, 0, 250),
  drawRect(-205, -112, 410, 112, shadeVertically('#E8B67E'), 8),
  repeatShape(5, (index) =>
    positionSvg(index * 80 - 195, -100, 1, [
      drawRect(0, 0, 70, 88, '#B98257', 5),
      drawRect(5, 34, 60, 54, shadeVertically(pickCyclic(ACCENT_COLORS, index)), 7),
      drawRect(23, 46, 24, 8, CREAM, 4),
    ]),
  ),
];

const globe: Svg = [
  drawStroke('M0 -22V-4M-22 -3H22M-30 -30A44 44 0 0 0 32 -92', BARK, 6),
  drawCircle(0, -62, 36, shadeVertically('#62B6EE')),
  drawPath(
    'M-24 -86Q-4 -94 -2 -78Q-16 -68 -8 -56Q-8 -40 -20 -42Q-36 -66 -24 -86ZM12 -76Q30 -82 32 -60Q26 -38 14 -46Q18 -60 8 -64Z',
    LIME,
  ),
];

const drawBackpack = (color: string): Svg => [
  drawStroke('M-10 14C-10 -8 10 -8 10 14', darkenColor(color), 4),
  drawRect(-28, 10, 56, 72, shadeVertically(color), 20),
  drawRect(-18, 46, 36, 28, lightenColor(color, 0.45), 8),
];

export const classroom: Svg[] = [
  [
    drawWall('#FFE7B5'),
    drawWallpaper(drawCircle(0, 0, 5, '#F2B56B')),
    drawWainscot('#8FD0C6'),
    drawPlankFloor('#E8BB85'),
    drawWindow(120, 190, 320),
    positionSvg(500, 430, 1, chalkboard),
    drawBunting([-10, 50, 500, 60, 46], 9),
    drawBunting([500, 60, 1010, 50, 46], 9),
    positionSvg(500, 215, 0.95, drawClock(CORAL)),
    positionSvg(815, 330, 0.85, drawRainbowPicture(WHITE), -6),
    positionSvg(925, 350, 0.85, drawFlowerPicture(WHITE), 5),
    drawShelf(756, 450, 230),
    [CORAL, BLUE, VIOLET].map((color, index) =>
      positionSvg(796 + index * 74, 462, 1, drawBackpack(color)),
    ),
    positionSvg(500, 738, 1, cubbies),
    drawBooks(440, 626, 6),
    positionSvg(130, 760, 1, drawTable(220, 112)),
    positionSvg(170, 648, 1, globe),
    drawBooks(46, 648, 3),
    positionSvg(880, 762, 1, drawTable(190, 96, '#F2B64F')),
    positionSvg(850, 666, 0.7, drawBlocks()),
    positionSvg(930, 666, 0.55, drawPottedPlant()),
    drawRug('#74A7EE'),
    drawPendantLamp(280, 235, GOLD),
    drawPendantLamp(720, 235, GOLD),
    drawRoomFrame(),
  ],
];
