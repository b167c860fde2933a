export * from '../src/components/hero/svg-shapes';

export const INK = '#26122A';
export const CREAM = '#FFF4E2';
export const WHITE = '#FFFFFF';
export const GOLD = '#FFCB52';
export const CORAL = '#F2645A';

type ColorRamp = [top: string, bottom: string];

/** Defines a gradient and returns `drawShape(fill)`. Equal colors share one id and definition. */
export function applyGradient([top, bottom]: ColorRamp, drawShape: (fill: string) => string) {
  const id = `ramp${top.slice(1)}${bottom.slice(1)}`;
  const stops = `<stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>`;
  return `<linearGradient id="${id}" x2="0.3" y2="1">${stops}</linearGradient>${drawShape(`url(#${id})`)}`;
}

export function drawShadedPath(path: string, ramp: ColorRamp) {
  return applyGradient(ramp, (fill) => `<path d="${path}" fill="${fill}"/>`);
}

export function drawShadedEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  ramp: ColorRamp,
) {
  return applyGradient(
    ramp,
    (fill) => `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`,
  );
}

export function drawGlow(x: number, y: number, radius: number, opacity = 0.75) {
  const stops = [
    [0, 1],
    [0.45, 0.36],
    [1, 0],
  ]
    .map(
      ([offset, alpha]) =>
        `<stop offset="${offset}" stop-color="#FFD36B" stop-opacity="${alpha}"/>`,
    )
    .join('');
  return `<radialGradient id="glow">${stops}</radialGradient><circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow)" opacity="${opacity}"/>`;
}
