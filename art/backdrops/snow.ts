import { mixColors } from '../shared/color';
import { pickCyclic, repeatRadially, repeatShape, scatterShapes } from '../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawHalo,
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  traceCircle,
} from '../shared/shapes';
import { addMirrorImage, makeEmissive, positionSvg, type Svg } from '../shared/svg';
import { drawCaveWalls } from './parts/cave';
import {
  drawCrystals,
  drawFloodlight,
  drawLampPost,
  drawLantern,
  drawSparkle,
  drawStringLights,
} from './parts/lights';
import { BARK, CORAL, GOLD, NAVY, PINE, TEAL, WHITE } from './parts/palette';
import { drawFrond } from './parts/plants';
import { drawSky, drawSkyGradient } from './parts/sky';
import { drawCottage } from './parts/structures';
import { drawGround, drawHills, drawMountain, drawSteam } from './parts/terrain';
import { drawPine, drawPineLine } from './parts/trees';

const WINTER_SKY = ['#6FB0EE', '#A9D3F7', '#E3E6F7', '#FFDFD0'];

const snowGround: Svg = [
  drawGround([WHITE, '#EAF2FF', '#B9CDF2']),
  scatterShapes(3, 10, [0, 760, 1000, 220], () =>
    drawStroke('M-40 0Q0 -10 40 0', '#B9CDF2', 4, 0.55),
  ),
];

const drawSnowfall = (seed: number): Svg => [
  addMirrorImage([
    drawPath('M0 1000V900Q90 880 150 950Q220 950 260 1000Z', ['#A9BFEE', '#849CDD']),
    positionSvg(-10, 1000, 0.9, drawFrond('#2A5F86'), -52),
    positionSvg(20, 1020, 0.7, drawFrond('#234C78'), -24),
  ]),
  makeEmissive([
    scatterShapes(seed, 60, [0, 0, 1000, 760], (index) =>
      drawCircle(0, 0, 3 + (index % 3), WHITE, 0.85),
    ),
    scatterShapes(seed + 1, 5, [60, 60, 880, 320], () =>
      repeatRadially(6, drawStroke('M0 0V-16M-4 -13L0 -9L4 -13', WHITE, 2)),
    ),
  ]),
];

const aurora: Svg = {
  night: repeatShape(100, (index) => {
    const baseY = 330 + Math.sin(index / 9) * 46 - index * 0.7;
    const height = 190 + Math.sin(index * 0.9) * 22 + Math.sin(index / 4) * 30;
    return drawHalo(
      index * 10 + 5,
      baseY - height * 0.2,
      20,
      height / 2,
      mixColors('#2BFFC0', '#35C2FF', index / 100),
      0.2,
    );
  }),
};

const cabin: Svg = [
  positionSvg(46, -200, 0.7, drawSteam()),
  drawCottage('#E08A62', BARK),
  drawStroke('M-90 -114L0 -191L90 -114', WHITE, 17),
  drawEllipse(0, 2, 104, 10, WHITE),
];

const snowman: Svg = [
  drawShadow(0, 0, 80),
  drawStroke('M-34 -116L-80 -146M-66 -137l-2 -18M34 -116L78 -140', BARK, 5),
  [
    drawCircle(0, -46, 54, [WHITE, '#C4D4F5']),
    drawCircle(0, -116, 39, [WHITE, '#D6E2FA']),
    drawCircle(0, -170, 29, [WHITE, '#E3EBFC']),
  ],
  drawStroke('M-24 -146Q0 -136 24 -146M16 -142l8 34', CORAL, 12),
  drawPath('M-26 -186C-26 -226 26 -226 26 -186Z', TEAL),
  drawCircle(0, -219, 8, GOLD),
  drawPath(
    traceCircle(-9, -174, 3) +
      traceCircle(10, -174, 3) +
      traceCircle(0, -112, 4) +
      traceCircle(0, -94, 4),
    NAVY,
  ),
  drawPath('M0 -170L26 -163L0 -161Z', '#FF9245'),
];

const sled: Svg = [
  drawStroke('M-56 0H46Q74 0 66 -26M-34 0v-20M24 0v-20', BARK, 6),
  drawRect(-58, -30, 108, 13, CORAL, 6),
];

