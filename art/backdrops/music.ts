import { darkenColor } from '../shared/color';
import {
  pickCyclic,
  repeatRadially,
  repeatShape,
  scatterShapes,
  traceSpan,
  type Area,
} from '../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceCircle,
  traceStar,
} from '../shared/shapes';
import { addMirrorImage, makeEmissive, positionSvg, type Svg } from '../shared/svg';
import {
  drawFlowerPicture,
  drawHangingStar,
  drawPicture,
  drawRainbowPicture,
  drawShelf,
  drawTable,
} from './parts/furniture';
import {
  drawPendantLamp,
  drawPlankFloor,
  drawRoomFrame,
  drawWainscot,
  drawWall,
  drawWallpaper,
  drawWindow,
} from './parts/interior';
import {
  drawBeam,
  drawFireflies,
  drawFloodlight,
  drawGlow,
  drawLightPool,
  drawStar,
  drawStringLights,
} from './parts/lights';
import {
  ACCENT_COLORS,
  BARK,
  BLUE,
  CORAL,
  CREAM,
  GOLD,
  LEAF,
  LIME,
  NAVY,
  TEAL,
  VIOLET,
  WHITE,
  WOOD,
} from './parts/palette';
import { drawLeafFrame, drawMeadow } from './parts/plants';
import { drawRainbow, drawSky, GOLDEN_SKY } from './parts/sky';
import { drawAwning, drawBunting, drawFence, drawFlag } from './parts/structures';
import { drawHills } from './parts/terrain';
import { drawBush, drawTree, drawTreeLine } from './parts/trees';

const drawNotes = (seed: number, count: number, area: Area): Svg =>
  scatterShapes(seed, count, area, (index) => {
    const color = pickCyclic(ACCENT_COLORS, index);
    const single = [
      drawEllipse(0, 0, 13, 10, color),
      drawStroke('M10 -2V-46Q14 -32 28 -28', color, 6),
    ];
    const beamed = [
      drawEllipse(0, 0, 13, 10, color),
      drawEllipse(36, -8, 13, 10, color),
      drawStroke('M10 -2V-44L46 -52V-10', color, 6),
    ];
    return positionSvg(
      0,
      0,
      1,
      makeEmissive(index % 2 === 0 ? single : beamed),
      (index % 3) * 12 - 12,
    );
  });

const drawDrum = (color: string): Svg => [
  drawRect(-44, -64, 88, 62, shadeCylinder(color)),
  drawStroke('M-42 -58L-21 -8L0 -54L21 -8L42 -58', CREAM, 3),
  drawStroke('M-43 -4Q0 4 43 -4', GOLD, 8),
  drawEllipse(0, -64, 47, 12, GOLD),
  drawEllipse(0, -66, 41, 8, CREAM),
];

const guitar: Svg = [
  drawPath(traceCircle(0, -44, 44) + traceCircle(0, -100, 33), shadeCylinder('#F2A24F')),
  drawRect(-7, -216, 14, 120, BARK),
  drawRect(-12, -240, 24, 34, WOOD, 6),
  drawCircle(0, -80, 14, darkenColor(BARK)),
  drawRect(-16, -40, 32, 8, BARK, 3),
  drawStroke('M-3 -36V-220M3 -36V-220', CREAM, 1.2),
];

const pavilion: Svg = [
  drawShadow(0, 0, 300),
  drawPath('M-200 -290H200V-50H-200Z', ['#E8906B', '#FFCF8F']),
  addMirrorImage(
    [
      drawFence(-204, -46, 4),
      [-210, -104].map((x) => drawRect(x - 9, -290, 18, 240, shadeCylinder(WHITE))),
    ],
    0,
  ),
  positionSvg(-34, -56, 0.9, drawDrum(CORAL)),
  positionSvg(52, -56, 0.66, guitar, 8),
  drawRect(-232, -56, 464, 56, shadeVertically('#E8B9A0'), 6),
  drawRect(-240, -62, 480, 14, CREAM, 6),
  repeatShape(3, (index) =>
    drawRect(-70 - index * 14, index * 17 - 48, 140 + index * 28, 17, [CREAM, '#E3CDB8'], 4),
  ),
  positionSvg(0, -420, 0.8, drawFlag(CORAL)),
  drawPath('M-250 -290Q-80 -330 0 -430Q80 -330 250 -290Z', shadeCylinder(TEAL)),
  addMirrorImage(drawPath('M-150 -290Q-50 -340 0 -430Q-14 -340 -50 -290Z', CREAM), 0),
  repeatShape(10, (index) =>
    drawPath(`M${index * 50 - 250} -291h50a25 26 0 0 1 -50 0Z`, pickCyclic([CORAL, GOLD], index)),
  ),
  drawStringLights([-200, -262, 200, -262, 24], 7),
  drawGlow(0, -170, 320),
];

