import { darkenColor, lightenColor } from '../shared/color';
import { pickCyclic, repeatShape, scatterShapes } from '../shared/layout';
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
  traceCircle,
} from '../shared/shapes';
import {
  addMirrorImage,
  applyOpacity,
  clipToPath,
  makeEmissive,
  positionSvg,
  scaleAxes,
  type Svg,
} from '../shared/svg';
import { drawFloodlight, drawGlow, drawLitPane, drawStar, drawSunbeams } from './parts/lights';
import { BARK, CORAL, CREAM, GOLD, NAVY, PINK, VIOLET, WHITE, WOOD } from './parts/palette';
import { drawVine } from './parts/plants';
import { drawFlag } from './parts/structures';
import { drawGround, drawHills, drawPebbles, drawRipples, drawRock } from './parts/terrain';

const drawOpenWater = (seed: number): Svg => [
  {
    day: drawRect(0, 0, 1000, 780, ['#7BE5E3', '#3CB8DC', '#2C8CD0', '#3277C2']),
    night: drawRect(0, 0, 1000, 780, ['#5A62C9', '#323C9E', '#26308A', '#2F479E']),
  },
  makeEmissive(drawHalo(420, -20, 460, 330, '#FFF9DD', 0.55)),
  drawSunbeams(420, -120, -26),
  drawRipples(seed, 14, [0, 10, 1000, 60]),
  drawHills(seed, 570, 80, ['#3E9AD6', '#3486CB']),
  drawHills(seed + 3, 660, 44, '#2C72BA'),
];

const drawFish = (color: string): Svg =>
  makeEmissive([
    drawPath('M16 0L40 -15Q34 0 40 15Z', darkenColor(color, 0.1)),
    drawEllipse(0, 0, 25, 15, shadeVertically(color)),
    drawStroke('M4 -12Q9 0 4 12', CREAM, 4),
    drawCircle(-13, -3, 2.6, NAVY),
  ]);

const drawJellyfish = (color: string): Svg => [
  drawGlow(0, 0, 130, color),
  makeEmissive([
    [-18, 0, 18].map((x) =>
      drawStroke(`M${x} 6q-10 18 0 34t0 34`, lightenColor(color, 0.5), 4, 0.7),
    ),
    drawPath(
      'M-36 6C-40 -50 40 -50 36 6q-9 10 -18 0q-9 10 -18 0q-9 10 -18 0q-9 10 -18 0Z',
      [CREAM, color],
      0.92,
    ),
  ]),
];

const drawBranchCoral = (color: string): Svg => [
  drawGlow(0, -80, 130, color),
  makeEmissive(
    drawStroke(
      'M0 0V-150M0 -36Q-56 -44 -54 -116M-48 -72Q-84 -76 -86 -104M0 -56Q52 -62 52 -132M44 -84Q80 -88 84 -112M0 -100Q-24 -108 -26 -142',
      color,
      18,
    ),
  ),
  scatterShapes(1, 4, [-3, -140, 6, 120], () => drawCircle(0, 0, 3.5, CREAM, 0.6)),
];

const drawFanCoral = (color: string): Svg =>
  repeatShape(7, (index) =>
    positionSvg(
      0,
      0,
      1,
      [
        drawPath('M0 0L-19 -104a19 20 0 0 1 38 0Z', [
          lightenColor(color, 0.3),
          darkenColor(color, 0.15),
        ]),
        drawStroke('M0 -30V-104', CREAM, 2, 0.5),
      ],
      index * 19 - 57,
    ),
  );

const drawTubeSponge = (color: string): Svg =>
  [78, 118, 60].map((height, index) =>
    positionSvg(
      index * 24 - 24,
      0,
      1,
      [
        drawPath(`M-9 0L-17 ${-height}H17L9 0Z`, shadeCylinder(color)),
        drawEllipse(0, -height, 17, 8, lightenColor(color, 0.45)),
        drawEllipse(0, -height, 11, 4, darkenColor(color, 0.35)),
      ],
      index * 11 - 11,
    ),
  );

