import {
  applyTransform,
  CORAL,
  CREAM,
  drawCircle,
  drawDots,
  drawEllipse,
  drawPath,
  drawRect,
  drawRing,
  drawShadedEllipse,
  drawShadedPath,
  drawSparkle,
  drawStroke,
  GOLD,
  INK,
  WHITE,
} from '../character-shapes';

function drawBlock(x: number, y: number, color: string, symbol: string) {
  return applyTransform(
    `translate(${x} ${y})`,
    drawRect(0, 0, 40, 40, 6, color),
    drawPath('M0 33H40Q40 40 34 40H6Q0 40 0 33Z', INK, 0.14),
    symbol,
  );
}

function drawCrayon(x: number, y: number, color: string) {
  return (
    drawPath(`M${x} 60V${y + 14}l4-13q2-3 4 0l4 13V60Z`, color) +
    drawStroke(`M${x + 1} ${y + 20}h10`, WHITE, 2, 0.6)
  );
}

function drawBikeWheel(x: number) {
  return (
    drawStroke(
      `M${x - 16} 77h32M${x} 61v32M${x - 11} 66l22 22M${x + 11} 66l-22 22`,
      '#D5DCF2',
      0.9,
    ) + drawRing(x, 77, 17, '#343A66', 4.5)
  );
}

