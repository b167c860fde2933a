import { drawFace, type Mood } from './draw-face';
import { drawHair, type HeadLayers } from './draw-hair';
import type { Animal, HeroLook } from './hero-look';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRing,
  drawStroke,
  mirrorShapes,
  mixColors,
} from './svg-shapes';

const SKULL = 'M-55 0C-55-64 55-64 55 0C57 36 32 52 0 52C-32 52-57 36-55 0Z';
const CREAM = '#FFF4E2';
const PINK = '#FFB0B8';
const DARK_FUR = '#5A2C26';

const animalRenderers: Record<Animal, (look: HeroLook) => string> = {
  fox: ({ skin, skinShade }) =>
    mirrorShapes(
      drawPath('M52-14Q68-58 56-82Q26-70 12-42Z', skinShade),
      drawPath('M47-32Q55-54 51-67Q36-59 29-44Z', DARK_FUR),
    ) +
    drawPath('M-70 18Q-58 6-55-6C-48-62 48-62 55-6Q58 6 70 18Q44 54 0 53T-70 18Z', skin) +
    drawPath('M-70 18Q-26 6 3 24Q30 6 70 18Q44 54 0 54T-70 18Z', CREAM),
  bear: ({ skin }) =>
    mirrorShapes(drawCircle(43, -42, 21, skin), drawCircle(44, -43, 11.5, '#EBC59C')) +
    drawEllipse(0, 1, 59, 52, skin) +
    drawEllipse(3, 30, 23, 18, '#F3D9B8'),
  rabbit: ({ skin }) =>
    mirrorShapes(
      applyTransform(
        'translate(22 -34) rotate(11)',
        drawEllipse(0, -36, 16, 40, skin),
        drawEllipse(0, -38, 8, 28, PINK),
      ),
    ) +
    drawPath(SKULL, skin) +
    drawEllipse(3, 31, 22, 16, '#FFFFFF'),
  cat: ({ skin, skinShade }) =>
    mirrorShapes(
      drawPath('M54-10Q64-48 54-70Q30-64 14-42Z', skin),
      drawPath('M48-32Q53-46 49-58Q38-53 30-43Z', PINK),
    ) +
    drawEllipse(0, 3, 60, 50, skin) +
    drawEllipse(3, 31, 22, 16, CREAM) +
    drawStroke('M3-43V-28M-11-42L-9-31M17-42L15-31', skinShade, 5) +
    mirrorShapes(drawStroke('M50 20L72 15M50 29L71 32', CREAM, 2.2)),
};

function drawAnimalHead(look: HeroLook, animal: Animal, mood: Mood): HeadLayers {
  const noseColor = animal === 'rabbit' || animal === 'cat' ? '#F2788F' : '#2A1630';
  const nose = drawPath('M-7 19Q0 15 7 19Q5 26 0 26T-7 19Z', noseColor);
  return { front: animalRenderers[animal](look) + drawFace(mood, DARK_FUR, nose) };
}

function drawGlasses() {
  return applyTransform(
    'translate(3 0)',
    mirrorShapes(drawRing(22, 8, 16, '#3D55B5', 3.2)),
    drawStroke('M-6 6Q0 2 6 6M-38 5L-54 1M38 5L50 1', '#3D55B5', 3),
  );
}

function drawEar({ skin, skinShade }: HeroLook) {
  return drawCircle(-56, 12, 10, skin) + drawCircle(-57, 12, 5, skinShade);
}

function drawHearingAid(look: HeroLook) {
  return (
    // Repainted so that hair does not hide the device.
    (look.hairStyle === 'hijab' ? '' : drawEar(look)) +
    drawStroke('M-58 0Q-70 1-67 17', '#35C4E8', 7) +
    drawStroke('M-58 0Q-52 4-56 12', '#FFFFFF', 2) +
    drawCircle(-56, 13, 3.4, '#35C4E8')
  );
}

export function drawHead(look: HeroLook, mood: Mood): HeadLayers {
  if (look.animal) {
    return drawAnimalHead(look, look.animal, mood);
  }
  const hair = drawHair(look);
  const nose = drawStroke('M-4 19Q0 23 4 19', mixColors(look.skin, '#3A0F08', 0.32), 3);
  const front = [
    look.hairStyle === 'hijab' ? '' : mirrorShapes(drawEar(look)),
    drawPath(SKULL, look.skin),
    drawPath('M-55 0C-57 36-32 52 0 52C-30 46-50 30-49-10Z', look.skinShade, 0.55),
    drawFace(mood, mixColors(look.hair, '#26122A', 0.35), nose),
    hair.front ?? '',
    look.glasses ? drawGlasses() : '',
    look.hearingAid ? drawHearingAid(look) : '',
  ];
  return { back: hair.back, front: front.join('') };
}

export function drawHelmet() {
  return (
    drawCircle(0, -22, 92, '#D8F4FF', 0.07) +
    drawStroke('M86-22A86 86 0 0 1 44 52', '#D8F4FF', 9, 0.2) +
    drawRing(0, -22, 92, '#D8F4FF', 3) +
    drawStroke('M-72-54Q-60-86-28-97', '#FFFFFF', 7, 0.7) +
    drawStroke('M-36 62Q0 78 36 62', '#EAF3FF', 11)
  );
}