const bandstand: Svg = [
  drawSky(26, 200, 160, GOLDEN_SKY),
  drawHills(3, 540, 50, ['#B9C7E8', '#DCEBE0']),
  drawTreeLine(7, 620, '#86C49A'),
  drawMeadow(23),
  drawBunting([0, 380, 270, 440, 34], 6),
  drawBunting([730, 440, 1000, 380, 34], 6),
  positionSvg(500, 734, 1, pavilion),
  addMirrorImage([
    positionSvg(0, 760, 1.55, drawTree('#F29AB5')),
    positionSvg(160, 750, 0.7, drawBush(LEAF, WHITE)),
  ]),
  drawNotes(1, 5, [580, 220, 280, 140]),
  drawFireflies(26),
  drawLeafFrame(),
];

const drawPaintCan = (color: string): Svg => [
  drawRect(-26, -56, 52, 56, shadeCylinder('#E3E6F5'), 5),
  drawRect(-26, -30, 52, 20, color),
  drawPath('M-28 -58H28V-48q-6 8 -10 0q-2 22 -12 14V-48q-10 10 -18 0q-10 14 -16 0Z', color),
];

const brushJar: Svg = [
  [CORAL, BLUE, GOLD].map((color, index) =>
    positionSvg(
      0,
      -8,
      1,
      [drawStroke('M0 0V-84', BARK, 6), drawPath('M0 -120Q18 -88 0 -84Q-18 -88 0 -120Z', color)],
      index * 16 - 16,
    ),
  ),
  drawRect(-24, -54, 48, 54, shadeCylinder(TEAL), 9),
];

const easel: Svg = [
  drawShadow(0, 0, 150),
  drawStroke('M-96 0L-20 -380M96 0L20 -380M0 -394V-20M-80 -80H80', WOOD, 13),
  drawRect(-128, -350, 256, 204, '#E3D2BC', 6),
  drawRect(-128, -350, 250, 198, '#FFFDF5', 6),
  drawRect(-114, -336, 222, 170, ['#9FD6F7', '#FFF0CC'], 10),
  positionSvg(-4, -196, 0.8, drawRainbow()),
  drawCircle(76, -304, 17, GOLD),
  drawPath('M-114 -166V-206Q-60 -226 0 -196Q60 -220 108 -204V-166Z', LIME),
  drawShelf(-142, -150, 284),
];

const palette: Svg = [
  drawPath(
    'M-70 0C-70 -70 76 -70 74 -4C72 20 36 4 34 28C30 66 -70 60 -70 0Z',
    shadeVertically('#F0C48F'),
  ),
  ACCENT_COLORS.map((color, index) =>
    positionSvg(-4, 0, 1, drawCircle(-44, 0, 11, color), index * 42 - 64),
  ),
];

const paintShop: Svg = [
  drawWall('#FFD9C9'),
  drawWallpaper(drawCircle(0, 0, 7, WHITE)),
  drawWainscot('#B9A5E8'),
  drawPlankFloor('#EBC490'),
  scatterShapes(3, 9, [40, 770, 920, 210], (index) =>
    drawPath(
      'M-30 0q4 -12 24 -8q20 -8 30 2q20 6 0 12q-20 10 -34 2q-20 2 -20 -8ZM40 8a6 3 0 1 0 1 0Z',
      pickCyclic(ACCENT_COLORS, index),
      0.55,
    ),
  ),
  drawWindow(830, 220, 300),
  drawAwning(690, 226, 7, VIOLET),
  [330, 440, 550].map((y, row) => [
    drawShelf(30, y, 290),
    repeatShape(4, (column) =>
      positionSvg(
        76 + column * 66,
        y,
        1.05,
        drawPaintCan(pickCyclic(ACCENT_COLORS, column + row * 2)),
      ),
    ),
  ]),
  drawStroke(traceSpan([-10, 70, 1010, 60, 40]), BARK, 3),
  positionSvg(130, 136, 0.9, drawFlowerPicture(WHITE), 6),
  positionSvg(300, 150, 0.9, drawPicture(WHITE, positionSvg(0, 2, 1.3, drawStar(VIOLET))), -3),
  positionSvg(700, 146, 0.9, drawRainbowPicture(WHITE), 3),
  positionSvg(870, 126, 0.9, drawPicture(WHITE, drawNotes(1, 2, [-40, 20, 50, 4])), -6),
  positionSvg(495, 738, 1, easel),
  positionSvg(850, 755, 1, drawTable(220, 110)),
  positionSvg(910, 645, 1, brushJar),
  positionSvg(812, 602, 0.8, palette, -10),
  positionSvg(95, 790, 1.5, drawPaintCan(BLUE)),
  positionSvg(172, 765, 1.1, drawPaintCan(CORAL)),
  drawFloodlight(180, 460, 300),
  drawFloodlight(850, 620, 200),
  drawPendantLamp(495, 230, TEAL),
  drawRoomFrame(),
];