const drawKelp = (segmentCount: number, color: string): Svg =>
  repeatShape(segmentCount, (index) =>
    positionSvg(
      0,
      -index * 110,
      1,
      scaleAxes(index % 2 === 0 ? 1 : -1, 1, [
        drawStroke('M0 0Q26 -55 0 -110', color, 7),
        positionSvg(
          11,
          -36,
          1,
          drawPath('M0 0C40 0 34 -52 68 -78C14 -76 14 -34 0 0Z', [
            lightenColor(color, 0.25),
            color,
          ]),
        ),
        positionSvg(
          6,
          -92,
          1,
          drawPath('M0 0C40 0 30 -42 58 -68C10 -62 12 -34 0 0Z', [
            lightenColor(color, 0.25),
            color,
          ]),
          -24,
        ),
        drawCircle(15, -40, 6, lightenColor(color, 0.35)),
      ]),
    ),
  );

const seabed: Svg = [
  drawGround(['#F9E5B0', '#E9C69C', '#B496A6']),
  drawPebbles(4, '#B5939A'),
  positionSvg(250, 962, 0.9, drawStar(CORAL), 20),
  positionSvg(740, 975, 0.26, drawFanCoral(PINK), 14),
];

const drawForeground = (seed: number): Svg => [
  scatterShapes(seed, 22, [20, 60, 960, 560], (index) =>
    makeEmissive([
      drawCircle(0, 0, 6 + (index % 3) * 4, WHITE, 0.2),
      drawCircle(-2, -3, 2.4, WHITE, 0.8),
    ]),
  ),
  addMirrorImage([
    positionSvg(14, 1040, 0.9, drawKelp(3, '#14687A'), -2),
    positionSvg(84, 1050, 0.75, drawKelp(2, '#11556F'), 8),
  ]),
];

const coralGarden: Svg = [
  drawOpenWater(1),
  scatterShapes(2, 7, [0, 650, 1000, 30], () =>
    drawStroke('M0 40V-110M0 -20Q-40 -30 -40 -80M0 -40Q36 -44 38 -96', '#4F9CDC', 15),
  ),
  drawPath(
    'M-20 760V690Q60 640 170 690Q240 730 310 690Q380 620 500 630T700 690Q770 720 830 680Q930 640 1020 690V760Z',
    ['#7480D6', '#525FB8'],
  ),
  positionSvg(500, 640, 1.75, drawBranchCoral('#FF8FA8')),
  positionSvg(385, 690, 1.3, drawFanCoral(VIOLET), -16),
  positionSvg(625, 690, 1.25, drawTubeSponge(GOLD), 10),
  positionSvg(500, 735, 1.7, drawRock('#7F86D6')),
  positionSvg(150, 720, 1.6, drawBranchCoral('#FF9A6B')),
  positionSvg(860, 700, 1.7, drawFanCoral(PINK), 6),
  seabed,
  positionSvg(440, 738, 0.6, drawFanCoral('#5FDBC4')),
  positionSvg(560, 738, 0.5, drawBranchCoral(CORAL)),
  positionSvg(70, 780, 1.3, drawRock('#7F86D6')),
  positionSvg(140, 785, 0.9, drawTubeSponge(VIOLET)),
  positionSvg(920, 780, 1.05, drawBranchCoral(GOLD)),
  scatterShapes(4, 6, [560, 220, 330, 130], () => drawFish(GOLD)),
  positionSvg(210, 400, 1.2, scaleAxes(-1, 1, drawFish(CORAL))),
  positionSvg(200, 200, 1.1, drawJellyfish(PINK), -10),
  drawForeground(1),
];

