import type { HeroLook } from './hero-look';
import type { Arm, Stance } from './hero-poses';
import {
  applyTransform,
  drawCircle,
  drawDots,
  drawPath,
  drawStroke,
  mirrorShapes,
  mixColors,
} from './svg-shapes';

const youngerProportions = {
  legLength: 62,
  torsoHeight: 84,
  headScale: 1,
  armScale: 1,
  limbWidth: 21,
};
const olderProportions = {
  legLength: 104,
  torsoHeight: 98,
  headScale: 0.88,
  armScale: 1.14,
  limbWidth: 20,
};

export function getProportions(look: HeroLook) {
  return look.isOlder ? olderProportions : youngerProportions;
}

function drawRaincoat(look: HeroLook) {
  return [
    drawPath('M-24 0H24C36 16 42 56 45 84Q0 100-45 84C-42 56-36 16-24 0Z', look.top),
    drawPath(
      'M-24 0C-36 16-42 56-45 84Q0 100 45 84L44 77Q4 90-30 78Q-32 36-18 0Z',
      look.topShade,
      0.6,
    ),
    drawPath('M-19 2C-26 20-6 28 2 15C10 28 28 20 21 2Z', '#FFF8EC'),
    drawDots(
      [
        [3, 34],
        [3, 50],
        [3, 66],
      ],
      3.4,
      '#FFF8EC',
    ),
    drawPath('M15 58H33V68Q24 77 15 68Z', look.topShade),
  ];
}

function drawHoodie(look: HeroLook) {
  return [
    drawPath('M-24 0H24C38 12 38 56 37 92Q0 102-37 92C-38 56-38 12-24 0Z', look.top),
    drawPath('M-24 0C-38 12-38 56-37 92H-27Q-30 40-18 0Z', look.topShade, 0.6),
    drawStroke('M-32 94Q0 101 32 94', look.topShade, 10),
    drawPath('M-14 60H18L26 82Q2 86-22 82Z', look.topShade, 0.7),
    drawPath('M-36 0Q-30 26 2 24Q32 26 36 0Q0-14-36 0Z', look.topShade),
    drawStroke('M-7 22V44M11 22V40', '#FFF8EC', 2.8),
  ];
}

/** The origin is the base of the neck. */
export function drawTorso(look: HeroLook) {
  return (look.isOlder ? drawHoodie(look) : drawRaincoat(look)).join('');
}

/** The origin is the base of the neck. */
export function drawArm(look: HeroLook, { elbow, hand }: Arm) {
  const forearmLength = Math.hypot(hand.x - elbow.x, hand.y - elbow.y);
  const wristRatio = 1 - 14 / forearmLength;
  const wristX = Math.round(elbow.x + (hand.x - elbow.x) * wristRatio);
  const wristY = Math.round(elbow.y + (hand.y - elbow.y) * wristRatio);
  const { armScale, limbWidth } = getProportions(look);
  return applyTransform(
    `scale(${armScale})`,
    drawStroke(
      `M${29 / armScale} 20Q${elbow.x} ${elbow.y} ${wristX} ${wristY}`,
      look.topShade,
      limbWidth / armScale,
    ),
    drawCircle(hand.x, hand.y, 10.5 / armScale, look.skin),
  );
}

/** The sole is at (x, y) and the toe points right. */
export function drawShoe(look: HeroLook, x: number, y: number, rotation = 0) {
  const upper = look.isOlder
    ? drawPath('M-12-20H10Q13-15 22-12Q28-9 27-3H-13Z', look.accent)
    : drawPath('M-12-30H12V-17Q25-15 25-4H-12Z', look.accent);
  const soleColor = look.isOlder ? '#FFF8EC' : mixColors(look.accent, '#4A1A55', 0.25);
  return applyTransform(
    `translate(${x} ${y}) rotate(${rotation})`,
    upper,
    drawStroke(look.isOlder ? 'M-11-3H25' : 'M-10-3H23', soleColor, 6),
  );
}

/** Returns the distance from the ground to the hem of the top. */
export function getHipHeight(look: HeroLook, stance: Stance) {
  const { legLength } = getProportions(look);
  return {
    upright: legLength,
    stride: legLength - 2,
    jump: legLength + 14,
    seated: look.isOlder ? 34 : 20,
  }[stance];
}

function drawCrossedLegs(look: HeroLook) {
  const nearLegColor = mixColors(look.trousers, '#FFFFFF', 0.12);
  return (
    drawStroke('M-14-34L-62-30L14-12', look.trousers, 26) +
    drawShoe(look, 42, 4, -6) +
    drawStroke('M14-34L62-30L-10-10', nearLegColor, 26) +
    applyTransform('scale(-1 1)', drawShoe(look, 32, 4, -6))
  );
}

/** The origin is on the ground. */
export function drawLegs(look: HeroLook, stance: Stance) {
  const hipY = -getHipHeight(look, stance) - 4;
  const kneeY = hipY / 2;
  const drawLeg = (path: string) => drawStroke(path, look.trousers, look.isOlder ? 26 : 22);
  const ankleY = look.isOlder ? -28 : -24;

  switch (stance) {
    case 'upright':
      return mirrorShapes(drawLeg(`M16 ${hipY}L18 ${ankleY}`), drawShoe(look, 18, 0));
    case 'stride':
      return (
        drawLeg(`M-12 ${hipY}Q-14 ${kneeY - 6} -30 ${ankleY - 6}`) +
        drawShoe(look, -43, -12, 30) +
        drawLeg(`M13 ${hipY}Q26 ${kneeY - 8} 31 ${ankleY}`) +
        drawShoe(look, 36, -2, -12)
      );
    case 'jump':
      return mirrorShapes(drawLeg(`M15 ${hipY}L27 ${ankleY - 16}`), drawShoe(look, 33, -18, -14));
    case 'seated':
      return look.isOlder
        ? drawCrossedLegs(look)
        : mirrorShapes(drawLeg('M0-16H20L50-12'), drawShoe(look, 74, -12, -80));
  }
}
