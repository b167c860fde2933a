import { drawShoe } from './draw-body';
import type { HeadLayers } from './draw-hair';
import type { HeroLook } from './hero-look';
import {
  applyTransform,
  drawCircle,
  drawDots,
  drawEllipse,
  drawPath,
  drawRect,
  drawRing,
  drawSparkle,
  drawStroke,
  mixColors,
} from './svg-shapes';

export const WHEELCHAIR_SEAT_HEIGHT = 78;

const TIRE = '#343A66';
const METAL = '#D5DCF2';
const WOOD = '#B9773F';
const LIGHT_WOOD = '#D6975A';

function drawWheelchairFrame(look: HeroLook) {
  return (
    drawRing(2, -44, 40, mixColors(TIRE, METAL, 0.2), 7) +
    drawStroke('M-70-146H-54L-46-66H40L52-18H88M50-26L44-10', look.topShade, 7) +
    drawStroke('M-72-146H-62M-47-132L-42-74H34', TIRE, 12) +
    drawCircle(44, -9, 9, TIRE) +
    drawCircle(44, -9, 3.5, METAL)
  );
}

function drawWheel(look: HeroLook) {
  return applyTransform(
    'translate(-22 -44)',
    drawCircle(0, 0, 40, METAL, 0.25),
    drawStroke('M-38 0H38M0-38V38M-27-27L27 27M27-27L-27 27', METAL, 2),
    drawRing(0, 0, 40, TIRE, 8),
    drawRing(0, 0, 32, METAL, 3.5),
    drawCircle(0, 0, 9, look.accent),
  );
}

/** `back` holds the frame and the seated legs, and `front` the near wheel. */
export function drawWheelchair(look: HeroLook) {
  const drawLeg = (offsetX: number, color: string) =>
    drawStroke(`M0-82H${offsetX}Q${offsetX + 14}-82 ${offsetX + 16}-46`, color, 23) +
    drawShoe(look, offsetX + 17, -21);
  return {
    back:
      drawWheelchairFrame(look) +
      drawLeg(54, mixColors(look.trousers, '#101030', 0.25)) +
      drawLeg(38, look.trousers),
    front: drawWheel(look),
  };
}

/** Draws the hero asleep in a bed. A wheelchair is parked behind its foot. */
export function drawBed(look: HeroLook, head: HeadLayers, helmet: string) {
  return [
    look.wheelchair
      ? applyTransform(
          'translate(196 -2) scale(-0.85 0.85)',
          drawWheelchairFrame(look),
          drawWheel(look),
        )
      : '',
    drawRect(-158, -150, 20, 150, 9, WOOD),
    drawCircle(-148, -154, 14, LIGHT_WOOD),
    drawRect(-142, -78, 276, 40, 14, '#FFF8EC'),
    applyTransform('rotate(14 -92 -96)', drawRect(-146, -124, 112, 58, 26, '#E9E6FF')),
    applyTransform(
      'translate(-72 -124) rotate(-24) scale(0.86)',
      head.back ?? '',
      head.front ?? '',
      helmet,
    ),
    drawPath('M-78-40C-76-74-44-96-16-114C30-126 60-100 90-106C120-110 134-86 134-40Z', look.top),
    drawPath('M-78-40L-74-56Q40-44 133-66L134-40Z', look.topShade, 0.6),
    drawStroke('M-76-50C-68-78-44-96-16-110', '#FFF8EC', 18),
    drawEllipse(-34, -94, 12, 10, look.skin),
    drawSparkle(22, -88, 11, '#FFF8EC') +
      drawSparkle(64, -72, 8, '#FFF8EC') +
      drawSparkle(102, -86, 9, '#FFF8EC'),
    drawDots(
      [
        [-12, -66],
        [52, -96],
        [112, -64],
      ],
      3,
      '#FFF8EC',
    ),
    drawRect(-146, -44, 286, 24, 6, LIGHT_WOOD),
    drawRect(128, -96, 20, 96, 9, WOOD),
    drawCircle(138, -100, 13, LIGHT_WOOD),
    drawStroke('M18-168H32L18-152H32M46-204H66L46-182H66', '#FFE9A8', 4.5),
  ].join('');
}