const drumKit: Svg = [
  addMirrorImage(
    [
      drawStroke('M-112 0V-160M-132 0l20 -30l20 30', '#C9D2F0', 4),
      positionSvg(-112, -162, 1, drawEllipse(0, 0, 44, 7, shadeVertically(GOLD)), 10),
      positionSvg(-40, -112, 0.68, drawDrum(TEAL), -8),
    ],
    0,
  ),
  drawCircle(0, -62, 64, TEAL),
  drawCircle(0, -62, 53, shadeVertically(CREAM)),
  positionSvg(0, -60, 1.4, drawStar(CORAL)),
];

const loudspeaker: Svg = [
  drawRect(-46, -150, 92, 150, shadeVertically('#4A4590'), 10),
  [
    drawCircle(0, -48, 32, '#8F88D6'),
    drawCircle(0, -48, 13, NAVY),
    drawCircle(0, -114, 18, '#8F88D6'),
    drawCircle(0, -114, 7, NAVY),
  ],
];

const bigStage: Svg = [
  {
    day: drawRect(0, 0, 1000, 730, ['#7C6FDB', '#C48FE0', '#FFC9B8']),
    night: drawRect(0, 0, 1000, 730, ['#1F1D6E', '#4A359E', '#A85CAE']),
  },
  positionSvg(500, 640, 1, repeatRadially(16, drawPath('M0 0L-70 -720H70Z', WHITE, 0.1))),
  drawPlankFloor('#EBAE6E'),
  drawGlow(500, 410, 260),
  positionSvg(
    500,
    410,
    1,
    makeEmissive([
      drawRoundedPath(traceStar(5, 96, 50), '#FFC04F', 12),
      repeatRadially(5, [
        drawCircle(0, -82, 7, '#FFFBE3'),
        drawCircle(0, -52, 6, '#FFFBE3'),
        drawCircle(0, 44, 6, '#FFFBE3'),
      ]),
    ]),
  ),
  drawRect(340, 706, 320, 30, shadeVertically(VIOLET), 6),
  positionSvg(500, 706, 1, drumKit),
  drawNotes(2, 3, [210, 330, 150, 150]),
  drawNotes(5, 3, [640, 310, 150, 150]),
  addMirrorImage([
    drawHangingStar(340, 230, GOLD),
    positionSvg(250, 120, 1, drawBeam(800, 380, '#FFF0C2', 0.34), -14),
    positionSvg(215, 738, 0.9, loudspeaker),
    drawPath('M0 0H250Q230 360 90 520Q140 640 150 776Q70 796 0 780Z', shadeCylinder('#E04F6A')),
    drawStroke(
      'M70 40Q70 340 30 510M150 40Q140 340 56 512M40 550Q46 680 40 770M70 550Q96 660 100 772',
      '#A32F5A',
      8,
      0.45,
    ),
    drawRect(-10, 512, 112, 20, GOLD, 10),
  ]),
  repeatShape(5, (index) =>
    positionSvg(index * 200, 0, 1, [
      drawPath('M-10 0H210V84Q100 180 -10 84Z', ['#B53660', '#EE6478']),
      drawStroke('M0 92Q100 172 200 92', GOLD, 8),
    ]),
  ),
  positionSvg(880, 800, 0.95, guitar, 10),
  drawFloodlight(500, 620, 300),
  drawLightPool(),
  drawRect(0, 962, 1000, 38, ['#6B3F72', '#452F66']),
  repeatShape(9, (index) =>
    positionSvg(60 + index * 110, 966, 1, [
      drawGlow(0, -8, 70),
      makeEmissive(drawPath('M-16 0a16 16 0 0 1 32 0Z', '#FFF1BE')),
    ]),
  ),
];

export const music = [bandstand, paintShop, bigStage];
