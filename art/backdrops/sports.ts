import { lightenColor } from '../shared/color';
import { pickCyclic, repeatGrid, repeatRadially, repeatShape } from '../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceCircle,
  traceStar,
} from '../shared/shapes';
import { addMirrorImage, clipToPath, makeEmissive, positionSvg, type Svg } from '../shared/svg';
import {
  drawBeam,
  drawFloodlight,
  drawGlow,
  drawLightPool,
  drawStringLights,
} from './parts/lights';
import {
  ACCENT_COLORS,
  BLUE,
  CORAL,
  CREAM,
  GOLD,
  LIME,
  NAVY,
  PINE,
  TEAL,
  WHITE,
} from './parts/palette';
import { drawLeafFrame } from './parts/plants';
import { drawSky, GOLDEN_SKY } from './parts/sky';
import {
  drawAwning,
  drawBall,
  drawBench,
  drawBunting,
  drawFlag,
  drawSkyline,
  drawTrafficCone,
} from './parts/structures';
import { drawHills, GRASS } from './parts/terrain';
import { drawTree, drawTreeLine } from './parts/trees';

const floodlightMast: Svg = [
  { night: positionSvg(0, -420, 1, drawBeam(620, 460, '#FFF0C2', 0.24), -34) },
  drawStroke('M0 0V-400', '#7F88B8', 10),
  drawGlow(0, -424, 200),
  drawRect(-52, -458, 104, 68, NAVY, 12),
  repeatGrid(3, 2, (column, row) =>
    makeEmissive(drawCircle(column * 30 - 30, row * 29 - 438, 11, '#FFF6D0')),
  ),
];

const grandstand: Svg = [
  drawRect(-210, -230, 420, 230, ['#8F9BD6', '#C9D2F0']),
  repeatShape(4, (row) => [
    repeatShape(11, (column) =>
      drawRect(
        column * 36 - 194,
        row * 36 - 168,
        28,
        24,
        pickCyclic([CORAL, GOLD, TEAL, BLUE], row),
        8,
      ),
    ),
    drawRect(-210, row * 36 - 148, 420, 8, CREAM),
  ]),
  drawStroke('M-210 0V-240M210 0V-240', CREAM, 10),
  drawAwning(-220, -262, 11, CORAL),
  [-210, 0, 210].map((x) => positionSvg(x, -268, 0.8, drawFlag(GOLD))),
];

const goal: Svg = [
  drawPath('M-210 0V-210H210V0L170 -26H-170Z', PINE, 0.65),
  repeatShape(17, (index) =>
    drawStroke(`M${index * 25 - 200} -210L${index * 21 - 168} -180V-26`, WHITE, 2, 0.75),
  ),
  repeatShape(8, (index) =>
    drawStroke(
      `M-210 ${index * 26 - 190}L-168 ${index * 22 - 180}H168L210 ${index * 26 - 190}`,
      WHITE,
      2,
      0.75,
    ),
  ),
  drawStroke('M-210 0V-210H210V0', WHITE, 14),
];

const soccerBall: Svg = [
  drawShadow(0, 30, 44),
  drawCircle(0, 0, 30, [WHITE, '#D6DCF2']),
  clipToPath(traceCircle(0, 0, 30), [
    drawPath(traceStar(5, 11, 9), NAVY),
    repeatRadially(5, [drawStroke('M0 0V-24', NAVY, 1.5), drawCircle(0, -30, 9, NAVY)]),
  ]),
];

const soccerField: Svg = [
  drawSky(23, 620, 160),
  drawHills(2, 520, 50, ['#B3C7E8', '#DCEBE0']),
  drawTreeLine(2, 590, '#7CBF96'),
  addMirrorImage([positionSvg(60, 670, 0.8, grandstand), positionSvg(150, 690, 1, floodlightMast)]),
  repeatShape(10, (index) =>
    drawRect(
      index * 100,
      644,
      100,
      44,
      shadeVertically(lightenColor(pickCyclic(ACCENT_COLORS, index), 0.2)),
    ),
  ),
  drawRect(0, 686, 1000, 314, GRASS),
  repeatShape(4, (index) =>
    drawPath(`M0 ${706 + index * 36 + index * index * 14}h1000v${22 + index * 13}H0Z`, PINE, 0.14),
  ),
  drawStroke(
    'M0 730H1000M200 730L120 800H880L800 730M60 730L-100 940H1100L940 730M340 940Q500 1010 660 940',
    WHITE,
    5,
    0.7,
  ),
  drawLightPool(),
  drawBunting([150, 330, 850, 330, 56], 14),
  positionSvg(500, 730, 1, goal),
  drawFloodlight(500, 580, 260),
  positionSvg(500, 706, 0.85, soccerBall),
  positionSvg(70, 830, 1, drawTrafficCone()),
  positionSvg(940, 800, 1.8, drawFlag(CORAL)),
  drawLeafFrame(),
];

