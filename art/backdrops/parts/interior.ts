import { drawBeam, drawFloodlight, drawGlow, drawLightPool, drawLitPane } from './lights';
import { BARK, CREAM, GOLD, NAVY } from './palette';
import { drawLeafFan } from './plants';
import { drawCloud, drawSkyGradient, drawSunOrMoon } from './sky';
import { drawHills } from './terrain';
import { drawTreeLine } from './trees';
import { darkenColor, lightenColor } from '../../shared/color';
import { repeatGrid, repeatShape } from '../../shared/layout';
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
} from '../../shared/shapes';
import {
  addMirrorImage,
  applyOpacity,
  clipToPath,
  makeEmissive,
  positionSvg,
  scaleAxes,
  type Svg,
} from '../../shared/svg';

export const drawWall = (color: string): Svg => [
  drawRect(0, 0, 1000, 730, [darkenColor(color, 0.06), color, lightenColor(color, 0.2)]),
  { night: drawRect(0, 0, 1000, 730, ['#24227A/0.7', '#3A2F96/0.4', '#3A2F96/0.2']) },
];

export const drawWallpaper = (motif: Svg): Svg =>
  applyOpacity(
    0.35,
    repeatGrid(11, 7, (column, row) =>
      positionSvg(column * 100 + (row % 2) * 50, 36 + row * 84, 1, motif),
    ),
  );

export const drawWainscot = (color: string): Svg => [
  drawRect(0, 590, 1000, 140, shadeVertically(color)),
  repeatShape(10, (index) => drawRect(index * 100 + 13, 616, 74, 72, darkenColor(color, 0.09), 6)),
  drawRect(0, 582, 1000, 14, lightenColor(color, 0.5)),
];

const drawFloorEdges = (): Svg => [
  drawRect(0, 702, 1000, 20, CREAM),
  drawRect(0, 722, 1000, 44, [`${NAVY}/0.22`, `${NAVY}/0`]),
  drawRect(0, 900, 1000, 100, [`${NAVY}/0`, `${NAVY}/0.22`]),
];

export const drawPlankFloor = (color = '#E2AA72'): Svg => [
  drawRect(0, 720, 1000, 280, [lightenColor(color, 0.2), darkenColor(color, 0.08)]),
  repeatShape(15, (index) =>
    drawStroke(
      `M${500 + (index - 7) * 76} 720L${500 + (index - 7) * 150} 1000`,
      darkenColor(color, 0.3),
      2.5,
      0.3,
    ),
  ),
  drawFloorEdges(),
];

export function drawTileFloor(baseColor: string, tileColor: string): Svg {
  const projectCorner = (column: number, row: number) => {
    const depth = row * 30 + row * row * 5.2;
    return `${500 + (column - 6) * (90 + depth * 0.36)} ${720 + depth}`;
  };
  const drawTile = (column: number, row: number) =>
    drawPath(
      `M${projectCorner(column, row)}L${projectCorner(column + 1, row)}L${projectCorner(column + 1, row + 1)}L${projectCorner(column, row + 1)}Z`,
      tileColor,
    );
  return [
    drawRect(0, 720, 1000, 280, baseColor),
    repeatGrid(12, 5, (column, row) => ((column + row) % 2 === 0 ? drawTile(column, row) : [])),
    drawFloorEdges(),
  ];
}

export const drawRug = (color: string): Svg => [
  drawEllipse(500, 873, 410, 92, darkenColor(color, 0.25)),
  drawEllipse(500, 866, 410, 92, color),
  drawEllipse(500, 865, 372, 78, lightenColor(color, 0.6)),
  drawEllipse(500, 865, 356, 73, lightenColor(color, 0.12)),
  drawEllipse(500, 863, 250, 48, lightenColor(color, 0.28)),
];

/** Draws the outdoors inside `pathData`, with the sun or moon at (`sunX`, `sunY`). */
const drawOutdoorView = (pathData: string, sunX: number, sunY: number): Svg =>
  clipToPath(pathData, [
    drawSkyGradient(4, ['#4FA8EE', '#7CC4F5', '#BFE6F7', '#FFF0CC']),
    positionSvg(sunX, sunY, 0.5, drawSunOrMoon(true)),
    positionSvg(sunX - 110, sunY + 84, 0.5, drawCloud()),
    drawHills(2, 490, 36, '#A9D6B8'),
    drawTreeLine(3, 570, '#6FBB84'),
  ]);

/** Draws a window that is centered on `x`, with its sill at y = 550. */
export const drawWindow = (x: number, width: number, height: number): Svg => [
  drawPath(traceArch(x, 556, width + 32, height + 22), CREAM),
  drawOutdoorView(traceArch(x, 550, width, height), x + width * 0.22, 550 - height * 0.74),
  drawStroke(`M${x} 550v${-height}M${x - width / 2} ${550 - height * 0.45}h${width}`, CREAM, 9),
  drawRect(x - width / 2 - 22, 562, width + 44, 14, [`${NAVY}/0.25`, `${NAVY}/0`]),
  drawRect(x - width / 2 - 30, 546, width + 60, 18, shadeVertically(CREAM), 8),
  { day: drawHalo(x, 440, width * 1.4, 320, '#FFF8D6', 0.1) },
];

export const drawCurtains = (x: number, halfWidth: number, top: number, color: string): Svg => [
  drawStroke(`M${x - halfWidth - 14} ${top + 8}H${x + halfWidth + 14}`, BARK, 10),
  addMirrorImage(
    positionSvg(
      x - halfWidth,
      top,
      1,
      scaleAxes(1, (620 - top) / 400, [
        drawPath(
          'M0 0H120Q112 170 38 262Q66 330 68 396Q30 408 -6 396Q-4 320 6 262Q-6 140 0 0Z',
          shadeCylinder(color),
        ),
        drawStroke(
          'M38 10Q40 150 18 250M80 10Q76 150 28 250M22 282Q26 340 28 388',
          darkenColor(color),
          4,
          0.35,
        ),
        drawRect(0, 254, 44, 14, GOLD, 7),
      ]),
    ),
    x,
  ),
];

export const drawPendantLamp = (x: number, y: number, color: string): Svg => [
  { night: positionSvg(x, y - 14, 1, drawBeam(480, 520, '#FFD98A', 0.16)) },
  drawFloodlight(x, y + 200, 340),
  drawGlow(x, y, 170),
  drawStroke(`M${x} 0V${y - 50}`, NAVY, 3.5),
  positionSvg(
    x,
    y,
    1,
    makeEmissive([
      drawCircle(0, 2, 19, '#FFF8D8'),
      drawPath('M-58 0C-58 -72 58 -72 58 0Z', shadeCylinder(color)),
      drawRect(-62, -5, 124, 9, lightenColor(color, 0.5), 4),
    ]),
  ),
];

export const drawLamp = (stemHeight: number): Svg => [
  drawGlow(0, -stemHeight - 30, 340),
  drawStroke(`M0 0V${-stemHeight}`, BARK, 8),
  drawPath('M-28 0C-28 -22 28 -22 28 0Z', BARK),
  drawLitPane(`M-54 ${-stemHeight}l22 -76h64l22 76Z`, ['#FFF0C2', '#FFD67E']),
  makeEmissive(drawRect(-57, -stemHeight - 5, 114, 9, '#F5A65B', 4)),
];

export const drawRoomFrame = (): Svg => [
  drawLightPool(),
  positionSvg(-6, 1020, 1.7, drawLeafFan('#23786C'), 24),
  positionSvg(1010, 1030, 1.4, drawLeafFan('#23786C'), -24),
];
