import { darkenColor, lightenColor } from './color';
import { createElementId, type Svg } from './svg';

/** A flat color, top-to-bottom gradient stops, or left-to-right stops. A stop may be #RRGGBB/alpha. */
export type Paint = string | string[] | { horizontal: string[] };

function formatStops(stops: string[]): string {
  const elements = stops.map((stop, index) => {
    const [color, alpha = 1] = stop.split('/');
    return `<stop offset="${index / (stops.length - 1)}" stop-color="${color}" stop-opacity="${alpha}"/>`;
  });
  return elements.join('');
}

function fillElement(element: string, paint: Paint, opacity: number): Svg {
  if (typeof paint === 'string') {
    return `<${element} fill="${paint}" fill-opacity="${opacity}"/>`;
  }
  const id = createElementId();
  const direction = Array.isArray(paint) ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  const stops = formatStops(Array.isArray(paint) ? paint : paint.horizontal);
  return [
    `<linearGradient id="${id}" ${direction}>${stops}</linearGradient>`,
    fillElement(element, `url(#${id})`, opacity),
  ];
}

export const shadeVertically = (color: string): Paint => [
  lightenColor(color, 0.18),
  darkenColor(color, 0.12),
];

export const shadeCylinder = (color: string): Paint => ({
  horizontal: [color, lightenColor(color, 0.2), color, darkenColor(color, 0.24)],
});

export const drawPath = (pathData: string, paint: Paint, opacity = 1): Svg =>
  fillElement(`path d="${pathData}"`, paint, opacity);

export const drawRect = (
  x: number,
  y: number,
  width: number,
  height: number,
  paint: Paint,
  radius = 0,
): Svg =>
  fillElement(
    `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`,
    paint,
    1,
  );

export const drawEllipse = (
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  paint: Paint,
  opacity = 1,
): Svg =>
  fillElement(`ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"`, paint, opacity);

export const drawCircle = (x: number, y: number, radius: number, paint: Paint, opacity = 1): Svg =>
  drawEllipse(x, y, radius, radius, paint, opacity);

export const drawStroke = (pathData: string, color: string, width: number, opacity = 1): Svg =>
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Draws an ellipse whose `color` fades from `opacity` at the center to transparent at the edge. */
export function drawHalo(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity: number,
): Svg {
  const id = createElementId();
  const stops = formatStops([1, 0.78, 0.42, 0.13, 0].map((alpha) => `${color}/${alpha}`));
  return [
    `<radialGradient id="${id}">${stops}</radialGradient>`,
    drawEllipse(x, y, radiusX, radiusY, `url(#${id})`, opacity),
  ];
}

export const drawShadow = (x: number, y: number, radiusX: number): Svg =>
  drawHalo(x, y, radiusX, radiusX * 0.14, '#26215F', 0.4);

export const traceCircle = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 1 ${radius * 2} 0a${radius} ${radius} 0 1 1 ${-radius * 2} 0Z`;

/** Traces a round-topped arch that is centered on `x` and stands on `baseY`. */
export const traceArch = (x: number, baseY: number, width: number, height: number): string =>
  `M${x - width / 2} ${baseY}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${baseY}Z`;

export function traceStar(pointCount: number, outerRadius: number, innerRadius: number): string {
  const vertices = Array.from({ length: pointCount * 2 }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / pointCount;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  });
  return `M${vertices.join('L')}Z`;
}

/** Fills a polygon and rounds its corners with a stroke of the same color. */
export const drawRoundedPath = (pathData: string, color: string, radius = 5): Svg => [
  drawPath(pathData, color),
  drawStroke(pathData, color, radius * 2),
];
