import {
  applyTransform,
  CORAL,
  CREAM,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRing,
  drawShadedPath,
  drawSparkle,
  drawStroke,
  GOLD,
  WHITE,
} from '../character-shapes';
import { drawDinosaur } from '../companions/creatures';
import { drawFox } from '../companions/mammals';
import { drawLantern } from '../mascot';
import { sampleHeroes } from '../sample-heroes';
import {
  drawCloud,
  drawNightDisc,
  drawOpenBook,
  drawShadow,
  placeHero,
  placeProp,
} from './spot-parts';

const SNORE = 'M0 0H20L0 24H20M34-46H62L34-14H62';

function drawLitLantern(...[face, x, y, scale, rotation]: Parameters<typeof drawLantern>) {
  return drawGlow(x, y - 31 * scale, 54 * scale) + drawLantern(face, x, y, scale, rotation);
}

function drawBookStack(x: number, y: number) {
  const drawBook = (offsetX: number, offsetY: number, width: number, color: string) =>
    drawRect(offsetX, offsetY, width, 38, 10, color) +
    drawRect(offsetX + 22, offsetY + 8, width - 22, 22, 3, CREAM) +
    drawStroke(`M${offsetX + 40} ${offsetY + 19}H${offsetX + width - 8}`, '#E8CFA6', 2.5);
  return applyTransform(
    `translate(${x} ${y})`,
    drawBook(-120, -38, 240, '#3DBDB2'),
    drawBook(-96, -76, 210, CORAL),
    drawBook(-104, -114, 190, '#8FA6FF'),
  );
}

/** Each fits a square of 500 units. */
export const spotShapes = {
  mascot: [drawGlow(250, 262, 218), drawLantern('happy', 250, 424, 4.6)],
  'mascot-sleepy': [
    drawNightDisc(),
    drawPath('M178 92A40 40 0 1 0 214 152A34 34 0 0 1 178 92Z', '#FFF3C9'),
    drawLitLantern('sleepy', 244, 380, 3.1, 10),
    drawCloud(166, 424, 1.05) + drawCloud(338, 424, 1) + drawCloud(250, 444, 1.1),
    applyTransform('translate(346 186)', drawStroke(SNORE, '#FFE9A8', 7)),
  ],
  'empty-children': [
    drawNightDisc(),
    drawShadow(190, 416, 66) + placeHero(sampleHeroes.puffs, 'wave', 184, 416, 1.1),
    drawShadow(346, 408, 46) + drawLitLantern('joyful', 346, 406, 1.9, 5),
  ],
  'empty-library': [
    drawNightDisc(),
    drawShadow(250, 416, 116) + drawOpenBook(250, 414, 1.04),
    drawLitLantern('happy', 250, 296, 2.6, -6),
    drawSparkle(132, 258, 17, GOLD) +
      drawSparkle(366, 232, 21, GOLD) +
      drawSparkle(352, 290, 9, CREAM),
  ],
  'empty-search': [
    drawNightDisc(),
    drawShadow(190, 400, 70) + drawLitLantern('worried', 184, 398, 3, 4),
    drawStroke('M372 300L414 384', '#B8622B', 26) + drawStroke('M362 280L374 304', '#F2AC33', 18),
    drawCircle(332, 222, 66, '#CFF1FF', 0.4) + drawRing(332, 222, 66, GOLD, 15),
    drawStroke('M312 206C312 178 354 178 352 206C351 221 332 219 332 236', WHITE, 10) +
      drawCircle(332, 256, 6.5, WHITE),
  ],
  'empty-groups': [
    drawNightDisc(),
    drawLitLantern('joyful', 250, 176, 1.45),
    drawShadow(248, 422, 48),
    placeHero(sampleHeroes.glasses, 'stand', 128, 404, 0.76) +
      placeHero(sampleHeroes.coils, 'wave', 368, 404, 0.76),
    placeHero(sampleHeroes.bob, 'stand', 248, 424, 0.82),
  ],
  error: [
    drawNightDisc(),
    drawShadow(250, 408, 84) + drawLitLantern('worried', 242, 404, 3.5, -9),
    applyTransform(
      'translate(284 232) rotate(34)',
      drawRect(-36, -14, 72, 28, 13, '#F7B9A0'),
      drawRect(-13, -14, 26, 28, 3, '#FFE3D3'),
    ),
    drawPath('M352 190C374 218 368 234 352 234S330 218 352 190Z', '#9FDCFF'),
  ],
  offline: [
    drawNightDisc(),
    drawShadow(214, 412, 66) + drawLitLantern('happy', 210, 410, 2.4),
    drawCloud(298, 212, 1.3),
    applyTransform(
      'translate(300 198) scale(0.94)',
      drawStroke('M-46-50Q0-90 46-50M-27-28Q0-52 27-28', '#6A70BD', 10) +
        drawCircle(0, -10, 8, '#6A70BD'),
      drawStroke('M-38-80L38-2', '#E8EAFC', 19) + drawStroke('M-38-80L38-2', CORAL, 9),
    ),
  ],
  locked: [
    drawNightDisc(),
    drawShadow(170, 404, 54) + drawLitLantern('happy', 166, 404, 2.6, -4),
    drawStroke('M282 280V232C282 162 378 162 378 232V280', '#D5DCF2', 24),
    drawShadedPath(
      'M276 262H384Q412 262 412 290V384Q412 412 384 412H276Q248 412 248 384V290Q248 262 276 262Z',
      ['#6FDCCB', '#2FA3A3'],
    ),
    drawCircle(330, 322, 19, '#1F5F70') +
      drawPath('M322 330H338L345 372H315Z', '#1F5F70') +
      drawStroke('M268 312V294Q268 282 282 282', WHITE, 7, 0.6),
  ],
  mail: [
    drawNightDisc(),
    drawPath('M118 262L250 160L382 262V400H118Z', '#DDBE94'),
    drawLitLantern('joyful', 250, 336, 3.1),
    drawShadedPath('M118 262L250 346L382 262V404Q382 422 364 422H136Q118 422 118 404Z', [
      '#FFFAEE',
      '#F5DFC0',
    ]),
    drawStroke('M128 414L222 330M372 414L278 330', '#E8CFA6', 4) +
      drawPath('M250 388C192 352 228 316 250 342C272 316 308 352 250 388Z', CORAL),
  ],
  safety: [
    drawNightDisc(),
    drawShadedPath(
      'M250 418C20 290 88 108 196 128Q232 136 250 168Q268 136 304 128C412 108 480 290 250 418Z',
      ['#FFA9B8', '#EE6688'],
    ),
    drawStroke('M130 216Q134 170 176 160', WHITE, 11, 0.5),
    drawLitLantern('happy', 250, 352, 2.2),
  ],
  'the-end': [
    drawNightDisc(),
    drawPath('M372 128A40 40 0 1 0 408 188A34 34 0 0 1 372 128Z', '#FFF3C9'),
    drawBookStack(216, 410) + drawLitLantern('sleepy', 206, 297, 2.5),
    applyTransform('translate(378 420) scale(0.36)', drawFox('sleepy')),
  ],
  paywall: [
    drawNightDisc(),
    applyTransform('translate(366 366) scale(0.46)', drawDinosaur('happy')),
    applyTransform('translate(132 350) scale(-0.36 0.36)', drawFox('happy')),
    drawOpenBook(250, 432, 1.16),
    drawLitLantern('joyful', 236, 206, 1.75, -6),
    placeProp('star', 356, 178, 0.56, 14) + placeProp('star', 258, 312, 0.7, -10),
  ],
};
