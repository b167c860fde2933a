import { darkenColor } from '../shared/color';
import {
  pickCyclic,
  repeatAlongSpan,
  repeatRadially,
  repeatShape,
  scatterShapes,
  traceSpan,
  type Span,
} from '../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawHalo,
  drawPath,
  drawRect,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceArch,
} from '../shared/shapes';
import { addMirrorImage, makeEmissive, positionSvg, type Svg } from '../shared/svg';
import {
  drawFireflies,
  drawFloodlight,
  drawGlow,
  drawHangingLantern,
  drawLantern,
  drawLitPane,
} from './parts/lights';
import { BARK, CORAL, GOLD, LEAF, LIME, PINE, PINK, WHITE, WOOD } from './parts/palette';
import { drawFern, drawLeafFan, drawLeafFrame, drawMeadow, drawVine } from './parts/plants';
import { drawSky } from './parts/sky';
import { drawHills, drawMist, drawRipples, drawRock, drawWater } from './parts/terrain';
import { drawBush, drawFoliage, drawPalm, drawTreeLine } from './parts/trees';

const drawJungleDistance = (seed: number, sunX: number): Svg => [
  drawSky(seed, sunX, 205, ['#7FD0DE', '#B8EBDD', '#F2F7C9', '#FFF0BE']),
  drawHills(seed, 470, 90, ['#A3D6C4', '#D2EDD0']),
  scatterShapes(seed, 6, [0, 600, 1000, 30], () =>
    positionSvg(0, 0, 0.6, drawPalm('#8CCBAE', '#9CCBB0')),
  ),
  drawTreeLine(seed, 620, '#7CC49C'),
  drawMist(660),
];

const tropicalFlower: Svg = makeEmissive([
  repeatRadially(5, drawEllipse(0, -17, 13, 18, ['#FF9A8A', '#F0527A'])),
  drawCircle(0, 0, 7, GOLD),
]);

const drawJungleFrame = (seed: number): Svg => [
  addMirrorImage([
    drawPath('M-20 800V0H56Q30 400 62 680Q74 770 130 800Z', shadeCylinder('#7A5648')),
    drawVine([100, 0, 110, 390, 0], 11, LEAF),
    positionSvg(20, 30, 1.6, drawFoliage(seed, PINE)),
    positionSvg(230, -24, 1.2, drawFoliage(seed + 1, '#3A9A6C')),
    positionSvg(-10, 150, 1.5, drawLeafFan('#2F9468'), 100),
    positionSvg(70, 805, 1.4, drawLeafFan('#3FA56A'), 8),
  ]),
  drawVine([230, 30, 780, 20, 74], 18),
  positionSvg(105, 755, 1, tropicalFlower),
  positionSvg(915, 735, 1.15, tropicalFlower),
  positionSvg(880, 110, 0.9, tropicalFlower),
  drawFireflies(seed, [100, 340, 800, 440]),
  drawLeafFrame(),
];

const waterfall: Svg = [
  drawJungleDistance(18, 545),
  drawPath(
    'M0 700V430Q120 380 240 400Q270 320 380 312Q500 340 620 306Q720 310 750 380Q880 350 1000 420V700Z',
    ['#A9A2CC', '#7F84B8'],
  ),
  drawPath(
    'M0 436Q120 376 240 396Q270 314 380 306Q500 334 620 300Q724 304 754 376Q880 344 1000 414V450Q940 440 900 410Q850 430 810 406Q760 430 726 396Q700 350 660 362Q620 340 580 356H420Q380 340 350 368Q290 360 270 424Q220 450 180 426Q130 460 90 446Q40 476 0 470Z',
    shadeVertically(LIME),
  ),
  addMirrorImage([
    positionSvg(372, 500, 1.3, drawRock('#9B98C9')),
    positionSvg(250, 590, 1.5, drawRock('#A9A2CC')),
    positionSvg(366, 672, 1.75, drawRock('#8C8CC0')),
    positionSvg(190, 676, 1.3, drawRock('#9B98C9')),
  ]),
  positionSvg(330, 322, 0.7, drawBush()),
  positionSvg(690, 336, 0.8, drawLeafFan(PINE)),
  positionSvg(300, 600, 0.7, drawLeafFan(LEAF), -10),
  positionSvg(700, 520, 0.62, drawBush(LEAF, PINK)),
  drawVine([300, 380, 296, 500, 0], 5, LEAF),
  drawFloodlight(500, 520, 380),
  drawWater('M0 660H1000V780H0Z'),
  {
    day: drawPath('M428 326Q500 306 572 326L592 676H408Z', ['#6FCFE8', '#A9E9F5', '#EDFCFF']),
    night: drawPath('M428 326Q500 306 572 326L592 676H408Z', ['#6F9AE8', '#93C4F5', '#D6ECFF']),
  },
  makeEmissive([
    scatterShapes(2, 14, [432, 340, 136, 220], () => drawStroke('M0 0V80', WHITE, 6, 0.6)),
    drawHalo(500, 660, 240, 90, '#E3F6FF', 0.6),
    scatterShapes(3, 13, [390, 662, 220, 16], () => drawCircle(0, 0, 27, [WHITE, '#D6F0FC'])),
  ]),
  drawRipples(2, 8, [200, 690, 600, 18]),
  drawMeadow(20, [CORAL, GOLD]),
  positionSvg(320, 730, 0.6, drawRock()),
  positionSvg(700, 730, 0.8, drawRock()),
  drawJungleFrame(1),
];

