import { drawSparkle, drawStroke, drawDots, type Point } from './svg-shapes';

/** A quadratic curve from the shoulder, relative to the base of the neck. */
export interface Arm {
  elbow: Point;
  hand: Point;
}

export type Stance = 'upright' | 'stride' | 'jump' | 'seated';

interface PoseDefinition {
  /** Both arms are defined on the positive x axis. The left one is mirrored when drawn. */
  leftArm: Arm;
  rightArm: Arm;
  stance: Stance;
  headTilt: number;
  /** Motion marks, relative to the base of the neck. */
  marks?: string;
}

const MARK_COLOR = '#FFE9A8';

const loweredArm: Arm = { elbow: { x: 48, y: 36 }, hand: { x: 51, y: 72 } };
const raisedArm: Arm = { elbow: { x: 68, y: 26 }, hand: { x: 85, y: -14 } };
const restingArm: Arm = { elbow: { x: 58, y: 44 }, hand: { x: 30, y: 72 } };
const bellyArm: Arm = { elbow: { x: 66, y: 58 }, hand: { x: 10, y: 64 } };

const poses = {
  stand: { leftArm: loweredArm, rightArm: loweredArm, stance: 'upright', headTilt: -3 },
  wave: {
    leftArm: loweredArm,
    rightArm: raisedArm,
    stance: 'upright',
    headTilt: -6,
    marks: drawStroke('M100-32Q108-24 107-12M108-42Q118-31 117-16', MARK_COLOR, 3),
  },
  walk: {
    leftArm: { elbow: { x: 58, y: 28 }, hand: { x: 64, y: 62 } },
    rightArm: { elbow: { x: 42, y: 58 }, hand: { x: 74, y: 46 } },
    stance: 'stride',
    headTilt: 3,
  },
  cheer: {
    leftArm: raisedArm,
    rightArm: raisedArm,
    stance: 'jump',
    headTilt: 4,
    marks: drawSparkle(104, -48, 11, MARK_COLOR) + drawSparkle(-106, -42, 8, MARK_COLOR),
  },
  think: {
    leftArm: bellyArm,
    rightArm: { elbow: { x: 68, y: 66 }, hand: { x: 24, y: 12 } },
    stance: 'upright',
    headTilt: 7,
    marks: drawDots([[98, -62]], 4, MARK_COLOR) + drawDots([[111, -80]], 7.5, MARK_COLOR),
  },
  hold: {
    leftArm: loweredArm,
    rightArm: { elbow: { x: 54, y: 52 }, hand: { x: 90, y: 30 } },
    stance: 'upright',
    headTilt: -4,
  },
  sit: { leftArm: restingArm, rightArm: restingArm, stance: 'seated', headTilt: 4 },
  breathe: {
    leftArm: bellyArm,
    rightArm: { elbow: { x: 68, y: 52 }, hand: { x: 8, y: 35 } },
    stance: 'upright',
    headTilt: 0,
    marks: drawStroke('M76-8H100C114-8 112-26 101-22M72 3H96C108 3 107 18 98 15', '#E6F6FF', 3.2),
  },
} satisfies Record<string, PoseDefinition>;

export type AwakePose = keyof typeof poses;
export type Pose = AwakePose | 'sleep';

export function getPoseDefinition(pose: AwakePose): PoseDefinition {
  return poses[pose];
}

export function parsePose(pose: string): Pose {
  return pose === 'sleep' || Object.hasOwn(poses, pose) ? (pose as Pose) : 'stand';
}
