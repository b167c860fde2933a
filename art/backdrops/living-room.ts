import { darkenColor } from '../shared/color';
import { repeatShape } from '../shared/layout';
import {
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeVertically,
  traceArch,
} from '../shared/shapes';
import { addMirrorImage, makeEmissive, positionSvg, type Svg } from '../shared/svg';
import {
  drawCushion,
  drawFlowerPicture,
  drawPicture,
  drawPottedPlant,
  drawRainbowPicture,
  drawShelf,
} from './parts/furniture';
import {
  drawCurtains,
  drawLamp,
  drawPendantLamp,
  drawPlankFloor,
  drawRoomFrame,
  drawRug,
  drawWall,
  drawWindow,
} from './parts/interior';
import { drawGlow, drawStar } from './parts/lights';
import { BARK, BLUE, CORAL, CREAM, GOLD, PINK, TEAL, WOOD } from './parts/palette';
import { drawBricks, drawClock } from './parts/structures';

const sofa: Svg = [
  drawShadow(0, 0, 300),
  drawStroke('M-190 0v-24M190 0v-24', BARK, 15),
  addMirrorImage(drawRect(-196, -216, 196, 150, shadeVertically('#3BA6A6'), 38), 0),
  drawRect(-210, -70, 420, 52, darkenColor(TEAL, 0.28), 16),
  addMirrorImage(
    [
      drawRect(-184, -106, 183, 50, shadeVertically('#55C2B9'), 20),
      drawRect(-238, -146, 62, 128, shadeVertically('#36A0A2'), 28),
    ],
    0,
  ),
  positionSvg(-128, -140, 1.05, drawCushion(GOLD), -12),
  positionSvg(128, -140, 1.05, drawCushion(CORAL), 12),
  drawPath('M-30 -218H50V-122H-30Z', shadeVertically(CREAM)),
  drawStroke('M-28 -140H48M-28 -154H48', PINK, 5),
];

const fireplace: Svg = [
  drawRect(-105, -740, 210, 740, shadeVertically('#DE8F78')),
  drawBricks(2, 14, [-80, -720, 150, 480], '#F7C0A2'),
  drawRect(-120, -210, 240, 210, shadeVertically(CREAM), 4),
  drawPath(traceArch(0, 0, 150, 160), '#5C3F63'),
  makeEmissive([
    drawPath(
      'M-38 -16Q-58 -56 -24 -88Q-22 -66 -12 -66Q-14 -104 12 -126Q14 -90 36 -70Q56 -44 36 -16Z',
      ['#FF8A4C', '#FFC04F'],
    ),
    drawPath('M-18 -16Q-28 -44 2 -72Q30 -40 18 -16Z', '#FFF2B8'),
  ]),
  drawStroke('M-46 -8L44 -18M-44 -18L46 -8', BARK, 14),
  drawShelf(-136, -222, 272),
  drawGlow(0, -70, 340),
  positionSvg(30, -260, 0.76, drawClock(TEAL)),
  positionSvg(92, -222, 0.5, drawPottedPlant(GOLD)),
];

export const livingRoom: Svg[] = [
  [
    drawWall('#FBD5B0'),
    repeatShape(13, (index) => drawPath(`M${index * 80} 0h34v720h-34Z`, CREAM, 0.22)),
    drawPlankFloor('#D39A68'),
    drawWindow(900, 200, 330),
    drawCurtains(900, 160, 180, '#F2B64F'),
    positionSvg(390, 390, 1.05, drawFlowerPicture(WOOD)),
    positionSvg(520, 350, 1.15, drawRainbowPicture(TEAL)),
    positionSvg(640, 410, 0.8, drawPicture(CORAL, positionSvg(0, 2, 1.2, drawStar()))),
    drawRug('#E98A7B'),
    positionSvg(505, 738, 1, sofa),
    positionSvg(112, 738, 1, fireplace),
    drawPendantLamp(510, 170, CORAL),
    positionSvg(790, 742, 0.95, drawLamp(270)),
    positionSvg(925, 765, 1.35, drawPottedPlant(BLUE)),
    drawRoomFrame(),
  ],
];
