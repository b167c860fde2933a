import { drawSparkle } from './lights';
import { ACCENT_COLORS, WHITE } from './palette';
import { scatterShapes } from '../../shared/layout';
import {
  drawCircle,
  drawHalo,
  drawPath,
  drawRect,
  drawStroke,
  traceCircle,
} from '../../shared/shapes';
import { applyOpacity, makeEmissive, positionSvg, scaleAxes, type Svg } from '../../shared/svg';

const DAY_SKY = ['#6DB9F2', '#A5D8F7', '#E0F2EE', '#FFF0CC'];
export const GOLDEN_SKY = ['#6FBDE8', '#B3DFEB', '#FFEBC4', '#FFCFA0'];
const NIGHT_SKY = ['#151A5C', '#28277F', '#4F3A9C', '#9A5FAE', '#EB98A4', '#FFC29C'];
const CLOUD_PATH =
  'M-130 0a24 24 0 0 1 14 -44a42 42 0 0 1 68 -26a54 54 0 0 1 102 8a36 36 0 0 1 54 26a19 19 0 0 1 18 36Z';

export const drawCloud = (): Svg => ({
  day: [
    drawPath(CLOUD_PATH, [WHITE, WHITE, '#E3EEFB']),
    positionSvg(34, 0, 0.52, drawPath(CLOUD_PATH, WHITE)),
  ],
  night: [
    drawPath(CLOUD_PATH, ['#8A6CC6', '#5E49A6']),
    positionSvg(34, 0, 0.52, drawPath(CLOUD_PATH, ['#9577CE', '#6A52B0'])),
  ],
});

export const drawStarField = (seed: number, height = 520): Svg =>
  makeEmissive([
    scatterShapes(seed, 80, [0, 0, 1000, height], (index) =>
      drawCircle(0, 0, 1.5 + (index % 3) * 0.5, '#FFF6E3', 0.85),
    ),
    scatterShapes(seed + 1, 10, [20, 20, 960, height - 60], () => drawSparkle()),
  ]);

export function drawSunOrMoon(hasCrescent = false): Svg {
  const fullMoon = [
    drawCircle(0, 0, 58, ['#FFFBE3', '#FFE9B0']),
    drawPath(
      traceCircle(-20, -14, 12) + traceCircle(22, -22, 6) + traceCircle(12, 22, 9),
      '#F2D99C',
      0.75,
    ),
  ];
  const crescent = drawPath('M8 -58A58 58 0 1 0 54 24A50 50 0 0 1 8 -58Z', ['#FFFBE3', '#FFE09A']);
  return {
    day: [
      drawHalo(0, 0, 360, 360, '#FFF5C7', 0.8),
      drawCircle(0, 0, 84, '#FFF8D0', 0.45),
      drawCircle(0, 0, 60, ['#FFFBDC', '#FFE58F']),
    ],
    night: [drawHalo(0, 0, 250, 250, '#E3C4F5', 0.36), hasCrescent ? crescent : fullMoon],
  };
}

export const drawSkyGradient = (seed: number, dayColors = DAY_SKY): Svg => ({
  day: drawRect(0, 0, 1000, 780, dayColors),
  night: [drawRect(0, 0, 1000, 780, NIGHT_SKY), drawStarField(seed)],
});

export function drawSky(seed: number, sunX: number, sunY: number, dayColors = DAY_SKY): Svg {
  const oppositeX = sunX < 500 ? 800 : 200;
  const bird = drawStroke('M-15 -3Q-7 -9 0 2Q7 -9 15 -3', '#5F7FB5', 2.6);
  return [
    drawSkyGradient(seed, dayColors),
    positionSvg(sunX, sunY, 1, drawSunOrMoon(seed % 2 === 0)),
    applyOpacity(
      0.45,
      scatterShapes(seed, 4, [-60, 430, 1120, 130], () => scaleAxes(1.5, 1.2, drawCloud())),
    ),
    positionSvg(oppositeX, 150 + ((seed * 37) % 90), 1.05, drawCloud()),
    positionSvg(sunX + 95, sunY + 78, 0.7, scaleAxes(-1, 1, drawCloud())),
    { day: scatterShapes(seed, 3, [430, 90, 150, 80], () => bird) },
  ];
}

export const drawRainbow = (): Svg =>
  ACCENT_COLORS.slice(0, 3).map((color, index) => {
    const radius = 100 - index * 19;
    return drawStroke(`M${-radius} 0a${radius} ${radius} 0 0 1 ${radius * 2} 0`, color, 17);
  });
