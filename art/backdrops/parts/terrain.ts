import { drawFloodlight, drawLightPool } from './lights';
import { NAVY, WHITE } from './palette';
import { darkenColor, mixColors } from '../../shared/color';
import { createRandom, repeatShape, scatterShapes, type Area } from '../../shared/layout';
import {
  drawEllipse,
  drawPath,
  drawRect,
  drawShadow,
  drawStroke,
  shadeVertically,
  traceCircle,
  type Paint,
} from '../../shared/shapes';
import { applyOpacity, type Svg } from '../../shared/svg';

export const GRASS = ['#B2DE7C', '#7DC46E', '#47A06C'];

export function drawHills(seed: number, y: number, amplitude: number, paint: Paint): Svg {
  const random = createRandom(seed);
  let pathData = `M-200 800V${y}`;
  for (let index = 0, x = -200; x < 1000; index += 1) {
    const width = 200 + random() * 160;
    const nextY = y + amplitude * (0.4 + random() * 0.6) * ((index + seed) % 2 === 0 ? -1 : 0.6);
    x += width;
    pathData += `S${x - width / 2} ${nextY} ${x} ${nextY}`;
  }
  return drawPath(`${pathData}V800Z`, paint);
}

export const drawMountain = (color: string, capColor = '#F7F7FF'): Svg => [
  drawPath('M-330 0Q-170 -110 -26 -288Q0 -316 26 -288Q170 -110 330 0Z', [
    color,
    mixColors(color, '#EAF3F0', 0.6),
  ]),
  drawPath(
    'M-98 -203L-26 -288Q0 -316 26 -288L98 -203Q70 -186 46 -214Q20 -166 -8 -208Q-40 -176 -58 -212Q-78 -192 -98 -203Z',
    capColor,
  ),
  drawPath(
    'M6 -302Q18 -298 26 -288Q170 -110 330 0H60Q90 -70 30 -130Q56 -200 6 -302Z',
    [NAVY, `${NAVY}/0`],
    0.16,
  ),
];

export const drawGround = (colors: string[]): Svg => [
  drawPath('M0 730Q250 704 520 716T1000 712V1000H0Z', colors),
  drawPath('M0 790Q260 750 560 784T1000 770V900H0Z', [WHITE, `${WHITE}/0`], 0.13),
  drawPath('M0 930Q240 900 480 948T1000 920V1000H0Z', NAVY, 0.08),
  drawLightPool(),
];

export const drawPebbles = (seed: number, color: string): Svg =>
  scatterShapes(seed, 22, [0, 750, 1000, 240], () => [
    drawEllipse(0, 0, 11, 4.5, color, 0.55),
    drawEllipse(17, 5, 5, 2.5, color, 0.55),
  ]);

export const drawRock = (color = '#A3A6C4'): Svg => [
  drawShadow(0, 0, 84),
  drawPath('M-62 0Q-66 -34 -36 -56Q-4 -72 30 -56Q62 -36 66 0Q0 8 -62 0Z', shadeVertically(color)),
  drawPath('M30 -56Q62 -36 66 0Q40 4 14 4Q40 -22 30 -56Z', NAVY, 0.16),
  drawStroke('M-44 -34Q-32 -50 -12 -54', WHITE, 5, 0.3),
];

export const drawRipples = (seed: number, count: number, area: Area): Svg =>
  scatterShapes(seed, count, area, () => ({
    day: drawStroke('M-24 0H20M32 0h8', WHITE, 4, 0.6),
    night: drawStroke('M-24 0H20M32 0h8', '#FFE3C2', 4, 0.55),
  }));

export const drawWater = (pathData: string, colors = ['#BDEFEA', '#5FC6DE', '#3FA0D6']): Svg => ({
  day: drawPath(pathData, colors),
  night: drawPath(pathData, ['#C995D0', '#6674D0', '#4059B5']),
});

export const drawTrail = (x: number, y: number, color = '#F5DFA8'): Svg => [
  drawPath(
    `M${x - 60} ${y}C${x - 40} 780 200 780 190 860S300 950 250 1000H760C740 950 850 920 820 850S${x + 70} 790 ${x + 60} ${y}Z`,
    [color, darkenColor(color, 0.12)],
  ),
  scatterShapes(6, 14, [300, 810, 420, 180], () =>
    drawEllipse(0, 0, 20, 6, darkenColor(color, 0.3), 0.22),
  ),
  drawFloodlight(x, 800, 240),
];

export const drawMist = (y: number): Svg => ({
  day: drawRect(0, y - 90, 1000, 180, ['#F4FBEE/0', '#F4FBEE/0.55', '#F4FBEE/0']),
  night: drawRect(0, y - 90, 1000, 180, ['#B98BD6/0', '#B98BD6/0.35', '#B98BD6/0']),
});

export const drawSteam = (): Svg =>
  applyOpacity(
    0.7,
    repeatShape(4, (index) =>
      drawPath(
        traceCircle(index * index * 7, -index * 40, 14 + index * 7) +
          traceCircle(index * index * 7 + 14 + index * 5, 8 - index * 38, 10 + index * 5),
        WHITE,
        1 - index * 0.18,
      ),
    ),
  );
