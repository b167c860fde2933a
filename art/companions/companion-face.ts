import type { CompanionExpression } from '../../src/components/scene/companion-metrics';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawPath,
  drawStroke,
  INK,
  WHITE,
} from '../character-shapes';

/** `innerSide` is the direction of the nose: 1 for right and -1 for left. */
export function drawEye(
  expression: CompanionExpression,
  x: number,
  y: number,
  innerSide: 1 | -1,
  scale = 1,
) {
  const openEye =
    drawEllipse(0, 0, 13, 16, INK) +
    drawCircle(-4.5, -6, 5, WHITE) +
    drawCircle(4, 6, 2, WHITE, 0.7);
  const eye = {
    happy: openEye,
    worried: openEye + drawStroke(`M${12 * innerSide}-33Q0-24 ${-16 * innerSide}-23`, INK, 5),
    sleepy: drawStroke('M-14 2Q0 16 14 2', INK, 6),
  }[expression];
  return applyTransform(`translate(${x} ${y}) scale(${scale})`, eye);
}

export function drawMouth(expression: CompanionExpression, x: number, y: number, scale = 1) {
  const mouth = {
    happy:
      drawPath('M-22-4Q0 2 22-4Q20 24 0 24T-22-4Z', '#5E1B2D') +
      drawPath('M-12 19Q0 8 12 19Q0 28-12 19Z', '#FF8B8B'),
    worried: drawStroke('M-16 10Q-8 2 0 7T16 8', INK, 5),
    sleepy: drawStroke('M-12 3Q0 14 12 3', INK, 5),
  }[expression];
  return applyTransform(`translate(${x} ${y}) scale(${scale})`, mouth);
}

export function drawCheek(x: number, y: number, scale = 1) {
  return drawEllipse(x, y, 18 * scale, 11 * scale, '#FF7F8F', 0.6);
}

/** Draws both eyes and cheeks around (x, y). */
export function drawEyes(expression: CompanionExpression, x: number, y: number, offset: number) {
  return (
    drawCheek(x - offset - 20, y + 30) +
    drawCheek(x + offset + 22, y + 30) +
    drawEye(expression, x - offset, y, 1) +
    drawEye(expression, x + offset, y, -1)
  );
}

/** The head droops with the expression. (x, y) is the pivot at the neck. */
export function tiltHead(
  expression: CompanionExpression,
  x: number,
  y: number,
  ...shapes: string[]
) {
  const angle = { happy: 4, worried: -4, sleepy: -9 }[expression];
  return applyTransform(`rotate(${angle} ${x} ${y})`, ...shapes);
}
