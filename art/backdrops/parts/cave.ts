import { darkenColor, mixColors } from '../../shared/color';
import { pickCyclic, repeatAlongSpan, type Span } from '../../shared/layout';
import { drawPath, type Paint } from '../../shared/shapes';
import { placeAt, scaleAxes, type Svg } from '../../shared/svg';

const OPENING_PATH = 'M-300 60C-330 -120 -290 -250 -200 -330C-130 -400 -60 -390 0 -410C90 -420 150 -370 220 -320C310 -230 320 -110 300 60Z';

/** Draws nested rock walls that darken toward the viewer and leave an opening at the center. */
export const drawCaveWalls = (color: string, shadowColor: string): Svg =>
  [0.82, 1.06, 1.32, 1.62].map((scale, index) => {
    const wallColor = mixColors(color, shadowColor, index * 0.3);
    const wall = drawPath(`M-900 -1000V60H900V-1000Z${OPENING_PATH}`, [darkenColor(wallColor, 0.2), wallColor]);
    return placeAt(500, 720, scale, scaleAxes(index % 2 === 0 ? 1 : -1, 1, wall));
  });

export const drawStalactites = (span: Span, count: number, paint: Paint): Svg =>
  repeatAlongSpan(span, count, (index) => {
    const length = pickCyclic([84, 44, 118, 60, 96, 38], index);
    return drawPath(`M-24 -30Q-10 20 -4 ${length}q4 9 8 0Q10 20 24 -30Z`, paint);
  });
