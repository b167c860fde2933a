import type { Point } from '@/components/hero/svg-shapes';

export interface PropMetrics {
  /** The side of the square image, in figure units. */
  size: number;
  /** Where the hand goes, as fractions of `size`. A prop without one stays on the ground. */
  grip?: Point;
}

/** The y coordinate of the ground in a prop's image, as a fraction of its side. */
export const PROP_BASELINE = 0.96;

const onPalm = { x: 0.34, y: 0.94 };
const byHandle = { x: 0.5, y: 0.1 };
const byStem = { x: 0.5, y: 0.84 };
const byEdge = { x: 0.17, y: 0.7 };

export const propMetrics = {
  apple: { size: 66, grip: onPalm },
  baby: { size: 150 },
  backpack: { size: 96, grip: byHandle },
  ball: { size: 78, grip: onPalm },
  balloon: { size: 170, grip: { x: 0.36, y: 0.94 } },
  basket: { size: 92, grip: byHandle },
  bell: { size: 72, grip: byHandle },
  bike: { size: 180 },
  blanket: { size: 96, grip: onPalm },
  blocks: { size: 90, grip: onPalm },
  book: { size: 88, grip: byEdge },
  box: { size: 96, grip: onPalm },
  broom: { size: 180, grip: { x: 0.46, y: 0.36 } },
  bunny: { size: 100, grip: onPalm },
  cake: { size: 94, grip: onPalm },
  car: { size: 92, grip: onPalm },
  cat: { size: 112, grip: onPalm },
  cookie: { size: 62, grip: byEdge },
  crayons: { size: 80, grip: onPalm },
  dog: { size: 118, grip: onPalm },
  doll: { size: 100, grip: { x: 0.22, y: 0.64 } },
  drum: { size: 94, grip: onPalm },
  egg: { size: 80, grip: onPalm },
  flower: { size: 100, grip: { x: 0.42, y: 0.88 } },
  hat: { size: 94, grip: { x: 0.1, y: 0.82 } },
  ice_cream: { size: 92, grip: byStem },
  key: { size: 76, grip: { x: 0.14, y: 0.84 } },
  kite: { size: 180, grip: { x: 0.14, y: 0.94 } },
  lantern: { size: 108, grip: { x: 0.5, y: 0.2 } },
  letter: { size: 80, grip: { x: 0.1, y: 0.82 } },
  map: { size: 94, grip: { x: 0.1, y: 0.76 } },
  paintbrush: { size: 96, grip: { x: 0.3, y: 0.78 } },
  pizza: { size: 80, grip: { x: 0.24, y: 0.88 } },
  rope: { size: 86, grip: { x: 0.46, y: 0.2 } },
  star: { size: 92, grip: { x: 0.32, y: 0.84 } },
  teddy: { size: 98, grip: { x: 0.2, y: 0.64 } },
  toothbrush: { size: 86, grip: { x: 0.3, y: 0.78 } },
  trophy: { size: 92, grip: { x: 0.42, y: 0.92 } },
  umbrella: { size: 170, grip: { x: 0.34, y: 0.88 } },
} satisfies Record<string, PropMetrics>;

export type PropId = keyof typeof propMetrics;

export function isPropId(id: string | undefined): id is PropId {
  return id !== undefined && Object.hasOwn(propMetrics, id);
}
