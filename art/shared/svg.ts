import { convertToNight } from './color';

const CANVAS_SIZE = 1000;
export const TIMES_OF_DAY = ['day', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/**
 * A tree of SVG markup, painted back to front and written in daylight colors. At night every color
 * is converted to moonlight, except inside a `night` branch, which is used as written.
 */
export type Svg = string | Svg[] | { day?: Svg; night?: Svg };

function serializeSvg(svg: Svg, timeOfDay: TimeOfDay, isMoonlit: boolean): string {
  if (typeof svg === 'string') {
    return isMoonlit ? svg.replace(/#[0-9a-f]{6}\b/gi, convertToNight) : svg;
  }
  if (Array.isArray(svg)) {
    return svg.map((child) => serializeSvg(child, timeOfDay, isMoonlit)).join('');
  }
  return serializeSvg(svg[timeOfDay] ?? '', timeOfDay, false);
}

export function createDocument(svg: Svg, timeOfDay: TimeOfDay, pixelSize: number): string {
  const size = `width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}"`;
  const body = serializeSvg(svg, timeOfDay, timeOfDay === 'night');
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${body}</svg>`;
}

let elementCount = 0;

export function createElementId(): string {
  elementCount += 1;
  return `id${elementCount}`;
}

const createGroup = (attributes: string, svg: Svg): Svg => [`<g ${attributes}>`, svg, '</g>'];

/** Exempts `svg` from the night conversion, for objects that emit their own light. */
export const makeEmissive = (svg: Svg): Svg => ({ day: svg, night: svg });

export const positionSvg = (x: number, y: number, scale: number, svg: Svg, degrees = 0): Svg =>
  createGroup(`transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})"`, svg);

export const scaleAxes = (scaleX: number, scaleY: number, svg: Svg): Svg =>
  createGroup(`transform="scale(${scaleX} ${scaleY})"`, svg);

/** Reflects `svg` about the vertical line x = `axisX`. */
export const flipHorizontally = (svg: Svg, axisX = CANVAS_SIZE / 2): Svg =>
  createGroup(`transform="translate(${axisX * 2} 0) scale(-1 1)"`, svg);

export const addMirrorImage = (svg: Svg, axisX?: number): Svg => [
  svg,
  flipHorizontally(svg, axisX),
];

export const applyOpacity = (opacity: number, svg: Svg): Svg =>
  createGroup(`opacity="${opacity}"`, svg);

export const applyBlendMode = (mode: 'color-dodge' | 'overlay', svg: Svg): Svg =>
  createGroup(`style="mix-blend-mode:${mode}"`, svg);

export function clipToPath(pathData: string, svg: Svg): Svg {
  const id = createElementId();
  return [
    `<clipPath id="${id}"><path d="${pathData}"/></clipPath>`,
    createGroup(`clip-path="url(#${id})"`, svg),
  ];
}
