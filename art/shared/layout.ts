import { positionSvg, type Svg } from './svg';

export type Area = [x: number, y: number, width: number, height: number];

/** Returns a Park-Miller generator of values in (0, 1), so that every render is reproducible. */
export function createRandom(seed: number): () => number {
  const modulus = 2147483647;
  let state = ((seed + 1) * 2654435761) % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Returns `items[index]`, wrapping around the end. */
export function pickCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`no item for index ${index} in a list of length ${items.length}`);
  }
  return item;
}

export const repeatShape = (count: number, drawShape: (index: number) => Svg): Svg[] =>
  Array.from({ length: count }, (_, index) => drawShape(index));

export const repeatRadially = (count: number, shape: Svg): Svg =>
  repeatShape(count, (index) => positionSvg(0, 0, 1, shape, (index * 360) / count));

export const repeatGrid = (
  columnCount: number,
  rowCount: number,
  drawCell: (column: number, row: number) => Svg,
): Svg =>
  repeatShape(rowCount, (row) => repeatShape(columnCount, (column) => drawCell(column, row)));

/** Places shapes at random positions and scales, one per vertical strip of `area` to avoid clumps. */
export function scatterShapes(
  seed: number,
  count: number,
  area: Area,
  drawShape: (index: number) => Svg,
): Svg {
  const random = createRandom(seed);
  const [left, top, width, height] = area;
  const placements = Array.from({ length: count }, (_, index) => ({
    index,
    x: left + ((index + random()) / count) * width,
    y: top + random() * height,
    scale: 0.6 + random() * 0.5,
  }));
  return placements
    .sort((first, second) => first.y - second.y)
    .map(({ index, x, y, scale }) => positionSvg(x, y, scale, drawShape(index)));
}

/** A parabola between two points that hangs `sag` below their midpoint, or arches if negative. */
export type Span = [startX: number, startY: number, endX: number, endY: number, sag: number];

export const traceSpan = ([startX, startY, endX, endY, sag]: Span): string =>
  `M${startX} ${startY}Q${(startX + endX) / 2} ${(startY + endY) / 2 + sag * 2} ${endX} ${endY}`;

/** Places shapes evenly along `span`. `drawShape` also receives the tangent angle in degrees. */
export function repeatAlongSpan(
  span: Span,
  count: number,
  drawShape: (index: number, degrees: number) => Svg,
): Svg {
  const [startX, startY, endX, endY, sag] = span;
  return repeatShape(count, (index) => {
    const ratio = (index + 0.5) / count;
    const y = startY + (endY - startY) * ratio + 4 * sag * ratio * (1 - ratio);
    const radians = Math.atan2(endY - startY + 4 * sag * (1 - 2 * ratio), endX - startX);
    return positionSvg(
      startX + (endX - startX) * ratio,
      y,
      1,
      drawShape(index, (radians * 180) / Math.PI),
    );
  });
}
