export interface CompanionMetrics {
  /** The side of the square image, in scene units. */
  size: number;
  /** The drawing's extent, as fractions of `size`. */
  widthRatio: number;
  heightRatio: number;
  /** The distance above the ground, in scene units. */
  elevation?: number;
}

/** The y coordinate of the ground in a companion's image, as a fraction of its side. */
export const COMPANION_BASELINE = 0.96;

export const companionMetrics = {
  dinosaur: { size: 540, widthRatio: 0.84, heightRatio: 0.82 },
  alien: { size: 330, widthRatio: 0.8, heightRatio: 0.9 },
  whale: { size: 560, widthRatio: 0.8, heightRatio: 0.56, elevation: 170 },
  fox: { size: 320, widthRatio: 0.86, heightRatio: 0.92 },
  dragon: { size: 400, widthRatio: 0.86, heightRatio: 0.88 },
  cow: { size: 430, widthRatio: 0.94, heightRatio: 0.8 },
  engine: { size: 460, widthRatio: 0.92, heightRatio: 0.9 },
  monkey: { size: 330, widthRatio: 0.86, heightRatio: 0.88 },
  penguin: { size: 320, widthRatio: 0.8, heightRatio: 0.9 },
  kangaroo: { size: 450, widthRatio: 0.8, heightRatio: 0.94 },
  toucan: { size: 350, widthRatio: 0.92, heightRatio: 0.88 },
  robot: { size: 390, widthRatio: 0.76, heightRatio: 0.92 },
} satisfies Record<string, CompanionMetrics>;

export type CompanionId = keyof typeof companionMetrics;

export const companionExpressions = ['happy', 'worried', 'sleepy'] as const;

export type CompanionExpression = (typeof companionExpressions)[number];

export function isCompanionId(id: string | undefined): id is CompanionId {
  return id !== undefined && Object.hasOwn(companionMetrics, id);
}

export function parseExpression(expression: string | undefined): CompanionExpression {
  return companionExpressions.find((candidate) => candidate === expression) ?? 'happy';
}