const kelpForest: Svg = [
  drawOpenWater(2),
  applyOpacity(
    0.45,
    scatterShapes(1, 11, [0, 730, 1000, 10], () => drawKelp(5, '#56C7C4')),
  ),
  scatterShapes(5, 6, [120, 740, 760, 10], (index) => drawKelp(4 + (index % 2), '#36AE9A')),
  seabed,
  addMirrorImage([
    positionSvg(160, 750, 1.1, drawKelp(6, '#6FBF6A'), -2),
    positionSvg(50, 790, 1.35, drawKelp(6, '#248F78'), 1),
  ]),
  positionSvg(130, 790, 0.9, drawRock('#7F86D6')),
  positionSvg(880, 785, 0.8, drawTubeSponge(CORAL)),
  positionSvg(495, 738, 1, [
    drawShadow(0, 0, 100),
    positionSvg(0, -10, 0.85, drawFanCoral(PINK)),
    drawPath('M-78 -30Q0 -14 78 -30Q60 6 0 6T-78 -30Z', shadeVertically('#F27FA5')),
    drawGlow(0, -44, 170),
    makeEmissive(drawCircle(0, -44, 22, [WHITE, '#FFE3C9'])),
  ]),
  scatterShapes(7, 6, [330, 330, 320, 150], () => drawFish('#FF9450')),
  positionSvg(620, 170, 0.9, drawJellyfish('#C9A8FF'), 10),
  positionSvg(370, 210, 0.6, drawJellyfish(PINK), -10),
  drawForeground(2),
];

const HULL_PATH = 'M-290 -210H-150V-160H170L190 -196H300Q270 -20 150 30H-220Q-290 -70 -290 -210Z';

const ship: Svg = [
  drawStroke('M0 -160V-500M-110 -440H110M-190 -210V-340M280 -190L370 -240', BARK, 15),
  drawStroke('M0 -490L360 -236M0 -490L-190 -336', CREAM, 2, 0.5),
  drawPath(
    'M-104 -434H104Q132 -340 104 -250L70 -272L48 -240L14 -268L-26 -236L-50 -270L-96 -246Q-74 -340 -104 -434Z',
    shadeCylinder('#F7EEDD'),
  ),
  positionSvg(10, -354, 1.6, drawStar(CORAL)),
  positionSvg(0, -490, 1, drawFlag(GOLD)),
  drawPath(HULL_PATH, ['#C98A5E', '#7E566A']),
  clipToPath(
    HULL_PATH,
    repeatShape(6, (index) =>
      drawStroke(
        `M-300 ${index * 32 - 160}Q0 ${index * 32 - 120} 300 ${index * 32 - 170}`,
        '#6B465E',
        3,
        0.45,
      ),
    ),
  ),
  drawStroke('M-294 -210H-150V-160H170L190 -196H302', '#EBB87C', 14),
  [-190, -80, 30, 140].map((x) => [
    drawCircle(x, -96, 27, GOLD),
    drawLitPane(traceCircle(x, -96, 19)),
    drawGlow(x, -96, 100),
  ]),
  drawVine([-280, -206, -150, -160, 44], 7, '#4FBF94'),
];

const treasureChest: Svg = [
  drawShadow(0, 0, 90),
  drawPath('M-56 -56V-100Q0 -132 56 -100V-56Z', darkenColor(BARK)),
  drawGlow(0, -64, 170),
  makeEmissive(
    scatterShapes(1, 14, [-46, -74, 92, 16], (index) =>
      drawCircle(0, 0, 12, pickCyclic([GOLD, '#FFE9A0'], index)),
    ),
  ),
  drawRect(-60, -58, 120, 58, shadeVertically(WOOD), 6),
  drawStroke('M-38 -54V-4M38 -54V-4M-56 -56H56M0 -54v18', GOLD, 9),
];

const sunkenShip: Svg = [
  drawOpenWater(5),
  scatterShapes(2, 5, [0, 740, 1000, 10], () => drawKelp(2, '#3AA2BC')),
  positionSvg(495, 716, 1, ship, -7),
  drawFloodlight(480, 400, 280),
  seabed,
  positionSvg(250, 740, 0.75, drawFanCoral(VIOLET)),
  positionSvg(720, 735, 0.7, drawBranchCoral(PINK)),
  positionSvg(125, 790, 1, treasureChest),
  positionSvg(890, 780, 1.1, drawTubeSponge(GOLD)),
  scatterShapes(3, 5, [680, 200, 240, 130], () => drawFish(CORAL)),
  positionSvg(150, 290, 0.95, drawJellyfish('#C9A8FF'), -8),
  drawForeground(3),
];

export const ocean = [coralGarden, kelpForest, sunkenShip];
