import { pickCyclic, repeatShape } from '../shared/layout';
import {
  drawEllipse,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawShadow,
  drawStroke,
  shadeVertically,
} from '../shared/shapes';
import { addMirrorImage, positionSvg, type Svg } from '../shared/svg';
import { drawFireflies, drawFloodlight, drawHangingLantern, drawLampPost } from './parts/lights';
import { ACCENT_COLORS, BARK, BLUE, CORAL, GOLD, LIME, NAVY, TEAL, WOOD } from './parts/palette';
import { drawLeafFrame, drawMeadow } from './parts/plants';
import { drawSky } from './parts/sky';
import { drawBall, drawFence, drawFlag } from './parts/structures';
import { drawHills } from './parts/terrain';
import { drawTree, drawTreeLine } from './parts/trees';

const slideTower: Svg = [
  drawShadow(40, 0, 230),
  drawStroke('M-62 0V-320M62 0V-320', WOOD, 15),
  repeatShape(4, (index) => drawStroke(`M-28 ${-26 - index * 36}h56`, GOLD, 8)),
  drawStroke('M-28 0V-170M28 0V-170', BLUE, 8),
  repeatShape(5, (index) =>
    drawRect(index * 22 - 52, -236, 16, 66, pickCyclic(ACCENT_COLORS, index), 6),
  ),
  drawRect(-78, -178, 156, 16, shadeVertically(BARK), 6),
  drawHangingLantern(0, -320, 16),
  drawRoundedPath('M-88 -318L0 -396L88 -318Z', CORAL, 7),
  drawPath('M0 -402L94 -312H30Z', NAVY, 0.14),
  positionSvg(0, -400, 0.8, drawFlag(GOLD)),
  drawStroke('M76 -176C170 -176 160 -18 280 -18', '#F0A53C', 30),
  drawStroke('M76 -188C176 -188 166 -30 284 -30', '#FFD866', 14),
];

const swingSet: Svg = [
  drawShadow(0, 0, 170),
  [-44, 44].map((x) => [
    drawStroke(`M${x - 22} -260V-66M${x + 22} -260V-66`, NAVY, 3),
    drawRect(x - 31, -70, 62, 13, CORAL, 6),
  ]),
  addMirrorImage(drawStroke('M-136 0L-104 -262L-84 -8', TEAL, 13), 0),
  drawStroke('M-118 -262H118', GOLD, 16),
];

export const playground: Svg[] = [
  [
    drawSky(6, 740, 170),
    drawHills(3, 560, 60, ['#B3CDEA', '#DCEBE0']),
    drawTreeLine(2, 650, '#86C79A'),
    drawFence(0, 722, 33),
    drawMeadow(4),
    drawEllipse(500, 842, 470, 112, ['#FBE5B4', '#EDC78E']),
    positionSvg(975, 730, 1.7, drawTree(LIME)),
    positionSvg(15, 720, 1.55, drawTree()),
    positionSvg(195, 740, 1.1, swingSet),
    positionSvg(490, 740, 1, slideTower),
    positionSvg(825, 745, 1.1, drawLampPost()),
    positionSvg(920, 830, 0.9, drawBall(BLUE)),
    drawFloodlight(480, 640, 440),
    drawFireflies(5),
    drawLeafFrame(),
  ],
];
