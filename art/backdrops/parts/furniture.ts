import { drawGlow, drawStar } from './lights';
import {
  ACCENT_COLORS,
  BARK,
  BLUE,
  CORAL,
  CREAM,
  GOLD,
  LEAF,
  NAVY,
  TEAL,
  VIOLET,
  WOOD,
} from './palette';
import { drawFlower, drawLeafFan } from './plants';
import { drawRainbow } from './sky';
import { darkenColor, lightenColor } from '../../shared/color';
import { pickCyclic, repeatGrid, repeatShape } from '../../shared/layout';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawRoundedPath,
  drawShadow,
  drawStroke,
  shadeCylinder,
  shadeVertically,
} from '../../shared/shapes';
import { addMirrorImage, makeEmissive, positionSvg, type Svg } from '../../shared/svg';

export const drawShelf = (x: number, y: number, width: number, color = WOOD): Svg => [
  drawRect(x + 4, y + 10, width - 8, 18, [`${NAVY}/0.22`, `${NAVY}/0`]),
  drawRect(x, y, width, 13, shadeVertically(color), 5),
];

export const drawBooks = (x: number, baseY: number, count: number): Svg =>
  repeatShape(count, (index) => {
    const height = pickCyclic([58, 48, 64, 52, 44], index + count);
    return [
      drawRect(
        x + index * 19,
        baseY - height,
        17,
        height,
        pickCyclic(ACCENT_COLORS, index + count),
        3,
      ),
      drawRect(x + index * 19 + 3, baseY - height + 9, 11, 4, CREAM, 2),
    ];
  });

export const drawPottedPlant = (potColor = CORAL): Svg => [
  positionSvg(0, -44, 0.9, drawLeafFan(LEAF)),
  drawPath('M-30 -48H30L22 -4Q0 3 -22 -4Z', shadeCylinder(potColor)),
  drawRect(-34, -56, 68, 14, lightenColor(potColor), 5),
];

export const drawPicture = (frameColor: string, content: Svg): Svg => [
  drawRect(-52, -43, 110, 96, darkenColor(frameColor, 0.3), 8),
  drawRect(-55, -48, 110, 96, frameColor, 8),
  drawRect(-46, -39, 92, 78, CREAM, 3),
  content,
];

export const drawRainbowPicture = (frameColor: string): Svg =>
  drawPicture(frameColor, positionSvg(0, 17, 0.34, drawRainbow()));

export const drawFlowerPicture = (frameColor: string): Svg =>
  drawPicture(frameColor, [
    positionSvg(-17, 30, 1.3, drawFlower(CORAL)),
    positionSvg(19, 30, 1, drawFlower(VIOLET)),
  ]);

export const drawDrawers = (columnCount: number, rowCount: number, color: string): Svg => {
  const width = columnCount * 100;
  const height = rowCount * 52 + 24;
  return [
    drawShadow(0, 0, width * 0.75),
    drawStroke(`M${16 - width / 2} 0v-20M${width / 2 - 16} 0v-20`, BARK, 10),
    drawRect(-width / 2, -height, width, height - 14, darkenColor(color, 0.12), 6),
    repeatGrid(columnCount, rowCount, (column, row) =>
      positionSvg(column * 100 - width / 2, row * 52 - height, 1, [
        drawRect(7, 8, 86, 45, shadeVertically(color), 6),
        drawRect(37, 26, 26, 7, CREAM, 4),
      ]),
    ),
    drawRect(-width / 2 - 8, -height - 12, width + 16, 14, shadeVertically(WOOD), 6),
  ];
};

export const drawJar = (color: string): Svg => [
  drawRect(-19, -48, 38, 48, '#EAF6F8', 9),
  drawRect(-15, -32, 30, 28, shadeCylinder(color), 6),
  drawRect(-16, -56, 32, 10, WOOD, 3),
];

export const drawBlocks = (): Svg => [
  drawShadow(0, 0, 66),
  drawRect(-42, -40, 40, 40, shadeVertically(BLUE), 6),
  drawRect(2, -40, 40, 40, shadeVertically(CORAL), 6),
  drawRect(-22, -80, 40, 40, shadeVertically(GOLD), 6),
  drawRoundedPath('M-20 -84L-2 -108L16 -84Z', TEAL, 4),
  drawCircle(-22, -20, 9, CREAM),
  positionSvg(22, -20, 0.5, drawStar(CREAM)),
];

export const drawCushion = (color: string): Svg => [
  drawPath('M-40 -38Q0 -28 40 -38Q30 0 40 38Q0 28 -40 38Q-30 0 -40 -38Z', shadeVertically(color)),
  drawCircle(0, 0, 5, darkenColor(color)),
];

export const drawTable = (width: number, height: number, color = WOOD): Svg => [
  drawShadow(0, 0, width * 0.7),
  addMirrorImage(
    drawStroke(`M${width / 2 - 24} ${10 - height}L${width / 2 - 14} 0`, darkenColor(color), 13),
    0,
  ),
  drawRect(-width / 2, -height, width, 20, shadeVertically(color), 8),
];

export const drawHangingStar = (x: number, y: number, color: string): Svg => [
  drawStroke(`M${x} 0V${y}`, CREAM, 2, 0.7),
  drawGlow(x, y, 80),
  positionSvg(x, y, 1, makeEmissive(drawStar(color))),
];
