import { drawArm, drawLegs, drawTorso, getHipHeight, getProportions } from './draw-body';
import type { Mood } from './draw-face';
import { drawBed, drawWheelchair, WHEELCHAIR_SEAT_HEIGHT } from './draw-furniture';
import { drawHead, drawHelmet } from './draw-head';
import type { HeroLook } from './hero-look';
import { getPoseDefinition, type AwakePose, type Pose } from './hero-poses';
import { applyTransform, createSvg, mixColors, type Box, type Point } from './svg-shapes';

// The figure uses flat fills only. It has no gradient or clip path and therefore no element id,
// so any number of figures can share one HTML document.

export interface Figure {
  look: HeroLook;
  pose: Pose;
  mood: Mood;
  hasHelmet?: boolean;
}

/** Returns the figure's viewBox. The origin is on the ground, under its center. */
export function getFigureBox({ look, pose }: Figure): Box {
  if (pose === 'sleep') {
    return { x: -180, y: -250, width: look.wheelchair ? 450 : 360, height: 260 };
  }
  const height = look.isOlder ? 370 : 330;
  return { x: -140, y: 6 - height, width: 280, height };
}

function getNeckY(look: HeroLook, pose: AwakePose) {
  const hipHeight = look.wheelchair
    ? WHEELCHAIR_SEAT_HEIGHT
    : getHipHeight(look, getPoseDefinition(pose).stance);
  return -hipHeight - getProportions(look).torsoHeight;
}

/** Returns the point at which the `hold` pose grips a prop. */
export function getGripPoint(look: HeroLook): Point {
  const { hand } = getPoseDefinition('hold').rightArm;
  const { armScale } = getProportions(look);
  return { x: hand.x * armScale, y: getNeckY(look, 'hold') + hand.y * armScale };
}

function drawUpperBody({ look, mood, hasHelmet }: Figure, pose: AwakePose) {
  const { leftArm, rightArm, headTilt, marks = '' } = getPoseDefinition(pose);
  const { headScale, armScale } = getProportions(look);
  const head = drawHead(look, pose === 'breathe' ? 'resting' : mood);
  const headTransform = `rotate(${headTilt}) scale(${headScale}) translate(0 -44)`;
  const left = applyTransform('scale(-1 1)', drawArm(look, leftArm));
  const right = drawArm(look, rightArm);
  const isHandOnChin = pose === 'think';
  return {
    back: applyTransform(headTransform, head.back ?? '') + drawTorso(look),
    front: [
      left,
      isHandOnChin ? '' : right,
      applyTransform(headTransform, head.front ?? '', hasHelmet ? drawHelmet() : ''),
      isHandOnChin ? right : '',
      applyTransform(`scale(${armScale})`, marks),
    ].join(''),
  };
}

/** Returns the figure's shapes without an enclosing svg element. */
export function drawFigure(figure: Figure) {
  const { look, pose, hasHelmet } = figure;
  if (pose === 'sleep') {
    return drawBed(look, drawHead(look, 'resting'), hasHelmet ? drawHelmet() : '');
  }
  const upperBody = drawUpperBody(figure, pose);
  const neckTransform = `translate(0 ${getNeckY(look, pose)})`;
  const lowerBody = look.wheelchair
    ? drawWheelchair(look)
    : { back: drawLegs(look, getPoseDefinition(pose).stance), front: '' };
  return (
    lowerBody.back +
    applyTransform(neckTransform, upperBody.back) +
    lowerBody.front +
    applyTransform(neckTransform, upperBody.front)
  );
}

export function createFigureSvg(figure: Figure) {
  return createSvg(getFigureBox(figure), drawFigure(figure));
}

/** Returns a square head-and-shoulders portrait. */
export function createPortraitSvg(look: HeroLook) {
  const { back, front } = drawUpperBody({ look, pose: 'stand', mood: 'happy' }, 'stand');
  const size = 184 * getProportions(look).headScale;
  return createSvg({ x: -size / 2, y: -size * 0.77, width: size, height: size }, back + front);
}

export function getPortraitBackground(look: HeroLook) {
  return mixColors(look.top, '#FFFFFF', 0.55);
}
