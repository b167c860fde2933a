import {
  drawCircle,
  drawDots,
  drawGlow,
  drawPath,
  drawRect,
  drawShadedEllipse,
  drawShadedPath,
  drawStroke,
  WHITE,
} from '../character-shapes';

export const foodProps = {
  apple:
    drawStroke('M50 32Q50 18 44 10', '#7A4A2A', 5) +
    drawShadedPath('M52 22Q58 4 78 8Q74 26 52 22Z', ['#8FD96B', '#4FA653']) +
    drawShadedPath(
      'M50 30C80 14 96 44 88 68C80 94 62 100 50 93C38 100 20 94 12 68C4 44 20 14 50 30Z',
      ['#FF7A66', '#D63545'],
    ) +
    drawStroke('M22 54Q22 40 33 37', WHITE, 5, 0.55),
  cake:
    drawShadedPath('M14 54H86V90H14Z', ['#FFD9A0', '#F0B470']) +
    drawRect(14, 74, 72, 6, 0, '#F2788F') +
    drawShadedPath(
      'M12 54Q12 42 24 42H76Q88 42 88 54V62q-6 10-13 0q-6 12-13 0q-6 9-12 0q-6 12-13 0q-6 9-12 0q-7 10-13 0Z',
      ['#FFD0DE', '#FF9DBB'],
    ) +
    drawStroke('M6 93H94', '#DDE8FA', 6) +
    [32, 50, 68]
      .map(
        (x) =>
          drawGlow(x, 18, 14) +
          drawStroke(`M${x} 28V44`, '#6A8CF5', 5) +
          drawPath(`M${x} 10c7 8 5 14 0 14s-7-6 0-14Z`, '#FFB02E'),
      )
      .join('') +
    drawDots(
      [
        [24, 52],
        [41, 55],
        [59, 52],
        [77, 55],
      ],
      2,
      WHITE,
    ),
  cookie:
    drawShadedPath(
      'M50 12Q58 12 64 14Q60 28 74 30Q74 44 91 44C98 76 76 96 50 96A42 42 0 0 1 50 12Z',
      ['#F5C983', '#D6954C'],
    ) +
    drawDots(
      [
        [34, 34],
        [54, 50],
        [28, 62],
        [50, 78],
        [74, 66],
      ],
      6,
      '#663B2A',
    ) +
    drawDots(
      [
        [48, 28],
        [20, 48],
        [40, 54],
        [66, 82],
        [36, 80],
      ],
      2,
      '#B97844',
    ),
  egg:
    drawShadedPath('M50 8C72 8 84 46 84 62C84 84 68 96 50 96S16 84 16 62C16 46 28 8 50 8Z', [
      '#FFFBEE',
      '#EFD7B0',
    ]) +
    drawDots(
      [
        [60, 34],
        [34, 62],
        [64, 74],
      ],
      7.5,
      '#7FD6C2',
    ) +
    drawDots(
      [
        [72, 54],
        [44, 84],
        [49, 52],
      ],
      4,
      '#FFB36B',
    ) +
    drawStroke('M30 40Q33 26 42 19', WHITE, 4.5),
  ice_cream:
    drawShadedPath('M32 54H68L52 96H48Z', ['#F7CB85', '#D6954C']) +
    drawStroke('M39 62L56 80M50 60L60 70M61 62L44 80M50 60L40 70', '#BF7C3A', 1.6) +
    drawShadedEllipse(50, 44, 21, 16, ['#C4F5DF', '#7FD6B8']) +
    drawDots(
      [
        [34, 54],
        [45, 56],
        [56, 56],
        [66, 54],
      ],
      6,
      '#8ADBBF',
    ) +
    drawShadedEllipse(50, 26, 18, 15, ['#FFD0DE', '#FA8FB0']) +
    drawCircle(51, 9, 5.5, '#E8484F') +
    drawStroke('M41 24l3-2M55 21l3 2M50 31l3-1', WHITE, 2),
  pizza:
    drawShadedPath('M50 10L88 84Q50 98 12 84Z', ['#FFE58A', '#FFBE45']) +
    drawStroke('M16 80Q50 92 84 80', '#E8583F', 6) +
    drawStroke('M13 86Q50 97 87 86', '#DB9A4F', 9) +
    drawDots(
      [
        [50, 40],
        [38, 66],
        [62, 68],
      ],
      7.5,
      '#E8484F',
    ) +
    drawStroke('M41 52l5 2M56 53l4-3M49 76l3 3', '#4FA653', 3),
};
