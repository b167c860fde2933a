import {
  applyTransform,
  CORAL,
  CREAM,
  drawCircle,
  drawDots,
  drawEllipse,
  drawPath,
  drawRing,
  drawShadedEllipse,
  drawShadedPath,
  drawSparkle,
  drawStroke,
  GOLD,
  INK,
  mirrorShapes,
  WHITE,
} from '../character-shapes';

function drawSmallFace(x: number, y: number, offset: number) {
  return applyTransform(
    `translate(${x} ${y})`,
    mirrorShapes(
      drawEllipse(offset, 0, 2.3, 2.8, INK),
      drawEllipse(offset + 4.5, 5.5, 3.4, 2.2, '#FF7F8F', 0.55),
    ),
    drawDots(
      [
        [-offset - 0.7, -1],
        [offset - 0.7, -1],
      ],
      0.9,
      WHITE,
    ),
    drawStroke('M-3 8Q0 11 3 8', INK, 1.3),
  );
}

/** Draws shapes whose origin is the image's vertical center line. */
function centerShapes(...shapes: string[]) {
  return applyTransform('translate(50 0)', ...shapes);
}

export const figureProps = {
  baby: centerShapes(
    drawStroke('M-24 78L-28 90M24 78L28 90M-40 86Q0 102 40 86', '#B9773F', 5),
    drawShadedPath('M-46 58C-52 26-30 10-4 14L-8 58Z', ['#C9F2E6', '#7FCFC6']) +
      drawStroke('M-4 14L-8 56', CREAM, 4),
    drawEllipse(-18, 54, 24, 11, WHITE),
    applyTransform(
      'translate(-12 42) rotate(-18)',
      drawCircle(0, 0, 16, '#DDA673') +
        drawPath('M-17-3C-17-24 17-24 17-3Q0-11-17-3Z', '#FF9DBB') +
        drawCircle(0, -20, 4, CREAM),
      mirrorShapes(
        drawStroke('M3.5 1Q6.5 4 9.5 1', INK, 1.4),
        drawEllipse(10.5, 6, 3, 2, '#FF7F8F', 0.6),
      ),
      drawCircle(0, 9, 4, '#8FA6FF') + drawRing(0, 11, 2.4, WHITE, 1.2),
    ),
    drawShadedPath('M-6 60Q0 42 18 44T44 60Z', ['#FFE58A', '#FFBE45']) +
      drawSparkle(20, 51, 4, WHITE),
    drawShadedPath('M-45 60H45C44 78 34 84 20 84H-20C-34 84-44 78-45 60Z', ['#EDBB75', '#C9884A']),
    drawStroke('M-45 60H45', CREAM, 6) + drawPath('M0 80C-14 71-6 64 0 70C6 64 14 71 0 80Z', CORAL),
  ),
  bunny: centerShapes(
    mirrorShapes(
      applyTransform(
        'rotate(12 9 36)',
        drawEllipse(9, 20, 7.5, 18, '#F4E9E4'),
        drawEllipse(9, 20, 3.6, 13, '#FFB0B8'),
      ),
    ),
    drawCircle(22, 84, 8, WHITE) +
      drawShadedEllipse(0, 77, 21, 19, ['#F4E9E4', '#D9C6CC']) +
      drawEllipse(0, 79, 11, 12, WHITE),
    mirrorShapes(drawEllipse(14, 91, 10, 5.5, '#FBF3EE'), drawEllipse(13, 73, 5, 7, '#FBF3EE')),
    drawShadedEllipse(0, 49, 23, 19, [WHITE, '#EFE0DD']) +
      drawSmallFace(0, 48, 9) +
      drawEllipse(0, 53, 2.4, 1.7, '#F2788F'),
  ),
  cat: centerShapes(
    drawStroke('M14 91C40 94 40 74 34 62', '#E8893C', 8),
    drawShadedPath('M-13 52H13C24 68 26 88 18 96H-18C-26 88-24 68-13 52Z', ['#FFB566', '#EE9040']) +
      drawEllipse(0, 73, 9, 14, CREAM),
    mirrorShapes(
      drawEllipse(8, 93, 7, 4, CREAM),
      drawPath('M23 32Q27 16 22 8Q11 12 6 22Z', '#F59F4D'),
      drawPath('M20 25Q22 18 20 14Q15 16 12 21Z', '#FFB0B8'),
    ),
    drawShadedEllipse(0, 39, 26, 21, ['#FFC47D', '#F9A352']) + drawEllipse(0, 47, 9, 6.5, CREAM),
    drawStroke('M0 20V27M-7 21L-6 26M7 21L6 26', '#DB7A30', 2.4) +
      drawSmallFace(0, 39, 10) +
      drawEllipse(0, 44, 2.4, 1.7, '#F2788F'),
    mirrorShapes(drawStroke('M21 42L32 40M21 46L32 48', CREAM, 1.1)),
  ),
  dog: centerShapes(
    drawStroke('M18 86Q36 82 35 64', '#B97844', 7) +
      mirrorShapes(drawEllipse(18, 87, 10, 9, '#CF955A')),
    drawShadedPath('M-14 52H14C22 68 22 86 17 95H-17C-22 86-22 68-14 52Z', ['#F0BF85', '#DDA263']) +
      drawEllipse(0, 72, 9, 13, CREAM),
    mirrorShapes(drawEllipse(9, 92, 7.5, 4.5, CREAM)) +
      drawStroke('M-13 57Q0 63 13 57', '#4F8FE8', 4.5) +
      drawCircle(0, 64, 3.4, GOLD),
    drawShadedEllipse(0, 35, 24, 22, ['#F7CE98', '#E8B273']) + drawEllipse(0, 44, 12, 10, CREAM),
    mirrorShapes(drawPath('M14 15C34 12 38 40 31 48C22 50 19 30 14 15Z', '#8F5733')),
    drawEllipse(0, 48, 3, 4, '#FF8B8B') +
      drawSmallFace(0, 34, 9.5) +
      drawEllipse(0, 39.5, 4, 2.8, INK),
  ),
  doll: centerShapes(
    mirrorShapes(
      drawStroke('M6 78V91', CREAM, 7),
      drawEllipse(8, 93, 6.5, 3.6, CORAL),
      drawStroke('M9 50L25 62', '#CB8F5E', 6.5),
      drawDots(
        [
          [21, 26],
          [24, 35],
          [24, 43],
        ],
        6,
        '#B5453A',
      ),
    ),
    drawShadedPath('M-9 44H9L23 78Q0 86-23 78Z', ['#B79AF5', '#8E6FE0']) +
      drawDots(
        [
          [-12, 74],
          [0, 76],
          [12, 74],
          [-6, 65],
          [6, 65],
          [0, 55],
        ],
        1.8,
        CREAM,
      ),
    drawCircle(0, 28, 18, '#D9A070') +
      drawPath('M-19 28C-24 0 24 0 19 28Q8 24 0 15Q-8 24-19 28Z', '#B5453A') +
      drawSmallFace(0, 30, 7),
    mirrorShapes(drawCircle(20, 24, 3.4, GOLD)),
  ),
  teddy: centerShapes(
    mirrorShapes(
      drawCircle(19, 17, 9.5, '#B0713F'),
      drawCircle(19, 17, 5, '#F0C79A'),
      drawStroke('M14 57L28 67', '#A86A3B', 13),
    ),
    drawShadedEllipse(0, 72, 21, 22, ['#C4874F', '#A86A3B']) +
      drawEllipse(0, 74, 12, 13, '#F0C79A'),
    mirrorShapes(drawCircle(19, 85, 11, '#B97844'), drawCircle(20, 86, 6, '#F0C79A')),
    drawShadedEllipse(0, 34, 24, 21, ['#D2975C', '#B97844']) + drawEllipse(0, 41, 10, 8, '#F7DAB4'),
    drawSmallFace(0, 33, 10) + drawEllipse(0, 38, 3.4, 2.4, INK),
    mirrorShapes(drawPath('M0 56L12 51V62Z', CORAL)) + drawCircle(0, 56, 3, '#DB4B4B'),
  ),
};