const finishGate: Svg = [
  addMirrorImage(
    [
      drawRect(-352, -400, 20, 400, shadeCylinder(CREAM), 8),
      [CORAL, GOLD, BLUE].map((color, index) =>
        positionSvg(
          -342,
          -390,
          1,
          [
            drawStroke('M0 0V-40', CREAM, 2),
            drawEllipse(0, -66, 24, 29, shadeVertically(color)),
            drawEllipse(-8, -76, 5, 8, WHITE, 0.5),
          ],
          index * 40 - 40,
        ),
      ),
    ],
    0,
  ),
  drawRect(-336, -388, 672, 56, WHITE),
  repeatGrid(24, 2, (column, row) =>
    (column + row) % 2 === 0 ? drawRect(column * 28 - 336, row * 28 - 388, 28, 28, NAVY) : [],
  ),
  drawStringLights([-336, -332, 336, -332, 26], 12),
];

const raceTrack: Svg = [
  drawSky(24, 330, 150, GOLDEN_SKY),
  drawHills(4, 520, 50, ['#B3C7E8', '#DCEBE0']),
  drawTreeLine(5, 590, '#86C49A'),
  positionSvg(500, 660, 0.8, grandstand),
  drawRect(0, 654, 1000, 346, GRASS),
  drawPath('M1000 660H300C-140 670 -200 960 120 966H1000V736H330C220 730 230 690 340 688H1000Z', [
    '#F59A7C',
    '#DD6658',
  ]),
  drawStroke(
    'M1000 674H320C100 680 60 790 290 792H1000M300 666C-20 680 -60 846 220 848H1000M260 664C-100 690 -140 904 160 906H1000M1000 736H330C220 730 230 690 340 688H1000M1000 964H120',
    WHITE,
    4,
    0.75,
  ),
  repeatGrid(2, 10, (column, row) =>
    drawPath(
      `M${830 + column * 24 + row * 7} ${736 + row * 23}h24l7 23h-24Z`,
      (column + row) % 2 === 0 ? WHITE : NAVY,
      0.85,
    ),
  ),
  drawLightPool(),
  positionSvg(500, 736, 1, finishGate),
  drawFloodlight(500, 500, 400),
  positionSvg(30, 660, 1.15, drawTree()),
  positionSvg(975, 660, 1.1, drawTree(LIME)),
  positionSvg(935, 728, 0.7, drawTrafficCone()),
  drawLeafFrame(),
];

const hoop: Svg = [
  drawShadow(0, 0, 70),
  drawRect(-9, -290, 18, 290, shadeCylinder('#6A74B0')),
  drawRect(-20, -100, 40, 100, shadeCylinder(BLUE), 10),
  drawRect(-104, -400, 208, 140, CORAL, 18),
  drawRect(-95, -391, 190, 122, shadeVertically(WHITE), 11),
  drawStroke('M-36 -290V-346H36V-290', CORAL, 7),
  drawStroke(
    'M-40 -286L-24 -216L0 -250L24 -216L40 -286L12 -250L0 -216L-12 -250ZM-32 -250L0 -286L32 -250',
    '#F2EEFF',
    3.5,
  ),
  drawStroke('M-44 -286H44', '#FF8A3C', 10),
];

const ballCourt: Svg = [
  drawSky(25, 780, 170),
  drawSkyline(2, 650, '#B3C7EC'),
  drawTreeLine(6, 660, '#7CBF96'),
  clipToPath(
    'M0 560H1000V720H0Z',
    repeatShape(36, (index) =>
      drawStroke(`M${index * 34 - 170} 560l160 160m0 -160l-160 160`, CREAM, 1.6, 0.6),
    ),
  ),
  drawStroke('M0 560H1000M130 560V720M330 560V720M670 560V720M870 560V720', '#5F9C9C', 7),
  drawRect(0, 716, 1000, 284, ['#6FD0C4', '#3596AC']),
  drawPath('M390 730H610L690 850H310Z', '#FFB56B'),
  drawStroke(
    'M0 730H1000M390 730L310 850H690L610 730M380 850C360 920 640 920 620 850M150 730C-140 1030 1140 1030 850 730',
    WHITE,
    5,
    0.8,
  ),
  drawLightPool(),
  positionSvg(10, 720, 1.6, drawTree(LIME)),
  positionSvg(190, 722, 0.95, floodlightMast),
  positionSvg(495, 728, 1, hoop),
  drawFloodlight(495, 430, 260),
  positionSvg(890, 742, 1, drawBench()),
  positionSvg(870, 698, 0.8, drawBall('#FF9245')),
  positionSvg(85, 830, 1.15, drawBall('#FF9245')),
  drawLeafFrame(),
];

export const sports = [soccerField, raceTrack, ballCourt];