export const toyProps = {
  ball:
    drawShadedEllipse(50, 54, 42, 42, [WHITE, '#D5DCF2']) +
    drawPath('M50 12A42 42 0 0 0 50 96C14 80 14 28 50 12Z', '#4F8FE8') +
    drawPath('M50 12C30 34 30 74 50 96C68 74 68 34 50 12Z', CORAL) +
    drawPath('M50 12A42 42 0 0 1 50 96C86 80 86 28 50 12Z', GOLD) +
    drawPath('M90 41A42 42 0 0 1 18 81C50 92 86 76 90 41Z', INK, 0.12) +
    drawStroke('M22 38Q27 27 37 22', WHITE, 4, 0.7),
  balloon:
    drawStroke('M56 54C60 70 34 76 36 96', CREAM, 1.4) +
    drawPath('M56 50L60 57H52Z', '#D63545') +
    drawShadedPath('M57 3C86 4 82 44 56 53C30 42 29 2 57 3Z', ['#FF8A7A', '#E0404C']) +
    drawStroke('M43 22Q44 13 52 10', WHITE, 3, 0.6),
  bike:
    drawBikeWheel(22) +
    drawBikeWheel(78) +
    drawStroke('M22 77L35 53H68L48 77H22M48 77L33 47M78 77L65 40', CORAL, 3.8) +
    drawStroke('M26 45H39M65 40Q63 34 55 35', '#343A66', 4.4) +
    drawCircle(48, 77, 5, GOLD) +
    drawStroke('M48 77L52 85H57', '#343A66', 2) +
    drawPath('M70 40H88L85 53H74Z', '#E8B273') +
    drawDots(
      [
        [75, 38],
        [83, 37],
      ],
      3.6,
      '#FF9DBB',
    ),
  blocks:
    drawBlock(8, 56, CORAL, drawCircle(20, 19, 9, CREAM)) +
    drawBlock(52, 56, '#4F8FE8', drawPath('M20 9L31 28H9Z', CREAM)) +
    drawBlock(29, 16, '#FFBE3D', drawSparkle(20, 19, 13, CREAM)),
  car:
    drawShadedPath('M5 76Q4 62 20 60C26 32 66 30 76 60Q96 62 96 78Q96 86 88 86H12Q5 86 5 76Z', [
      '#FF7A66',
      '#D63F48',
    ]) +
    drawPath('M28 60Q32 45 46 44V60ZM51 44Q64 45 68 60H51Z', '#CFF1FF') +
    drawEllipse(91, 71, 4, 4, '#FFE58A') +
    drawDots(
      [
        [27, 85],
        [74, 85],
      ],
      11,
      '#343A66',
    ) +
    drawDots(
      [
        [27, 85],
        [74, 85],
      ],
      5,
      '#D5DCF2',
    ) +
    drawStroke('M53 67h7', CREAM, 2),
  crayons:
    drawCrayon(22, 18, CORAL) +
    drawCrayon(37, 8, '#4F8FE8') +
    drawCrayon(52, 13, '#5DBB63') +
    drawCrayon(67, 21, '#A07DEB') +
    drawShadedPath('M17 48H34Q50 62 66 48H84V90Q84 96 78 96H23Q17 96 17 90Z', [
      '#FFDC6B',
      '#F7AE33',
    ]) +
    drawStroke('M33 85a17 17 0 0 1 34 0', CORAL, 4) +
    drawStroke('M40 85a10 10 0 0 1 20 0', '#3DBDB2', 4),
  drum:
    drawShadedPath('M14 48H86V84C86 100 14 100 14 84Z', ['#FF7A66', '#CF3A46']) +
    drawStroke('M16 56L27 87L39 61L50 91L61 61L73 87L84 56', CREAM, 2.4) +
    drawStroke('M15 84C20 97 80 97 85 84', GOLD, 5) +
    drawEllipse(50, 48, 38, 14, GOLD) +
    drawEllipse(50, 47, 33, 10.5, CREAM) +
    drawStroke('M14 14L42 40M88 16L60 40', '#B9773F', 4) +
    drawDots(
      [
        [42, 40],
        [60, 40],
      ],
      5,
      '#6A8CF5',
    ),
  kite:
    drawStroke('M62 28Q44 76 14 95', CREAM, 1) +
    drawStroke('M52 62C48 76 68 72 66 90', CORAL, 1.4) +
    drawPath('M70 3L40 20L63 27Z', CORAL) +
    drawPath('M70 3L86 34L63 27Z', GOLD) +
    drawPath('M40 20L52 62L63 27Z', '#3DBDB2') +
    drawPath('M86 34L52 62L63 27Z', '#6A8CF5') +
    drawStroke('M70 3L52 62M40 20L86 34', CREAM, 1.2) +
    drawPath('M49 69L61 77V69L50 78Z', GOLD) +
    drawPath('M60 82L72 89V81L60 90Z', '#FF9DBB'),
  paintbrush: applyTransform(
    'rotate(36 50 52)',
    drawShadedPath('M44 40H56L54 100Q50 106 46 100Z', ['#6FA8FA', '#3F6FD6']),
    drawShadedPath('M44 30C32 16 48 10 50-2C64 10 66 22 56 30Z', ['#F7DAB4', '#D6A66B']),
    drawPath('M40 18C41 11 49 7 50-2Q61 7 62 18Q56 23 52 17Q46 23 40 18Z', '#F2588F'),
    drawRect(43, 29, 14, 14, 2, '#D5DCF2'),
  ),
  rope:
    drawStroke(
      'M50 20C6 20 8 86 46 84C92 82 92 20 50 20C18 22 22 76 50 74C80 72 78 28 50 24C44 60 60 96 88 92',
      '#A9712F',
      9,
    ) +
    drawStroke('M50 20C6 20 8 86 46 84C92 82 92 20 50 20', '#E8BC76', 6) +
    drawStroke('M50 21C18 22 22 76 50 74C80 72 78 28 50 24', '#DDAA5F', 6) +
    drawStroke('M50 24C44 60 60 96 88 92', '#F2CE8F', 6) +
    drawStroke('M43 16V28M50 15V29M57 16V28', CORAL, 5),
  trophy:
    drawStroke('M28 20H13C11 42 22 48 34 50M72 20H87C89 42 78 48 66 50', '#F2AC33', 6) +
    drawShadedPath('M24 10H76C78 46 66 60 55 63V72L64 80H36L45 72V63C34 60 22 46 24 10Z', [
      '#FFE58A',
      '#F2A52B',
    ]) +
    drawRect(27, 79, 46, 17, 4, '#8F5733') +
    drawRect(39, 84, 22, 7, 2, GOLD) +
    drawSparkle(51, 34, 14, WHITE),
};
