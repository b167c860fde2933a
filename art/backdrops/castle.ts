import { darkenColor, lightenColor } from '../shared/color';
import {
  pickCyclic,
  repeatAlongSpan,
  repeatGrid,
  repeatRadially,
  repeatShape,
  scatterShapes,
} from '../shared/layout';
import {
  drawCircle,
  drawHalo,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceArch,
} from '../shared/shapes';
import { addMirrorImage, clipToPath, makeEmissive, positionSvg, type Svg } from '../shared/svg';
import { drawCurtains, drawRoomFrame, drawTileFloor, drawWall, drawWindow } from './parts/interior';
import {
  drawFireflies,
  drawFloodlight,
  drawGlow,
  drawHangingLantern,
  drawLampPost,
  drawLitPane,
  drawStar,
} from './parts/lights';
import {
  ACCENT_COLORS,
  BLUE,
  CREAM,
  GOLD,
  LAMPLIGHT,
  LEAF,
  NAVY,
  PINE,
  PINK,
  VIOLET,
  WHITE,
} from './parts/palette';
import { drawButterfly, drawLeafFrame, drawMeadow, drawVine } from './parts/plants';
import { drawSky, GOLDEN_SKY } from './parts/sky';
import { drawArchedWindow, drawBricks, drawFlag } from './parts/structures';
import { drawHills, drawTrail } from './parts/terrain';
import { drawBush, drawFoliage, drawTree, drawTreeLine } from './parts/trees';

const STONE = '#F2D6C4';

const drawTower = (height: number, roofColor: string): Svg => [
  drawRect(-48, -height, 96, height, shadeCylinder(STONE)),
  drawBricks(height, 5, [-24, 110 - height, 42, height - 140], '#C9A9B8'),
  drawRect(-56, -height - 4, 112, 22, shadeCylinder('#E6C8C6'), 6),
  positionSvg(0, -height - 124, 0.75, drawFlag(GOLD)),
  drawPath(
    `M-66 ${-height}Q-24 ${-height - 50} 0 ${-height - 134}Q24 ${-height - 50} 66 ${-height}Z`,
    shadeCylinder(roofColor),
  ),
  positionSvg(0, 92 - height, 0.72, drawArchedWindow()),
];

const drawBanner = (color: string): Svg => [
  drawPath('M-32 0H32V130L0 106L-32 130Z', shadeVertically(color)),
  drawStroke('M-40 0H40', GOLD, 7),
  positionSvg(0, 50, 0.8, drawStar()),
];

const keep: Svg = [
  addMirrorImage(positionSvg(105, -100, 0.85, drawTower(290, VIOLET)), 0),
  positionSvg(0, -100, 1.05, drawTower(320, '#EE7F9A')),
  drawRect(-250, -230, 500, 230, shadeVertically('#E6C3B8')),
  repeatShape(11, (index) => drawRect(index * 44 - 234, -254, 28, 30, '#EACDBD', 4)),
  drawBricks(3, 14, [-200, -210, 400, 180], '#C9A9B8'),
  drawPath(traceArch(0, 0, 170, 204), '#C9A5B2'),
  drawLitPane(traceArch(0, 0, 136, 186), ['#FFE9B8', '#FFD08A']),
  addMirrorImage(
    [
      drawPath('M-68 0V-118A68 68 0 0 1 -14 -185V0Z', shadeVertically('#B5744C')),
      drawStroke('M-66 -110H-18M-66 -44H-18', NAVY, 6, 0.6),
      positionSvg(-140, -200, 0.8, drawBanner(BLUE)),
      positionSvg(-245, 0, 1.05, drawTower(290, '#6C8BE8')),
    ],
    0,
  ),
  drawGlow(0, -90, 240),
];

