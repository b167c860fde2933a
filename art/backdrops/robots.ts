import { darkenColor, lightenColor } from '../shared/color';
import { pickCyclic, repeatGrid, repeatShape } from '../shared/layout';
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
import { addMirrorImage, makeEmissive, positionSvg, scaleAxes, type Svg } from '../shared/svg';
import { drawDrawers, drawJar } from './parts/furniture';
import { drawPendantLamp, drawTileFloor, drawWall, drawWindow } from './parts/interior';
import {
  drawFloodlight,
  drawGlow,
  drawLampPost,
  drawLightPool,
  drawLitPane,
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
} from './parts/palette';
import { drawSky, GOLDEN_SKY } from './parts/sky';
import {
  drawArchedWindow,
  drawBarrel,
  drawBricks,
  drawClock,
  drawCrate,
  drawGear,
  drawSkyline,
  drawTrafficCone,
} from './parts/structures';
import { drawGround, drawMist, drawPebbles, drawSteam } from './parts/terrain';

const COPPER = '#EE9A62';

const drawPipe = (pathData: string, color: string): Svg => [
  drawStroke(pathData, darkenColor(color, 0.14), 26),
  drawStroke(pathData, lightenColor(color, 0.14), 13),
];

const gauge: Svg = [
  drawCircle(0, 0, 34, GOLD),
  drawLitPane(traceCircle(0, 0, 26), CREAM),
  drawStroke('M-17 2a17 17 0 0 1 34 0', TEAL, 4),
  drawStroke('M0 6L10 -12', CORAL, 4),
];

const gearFrame: Svg = addMirrorImage([
  positionSvg(10, 970, 1.7, drawGear('#46509C'), 10),
  positionSvg(152, 1012, 0.95, drawGear('#5A62B0')),
]);

const drawButtons = (x: number, y: number, count: number): Svg =>
  makeEmissive(
    repeatShape(count, (index) =>
      drawCircle(x + index * 28, y, 9, pickCyclic(ACCENT_COLORS, index)),
    ),
  );

const pegboard: Svg = [
  drawRect(-190, -110, 380, 220, shadeVertically('#EBBE88'), 14),
  repeatGrid(12, 7, (column, row) => drawCircle(column * 30 - 165, row * 30 - 90, 2.6, BARK, 0.4)),
  drawStroke('M-136 -50V60', CORAL, 14),
  drawRect(-166, -76, 62, 30, shadeVertically('#6A74B0'), 7),
  drawStroke('M-60 60V-40M-76 -72v16a16 16 0 0 0 32 0v-16', '#6A74B0', 13),
  drawStroke('M6 -20V60', '#6A74B0', 6),
  drawStroke('M6 -68V-22', TEAL, 19),
  positionSvg(100, -34, 0.72, drawGear(BLUE)),
  positionSvg(134, 34, 0.52, drawGear(CORAL), 14),
];

const robotArm: Svg = [
  drawStroke('M0 -20L-30 -100L50 -150', GOLD, 20),
  drawStroke('M92 -166l-26 -8l-14 22l10 26l28 2', '#6A74B0', 8),
  drawCircle(-30, -100, 17, CORAL),
  drawCircle(-30, -100, 6, CREAM),
  drawPath('M-40 0C-40 -46 40 -46 40 0Z', shadeCylinder(CORAL)),
  drawGlow(88, -144, 90),
  positionSvg(88, -144, 0.7, makeEmissive(drawStar())),
];

const workshop: Svg = [
  drawWall('#9FD9D6'),
  drawBricks(3, 30, [0, 20, 1000, 660], '#D2F0E3'),
  drawTileFloor('#F2E3CE', '#DCC9BC'),
  drawPipe('M-20 90H240Q280 90 280 50V-20M1020 130H720Q680 130 680 90V-20M110 90V480', COPPER),
  positionSvg(110, 250, 1.1, gauge),
  drawWindow(860, 180, 290),
  positionSvg(500, 400, 1, pegboard),
  positionSvg(500, 738, 1.05, drawDrawers(4, 2, BLUE)),
  positionSvg(400, 591, 0.62, robotArm),
  positionSvg(560, 591, 1, [
    drawStroke('M-20 -46v-14h40v14', NAVY, 6),
    drawRect(-54, -48, 108, 48, shadeVertically(CORAL), 7),
    drawStroke('M-52 -30H52M0 -34v12', CREAM, 4),
  ]),
  positionSvg(660, 591, 0.9, drawJar(GOLD)),
  positionSvg(125, 755, 1, [
    drawShadow(0, 0, 130),
    drawRect(-95, -300, 190, 300, shadeCylinder(VIOLET), 26),
    drawRect(-72, -270, 144, 104, NAVY, 14),
    makeEmissive(drawStroke('M-54 -218q9 -44 18 0t18 0t18 0t18 0t18 0t18 0', '#8CF5D0', 5)),
    drawGlow(0, -218, 170, '#8CF5D0'),
    drawButtons(-56, -138, 5),
    positionSvg(-34, -70, 0.9, gauge),
    positionSvg(42, -70, 0.48, drawGear(GOLD)),
  ]),
  positionSvg(890, 770, 1.2, drawCrate()),
  positionSvg(890, 630, 0.74, drawGear(GOLD)),
  drawPendantLamp(370, 200, GOLD),
  drawPendantLamp(620, 220, GOLD),
  drawLightPool(),
  gearFrame,
];

