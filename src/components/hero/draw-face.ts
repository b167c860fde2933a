import {
  applyTransform,
  drawCircle,
  drawDots,
  drawEllipse,
  drawPath,
  drawStroke,
  mirrorShapes,
} from './svg-shapes';

const INK = '#26122A';
const LIP = '#4A1624';
const MOUTH = '#5E1B2D';
const TONGUE = '#FF8B8B';

const openEyes = [
  mirrorShapes(drawEllipse(22, 8, 8.8, 9.8, '#FFFFFF'), drawEllipse(21.4, 8, 7.2, 8.8, INK)),
  drawDots(
    [
      [-18.8, 4.4],
      [24, 4.4],
    ],
    2.7,
    '#FFFFFF',
  ),
].join('');
const wideEyes = [
  mirrorShapes(drawEllipse(22, 7, 10.4, 11.6, '#FFFFFF'), drawEllipse(21.4, 7, 6.6, 7.8, INK)),
  drawDots(
    [
      [-19, 4],
      [23.8, 4],
    ],
    2.4,
    '#FFFFFF',
  ),
].join('');
const narrowEyes = [
  mirrorShapes(
    drawPath('M13 4L31 1C33 23 11 23 13 4Z', '#FFFFFF'),
    drawPath('M14.2 3.8L28.6 1.4C31 22 12.4 22 14.2 3.8Z', INK),
  ),
  drawDots(
    [
      [-19, 8],
      [24, 7.5],
    ],
    2.2,
    '#FFFFFF',
  ),
].join('');
const closedEyes = mirrorShapes(drawStroke('M14 9Q22 17 30 9', INK, 3.4));
const softSmile = drawStroke('M-9 30Q0 38 9 30', LIP, 3);

/** `brow` is the path of the right brow, which is mirrored for the left. */
const faces = {
  happy: {
    eyes: openEyes,
    brow: 'M15-9Q22-13 29-9',
    mouth:
      drawPath('M-12 27Q0 30 12 27Q11 42 0 42Q-11 42-12 27Z', MOUTH) +
      drawPath('M-6.5 39Q0 33 6.5 39Q0 44-6.5 39Z', TONGUE),
  },
  calm: { eyes: openEyes, brow: 'M15-8Q22-11 29-7', mouth: softSmile },
  surprised: {
    eyes: wideEyes,
    brow: 'M15-12Q22-18 30-12',
    mouth: drawEllipse(0, 35, 6.5, 8, MOUTH) + drawEllipse(0, 39.5, 4, 3, TONGUE),
  },
  worried: {
    eyes: openEyes,
    brow: 'M13-13Q20-7 30-6',
    mouth: drawStroke('M-9 35Q-5 31 0 34T9 34', LIP, 3),
  },
  sad: {
    eyes: openEyes + drawPath('M30 17C38 27 35 32 30 32S22 27 30 17Z', '#9FDCFF'),
    brow: 'M13-11Q21-5 31-3',
    mouth: drawStroke('M-8 37Q0 29 8 37', LIP, 3),
  },
  frustrated: {
    eyes: narrowEyes + mirrorShapes(drawEllipse(35, 25, 11, 7.5, '#FF4A4A', 0.3)),
    brow: 'M13-4L29-8',
    mouth: drawStroke('M-9 36Q0 31 9 36', LIP, 3.6),
  },
  determined: {
    eyes: openEyes,
    brow: 'M14-8L29-10',
    mouth: drawStroke('M-10 30Q1 39 12 28', LIP, 3.2),
  },
  sleepy: {
    eyes: closedEyes,
    brow: 'M15-9Q23-10 30-5',
    mouth: drawEllipse(0, 35, 5, 6, MOUTH) + drawCircle(0, 38, 2.8, TONGUE),
  },
  /** Not a mood of the story vocabulary: the breathe and sleep poses use it. */
  resting: { eyes: closedEyes, brow: 'M15-7Q22-11 29-7', mouth: softSmile },
};

export type Mood = keyof typeof faces;

export function parseMood(mood: string): Mood {
  return Object.hasOwn(faces, mood) ? (mood as Mood) : 'happy';
}

/** The features sit right of center, so that the hero looks toward the companion. */
export function drawFace(mood: Mood, browColor: string, nose: string) {
  const { eyes, brow, mouth } = faces[mood];
  return applyTransform(
    'translate(3 0)',
    mirrorShapes(drawEllipse(35, 25, 10, 6.5, '#FF6F6F', 0.35), drawStroke(brow, browColor, 3)),
    nose,
    eyes,
    mouth,
  );
}
