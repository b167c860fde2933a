import {
  applyTransform,
  CORAL,
  CREAM,
  drawCircle,
  drawDots,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRing,
  drawShadedEllipse,
  drawShadedPath,
  drawSparkle,
  drawStroke,
  getArcPoints,
  GOLD,
  WHITE,
} from '../character-shapes';
import { drawLantern } from '../mascot';

export const objectProps = {
  backpack:
    drawStroke('M39 22C38 4 62 4 61 22', '#2A8A8F', 5) +
    drawRect(10, 58, 80, 30, 9, '#2A8A8F') +
    drawShadedPath('M18 48C18 8 82 8 82 48V86Q82 96 72 96H28Q18 96 18 86Z', [
      '#5FD6C6',
      '#2FA3A3',
    ]) +
    drawRect(29, 60, 42, 29, 8, GOLD) +
    drawStroke('M33 69H67M62 69V76', '#D98A26', 2.4) +
    drawSparkle(50, 40, 11, CREAM),
  basket:
    drawStroke('M20 56C16-6 84-6 80 56', '#B9773F', 6) +
    drawDots(
      [
        [38, 48],
        [64, 49],
      ],
      12,
      CORAL,
    ) +
    drawCircle(52, 45, 10, '#9BD65F') +
    drawShadedPath('M12 56H88L80 90Q78 96 72 96H28Q22 96 20 90Z', ['#EDBB75', '#C9884A']) +
    drawStroke('M18 71H82M21 84H79M32 58L36 94M50 58V94M68 58L64 94', '#AD6C35', 2.2) +
    drawStroke('M11 56H89', '#D69A55', 8) +
    drawPath('M22 51H56L38 74Z', CREAM) +
    drawDots(
      [
        [33, 56],
        [44, 56],
        [38, 64],
      ],
      2.2,
      CORAL,
    ),
  bell:
    drawRing(50, 13, 8, '#D98A26', 5) +
    drawCircle(50, 86, 10, '#B8622B') +
    drawShadedPath('M50 20C80 20 72 58 86 74Q92 84 80 84H20Q8 84 14 74C28 58 20 20 50 20Z', [
      '#FFE58A',
      '#F2A52B',
    ]) +
    drawStroke('M21 71H79', '#D98A26', 3) +
    drawStroke('M35 52Q35 36 43 31', WHITE, 4, 0.7),
  blanket:
    drawRect(6, 74, 88, 22, 11, '#7A6AD9') +
    drawStroke('M20 85H92', '#5F50BD', 2) +
    drawShadedPath('M22 48H76Q92 48 92 62V76H22C2 76 2 48 22 48Z', ['#B9A8FA', '#9482EB']) +
    drawPath('M46 48H76Q92 48 92 62V88H46Z', '#CDBFFF') +
    drawStroke('M49 88v6M57 88v6M65 88v6M73 88v6M81 88v6M89 88v6', GOLD, 3) +
    drawSparkle(25, 62, 7, CREAM) +
    drawSparkle(60, 62, 7, WHITE) +
    drawSparkle(78, 75, 7, WHITE) +
    drawDots(
      [
        [57, 79],
        [80, 58],
      ],
      2,
      GOLD,
    ),
  book:
    drawRect(18, 20, 66, 76, 7, '#3F49A8') +
    drawRect(23, 80, 61, 11, 4, CREAM) +
    drawShadedPath('M25 12H80Q86 12 86 18V76Q86 81 80 81H18V19Q18 12 25 12Z', [
      '#7F92FA',
      '#5560D0',
    ]) +
    drawStroke('M28 14V79', '#3F49A8', 2.4) +
    drawPath('M58 26A18 18 0 1 0 73 52A15 15 0 0 1 58 26Z', GOLD) +
    drawSparkle(71, 33, 6, CREAM) +
    drawStroke('M43 71H71', CREAM, 3) +
    drawPath('M66 84H75V99L70.5 95L66 99Z', CORAL),
  box:
    drawShadedPath('M16 44H84V92Q84 96 80 96H20Q16 96 16 92Z', ['#EBB878', '#C98B4B']) +
    drawPath('M22 34H78L84 44H16Z', '#96602F') +
    drawPath('M22 34L16 44L1 34L9 24ZM78 34L84 44L99 34L91 24Z', '#F2C88D') +
    drawPath('M16 44H84L89 58H11Z', '#F7D39D') +
    drawSparkle(50, 77, 11, CORAL) +
    drawSparkle(42, 20, 7, GOLD) +
    drawSparkle(60, 12, 5, GOLD),
  broom: applyTransform(
    'rotate(-12 50 50)',
    drawStroke('M50 5V68', '#B9773F', 4),
    drawShadedPath('M44 66H56Q66 80 68 95Q50 98 32 95Q34 80 44 66Z', ['#FFDC7D', '#E8A840']),
    drawStroke('M45 78L41 94M50 78V95M55 78L59 94', '#CF8A2E', 1.2) +
      drawStroke('M43 70H57', CORAL, 4),
  ),
  flower:
    drawStroke('M54 40Q40 66 42 95', '#4FA653', 4.5) +
    drawShadedPath('M44 76Q50 56 72 60Q66 80 44 76Z', ['#8FD96B', '#4FA653']) +
    drawDots(getArcPoints({ x: 55, y: 30 }, 16, [0, 300], 6), 11, '#FA7FA5') +
    drawDots(getArcPoints({ x: 55, y: 30 }, 11, [0, 300], 6), 6, '#FFB5CC') +
    drawShadedEllipse(55, 30, 9, 9, ['#FFE58A', '#F7AE33']),
  hat:
    drawShadedEllipse(50, 81, 47, 15, ['#FFDC8A', '#E8AE50']) +
    drawShadedPath('M24 78C20 26 80 26 76 78Q50 90 24 78Z', ['#FFE8A8', '#F2BF63']) +
    drawPath('M24 67Q50 77 76 67V78Q50 90 24 78Z', CORAL) +
    drawDots(getArcPoints({ x: 67, y: 73 }, 5, [0, 288], 5), 3.8, WHITE) +
    drawCircle(67, 73, 3, GOLD),
  key:
    applyTransform(
      'rotate(-42 50 56)',
      drawStroke('M38 56H94M88 56V71M76 56V67', '#F2AC33', 9) + drawRing(20, 56, 16, '#FFC845', 10),
      drawStroke('M46 49V63', '#FFE58A', 5) + drawStroke('M7 48Q12 40 20 40', WHITE, 3, 0.7),
    ) + drawSparkle(40, 26, 9, '#FFE9A8'),
  lantern: drawGlow(50, 58, 48, 0.9) + drawLantern('flame', 50, 96, 1.04),
  letter: applyTransform(
    'rotate(-6 50 66)',
    drawRect(8, 36, 84, 56, 6, '#F5DFC0') + drawPath('M10 90L50 58L90 90Z', '#FBEBD2'),
    drawStroke('M12 41L50 72L88 41', '#DDBE94', 3) +
      drawPath('M10 38Q12 36 16 36H84Q88 36 90 38L50 70Z', '#FFFAEE'),
    drawPath('M50 80C28 66 42 53 50 63C58 53 72 66 50 80Z', CORAL),
  ),
  map:
    drawPath('M6 34L35 26L65 34L94 26V88L65 96L35 88L6 96Z', '#FBE8BF') +
    drawPath('M35 26L65 34V96L35 88Z', '#EDD19A') +
    drawPath('M12 58L21 41L30 56Z', '#6DB872') +
    drawEllipse(77, 77, 11, 6, '#7DC8EE') +
    drawDots(
      [
        [16, 82],
        [24, 76],
        [32, 73],
        [41, 74],
        [49, 71],
        [54, 63],
        [59, 56],
        [66, 52],
      ],
      2,
      '#8F5733',
    ) +
    drawStroke('M73 41L85 53M85 41L73 53', '#E0404C', 4.4),
  star:
    drawGlow(50, 54, 46) +
    drawShadedPath(
      'M46 19Q50 11 54 19L63 38L84 41Q92 43 86 49L71 64L75 86Q76 94 68 90L50 80L32 90Q24 94 25 86L29 64L14 49Q8 43 16 41L37 38Z',
      ['#FFF0A8', '#FFB52E'],
    ) +
    drawDots(
      [
        [42, 55],
        [58, 55],
      ],
      2.6,
      '#4A2410',
    ) +
    drawStroke('M46 62Q50 66 54 62', '#4A2410', 2) +
    drawDots(
      [
        [36, 62],
        [64, 62],
      ],
      3,
      '#FF9F78',
    ),
  toothbrush: applyTransform(
    'translate(0 6) rotate(36 50 52)',
    drawRect(34, 4, 15, 27, 3, WHITE) +
      drawStroke('M36 11H47M36 18H47M36 25H47', '#B9D4F5', 1.4) +
      drawStroke('M31 28Q25 22 31 17T29 4', '#7FE0D0', 7),
    drawStroke('M51 4V50', '#FA7FA5', 7) +
      drawStroke('M50 54V98', '#FA7FA5', 12) +
      drawStroke('M50 58V74', CREAM, 4),
  ),
  umbrella: applyTransform(
    'rotate(20 50 50)',
    drawStroke('M50 5V90C50 99 39 99 39 91', '#8F5733', 3),
    drawShadedPath('M10 44C12-2 88-2 90 44q-10-8-20 0q-10-8-20 0q-10-8-20 0q-10-8-20 0Z', [
      '#FF7A66',
      '#E0454E',
    ]),
    drawPath('M50 9Q30 18 30 44q10-8 20 0ZM50 9Q70 18 70 44q10-8 20 0C88 22 70 9 50 9Z', '#FFD36B'),
  ),
};
