import { ACCENT_COLORS, GOLD, LAMPLIGHT, NAVY, WHITE } from './palette';
import { darkenColor, mixColors } from '../../shared/color';
import {
  pickCyclic,
  repeatAlongSpan,
  repeatShape,
  scatterShapes,
  traceSpan,
  type Area,
  type Span,
} from '../../shared/layout';
import {
  drawCircle,
  drawEllipse,
  drawHalo,
  drawPath,
  drawRoundedPath,
  drawShadow,
  drawStroke,
  traceCircle,
  traceStar,
  type Paint,
} from '../../shared/shapes';
import { applyBlendMode, makeEmissive, positionSvg, type Svg } from '../../shared/svg';

/** Color dodge brightens moonlit surfaces without losing contrast; overlay then warms their hue. */
const drawIllumination = (
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): Svg => [
  applyBlendMode(
    'color-dodge',
    drawHalo(x, y, radiusX, radiusY, mixColors(color, '#000000', 0.74), 1),
  ),
  applyBlendMode('overlay', drawHalo(x, y, radiusX, radiusY, color, 0.7)),
];

export const drawGlow = (x: number, y: number, radius: number, color = '#F5C256'): Svg => ({
  day: drawHalo(x, y, radius * 0.6, radius * 0.6, color, 0.2),
  night: [
    drawIllumination(x, y, radius, radius, color),
    drawHalo(x, y, radius * 0.5, radius * 0.5, color, 0.3),
  ],
});

/** Brightens the floor where the app draws the characters. */
export const drawLightPool = (color = '#E0BC58'): Svg => ({
  day: drawHalo(500, 830, 460, 110, '#FFF6C8', 0.3),
  night: [drawIllumination(500, 820, 560, 200, color)],
});

/** Lifts a landmark out of the night without drawing a lamp. */
export const drawFloodlight = (x: number, y: number, radius: number): Svg => ({
  night: drawIllumination(x, y, radius, radius, '#CFAE58'),
});

export const drawLitPane = (pathData: string, dayPaint: Paint = ['#7DB9E8', '#C9ECF7']): Svg => ({
  day: drawPath(pathData, dayPaint),
  night: drawPath(pathData, ['#FFF0B3', '#FFB650']),
});

export const drawLantern = (color = NAVY): Svg => [
  drawGlow(0, 30, 130),
  drawStroke(traceCircle(0, 0, 6), color, 3),
  drawLitPane('M-17 16H17L13 52H-13Z', ['#FFF6D6', '#FFD985']),
  makeEmissive(drawEllipse(0, 37, 5, 9, '#FFFDF0')),
  drawRoundedPath('M-19 16L0 6L19 16ZM-13 53H13', color, 3),
];

export const drawHangingLantern = (x: number, y: number, length: number): Svg => [
  drawStroke(`M${x} ${y}v${length}`, NAVY, 2.5),
  positionSvg(x, y + length, 0.9, drawLantern()),
];

export const drawLampPost = (color = NAVY): Svg => [
  drawShadow(0, 0, 44),
  drawRoundedPath('M-13 0L-8 -36L-3 -44V-220H3V-44L8 -36L13 0ZM-12 -196H12', color, 3),
  positionSvg(0, -286, 1.2, drawLantern(color)),
];

export const drawStringLights = (span: Span, count: number): Svg => [
  drawStroke(traceSpan(span), NAVY, 2, 0.55),
  repeatAlongSpan(span, count, (index) => ({
    day: drawEllipse(0, 8, 6, 8, pickCyclic(ACCENT_COLORS, index)),
    night: [drawHalo(0, 8, 32, 32, LAMPLIGHT, 0.55), drawEllipse(0, 8, 6, 8, '#FFF1BE')],
  })),
];

export const drawFireflies = (seed: number, area: Area = [30, 480, 940, 330]): Svg => ({
  night: scatterShapes(seed, 16, area, () => [
    drawHalo(0, 0, 22, 22, '#FFE680', 0.55),
    drawCircle(0, 0, 3.4, '#FFFBD6'),
  ]),
});

export const drawBeam = (length: number, width: number, color: string, opacity: number): Svg =>
  makeEmissive(
    drawPath(
      `M-14 0H14L${width / 2} ${length}H${-width / 2}Z`,
      [color, `${color}/0.6`, `${color}/0`],
      opacity,
    ),
  );

export function drawSunbeams(x: number, y: number, degrees: number): Svg {
  const drawFan = (color: string, opacity: number) =>
    repeatShape(4, (index) =>
      positionSvg(
        x,
        y,
        1,
        drawPath(
          `M0 50L${40 + (index % 2) * 30} 760H-40Z`,
          [`${color}/0`, color, `${color}/0.6`, `${color}/0`],
          opacity,
        ),
        degrees + index * 13,
      ),
    );
  return { day: drawFan('#FFFBDD', 0.3), night: drawFan('#C9CFFF', 0.13) };
}

export const drawSparkle = (color = '#FFF3C9'): Svg =>
  makeEmissive(drawPath('M0 -13Q2 -2 13 0Q2 2 0 13Q-2 2 -13 0Q-2 -2 0 -13Z', color));

export const drawStar = (color = GOLD): Svg => drawRoundedPath(traceStar(5, 20, 10), color, 3);

export function drawCrystals(color: string): Svg {
  const prism = [
    drawPath('M-16 0L-25 -112L0 -150L25 -112L16 0Z', [
      mixColors(color, WHITE, 0.35),
      darkenColor(color, 0.2),
    ]),
    drawPath('M-16 0L-25 -112L0 -150L-7 -108L-4 0Z', WHITE, 0.38),
    drawPath('M16 0L25 -112L0 -150L11 -108L7 0Z', NAVY, 0.18),
  ];
  return [
    drawGlow(0, -70, 190, color),
    makeEmissive([
      positionSvg(-14, 0, 0.72, prism, -27),
      positionSvg(14, 0, 0.8, prism, 22),
      prism,
      positionSvg(-24, 4, 0.42, prism, -52),
      positionSvg(22, 5, 0.45, prism, 50),
    ]),
    positionSvg(-12, -128, 1, drawSparkle(WHITE)),
  ];
}