const crane: Svg = [
  drawStroke('M-22 0V-500M22 0V-500M-130 -470H470M-130 -500H440L470 -470', '#F7B53C', 9),
  repeatShape(10, (index) => drawStroke(`M-22 ${-index * 48}l44 -24l-44 -24`, '#E59A30', 5)),
  repeatShape(14, (index) => drawStroke(`M${index * 40 - 120} -470l20 -30l20 30`, '#E59A30', 5)),
  drawStroke('M-120 -500L0 -570L300 -500M0 -570V-500M330 -470V-390l-50 44m50 -44l50 44', NAVY, 3),
  drawRect(-130, -470, 64, 44, '#7F88B8', 5),
  drawRect(-34, -466, 92, 64, shadeVertically(CORAL), 12),
  drawLitPane('M6 -456H48V-424H6Z'),
  drawGlow(26, -440, 130),
  positionSvg(
    330,
    -336,
    1,
    [
      drawRect(-90, -12, 180, 24, shadeVertically(TEAL), 4),
      repeatShape(6, (index) => drawCircle(index * 30 - 75, 0, 4, CREAM)),
    ],
    -3,
  ),
];

const unfinishedBuilding: Svg = [
  drawPath('M-180 0V-200H-60V-170H0V-136H60V-100H180V0Z', shadeVertically('#F5B48C')),
  drawBricks(2, 10, [-150, -90, 300, 64], '#D97F68'),
  [
    positionSvg(-120, -116, 0.8, drawArchedWindow()),
    positionSvg(-120, -18, 0.8, drawArchedWindow()),
    positionSvg(120, -18, 0.8, drawArchedWindow()),
  ],
  drawLitPane(traceArch(0, 0, 60, 84)),
  drawStroke(
    'M-180 0V-280M-60 0V-280M60 0V-230M180 0V-230M-196 -100H196M-196 -200H196M-196 -270H-44',
    '#E5605A',
    12,
  ),
  drawStroke('M60 -200L180 -100M180 -200L60 -100', '#E5605A', 5),
  drawStringLights([-60, -268, 180, -228, 16], 5),
];

const barrier: Svg = [
  drawStroke('M-56 0V-90M56 0V-90', '#7F88B8', 9),
  drawRect(-76, -86, 152, 34, CREAM, 5),
  repeatShape(4, (index) => drawPath(`M${index * 36 - 70} -52l14 -34h18l-14 34Z`, CORAL)),
  drawGlow(-56, -100, 90),
  makeEmissive(drawCircle(-56, -100, 11, GOLD)),
];

const buildingSite: Svg = [
  drawSky(27, 800, 230),
  drawSkyline(4, 690, '#B7CBEE'),
  drawMist(690),
  drawPath('M690 730Q770 600 820 616Q870 630 940 730Z', shadeVertically('#F2C47C')),
  drawGround(['#F5DCA8', '#E8BF8C', '#C4957C']),
  drawPebbles(7, '#B5856C'),
  positionSvg(180, 730, 1, crane),
  positionSvg(510, 732, 1, unfinishedBuilding),
  drawFloodlight(420, 440, 380),
  positionSvg(900, 790, 1.05, barrier),
  positionSvg(70, 790, 1, drawBarrel(BLUE)),
  positionSvg(145, 805, 0.95, drawTrafficCone()),
  gearFrame,
];

const tower: Svg = [
  positionSvg(-124, -330, 1.35, drawGear(GOLD), 8),
  positionSvg(130, -250, 1.6, drawGear(CORAL)),
  positionSvg(-150, -186, 1.05, drawGear(VIOLET), 20),
  drawPipe('M100 -70H220Q250 -70 250 -100V-170M-100 -60H-210Q-240 -60 -240 -30V0', COPPER),
  positionSvg(250, -200, 0.8, drawSteam()),
  drawPath('M-130 0L-92 -440H92L130 0Z', shadeCylinder('#5FBFC4')),
  [-444, -140].map((y, index) => [
    drawRect(-108 - index * 18, y, 216 + index * 36, 20, shadeCylinder(COPPER), 8),
    repeatShape(7, (column) => drawCircle(column * 30 - 90, y + 10, 3.5, CREAM)),
  ]),
  drawStroke('M0 -530V-590', NAVY, 5),
  drawGlow(0, -594, 110),
  makeEmissive(drawCircle(0, -594, 12, GOLD)),
  drawPath('M-96 -442C-96 -570 96 -570 96 -442Z', shadeCylinder(COPPER)),
  drawLitPane(traceCircle(0, -484, 19)),
  positionSvg(0, -350, 1.25, drawClock(GOLD)),
  positionSvg(-28, -226, 0.8, drawGear(GOLD)),
  positionSvg(46, -190, 0.56, drawGear(CREAM), 12),
  drawPath(traceArch(0, 0, 96, 110), COPPER),
  drawLitPane(traceArch(0, 0, 72, 98)),
  drawFloodlight(0, -270, 340),
];

const gearTower: Svg = [
  drawSky(28, 190, 180, GOLDEN_SKY),
  positionSvg(830, 600, 2.8, drawGear('#CFCBEA')),
  positionSvg(150, 640, 2.4, drawGear('#CFCBEA'), 10),
  drawMist(620),
  positionSvg(0, 250, 1, scaleAxes(1, 0.66, drawSkyline(6, 710, '#A9B9E6'))),
  drawGround(['#F7DDBF', '#DDB9C0', '#9484C9']),
  drawBricks(4, 18, [0, 760, 1000, 220], '#B596C0'),
  drawShadow(500, 734, 260),
  positionSvg(500, 734, 1, tower),
  addMirrorImage([
    positionSvg(140, 756, 1, drawLampPost()),
    positionSvg(50, 790, 1, [
      drawStroke('M0 0V-150', BARK, 12),
      positionSvg(0, -190, 1, drawGear(LEAF)),
      positionSvg(44, -116, 0.5, drawGear(LIME)),
    ]),
  ]),
  gearFrame,
];

export const robots = [workshop, buildingSite, gearTower];
