import type { HairStyle } from './appearance-options';
import type { HeroLook } from './hero-look';
import {
  applyTransform,
  drawCircle,
  drawDots,
  drawEllipse,
  drawPath,
  drawSparkle,
  drawStroke,
  getArcPoints,
  mirrorShapes,
  mixColors,
} from './svg-shapes';

/** `back` is painted behind the torso and `front` over the face. The origin is the head's center. */
export interface HeadLayers {
  back?: string;
  front?: string;
}

const CENTER_PARTING = 'M-57 6C-70-78 70-78 57 6C50-14 24-20 2-38C-20-20-50-14-57 6Z';
const SIDE_PARTING = 'M-58 10C-72-82 72-82 58 10C52-8 36-20 26-36C8-20-28-22-46-14Q-54-6-58 10Z';
const ROUND_HAIRLINE = 'M-56 4C-68-78 68-78 56 4C52-22 30-32 0-32S-52-22-56 4Z';

function drawShine({ hairHighlight }: HeroLook) {
  return drawStroke('M-38-38Q-30-48-16-51', hairHighlight, 4.5);
}

function drawCoilTexture({ hairHighlight }: HeroLook, centers: [number, number][]) {
  return drawStroke(centers.map(([x, y]) => `M${x - 4} ${y}q4-6 9-1`).join(''), hairHighlight, 2.4);
}

function drawCoilHairline({ hair }: HeroLook) {
  return drawDots(getArcPoints({ x: 0, y: 36 }, 79, [-36, 36], 7), 14, hair);
}

function drawPuff(look: HeroLook, x: number, y: number, radius: number) {
  return (
    drawCircle(x, y, radius, look.hair) +
    drawDots(getArcPoints({ x, y }, radius - 2, [0, 324], 10), 9, look.hair) +
    drawCoilTexture(look, [
      [x - 4, y - 11],
      [x + 10, y - 1],
    ])
  );
}

