import { WHITE } from './palette';
import { mixColors } from '../../shared/color';
import { repeatAlongSpan, scatterShapes } from '../../shared/layout';
import { drawEllipse, drawRoundedPath } from '../../shared/shapes';
import { addMirrorImage, positionSvg, scaleAxes, type Svg } from '../../shared/svg';

const OPENING_PATH =
  'M-310 60L-300 -60L-322 -120L-276 -200L-280 -262L-204 -322L-170 -384L-70 -392L-10 -428L84 -396L150 -392L206 -318L272 -280L282 -190L320 -124L298 -50L310 60Z';

/**
 * Draws nested rock walls that darken toward the viewer and leave an opening at the center.
 * `drawOrnament` is repeated along the ceiling of each wall.
 */
export const drawCaveWalls = (
  color: string,
  shadowColor: string,
  drawOrnament: (index: number, wallColor: string) => Svg,
): Svg =>
  [0.92, 1.14, 1.38, 1.64].map((scale, index) => {
    const wallColor = mixColors(color, shadowColor, index / 3);
    const wall = [
      drawRoundedPath(`M-900 -1000V60H900V-1000Z${OPENING_PATH}`, wallColor, 9),
      repeatAlongSpan([-270, -310, 270, -320, -124], 7, (ornamentIndex) =>
        drawOrnament(ornamentIndex + index, wallColor),
      ),
      addMirrorImage(
        scatterShapes(index, 4, [312, -260, 30, 230], () => drawEllipse(0, 0, 11, 6, WHITE, 0.16)),
        0,
      ),
    ];
    return positionSvg(500, 720, scale, scaleAxes(index % 2 === 0 ? 1 : -1, 1, wall));
  });