const castleGate: Svg = [
  drawSky(10, 830, 150),
  drawHills(2, 560, 70, ['#B3C3EA', '#DCEBE0']),
  drawTreeLine(4, 670, '#8CC8A0'),
  drawMeadow(13),
  drawTrail(500, 726),
  positionSvg(500, 730, 1, keep),
  addMirrorImage([
    positionSvg(50, 760, 1.2, drawTree()),
    positionSvg(165, 760, 0.7, drawBush(LEAF, PINK)),
  ]),
  drawFireflies(10),
  drawLeafFrame(),
];

const drawRose = (color: string): Svg =>
  makeEmissive([
    repeatRadially(5, drawCircle(0, -8, 10, color)),
    drawCircle(0, 0, 11, lightenColor(color, 0.25)),
    drawStroke('M0 0a3 3 0 0 1 5 2a6 6 0 0 1 -11 0a8 8 0 0 1 9 -9', darkenColor(color, 0.2), 2),
  ]);

const drawNthRose = (index: number) =>
  drawRose(pickCyclic(['#F0607E', '#FFA3BD', '#FFD9C9'], index));

const roseBush: Svg = [drawBush(PINE), scatterShapes(3, 6, [-70, -74, 140, 52], drawNthRose)];

const roseArch: Svg = [
  drawStroke('M-170 0V-220a170 170 0 0 1 340 0V0M-140 0V-220a140 140 0 0 1 280 0V0', CREAM, 8),
  repeatShape(11, (index) =>
    positionSvg(0, -220, 1, positionSvg(0, -156, 0.36, drawFoliage(index, LEAF)), index * 18 - 90),
  ),
  addMirrorImage(
    [
      drawVine([-156, 0, -156, -220, 0], 10, LEAF),
      repeatAlongSpan([-146, -10, -164, -200, 0], 4, drawNthRose),
    ],
    0,
  ),
  repeatShape(13, (index) =>
    positionSvg(
      0,
      -220,
      1,
      positionSvg(0, -146 - (index % 2) * 22, 1, drawNthRose(index)),
      index * 15 - 90,
    ),
  ),
  drawHangingLantern(0, -350, 26),
];

const fountain: Svg = [
  makeEmissive(
    addMirrorImage(
      drawStroke('M0 -130C0 -220 50 -200 54 -124M56 -116Q84 -104 86 -44', '#BDEBFA', 6, 0.9),
      0,
    ),
  ),
  drawPath('M-22 -40L-9 -110V-150H9V-110L22 -40Z', shadeCylinder(STONE)),
  drawPath('M-64 -122H64Q54 -90 0 -90T-64 -122Z', shadeCylinder(STONE)),
  drawPath('M-112 -42H112L100 0H-100Z', shadeCylinder(STONE)),
  drawRect(-120, -50, 240, 14, CREAM, 7),
];

const roseGarden: Svg = [
  drawSky(11, 250, 180, GOLDEN_SKY),
  drawHills(3, 560, 50, ['#B9D3CC', '#DCEBD0']),
  positionSvg(800, 560, 0.46, keep),
  drawTreeLine(5, 610, '#9AD0A6'),
  addMirrorImage([
    drawRect(-20, 622, 350, 120, shadeVertically('#4FA677'), 36),
    scatterShapes(2, 8, [10, 640, 300, 60], drawNthRose),
  ]),
  drawMeadow(14, [PINK, WHITE]),
  drawTrail(500, 718, '#FBE3CB'),
  positionSvg(500, 730, 0.95, fountain),
  positionSvg(500, 736, 1.05, roseArch),
  drawFloodlight(500, 580, 300),
  positionSvg(150, 750, 1.1, drawLampPost()),
  addMirrorImage(positionSvg(60, 810, 1.25, roseBush)),
  positionSvg(260, 430, 1.1, drawButterfly(VIOLET), -20),
  drawFireflies(11),
  drawLeafFrame(),
  addMirrorImage([
    positionSvg(50, 930, 1.5, drawNthRose(0)),
    positionSvg(115, 975, 1.2, drawNthRose(1)),
  ]),
];

