import {
  applyTransform,
  drawDots,
  drawEllipse,
  drawPath,
  drawRect,
  drawShadedPath,
  drawStroke,
  mirrorShapes,
  WHITE,
} from './character-shapes';

const FEATURE_COLOR = '#4A2410';

const openEyes =
  drawDots(
    [
      [-8.5, 41],
      [8.5, 41],
    ],
    3.1,
    FEATURE_COLOR,
  ) +
  drawDots(
    [
      [-7.6, 39.9],
      [9.4, 39.9],
    ],
    1,
    WHITE,
  );
const smile = drawStroke('M-4 48Q0 53 4 48', FEATURE_COLOR, 2);

const faces = {
  happy: openEyes + smile,
  joyful:
    mirrorShapes(drawStroke('M5.5 42Q8.5 37.5 11.5 42', FEATURE_COLOR, 2)) +
    drawPath('M-5 47Q0 48 5 47Q4.5 54 0 54T-5 47Z', '#7A2A22') +
    drawEllipse(0, 52.4, 2.6, 1.5, '#FF8B8B'),
  sleepy:
    mirrorShapes(drawStroke('M5.5 41Q8.5 45 11.5 41', FEATURE_COLOR, 2)) +
    drawEllipse(0, 50, 2, 2.4, FEATURE_COLOR),
  worried:
    openEyes +
    mirrorShapes(drawStroke('M6 33.5L12 36', FEATURE_COLOR, 1.6)) +
    drawStroke('M-4 51Q0 47.5 4 51', FEATURE_COLOR, 2),
  flame: drawPath('M0 28C12 42 10 56 0 56S-12 42 0 28Z', WHITE),
};

/** The lantern is 76 units tall and 56 wide before `scale`. (x, y) is the center of its base. */
export function drawLantern(
  face: keyof typeof faces,
  x: number,
  y: number,
  scale: number,
  rotation = 0,
) {
  return applyTransform(
    `translate(${x} ${y}) rotate(${rotation}) scale(${scale}) translate(0 -72)`,
    drawStroke('M-13 12C-15-10 15-10 13 12', '#A55A28', 4),
    drawShadedPath('M-17 18C-33 33-30 58-16 66H16C30 58 33 33 17 18Z', ['#FFF6CC', '#FFBE3D']),
    drawPath('M17 18C33 33 30 58 16 66H9C23 56 26 34 12 18Z', '#F59F2B', 0.3),
    drawStroke('M-16 26Q-20 31-21 37', WHITE, 2.6, 0.8),
    face === 'flame' ? '' : mirrorShapes(drawEllipse(15.5, 48, 4.2, 2.7, '#FF8E6B', 0.7)),
    faces[face],
    drawShadedPath('M-19 21Q-22 21-20 17Q-16 8 0 8T20 17Q22 21 19 21Z', ['#D47F3B', '#B05C28']),
    drawRect(-19, 64, 38, 8, 4, '#B8622B'),
  );
}
