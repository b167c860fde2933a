import { pickCyclic, repeatShape } from '../shared/layout';
import { drawPath, drawShadow, shadeCylinder } from '../shared/shapes';
import { positionSvg, type Svg } from '../shared/svg';
import {
  drawBlocks,
  drawBooks,
  drawCushion,
  drawDrawers,
  drawHangingStar,
  drawPottedPlant,
  drawRainbowPicture,
  drawShelf,
} from './parts/furniture';
import {
  drawCurtains,
  drawLamp,
  drawPlankFloor,
  drawRug,
  drawWainscot,
  drawWall,
  drawWallpaper,
  drawWindow,
} from './parts/interior';
import { drawGlow, drawLightPool, drawLitPane, drawStar, drawStringLights } from './parts/lights';
import { CORAL, CREAM, GOLD, TEAL } from './parts/palette';
import { drawBall, drawClock, drawFlag } from './parts/structures';

const playTent: Svg = [
  drawShadow(0, 0, 160),
  drawPath('M-92 -190H92L112 0H-112Z', shadeCylinder('#FFEFD6')),
  drawLitPane('M0 -160Q18 -56 66 0H-66Q-18 -56 0 -160Z', ['#C98F86', '#EBB98F']),
  positionSvg(0, -26, 0.68, drawCushion(TEAL), 10),
  positionSvg(0, -292, 0.7, drawFlag(GOLD)),
  drawPath('M0 -300Q40 -220 110 -186H-110Q-40 -220 0 -300Z', shadeCylinder(CORAL)),
  drawPath('M0 -300Q12 -220 36 -186H-36Q-12 -220 0 -300Z', CREAM),
  repeatShape(6, (index) =>
    drawPath(`M${index * 36 - 108} -187h36a18 20 0 0 1 -36 0Z`, pickCyclic([GOLD, TEAL], index)),
  ),
  drawGlow(0, -70, 200),
];

export const bedroom: Svg[] = [
  [
    drawWall('#B9BDF2'),
    drawWallpaper(positionSvg(0, 0, 0.36, drawStar(CREAM))),
    drawWainscot('#9A9BE0'),
    drawPlankFloor(),
    drawWindow(500, 250, 320),
    drawCurtains(500, 196, 190, '#F79AA8'),
    drawStringLights([-10, 60, 500, 70, 50], 8),
    drawStringLights([500, 70, 1010, 60, 50], 8),
    drawHangingStar(110, 230, GOLD),
    drawHangingStar(190, 270, '#FFE9A8'),
    positionSvg(860, 270, 1, drawRainbowPicture(GOLD), 4),
    drawShelf(740, 420, 210),
    drawBooks(756, 420, 6),
    positionSvg(910, 420, 0.5, drawPottedPlant(TEAL)),
    positionSvg(500, 738, 1, drawDrawers(2, 1, TEAL)),
    positionSvg(455, 650, 0.55, drawBlocks()),
    positionSvg(550, 622, 0.55, drawClock(CORAL)),
    positionSvg(865, 748, 1, drawDrawers(2, 2, '#FFC98A')),
    drawRug('#6FC5C4'),
    positionSvg(830, 608, 0.95, drawLamp(48)),
    positionSvg(130, 756, 1.08, playTent),
    positionSvg(950, 830, 0.9, drawBall(CORAL)),
    drawLightPool(),
    positionSvg(50, 965, 3.2, drawStar('#7668C9'), 18),
    positionSvg(965, 1000, 1.25, drawBlocks()),
  ],
];
