import { mixColors } from '../../src/components/hero/svg-shapes';

export { mixColors };

type Channels = [red: number, green: number, blue: number];

function parseColor(color: string): Channels {
  if (!/^#[0-9a-f]{6}$/i.test(color)) {
    throw new Error(`color must have the form #RRGGBB, got "${color}"`);
  }
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function formatColor(channels: Channels): string {
  const bytes = channels.map((channel) => Math.round(Math.min(255, Math.max(0, channel))));
  return `#${Buffer.from(bytes).toString('hex')}`;
}

/** Highlights shift toward warm cream, because pure white looks chalky. */
export const lightenColor = (color: string, ratio = 0.25) => mixColors(color, '#FFF8D6', ratio);

/** Shadows shift toward indigo, because pure black looks muddy. */
export const darkenColor = (color: string, ratio = 0.2) => mixColors(color, '#26215F', ratio);

/** Converts a daylight color to moonlight: greens turn teal, reds plum and whites lavender. */
export function convertToNight(color: string): string {
  const [red, green, blue] = parseColor(color);
  // Pale colors get an extra lift, so that snow, stone and paper stay luminous instead of gray.
  const lift = 34 * ((red + green + blue) / 765) ** 5;
  return formatColor([
    0.72 * red - 0.24 * green + 14 + lift,
    0.65 * green - 0.06 * red + lift * 0.8,
    0.56 * blue + 0.11 * green - 0.03 * red + 42 + lift,
  ]);
}
