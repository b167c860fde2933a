import { darkenColor } from '../shared/color';
import { pickCyclic, repeatGrid, repeatShape } from '../shared/layout';
import { drawCircle, drawPath, drawRect, drawStroke, shadeVertically } from '../shared/shapes';
import { positionSvg, type Svg } from '../shared/svg';
import {
  drawDrawers,
  drawJar,
  drawPicture,
  drawPottedPlant,
  drawRainbowPicture,
  drawTable,
} from './parts/furniture';
import {
  drawPendantLamp,
  drawRoomFrame,
  drawRug,
  drawTileFloor,
  drawWainscot,
  drawWall,
  drawWallpaper,
  drawWindow,
} from './parts/interior';
import {
  ACCENT_COLORS,
  BLUE,
  CORAL,
  CREAM,
  GOLD,
  LEAF,
  NAVY,
  PINK,
  TEAL,
  WHITE,
  WOOD,
} from './parts/palette';
import { drawBlossom, drawVine } from './parts/plants';
import { drawCloud } from './parts/sky';
import { drawAwning, drawClock } from './parts/structures';

const HEART_PATH = 'M0 26C-52 -8 -22 -42 0 -16C22 -42 52 -8 0 26Z';

const examinationTable: Svg = [
  drawDrawers(3, 2, '#A8CDF2'),
  positionSvg(130, -160, 1, drawRect(-60, -16, 110, 36, shadeVertically(TEAL), 18), -26),
  drawRect(-172, -166, 280, 40, shadeVertically(TEAL), 18),
  drawPath('M-110 -168H0V-112l-14 6l-14 -6l-14 6l-13 -6l-14 6l-14 -6l-14 6l-13 -6Z', WHITE),
];

const medicineCabinet: Svg = [
  drawRect(-95, -110, 190, 220, shadeVertically(WHITE), 14),
  drawRect(-82, -97, 164, 194, '#CDE7F2', 7),
  repeatGrid(3, 2, (column, row) =>
    positionSvg(
      column * 50 - 50,
      row * 94 - 6,
      1.05,
      drawJar(pickCyclic(ACCENT_COLORS, column + row * 3)),
    ),
  ),
  drawRect(-82, -6, 164, 8, WHITE),
  drawPath('M-82 20L20 -97H56L-82 62Z', WHITE, 0.3),
  drawCircle(0, -124, 36, WHITE),
  drawStroke('M0 -140v32M-16 -124h32', LEAF, 13),
];

const heightChart: Svg = [
  drawRect(-36, -400, 72, 400, CREAM, 14),
  repeatShape(15, (index) =>
    drawStroke(`M-34 ${-24 - index * 25}h${index % 2 === 0 ? 20 : 10}`, CORAL, 3),
  ),
  drawVine([10, -10, 10, -370, 0], 9, LEAF),
  positionSvg(6, -394, 3, drawBlossom(GOLD)),
];

const stethoscope: Svg = [
  drawCircle(0, -2, 7, WOOD),
  drawStroke('M-20 70V26C-20 -14 26 -14 26 30V96', NAVY, 6),
  drawStroke('M-34 116C-50 56 10 56 -6 116', '#8F9BC4', 5),
  drawCircle(26, 104, 14, '#8F9BC4'),
  drawCircle(26, 104, 8, WHITE),
];

export const clinic: Svg[] = [
  [
    drawWall('#BFE9E2'),
    drawWallpaper(positionSvg(0, 0, 0.13, drawCloud())),
    drawWainscot('#FFE6BC'),
    drawTileFloor('#F1F2F4', '#D5E3F0'),
    drawWindow(850, 210, 300),
    drawAwning(730, 226, 6, '#F2B64F'),
    positionSvg(490, 430, 0.95, medicineCabinet),
    positionSvg(330, 380, 1, stethoscope),
    positionSvg(655, 380, 0.8, drawPicture(BLUE, drawPath(HEART_PATH, CORAL))),
    positionSvg(190, 700, 1, heightChart),
    positionSvg(70, 340, 0.85, drawRainbowPicture(GOLD)),
    positionSvg(160, 170, 0.9, drawClock(BLUE)),
    positionSvg(510, 740, 1, examinationTable),
    positionSvg(860, 756, 1, drawTable(170, 100, '#F2B64F')),
    positionSvg(860, 656, 1, [
      drawStroke('M-18 -56v-14h36v14', darkenColor(CORAL), 7),
      drawRect(-48, -58, 96, 58, shadeVertically(CORAL), 12),
      positionSvg(0, -28, 0.55, drawPath(HEART_PATH, WHITE)),
    ]),
    positionSvg(65, 765, 1.4, drawPottedPlant(GOLD)),
    drawPendantLamp(350, 190, PINK),
    drawPendantLamp(640, 190, PINK),
    drawRug('#FFD08A'),
    drawRoomFrame(),
  ],
];
