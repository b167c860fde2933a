import type { CompanionExpression } from '../../src/components/scene/companion-metrics';
import {
  applyGradient,
  applyTransform,
  CORAL,
  drawCircle,
  drawDots,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawShadedEllipse,
  drawShadedPath,
  drawSparkle,
  drawStroke,
  getArcPoints,
  GOLD,
  mirrorShapes,
  WHITE,
} from '../character-shapes';
import { drawEyes, drawMouth, tiltHead } from './companion-face';

function drawEngineWheel(x: number, radius: number) {
  return applyTransform(
    `translate(${x} ${-radius})`,
    drawCircle(0, 0, radius, '#2F3463') + drawCircle(0, 0, radius - 9, CORAL),
    drawDots(getArcPoints({ x: 0, y: 0 }, radius * 0.52, [0, 300], 6), radius * 0.13, '#B93A42'),
    drawCircle(0, 0, radius * 0.24, GOLD),
  );
}

export function drawEngine(expression: CompanionExpression) {
  return [
    drawDots(
      [
        [-84, -372],
        [-56, -388],
        [-30, -376],
        [-54, -366],
      ],
      23,
      WHITE,
    ) +
      drawDots(
        [
          [22, -420],
          [46, -428],
          [64, -416],
          [42, -410],
        ],
        16,
        '#EAF1FF',
      ),
    drawShadedPath('M-112-240L-130-318H-48L-66-240Z', ['#4C5296', '#2F3463']) +
      drawRect(-138, -334, 98, 24, 11, GOLD),
    drawShadedPath('M-14-244Q-14-298 16-298T46-244Z', ['#FFE291', '#F2AC33']),
    drawShadedPath('M76-316H212V-90H76Z', ['#63A8F7', '#356CD0']),
    drawRect(104, -286, 80, 78, 20, '#2B55B0') +
      drawShadedPath('M112-262q0-16 16-16h32q16 0 16 16v30q0 16-16 16h-32q-16 0-16-16Z', [
        '#FFF6CC',
        '#FFC85A',
      ]),
    drawPath('M56-312Q56-346 144-348T232-312Z', CORAL),
    drawShadedPath('M-130-260H60Q92-260 92-226V-90H-130Z', ['#7DBEFF', '#3F7CE0']),
    drawStroke('M-34-256Q-12-176-34-96M40-256Q62-176 40-96', GOLD, 10) +
      drawSparkle(150, -166, 24, GOLD),
    drawRect(-196, -100, 420, 30, 12, '#DB4B4B'),
    drawShadedPath('M-186-76H-124V-10H-222Q-230-12-226-22Z', [CORAL, '#C93F47']) +
      drawStroke('M-178-60L-198-24M-152-60L-162-24', '#FFB1A0', 6),
    drawEngineWheel(-76, 42) + drawEngineWheel(20, 42) + drawEngineWheel(146, 64),
    drawStroke('M-76-42H20L146-64', '#E3E9FA', 10),
    drawEllipse(-124, -178, 92, 92, '#3468CC') +
      drawShadedEllipse(-130, -178, 80, 81, ['#D9EEFF', '#9FCDFF']),
    applyTransform(
      'translate(-136 -192) scale(0.85)',
      drawEyes(expression, 0, 0, 34),
      drawMouth(expression, 0, 36, 1.1),
    ),
  ].join('');
}

export function drawRobot(expression: CompanionExpression) {
  const joint = '#56629E';
  const drawArm = (path: string, clawTransform: string) =>
    drawStroke(path, joint, 20) +
    applyTransform(clawTransform, drawStroke('M-16 22C-30-12 30-12 16 22', '#FF9147', 14));
  const loweredArm = drawArm('M80-180Q136-166 136-112', 'translate(136 -106)');
  const raisedArm = drawArm('M80-180Q150-170 160-222', 'translate(161 -228) rotate(190)');
  return [
    mirrorShapes(
      drawStroke('M40-80V-30', joint, 24),
      drawShadedPath('M10 0V-14Q10-42 46-42T86-10V0Z', ['#FFA45C', '#EE7834']),
    ),
    loweredArm + applyTransform('scale(-1 1)', expression === 'happy' ? raisedArm : loweredArm),
    drawRect(-24, -232, 48, 36, 6, joint),
    drawShadedPath(
      'M-56-210H56Q88-210 88-178V-108Q88-66 46-66H-46Q-88-66-88-108V-178Q-88-210-56-210Z',
      ['#EEF4FF', '#A9BAE3'],
    ),
    drawRect(-58, -184, 104, 72, 18, '#3DBDB2') +
      drawPath('M-6-124C-54-152-26-184-6-162C14-184 42-152-6-124Z', '#FFE9A8'),
    drawCircle(-32, -90, 8, CORAL) +
      drawCircle(-6, -90, 8, GOLD) +
      drawCircle(20, -90, 8, '#6A8CF5'),
    tiltHead(
      expression,
      0,
      -220,
      drawGlow(0, -428, 46) + drawStroke('M0-380V-420', joint, 9) + drawCircle(0, -428, 17, GOLD),
      mirrorShapes(drawRect(104, -332, 30, 62, 13, '#FF9147')),
      drawShadedPath(
        'M-62-386H62Q114-386 114-334V-272Q114-222 62-222H-62Q-114-222-114-272V-334Q-114-386-62-386Z',
        ['#F8FBFF', '#B9C8EC'],
      ),
      applyGradient(
        ['#C8FAF0', '#84E0DD'],
        (fill) =>
          drawRect(-98, -364, 184, 122, 38, '#3F4A85') + drawRect(-91, -357, 170, 108, 32, fill),
      ),
      applyTransform(
        'translate(-8 -308) scale(0.9)',
        drawEyes(expression, 0, 0, 40),
        drawMouth(expression, 0, 28, 0.9),
      ),
    ),
  ].join('');
}