const snowyHill: Svg = [
  drawSky(21, 230, 200, WINTER_SKY),
  aurora,
  positionSvg(800, 600, 1.1, drawMountain('#7C93DE')),
  positionSvg(170, 640, 0.95, drawMountain('#90A5E6')),
  drawPineLine(2, 660, '#86B7CC'),
  drawPath('M-20 740C240 700 300 470 520 470S820 660 1020 700V780H-20Z', [WHITE, '#C9D9F7']),
  drawPath('M560 472C720 490 820 660 1020 700V780H640Q720 600 560 472Z', '#A9BFEE', 0.4),
  drawStroke(
    'M500 490C400 540 600 580 480 650S380 700 340 730M516 492C420 542 622 582 498 656S410 704 376 732',
    '#A9BFEE',
    4,
  ),
  positionSvg(520, 480, 0.72, cabin),
  positionSvg(630, 520, 0.42, drawPine(PINE, true)),
  positionSvg(690, 570, 0.5, drawPine(PINE, true)),
  positionSvg(370, 556, 0.4, drawPine(PINE, true)),
  positionSvg(500, 640, 0.9, sled, -18),
  snowGround,
  positionSvg(960, 780, 1.6, drawPine(PINE, true)),
  positionSvg(20, 750, 1.4, drawPine(PINE, true)),
  positionSvg(135, 790, 1, snowman),
  drawFloodlight(135, 680, 170),
  drawSnowfall(1),
];

const frozenPond: Svg = [
  drawSky(22, 740, 190, WINTER_SKY),
  aurora,
  positionSvg(440, 560, 1, drawMountain('#7C93DE')),
  drawPineLine(5, 570, '#86B7CC'),
  drawHills(3, 580, 20, [WHITE, '#DCE7FB']),
  positionSvg(720, 590, 0.6, cabin),
  [200, 270, 820].map((x, index) =>
    positionSvg(x, 596, 0.6 - (index % 2) * 0.16, drawPine('#4A9C94', true)),
  ),
  snowGround,
  drawEllipse(500, 684, 436, 88, '#B9CDF2'),
  {
    day: drawEllipse(500, 688, 424, 80, ['#6FC0EA', '#A9E3F7', '#D2F3FC']),
    night: drawEllipse(500, 688, 424, 80, ['#5C74D6', '#74B4E8', '#A3DEEE']),
  },
  makeEmissive([
    drawStroke('M300 690C400 630 560 740 660 690S520 640 470 690S330 730 300 690', WHITE, 3, 0.8),
    drawStroke('M200 690l60 -34M232 696l44 -24M720 720l70 -40M760 720l40 -22', WHITE, 7, 0.45),
    scatterShapes(2, 5, [200, 640, 600, 90], () => drawSparkle(WHITE)),
  ]),
  drawStringLights([140, 440, 860, 440, 56], 14),
  addMirrorImage([
    positionSvg(140, 700, 1.1, drawLampPost()),
    positionSvg(20, 780, 1.55, drawPine(PINE, true)),
  ]),
  positionSvg(900, 830, 1.1, sled),
  drawSnowfall(3),
];

const drawIcicles = (index: number, wallColor: string): Svg =>
  repeatShape(3, (column) => {
    const length = pickCyclic([44, 70, 36, 58, 84], index * 2 + column);
    return drawPath(`M${column * 15 - 23} 0l6 ${length}q2 4 4 0L${column * 15 - 7} 0Z`, [
      wallColor,
      mixColors(wallColor, WHITE, 0.6),
    ]);
  });

const iceCave: Svg = [
  positionSvg(0, 180, 1, [drawSkyGradient(4, WINTER_SKY), aurora]),
  positionSvg(560, 700, 0.8, drawMountain('#90A5E6')),
  drawPineLine(5, 730, '#A5C9DA'),
  {
    day: drawCaveWalls('#DDF6FF', '#4A8FDD', drawIcicles),
    night: drawCaveWalls('#8FD0F2', '#2C3A9E', drawIcicles),
  },
  drawGround(['#EAFAFF', '#BFE5FA', '#7FB0EA']),
  drawStroke('M240 800l80 -30M290 806l50 -18M640 960l110 -36M700 962l60 -20', WHITE, 6, 0.5),
  positionSvg(490, 734, 1.45, drawCrystals('#6FD6F2')),
  positionSvg(130, 760, 1.4, drawCrystals('#A99CF5'), 6),
  positionSvg(875, 765, 1.5, drawCrystals('#7FE3E0'), -6),
  positionSvg(595, 682, 1, drawLantern()),
  scatterShapes(5, 14, [40, 60, 920, 480], () => drawSparkle(WHITE)),
  addMirrorImage(positionSvg(30, 1030, 1.25, drawCrystals('#4470D6'), 16)),
];

export const snow = [snowyHill, frozenPond, iceCave];
