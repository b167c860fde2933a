import { darkenColor } from '../shared/color';
import { pickCyclic, repeatGrid, repeatShape } from '../shared/layout';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
} from '../shared/shapes';
import { positionSvg, scaleAxes, type Svg } from '../shared/svg';
import {
  drawDrawers,
  drawJar,
  drawPottedPlant,
  drawRainbowPicture,
  drawShelf,
} from './parts/furniture';
import {
  drawPendantLamp,
  drawRoomFrame,
  drawTileFloor,
  drawWall,
  drawWallpaper,
  drawWindow,
} from './parts/interior';
import { drawGlow, drawLitPane, drawStar } from './parts/lights';
import {
  ACCENT_COLORS,
  BARK,
  BLUE,
  CORAL,
  CREAM,
  GOLD,
  LIME,
  NAVY,
  TEAL,
  WHITE,
} from './parts/palette';
import { drawBlossom } from './parts/plants';
import { drawAwning, drawClock } from './parts/structures';
import { drawSteam } from './parts/terrain';

const refrigerator: Svg = [
  drawShadow(0, 0, 130),
  drawRect(-88, -390, 176, 388, shadeCylinder('#F58F7C'), 34),
  drawStroke('M-86 -258H86', darkenColor(CORAL), 4),
  drawStroke('M62 -330v46M62 -230v70', CREAM, 9),
  positionSvg(-12, -186, 0.7, drawRainbowPicture(WHITE), -7),
  drawCircle(-16, -218, 6, BLUE),
  positionSvg(-20, -320, 0.7, drawStar()),
  positionSvg(10, -390, 0.7, drawPottedPlant(GOLD)),
];

const stove: Svg = [
  drawRect(-84, -150, 168, 148, shadeVertically(CREAM), 10),
  drawLitPane('M-58 -96H58V-26H-58Z', ['#6A5A8C', '#E39A6B']),
  drawPath('M-34 -32C-34 -68 34 -68 34 -32Z', '#B9713F'),
  drawStroke('M-56 -108H56', NAVY, 6),
  repeatShape(4, (index) => drawCircle(index * 34 - 51, -130, 7, CORAL)),
  drawGlow(0, -60, 150),
  drawRect(-88, -158, 176, 10, NAVY, 4),
  drawStroke('M-26 -204C-30 -256 30 -256 26 -204', NAVY, 6),
  drawStroke('M-30 -180L-54 -206', darkenColor(CORAL, 0.1), 12),
  drawPath('M-40 -158C-50 -234 50 -234 40 -158Z', shadeCylinder(CORAL)),
  positionSvg(-62, -228, 0.45, scaleAxes(-1, 1, drawSteam())),
];

const fryingPan: Svg = [
  drawStroke('M0 0V50', BARK, 8),
  drawCircle(0, 74, 30, '#D98352'),
  drawCircle(0, 74, 22, '#F0AC76'),
];

export const kitchen: Svg[] = [
  [
    drawWall('#FFE4A3'),
    drawWallpaper(drawBlossom(WHITE)),
    drawRect(0, 450, 1000, 270, '#BFE3DE'),
    repeatGrid(21, 4, (column, row) =>
      drawRect(column * 50 - (row % 2) * 25, 453 + row * 34, 47, 31, '#EEFAF4', 5),
    ),
    drawTileFloor('#FFF1DA', '#EFCBAA'),
    drawWindow(500, 230, 300),
    drawAwning(360, 226, 7, CORAL),
    positionSvg(570, 548, 0.5, drawPottedPlant()),
    positionSvg(435, 738, 1.08, drawDrawers(4, 2, '#6DBFB4')),
    drawStroke('M490 584V530C490 496 450 496 450 526', '#8F9BC4', 10),
    drawRect(400, 584, 140, 58, shadeVertically(WHITE), 12),
    positionSvg(945, 738, 1.08, drawDrawers(2, 2, '#6DBFB4')),
    positionSvg(745, 740, 1, stove),
    positionSvg(115, 748, 1.05, refrigerator),
    [
      drawCircle(272, 552, 16, CORAL),
      drawCircle(316, 552, 16, LIME),
      drawCircle(294, 542, 16, GOLD),
    ],
    drawPath('M246 556H342Q332 588 294 588T246 556Z', shadeVertically(BLUE)),
    drawShelf(690, 330, 280),
    repeatShape(5, (index) =>
      positionSvg(
        726 + index * 52,
        330,
        1 + (index % 2) * 0.2,
        drawJar(pickCyclic(ACCENT_COLORS, index)),
      ),
    ),
    positionSvg(850, 344, 1, fryingPan),
    positionSvg(925, 344, 0.8, fryingPan),
    positionSvg(110, 150, 1, drawClock(TEAL)),
    drawPendantLamp(285, 230, TEAL),
    drawPendantLamp(715, 170, TEAL),
    drawRoomFrame(),
  ],
];
