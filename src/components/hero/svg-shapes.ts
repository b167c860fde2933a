export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

function formatOpacity(opacity: number) {
  return opacity === 1 ? '' : ` opacity="${opacity}"`;
}

export function drawPath(path: string, fill: string, opacity = 1) {
  return `<path d="${path}" fill="${fill}" fill-rule="evenodd"${formatOpacity(opacity)}/>`;
}

export function drawStroke(path: string, color: string, width: number, opacity = 1) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"${formatOpacity(opacity)}/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string, opacity = 1) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"${formatOpacity(opacity)}/>`;
}

export function drawRing(x: number, y: number, radius: number, color: string, width: number) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  opacity = 1,
) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"${formatOpacity(opacity)}/>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** Draws equal circles as one path, because each SVG element costs a native view. */
export function drawDots(centers: [x: number, y: number][], radius: number, fill: string) {
  const arc = `a${radius} ${radius} 0 1 0`;
  const path = centers
    .map(([x, y]) => `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`)
    .join('');
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawSparkle(x: number, y: number, radius: number, fill: string) {
  const path = 'M0-10Q1.6-1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6-10 0Q-1.6-1.6 0-10Z';
  return applyTransform(`translate(${x} ${y}) scale(${radius / 10})`, drawPath(path, fill));
}

export function applyTransform(transform: string, ...shapes: string[]) {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** Returns the shapes together with their reflection across x = 0. */
export function mirrorShapes(...shapes: string[]) {
  return shapes.join('') + applyTransform('scale(-1 1)', ...shapes);
}

/** Returns `count` evenly spaced points on a circle. Angles are clockwise degrees from the top. */
export function getArcPoints(
  center: Point,
  radius: number,
  [startAngle, endAngle]: [number, number],
  count: number,
) {
  return Array.from({ length: count }, (_, index): [number, number] => {
    const angle = ((startAngle + ((endAngle - startAngle) * index) / (count - 1)) * Math.PI) / 180;
    return [
      Math.round(center.x + radius * Math.sin(angle)),
      Math.round(center.y - radius * Math.cos(angle)),
    ];
  });
}

/** Interpolates between two #RRGGBB colors. A `ratio` of 0 returns `from`. */
export function mixColors(from: string, to: string, ratio: number) {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function createSvg({ x, y, width, height }: Box, content: string) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100%" height="100%" viewBox="${x} ${y} ${width} ${height}">${content}</svg>`;
}
