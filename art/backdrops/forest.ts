import { darkenColor } from '../shared/color';
import { repeatAlongSpan, scatterShapes, traceSpan, type Span } from '../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
  traceArch,
  traceCircle,
} from '../shared/shapes';
import { addMirrorImage, positionSvg, scaleAxes, type Svg } from '../shared/svg';
import {
  drawFireflies,
  drawHangingLantern,
  drawLantern,
  drawLitPane,
  drawSunbeams,
} from './parts/lights';
import { BARK, GOLD, LEAF, LIME, PINE, PINK, TEAL, WHITE, WOOD } from './parts/palette';
import {
  drawButterfly,
  drawFernFrame,
  drawLeafFrame,
  drawMeadow,
  drawMushroom,
  drawReeds,
} from './parts/plants';
import { drawSky, GOLDEN_SKY } from './parts/sky';
import { drawArchedWindow } from './parts/structures';
import {
  drawHills,
  drawMist,
  drawMountain,
  drawRipples,
  drawRock,
  drawWater,
} from './parts/terrain';
import {
  drawBush,
  drawFoliage,
  drawPine,
  drawPineLine,
  drawTree,
  drawTreeLine,
} from './parts/trees';

const clearing: Svg = [
  drawSky(1, 640, 200),
  positionSvg(300, 640, 1, drawMountain('#9DB2E6')),
  positionSvg(560, 660, 1.12, drawMountain('#8CA4E0')),
  drawPineLine(1, 620, '#A5D3C2'),
  drawMist(640),
  drawPineLine(2, 700, '#6DB79C'),
  drawMeadow(1),
  positionSvg(215, 730, 1.05, drawPine('#47A183')),
  positionSvg(800, 728, 1.15, drawTree(LIME)),
  positionSvg(60, 780, 1.95, drawPine()),
  positionSvg(960, 780, 1.8, drawPine()),
  drawSunbeams(640, 200, -6),
  positionSvg(500, 732, 1, [
    drawShadow(0, 0, 80),
    drawPath('M-58 0Q-38 -14 -38 -50H38Q38 -14 58 0Z', shadeCylinder(BARK)),
    drawEllipse(0, -50, 38, 11, '#EBC48F'),
    positionSvg(0, -104, 0.95, drawLantern()),
  ]),
  positionSvg(120, 810, 0.9, drawMushroom()),
  positionSvg(78, 822, 0.6, drawMushroom()),
  positionSvg(915, 810, 0.75, drawBush(LEAF, WHITE)),
  positionSvg(440, 570, 1, drawButterfly(GOLD), -20),
  drawFireflies(1),
  drawFernFrame(),
];

const BRIDGE_RAIL: Span = [250, 580, 750, 580, -86];

const footbridge: Svg = [
  repeatAlongSpan(BRIDGE_RAIL, 11, () => drawRect(-6, -12, 12, 84, shadeCylinder(WOOD), 5)),
  drawStroke(traceSpan(BRIDGE_RAIL), '#E0A468', 12),
  drawPath('M226 654Q500 462 774 654V690H716Q500 510 284 690H226Z', shadeVertically('#A96C47')),
  drawStroke('M226 652Q500 462 774 652', '#EBB87C', 14),
  addMirrorImage([
    drawRect(232, 540, 22, 150, shadeCylinder(WOOD), 7),
    positionSvg(243, 486, 1, drawLantern()),
  ]),
];

const creekBridge: Svg = [
  drawSky(2, 400, 230, GOLDEN_SKY),
  drawHills(3, 480, 70, ['#B3C7E8', '#DCEBE0']),
  drawPineLine(3, 560, '#A5D3C2'),
  drawTreeLine(4, 610, '#7CC295'),
  drawHills(4, 630, 14, ['#A9D98A', '#6DB872']),
  drawWater(
    'M480 604C430 630 400 640 330 680S120 700 0 700V780H1000V700C860 700 690 700 620 660S540 630 530 604Z',
  ),
  drawRipples(1, 7, [380, 650, 250, 56]),
  footbridge,
  positionSvg(200, 708, 0.75, drawRock()),
  positionSvg(800, 706, 0.8, drawBush(LEAF, PINK)),
  drawMeadow(5),
  positionSvg(50, 770, 1.9, drawTree()),
  positionSvg(950, 770, 1.9, drawPine()),
  positionSvg(150, 760, 0.9, drawReeds()),
  positionSvg(890, 800, 0.7, drawRock()),
  positionSvg(560, 430, 1, drawButterfly(PINK), 20),
  drawFireflies(2),
  drawLeafFrame(),
];

const oakTrunk: Svg = [
  drawShadow(500, 742, 300),
  drawStroke(
    'M470 470Q380 400 230 370Q170 356 130 300M530 450Q640 400 770 376Q830 360 860 300M480 400L400 250M530 400L620 240',
    BARK,
    42,
  ),
  drawPath(
    'M310 744Q410 710 412 590Q416 470 380 400L500 330L620 400Q584 470 590 590Q594 710 696 744Q620 752 580 736Q500 756 420 736Q380 752 310 744Z',
    shadeCylinder('#96634A'),
  ),
  drawStroke(
    'M440 450q14 70 0 150M556 440q-10 60 2 110M566 600q0 60 26 104M432 640q-4 40 -26 66',
    darkenColor(BARK),
    5,
    0.4,
  ),
  drawPath(traceArch(500, 740, 104, 140), darkenColor(BARK)),
  drawPath(traceArch(500, 740, 84, 129), shadeVertically(TEAL)),
  drawLitPane(traceCircle(500, 654, 16)),
  drawCircle(526, 696, 5, GOLD),
  positionSvg(498, 540, 0.95, drawArchedWindow('#E0A468')),
];

const oldOak: Svg = [
  drawSky(3, 860, 90, GOLDEN_SKY),
  drawHills(2, 580, 30, '#C9E0CC'),
  drawTreeLine(6, 610, '#B4D9BC'),
  drawMist(640),
  drawTreeLine(7, 690, '#7CBF92'),
  drawMeadow(8),
  scatterShapes(2, 5, [130, 250, 740, 50], (index) =>
    scaleAxes(1.7, 1.5, drawFoliage(index, PINE)),
  ),
  drawStroke('M150 300V660M222 300V660', '#E8CC98', 4),
  drawRect(134, 654, 104, 14, shadeVertically(WOOD), 6),
  oakTrunk,
  positionSvg(370, 150, 1.6, drawFoliage(1, LIME)),
  positionSvg(620, 160, 1.55, drawFoliage(2, '#74BE62')),
  positionSvg(170, 260, 1.35, drawFoliage(3, LEAF)),
  positionSvg(830, 270, 1.3, drawFoliage(4, LEAF)),
  positionSvg(500, 275, 1.5, drawFoliage(5, '#63B765')),
  drawHangingLantern(310, 400, 30),
  drawHangingLantern(700, 400, 46),
  positionSvg(385, 750, 0.6, drawMushroom()),
  positionSvg(835, 775, 0.9, drawMushroom()),
  positionSvg(970, 780, 1, drawBush(LEAF, WHITE)),
  positionSvg(20, 790, 0.9, drawBush()),
  drawFireflies(3),
  drawFernFrame(),
];

export const forest = [clearing, creekBridge, oldOak];
