import type { CompanionExpression } from '../../src/components/scene/companion-metrics';
import {
  applyTransform,
  CORAL,
  CREAM,
  drawCircle,
  drawEllipse,
  drawPath,
  drawShadedPath,
  drawStroke,
  WHITE,
} from '../character-shapes';
import { drawCheek, drawEye, drawEyes } from './companion-face';

export function drawPenguin(expression: CompanionExpression) {
  const flipperAngle = expression === 'happy' ? 100 : 24;
  const drawFlipper = (transform: string) =>
    applyTransform(transform, drawPath('M-22 0C-40 50-20 104 0 122C24 96 34 40 20 0Z', '#2F3A74'));
  const beak =
    expression === 'happy'
      ? drawPath('M-32-258Q-14-222 6-258Z', '#E8752B') +
        drawPath('M-42-266Q-14-288 14-266Q-14-244-42-266Z', '#FFA93D')
      : drawPath('M-40-268Q-14-286 12-268Q-4-246-14-244Q-26-246-40-268Z', '#FFA93D');
  return applyTransform(
    'translate(10 0)',
    drawFlipper(`translate(-108 -206) rotate(${flipperAngle})`) +
      drawFlipper('translate(112 -206) rotate(-26)'),
    drawShadedPath(
      'M0-404C90-404 122-330 124-256C170-110 130-12 0-12S-170-110-124-256C-122-330-90-404 0-404Z',
      ['#56669F', '#29336B'],
    ),
    drawShadedPath(
      'M-12-326C20-378 92-356 88-280Q88-250 78-230C124-120 90-26-10-26S-134-120-96-230Q-108-256-106-286C-104-356-40-376-12-326Z',
      [WHITE, '#DDE8FA'],
    ),
    drawEllipse(-58, -13, 46, 16, '#FFA93D') + drawEllipse(46, -13, 46, 16, '#FF9A33'),
    drawStroke('M-6-400Q-10-426-30-432M4-400Q10-424 26-428', '#56669F', 11),
    drawEyes(expression, -12, -294, 42) + beak,
    drawStroke('M-118-224Q0-170 118-224', CORAL, 38),
    drawPath('M44-200L90-210L110-104L62-94Z', '#DB4B4B') +
      drawStroke('M60-138L99-146M64-117L103-125', CREAM, 7),
  );
}

export function drawToucan(expression: CompanionExpression) {
  return applyTransform(
    'translate(34 0)',
    drawPath('M70-130L192-40Q186-14 160-22Q150 2 122-14L30-70Z', '#272A58') +
      drawEllipse(66, -66, 42, 28, CORAL),
    drawStroke('M-16-60V-8M-46-6H0M34-60V-8M6-6H50', '#5BB4E8', 14),
    drawShadedPath(
      'M10-412C84-412 112-350 110-290C150-190 130-44 16-44C-80-44-104-150-84-240C-104-330-76-412 10-412Z',
      ['#4C5296', '#262957'],
    ),
    drawShadedPath(
      'M-60-378C0-404 62-370 56-300C52-250 30-170-30-156Q-76-152-90-184Q-90-214-84-240C-96-290-88-346-60-378Z',
      ['#FFF8DC', '#FFD45C'],
    ),
    applyTransform(
      `rotate(${expression === 'happy' ? -34 : 0} 66 -226)`,
      drawShadedPath(
        'M60-240C130-250 156-160 150-88Q130-88 120-104Q104-92 92-112C40-130 20-210 60-240Z',
        ['#646CBC', '#383D7E'],
      ),
      drawStroke('M84-186Q96-150 114-130M110-196Q126-164 132-134', '#8890DA', 5),
    ),
    drawCircle(-4, -326, 31, '#8FE0F0') + drawEye(expression, -4, -326, -1) + drawCheek(6, -280),
    applyTransform(
      'translate(3 0)',
      applyTransform(
        `rotate(${expression === 'happy' ? -7 : 0} -60 -306)`,
        drawShadedPath('M-58-308H-236C-190-262-110-254-62-266Z', ['#FF8A3D', '#EE5F3A']),
      ),
      drawShadedPath('M-56-376C-150-406-256-374-266-284Q-190-316-56-304Q-44-340-56-376Z', [
        '#FFD84F',
        '#FF9A33',
      ]),
      drawPath('M-216-364Q-260-336-266-284Q-240-295-208-300Q-226-330-216-364Z', '#E8484F'),
      drawPath('M-56-376L-78-382Q-66-342-78-306L-56-304Q-44-340-56-376Z', '#45C4A0'),
      drawStroke('M-104-366Q-146-372-184-358', WHITE, 8, 0.5),
    ),
  );
}
