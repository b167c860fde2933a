import { drawPath, drawShadow, drawStroke, shadeCylinder } from '../shared/shapes';
import { placeAt, type Svg } from '../shared/svg';
import { drawBlocks, drawBooks, drawCushion, drawDrawers, drawHangingStar, drawPottedPlant, drawRainbowPicture, drawShelf } from './parts/furniture';
import { drawCurtains, drawLamp, drawPlankFloor, drawRug, drawWainscot, drawWall, drawWallpaper, drawWindow } from './parts/interior';
import { drawGlow, drawLightPool, drawLitPane, drawStar, drawStringLights } from './parts/lights';
import { CORAL, CREAM, GOLD, TEAL, WOOD } from './parts/palette';
import { drawBall, drawClock } from './parts/structures';

const playTent: Svg = [
  drawShadow(0, 0, 170),
  drawStroke('M-24 -330L20 -250M24 -330L-20 -250', WOOD, 8),
  drawPath('M-10 -288H10L136 0H-136Z', shadeCylinder('#FFEFD6')),
  drawPath('M-45 -208H45L55 -184H-55ZM-120 -36H120L129 -16H-129Z', CORAL),
  drawLitPane('M0 -176Q22 -60 70 0H-70Q-22 -60 0 -176Z', ['#C98F86', '#EBB98F']),
  placeAt(0, -26, 0.68, drawCushion(TEAL), 10),
  drawGlow(0, -70, 220),
];

export const bedroom: Svg[] = [
  [
    drawWall('#B9BDF2'),
    drawWallpaper(placeAt(0, 0, 0.36, drawStar(CREAM))),
    drawWainscot('#9A9BE0'),
    drawPlankFloor(),
    drawWindow(500, 250, 320),
    drawCurtains(500, 196, 190, '#F79AA8'),
    drawStringLights([-10, 60, 500, 70, 50], 8),
    drawStringLights([500, 70, 1010, 60, 50], 8),
    drawHangingStar(110, 230, GOLD),
    drawHangingStar(190, 270, '#FFE9A8'),
    placeAt(860, 270, 1, drawRainbowPicture(GOLD), 4),
    drawShelf(740, 420, 210),
    drawBooks(756, 420, 6),
    placeAt(910, 420, 0.5, drawPottedPlant(TEAL)),
    placeAt(500, 738, 1, drawDrawers(2, 1, TEAL)),
    placeAt(455, 650, 0.55, drawBlocks()),
    placeAt(550, 622, 0.55, drawClock(CORAL)),
    placeAt(865, 748, 1, drawDrawers(2, 2, '#FFC98A')),
    drawRug('#6FC5C4'),
    placeAt(830, 608, 0.95, drawLamp(48)),
    placeAt(130, 756, 1.08, playTent),
    placeAt(950, 830, 0.9, drawBall(CORAL)),
    drawLightPool(),
    placeAt(40, 980, 2, drawCushion('#6D62BE'), 18),
    placeAt(965, 1000, 1.25, drawBlocks()),
  ],
];