const hairRenderers: Record<HairStyle, (look: HeroLook) => HeadLayers> = {
  short: (look) => ({
    front:
      drawPath(
        'M-57 4C-72-40-44-70-8-66C-2-78 12-80 20-76C14-72 14-68 16-65C56-62 68-30 57 4C52-10 46-20 40-28C22-18-4-20-18-32C-26-22-42-20-48-18Z',
        look.hair,
      ) + drawShine(look),
  }),
  tousled: (look) => ({
    front:
      drawPath(
        'M-56 6Q-66-10-63-28L-71-33Q-60-44-52-48L-55-60Q-40-63-30-62L-27-75Q-12-72-3-67L8-79Q18-72 23-65L40-70Q44-60 45-53L62-50Q60-42 59-36Q67-16 56 6Q52-10 45-22L38-15Q30-22 27-30Q18-20 6-18L5-30Q-8-20-22-19L-20-30Q-34-21-46-20Z',
        look.hair,
      ) + drawShine(look),
  }),
  buzz: (look) => ({
    front:
      drawPath(ROUND_HAIRLINE, mixColors(look.hair, look.skin, 0.4)) +
      drawPath('M-52-22C-42-70 42-70 52-22Q38-33 0-31T-52-22Z', look.hair),
  }),
  coils: (look) => ({
    back: drawDots(getArcPoints({ x: 0, y: -10 }, 50, [-88, 88], 10), 18, look.hair),
    front:
      drawCoilHairline(look) +
      drawCoilTexture(look, getArcPoints({ x: 0, y: -4 }, 53, [-54, 54], 5)),
  }),
  afro: (look) => ({
    back:
      drawCircle(0, -22, 68, look.hair) +
      drawDots(getArcPoints({ x: 0, y: -22 }, 64, [-126, 126], 14), 18, look.hair),
    front:
      drawCoilHairline(look) +
      drawCoilTexture(look, getArcPoints({ x: 0, y: -18 }, 62, [-76, 76], 6)) +
      drawCoilTexture(look, [
        [-22, -55],
        [4, -60],
        [28, -53],
      ]),
  }),
  puffs: (look) => ({
    back: mirrorShapes(drawPuff(look, 52, -52, 22)),
    front:
      drawPath(CENTER_PARTING, look.hair) +
      mirrorShapes(drawStroke('M31-51Q44-45 50-33', look.accent, 6.5)),
  }),
  braids: (look) => ({
    front:
      drawPath(CENTER_PARTING, look.hair) +
      mirrorShapes(
        drawStroke('M10-46Q36-38 49-18M20-51Q42-44 52-29', look.hairHighlight, 2),
        drawDots(
          [
            [57, -6],
            [58, 8],
            [57, 22],
            [55, 36],
            [52, 50],
            [50, 63],
            [49, 75],
          ],
          10,
          look.hair,
        ),
        drawStroke('M51 27l11 5M49 41l11 5M46 55l11 5M44 67l10 5', look.hairHighlight, 2),
        drawPath('M49 84Q36 98 48 106Q62 98 49 84Z', look.hair),
        drawStroke('M44 86H54', look.accent, 7),
      ),
  }),
  locs: (look) => ({
    back:
      drawEllipse(0, -6, 60, 54, look.hair) +
      mirrorShapes(
        drawStroke('M14-56Q76-56 76 18M36-44Q72-16 68 42M48 0Q56 30 53 52', look.hair, 13),
        drawStroke('M72 8h8M64 32h8', '#FFCB52', 4.5),
      ),
    front:
      drawPath(ROUND_HAIRLINE, look.hair) +
      mirrorShapes(
        drawStroke(
          'M2-58Q10-46 8-28M10-60Q28-50 27-26M20-58Q46-48 45-18M34-54Q60-40 58-4',
          look.hair,
          14,
        ),
        drawStroke('M11-52Q18-42 17-31M26-52Q37-43 37-28M44-45Q53-35 53-20', look.hairHighlight, 2),
      ),
  }),
  bob: (look) => ({
    back: drawPath('M-68 34C-84-100 84-100 68 34Q66 50 46 50H-46Q-66 50-68 34Z', look.hair),
    front:
      drawPath(
        'M-66 34C-80-92 80-92 66 34L50 40Q55 8 47-19Q20-23-22-21L-26-31L-30-21L-47-19Q-55 8-50 40Z',
        look.hair,
      ) +
      drawShine(look) +
      drawSparkle(38, -35, 12, look.accent),
  }),
  long: (look) => ({
    back: drawPath(
      'M-64-8C-68-84 68-84 64-8C64 30 78 62 66 88Q52 100 30 92H-30Q-52 100-66 88C-78 62-64 30-64-8Z',
      look.hair,
    ),
    front:
      drawPath(SIDE_PARTING, look.hair) +
      drawShine(look) +
      drawStroke('M38-33L50-22', look.accent, 6),
  }),
  curls: (look) => ({
    back:
      drawEllipse(0, 10, 62, 66, look.hair) +
      mirrorShapes(
        drawDots(
          [
            [12, -54],
            [36, -46],
            [54, -26],
            [62, 0],
            [64, 26],
            [60, 50],
            [44, 66],
          ],
          19,
          look.hair,
        ),
        drawCoilTexture(look, [
          [66, -8],
          [70, 34],
          [58, 58],
        ]),
      ),
    front:
      drawDots(
        [
          [-48, -18],
          [-34, -33],
          [-14, -40],
          [8, -44],
          [32, -38],
          [48, -21],
        ],
        16,
        look.hair,
      ) +
      drawCoilTexture(look, [
        [-34, -40],
        [-10, -54],
        [20, -52],
        [44, -34],
      ]),
  }),
  ponytail: (look) => ({
    back:
      drawPath('M-34-52C-60-92-100-58-88-12C-84 6-84 22-92 34C-58 30-52-4-50-30Z', look.hair) +
      drawStroke('M-62-58Q-80-48-77-22', look.hairHighlight, 3.5),
    front: drawPath(SIDE_PARTING, look.hair) + drawStroke('M-54-38Q-50-50-38-55', look.accent, 7),
  }),
  pigtails: (look) => ({
    back: mirrorShapes(
      drawPath('M52-30C84-50 98-10 86 20Q82 32 88 42C62 38 60 6 56-10Z', look.hair),
      drawStroke('M74-24Q84-14 80 4', look.hairHighlight, 3),
    ),
    front:
      drawPath(CENTER_PARTING, look.hair) +
      drawShine(look) +
      mirrorShapes(drawStroke('M53-33Q60-27 60-17', look.accent, 7)),
  }),
  bun: (look) => ({
    back:
      drawCircle(0, -70, 24, look.hair) + drawStroke('M-13-76Q-8-85 3-85', look.hairHighlight, 3.5),
    front:
      drawPath(SIDE_PARTING, look.hair) +
      drawShine(look) +
      drawStroke('M-17-58Q0-63 17-58', look.accent, 7),
  }),
  hijab: ({ accent }) => {
    const fold = mixColors(accent, '#4A1A55', 0.2);
    return {
      front:
        drawPath('M-50-8C-44-58 46-58 52-8Q40-28 1-28T-50-8Z', '#FFF4E2') +
        drawPath(
          'M-65 0C-68-86 68-86 65 0C66 26 56 44 44 54Q52 62 46 70Q22 92-6 92Q-34 86-46 70Q-52 62-44 54C-56 44-66 26-65 0ZM-48 6C-48 34-26 50 2 50S50 34 50 6C50-20 24-38 2-40C-22-38-48-20-48 6Z',
          accent,
        ) +
        drawStroke('M54 32Q34 66-22 62M38 64Q16 82-18 76', fold, 3) +
        drawStroke('M-46-34Q-36-50-18-54', '#FFFFFF', 4.5, 0.35),
    };
  },
  patka: ({ accent }) => {
    const fold = mixColors(accent, '#4A1A55', 0.2);
    return {
      back: drawEllipse(0, -70, 21, 19, accent),
      front:
        drawPath('M-57 4C-70-78 70-78 57 4C48-16 24-26 1-31C-24-26-48-16-57 4Z', accent) +
        drawStroke('M-15-57Q0-52 15-57M-48-22Q-28-38 0-42M48-22Q34-34 16-39', fold, 3),
    };
  },
  bald: () => ({
    front: applyTransform(
      'translate(4 10)',
      drawStroke('M-38-36Q-30-46-16-49', '#FFFFFF', 4.5, 0.3),
    ),
  }),
};

export function drawHair(look: HeroLook) {
  return hairRenderers[look.hairStyle](look);
}
