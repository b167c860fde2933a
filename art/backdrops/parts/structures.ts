import { drawGlow, drawLitPane } from './lights';
import { ACCENT_COLORS, BARK, CORAL, CREAM, NAVY, WOOD } from './palette';
import { darkenColor, lightenColor } from '../../shared/color';
import {
  pickCyclic,
  repeatAlongSpan,
  repeatGrid,
  repeatRadially,
  repeatShape,
  scatterShapes,
  traceSpan,
  type Area,
  type Span,
} from '../../shared/layout';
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
} from '../../shared/shapes';
import { applyOpacity, positionSvg, type Svg } from '../../shared/svg';

export const drawFence = (x: number, baseY: number, postCount: number, color = CREAM): Svg => [
  drawStroke(
    `M${x} ${baseY - 44}h${(postCount - 1) * 32}M${x} ${baseY - 18}h${(postCount - 1) * 32}`,
    darkenColor(color, 0.15),
    7,
  ),
  repeatShape(postCount, (index) =>
    drawPath(`M${x + index * 32 - 8} ${baseY}v-58l8 -11l8 11v58Z`, shadeVertically(color)),
  ),
];

export const drawBunting = (span: Span, count: number): Svg => [
  drawStroke(traceSpan(span), CREAM, 2.5),
  repeatAlongSpan(span, count, (index, degrees) =>
    positionSvg(
      0,
      0,
      1,
      drawPath('M-19 0H19L0 42Z', shadeVertically(pickCyclic(ACCENT_COLORS, index))),
      degrees,
    ),
  ),
];

export const drawFlag = (color: string): Svg => [
  drawStroke('M0 0V-66', BARK, 4),
  drawPath('M2 -64Q20 -70 32 -58T62 -54Q46 -38 30 -42T2 -36Z', color),
];

export const drawBricks = (seed: number, count: number, area: Area, color: string): Svg =>
  applyOpacity(
    0.45,
    scatterShapes(seed, count, area, () => [
      drawRect(-20, -8, 36, 15, color, 4),
      drawRect(-2, 11, 30, 15, color, 4),
    ]),
  );

export const drawArchedWindow = (frameColor = CREAM): Svg => [
  drawPath(traceArch(0, 5, 54, 80), frameColor),
  drawLitPane(traceArch(0, 0, 42, 69)),
  drawStroke('M0 0V-69M-21 -36H21', frameColor, 3.5),
  drawRect(-31, 1, 62, 8, frameColor, 4),
  drawGlow(0, -34, 105),
];

export const drawCottage = (wallColor: string, roofColor: string): Svg => [
  drawRect(34, -186, 22, 60, darkenColor(roofColor), 3),
  drawPath('M-76 0V-112L0 -176L76 -112V0Z', shadeVertically(wallColor)),
  drawStroke('M-88 -104L0 -180L88 -104', roofColor, 20),
  drawPath(traceArch(32, 0, 38, 72), roofColor),
  positionSvg(-32, -34, 0.7, drawArchedWindow()),
  drawLitPane(traceCircle(0, -124, 13)),
];

export const drawSkyline = (seed: number, baseY: number, color: string): Svg =>
  scatterShapes(seed, 12, [-20, baseY, 1040, 10], (index) => {
    const height = pickCyclic([250, 180, 310, 210, 270], index);
    return [
      drawRect(-58, -height, 116, height + 100, [color, lightenColor(color, 0.35)], 8),
      drawRect(-30, -height - 16, 44, 20, color, 4),
      repeatGrid(3, 4, (column, row) =>
        (column + row * 2 + index) % 3 === 0
          ? []
          : drawLitPane(`M${column * 30 - 38} ${row * 38 - height + 24}h16v21h-16Z`, '#EDF6FD'),
      ),
    ];
  });

export const drawCrate = (color = WOOD): Svg => [
  drawRect(-45, -80, 90, 80, darkenColor(color, 0.18), 5),
  drawStroke('M-39 -74H39V-6H-39ZM-39 -6L39 -74', lightenColor(color, 0.15), 11),
];

export const drawBarrel = (color = WOOD): Svg => [
  drawShadow(0, 0, 58),
  drawPath('M-32 0Q-50 -48 -32 -96H32Q50 -48 32 0Z', shadeCylinder(color)),
  drawStroke('M-37 -22Q0 -14 37 -22M-37 -74Q0 -66 37 -74', darkenColor(color, 0.45), 6),
];

export const drawBench = (color = WOOD): Svg => [
  drawShadow(0, 0, 110),
  drawStroke('M-62 0V-88M62 0V-88', NAVY, 7),
  [-92, -70].map((y) => drawRect(-78, y, 156, 16, shadeVertically(color), 6)),
  drawRect(-86, -44, 172, 14, shadeVertically(color), 6),
];

export const drawClock = (color: string): Svg => [
  drawCircle(0, 0, 50, shadeVertically(color)),
  drawLitPane(traceCircle(0, 0, 41), CREAM),
  repeatRadially(12, drawCircle(0, -33, 2.2, NAVY)),
  drawStroke('M-16 -11L0 0L20 -19', NAVY, 4.5),
  drawCircle(0, 0, 4.5, CORAL),
];

export const drawGear = (color: string): Svg => [
  repeatRadially(10, drawRect(-9, -62, 18, 22, color, 4)),
  drawCircle(0, 0, 49, color),
  drawCircle(0, 0, 37, darkenColor(color, 0.22)),
  repeatRadially(5, drawRect(-5, -40, 10, 40, color)),
  drawCircle(0, 0, 15, lightenColor(color)),
  drawCircle(0, 0, 6, darkenColor(color, 0.45)),
];

export const drawAwning = (x: number, y: number, stripeCount: number, color: string): Svg => [
  drawRect(x + 6, y + 50, stripeCount * 40 - 12, 46, [`${NAVY}/0.3`, `${NAVY}/0`]),
  repeatShape(stripeCount, (index) =>
    drawPath(
      `M${x + index * 40} ${y}h40v48a20 18 0 0 1 -40 0Z`,
      shadeVertically(index % 2 === 0 ? color : CREAM),
    ),
  ),
  drawRect(x - 6, y - 8, stripeCount * 40 + 12, 13, darkenColor(color), 6),
];

export const drawBall = (color: string): Svg => [
  drawShadow(0, 0, 40),
  drawCircle(0, -28, 28, shadeVertically(color)),
  drawStroke('M-26 -34Q0 -18 26 -34M-4 -55Q-16 -28 -4 -1', CREAM, 3.5),
];

export const drawTrafficCone = (): Svg => [
  drawPath('M-20 -4L-5 -60H5L20 -4Z', shadeCylinder('#FF8F45')),
  drawPath('M-14 -25L-10 -40H10L14 -25Z', CREAM),
  drawRect(-28, -7, 56, 8, '#E5702F', 4),
];
