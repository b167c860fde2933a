import { repeatShape } from '../shared/layout';
import {
  drawCircle,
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
import {
  drawFireflies,
  drawFloodlight,
  drawGlow,
  drawLampPost,
  drawLantern,
  drawLitPane,
} from './parts/lights';
import { BARK, BLUE, CORAL, CREAM, GOLD, LEAF, LIME, NAVY, TEAL, WOOD } from './parts/palette';
import { drawFernFrame, drawLeafFrame, drawMeadow } from './parts/plants';
import { drawSky, GOLDEN_SKY } from './parts/sky';
import {
  drawArchedWindow,
  drawAwning,
  drawBarrel,
  drawBricks,
  drawClock,
  drawCrate,
  drawFlag,
} from './parts/structures';
import {
  drawGround,
  drawHills,
  drawMountain,
  drawRipples,
  drawRock,
  drawSteam,
  drawWater,
} from './parts/terrain';
import { drawBush, drawPine, drawPineLine, drawTree, drawTreeLine } from './parts/trees';

const track: Svg = [
  drawRect(0, 716, 1000, 42, ['#CDBDB8', '#B5A5AE']),
  repeatShape(23, (index) =>
    drawPath(`M${index * 46 - 6} 720h20l${(index - 11) * 1.5} 34h-22Z`, BARK),
  ),
  drawStroke('M0 726H1000M0 746H1000', '#6A6E9E', 7),
  drawStroke('M0 724H1000M0 744H1000', '#DDE2F5', 2.5),
];

const signal: Svg = [
  drawShadow(0, 0, 40),
  drawStroke('M0 0V-250', NAVY, 10),
  drawRect(-26, -330, 52, 104, NAVY, 24),
  drawGlow(0, -256, 90, '#7BF0A4'),
  makeEmissive([drawCircle(0, -302, 14, '#B5506A'), drawCircle(0, -256, 14, '#8CF5B0')]),
  addMirrorImage(drawStroke('M-36 -200L36 -156', CREAM, 13), 0),
  addMirrorImage(drawStroke('M-36 -200l8 5M36 -156l-8 -5', CORAL, 13), 0),
];

const drawSuitcase = (color: string): Svg => [
  drawStroke('M-14 -54v-12h28v12', BARK, 6),
  drawRect(-48, -56, 96, 56, shadeVertically(color), 9),
  drawStroke('M-26 -54V-2M26 -54V-2', CREAM, 5),
];

const stationHouse: Svg = [
  drawRect(-290, -200, 580, 200, shadeVertically('#F9D9A6')),
  drawPath('M-312 -196L-256 -284H256L312 -196Z', shadeVertically('#D9645C')),
  drawStroke('M-272 -254H272M-290 -226H290', '#A8475A', 3, 0.5),
  drawPath('M-84 0V-330L0 -400L84 -330V0Z', shadeVertically('#FFE9C2')),
  drawStroke('M-98 -324L0 -404L98 -324', '#C4505A', 20),
  positionSvg(0, -408, 0.8, drawFlag(TEAL)),
  positionSvg(0, -286, 1.05, drawClock(TEAL)),
  drawPath(traceArch(0, 0, 104, 140), TEAL),
  drawLitPane(traceArch(0, 0, 82, 128)),
  drawStroke('M0 0V-128M-41 -84H41', TEAL, 6),
  addMirrorImage(
    [positionSvg(140, -40, 1, drawArchedWindow()), positionSvg(232, -40, 1, drawArchedWindow())],
    0,
  ),
  drawAwning(-300, -200, 15, TEAL),
];

const station: Svg = [
  drawSky(15, 790, 170),
  drawHills(2, 560, 60, ['#B3C7E8', '#DCEBE0']),
  drawTreeLine(3, 630, '#8CC8A0'),
  positionSvg(20, 690, 1.4, drawTree()),
  positionSvg(990, 690, 1.3, drawTree(LIME)),
  positionSvg(500, 684, 1, stationHouse),
  drawGround(['#F2DDB8', '#E8CBA4', '#C4A096']),
  drawRect(0, 680, 1000, 40, '#C98F7C'),
  drawRect(0, 676, 1000, 11, CREAM),
  track,
  drawRect(0, 758, 1000, 10, GOLD),
  drawBricks(2, 16, [0, 800, 1000, 180], '#D1AC92'),
  positionSvg(145, 680, 1, drawLampPost()),
  positionSvg(875, 790, 1.05, signal),
  positionSvg(80, 830, 1.1, drawSuitcase(CORAL)),
  positionSvg(76, 769, 0.8, drawSuitcase(BLUE)),
  drawLeafFrame(),
];

const VIADUCT_PATH = `M0 410V760H1000V410Z${[100, 300, 500, 700, 900].map((x) => traceArch(x, 760, 146, 290)).join('')}`;

const viaduct: Svg = [
  drawPath(VIADUCT_PATH, ['#EE9C7C', '#CC7C7C']),
  clipToPath(VIADUCT_PATH, drawBricks(1, 70, [0, 430, 1000, 280], '#FFD1AE')),
  repeatShape(5, (index) =>
    drawStroke(`M${index * 200 + 23} 544a77 77 0 0 1 154 0`, '#FFDDB8', 11),
  ),
  repeatShape(6, (index) => drawRect(index * 200 - 33, 542, 66, 13, '#FFDDB8', 4)),
  repeatShape(41, (index) => drawStroke(`M${index * 25} 404v-28`, NAVY, 3)),
  drawStroke('M0 376H1000', NAVY, 5),
  drawRect(0, 400, 1000, 20, shadeVertically('#FFDDB8')),
  [200, 400, 600, 800].map((x) => positionSvg(x, 400, 0.36, drawLampPost())),
];

const tallBridge: Svg = [
  drawSky(16, 300, 150, GOLDEN_SKY),
  positionSvg(640, 560, 1.15, drawMountain('#9DB2E6')),
  positionSvg(200, 590, 0.9, drawMountain('#AEBFEA')),
  drawPineLine(3, 640, '#9CCFBC'),
  drawWater('M0 660H1000V780H0Z'),
  drawRipples(1, 12, [0, 672, 1000, 36]),
  viaduct,
  drawFloodlight(500, 500, 380),
  drawMeadow(18),
  positionSvg(40, 790, 1.3, drawPine()),
  positionSvg(965, 790, 1.15, drawPine()),
  positionSvg(150, 760, 0.7, drawBush(LEAF, GOLD)),
  positionSvg(860, 770, 0.8, drawRock()),
  drawFireflies(16),
  drawFernFrame(),
];

const shed: Svg = [
  drawRect(130, -400, 44, 120, shadeCylinder('#B5606A')),
  positionSvg(152, -416, 0.9, drawSteam()),
  drawPath('M-270 0V-250L0 -380L270 -250V0Z', ['#E58C6E', '#C96B68']),
  drawBricks(4, 26, [-240, -250, 470, 220], '#FFC4A0'),
  drawStroke('M-292 -242L0 -384L292 -242', '#4F7F9C', 28),
  drawCircle(0, -306, 36, CREAM),
  drawLitPane(traceCircle(0, -306, 28)),
  drawStroke('M-28 -306H28M0 -334v56', CREAM, 4),
  drawPath(traceArch(0, 0, 236, 250), CREAM),
  {
    day: drawPath(traceArch(0, 0, 208, 236), ['#5C4470', '#B9807A']),
    night: drawPath(traceArch(0, 0, 208, 236), ['#C9704F', '#FFC978']),
  },
  drawLitPane(traceArch(0, -56, 70, 90)),
  drawPath('M-104 0L-44 -52H44L104 0Z', '#E8BE98'),
  repeatShape(4, (index) =>
    drawStroke(`M${-24 - index * 13} ${index * 14 - 46}H${24 + index * 13}`, BARK, 5),
  ),
  addMirrorImage(
    [
      drawStroke('M-14 -50L-54 6L-62 30', '#6A6E9E', 6),
      drawPath('M-112 0V-160Q-130 -226 -190 -236V14Z', shadeCylinder(TEAL)),
      drawStroke('M-120 -140L-182 -160L-120 -18L-182 -10', CREAM, 5),
      positionSvg(-230, -170, 0.9, drawLantern()),
    ],
    0,
  ),
  drawGlow(0, -100, 200),
];

const waterTower: Svg = [
  drawStroke(
    'M-52 0L-40 -220M52 0L40 -220M-50 -20L44 -120L-42 -210M50 -20L-44 -120L42 -210',
    BARK,
    9,
  ),
  drawRect(-62, -330, 124, 114, shadeCylinder(WOOD), 8),
  drawStroke('M-61 -302H61M-61 -244H61', NAVY, 5, 0.6),
  drawPath('M-74 -328L0 -376L74 -328Z', shadeCylinder(TEAL)),
];

const engineShed: Svg = [
  drawSky(17, 250, 160),
  drawHills(5, 560, 60, ['#B3C7E8', '#DCEBE0']),
  drawPineLine(6, 680, '#86C2A6'),
  drawMeadow(19),
  positionSvg(110, 720, 1, waterTower),
  track,
  positionSvg(500, 716, 1, shed),
  positionSvg(900, 780, 1, signal),
  positionSvg(70, 820, 1, drawBarrel()),
  positionSvg(965, 830, 0.9, drawCrate()),
  drawFireflies(17),
  drawLeafFrame(),
];

export const trains = [station, tallBridge, engineShed];