const BRIDGE_DECK: Span = [170, 480, 830, 480, 76];

const ropeBridge: Svg = [
  drawJungleDistance(19, 560),
  drawWater('M470 620C420 660 300 690 160 700V780H840V700C700 690 560 660 530 620Z'),
  drawRipples(4, 5, [400, 664, 200, 40]),
  addMirrorImage([
    drawPath('M0 480H190L214 550L184 600L240 670L250 760H0Z', ['#C49478', '#8F7284']),
    drawStroke('M90 560h70M120 650h70', '#E3B896', 7, 0.6),
    drawPath(
      'M0 466H180Q214 470 200 500Q170 520 150 502Q120 528 96 504Q50 530 0 506Z',
      shadeVertically(LIME),
    ),
  ]),
  repeatAlongSpan(BRIDGE_DECK, 11, () => drawStroke('M0 0V-92', '#B98A55', 4)),
  drawStroke(traceSpan([170, 388, 830, 388, 76]), '#B9824C', 9),
  drawStroke(traceSpan([170, 490, 830, 490, 76]), BARK, 7),
  repeatAlongSpan(BRIDGE_DECK, 19, (index, degrees) =>
    positionSvg(
      0,
      0,
      1,
      drawRect(-15, -12, 30, 24, shadeVertically(pickCyclic([WOOD, '#E0A468'], index)), 5),
      degrees,
    ),
  ),
  addMirrorImage([
    drawRect(160, 366, 22, 122, shadeCylinder(BARK), 7),
    positionSvg(171, 314, 0.95, drawLantern()),
  ]),
  drawHangingLantern(500, 566, 14),
  drawFloodlight(500, 500, 340),
  drawMeadow(21, [CORAL, GOLD]),
  drawJungleFrame(3),
];

const TEMPLE_STONE = '#D9C49C';

const temple: Svg = [
  repeatShape(4, (index) =>
    positionSvg(0, -index * 62, 1, [
      drawRect(
        index * 52 - 300,
        -62,
        600 - index * 104,
        62,
        [darkenColor(TEMPLE_STONE, 0.26), darkenColor(TEMPLE_STONE, 0.08)],
        4,
      ),
      drawRect(index * 52 - 306, -66, 612 - index * 104, 13, TEMPLE_STONE, 5),
      addMirrorImage(drawStroke(`M${index * 52 - 274} -12v-28h30v18h-16v-6`, '#F2E3BE', 4, 0.7), 0),
    ]),
  ),
  drawRect(-92, -366, 184, 116, shadeCylinder(TEMPLE_STONE)),
  drawRect(-110, -386, 220, 28, shadeVertically('#C4AC88'), 6),
  drawRect(-66, -412, 132, 28, shadeVertically(TEMPLE_STONE), 6),
  drawLitPane(traceArch(0, -250, 76, 94), ['#5C4F70', '#8F7284']),
  drawPath('M-70 -252H70L140 0H-140Z', '#B39C84'),
  repeatShape(11, (index) => [
    drawRect(-56 - index * 6, index * 23 - 252, 112 + index * 12, 23, '#C9B08C'),
    drawRect(-58 - index * 6, index * 23 - 252, 116 + index * 12, 12, '#FBEDC9', 4),
  ]),
  drawVine([-110, -384, 20, -400, 24], 6, LEAF),
  drawVine([100, -380, 106, -270, 0], 5, LEAF),
  positionSvg(-190, -186, 0.42, drawBush()),
  positionSvg(232, -124, 0.5, drawLeafFan(LEAF)),
  addMirrorImage(positionSvg(150, -56, 1, drawLantern()), 0),
  drawGlow(0, -290, 220),
];

const stoneSteps: Svg = [
  drawJungleDistance(20, 290),
  drawMeadow(22, [CORAL, GOLD]),
  positionSvg(500, 732, 1, temple),
  drawFloodlight(500, 620, 260),
  drawEllipse(500, 752, 70, 10, '#E8DBB4'),
  drawEllipse(470, 784, 54, 11, '#E8DBB4', 0.7),
  positionSvg(780, 740, 0.6, drawFern()),
  drawJungleFrame(5),
];

export const jungle = [waterfall, ropeBridge, stoneSteps];