const candle: Svg = [
  drawRect(-6, -40, 12, 40, CREAM, 3),
  makeEmissive([
    drawHalo(0, -52, 40, 40, LAMPLIGHT, 0.6),
    drawPath('M0 -68Q16 -44 0 -41Q-16 -44 0 -68Z', ['#FFC04F', '#FFF8D6']),
  ]),
  drawRect(-13, -3, 26, 7, GOLD, 3),
];

const throne: Svg = [
  drawPath(traceArch(0, -40, 124, 200), shadeCylinder(GOLD)),
  drawPath(traceArch(0, -50, 96, 174), shadeVertically('#DD5470')),
  drawRoundedPath('M-26 -244L-32 -278L-14 -262L0 -286L14 -262L32 -278L26 -244Z', GOLD, 3),
  drawRect(-70, -62, 140, 62, shadeVertically('#F0B044'), 6),
  drawRect(-60, -82, 120, 30, '#EE7088', 13),
  addMirrorImage(
    [drawRect(-84, -112, 24, 112, shadeCylinder(GOLD), 8), drawCircle(-72, -116, 16, GOLD)],
    0,
  ),
];

const greatHall: Svg = [
  drawWall('#E3C9DE'),
  drawBricks(5, 44, [0, 20, 1000, 660], '#C1A0C9'),
  drawTileFloor('#FBEBD8', '#DFC0CE'),
  addMirrorImage(drawPath(traceArch(165, 590, 200, 420), '#C4A2CB')),
  drawWindow(165, 130, 340),
  drawPath(traceArch(835, 556, 162, 362), CREAM),
  clipToPath(
    traceArch(835, 550, 130, 340),
    makeEmissive(
      repeatGrid(5, 12, (column, row) =>
        positionSvg(
          750 + column * 44 + (row % 2) * 22,
          210 + row * 32,
          1,
          drawPath(
            'M0 -29L20 0L0 29L-20 0Z',
            lightenColor(pickCyclic(ACCENT_COLORS, column + row * 2), 0.2),
          ),
        ),
      ),
    ),
  ),
  drawRect(740, 546, 190, 18, CREAM, 8),
  drawPath(traceArch(500, 710, 290, 440), shadeVertically('#8E72CF')),
  drawCurtains(500, 140, 330, '#DD5470'),
  addMirrorImage([
    drawRect(282, 0, 58, 730, shadeCylinder(STONE)),
    drawRect(270, 690, 82, 44, shadeCylinder(STONE), 6),
    drawPath('M-20 0H500V30Q350 30 346 190H276Q270 50 130 50T-20 190Z', shadeVertically('#B593C6')),
    drawRect(268, 182, 86, 22, shadeCylinder(STONE), 6),
    positionSvg(311, 270, 1.1, drawBanner(BLUE)),
    positionSvg(90, 780, 1, [
      drawGlow(0, -220, 220),
      drawStroke('M0 0V-190M-40 -170C-40 -110 40 -110 40 -170M-28 0H28', '#E5A640', 8),
      positionSvg(0, -190, 1, candle),
      positionSvg(-40, -170, 1, candle),
      positionSvg(40, -170, 1, candle),
    ]),
  ]),
  drawPath('M410 720H590L900 1000H100Z', GOLD),
  drawPath('M420 720H580L876 1000H124Z', ['#E8687E', '#C4466C']),
  drawRect(376, 706, 248, 28, shadeVertically('#D65672'), 6),
  positionSvg(500, 708, 0.95, throne),
  drawFloodlight(500, 520, 300),
  drawGlow(500, 190, 260),
  drawStroke(
    'M500 0V230M400 200C420 270 580 270 600 200M450 200C456 256 544 256 550 200',
    '#E5A640',
    7,
  ),
  [400, 450, 550, 600].map((x) => positionSvg(x, 200, 1, candle)),
  drawRoomFrame(),
];

export const castle = [castleGate, roseGarden, greatHall];
