import type { CompanionExpression } from '../../src/components/scene/companion-metrics';
import {
  applyTransform,
  CORAL,
  CREAM,
  drawCircle,
  drawDots,
  drawEllipse,
  drawPath,
  drawRect,
  drawShadedEllipse,
  drawShadedPath,
  drawStroke,
  INK,
  mirrorShapes,
  WHITE,
} from '../character-shapes';
import { drawCheek, drawEye, drawEyes, drawMouth, tiltHead } from './companion-face';

export function drawFox(expression: CompanionExpression) {
  return applyTransform(
    'translate(-62 0)',
    drawShadedPath('M40-8C200 14 310-90 250-272C206-222 120-208 60-100Z', ['#FF9A4D', '#DD5A28']),
    drawPath(
      'M250-272C268-218 271-172 261-134L232-162L212-138L200-178L166-200C200-222 228-244 250-272Z',
      CREAM,
    ),
    mirrorShapes(drawEllipse(72, -52, 48, 52, '#DD5F2A'), drawEllipse(92, -12, 34, 13, '#5A2C26')),
    drawShadedPath('M-58-220H58C92-150 96-50 68 0H-68C-96-50-92-150-58-220Z', [
      '#FF9A4D',
      '#EC7032',
    ]),
    drawPath(
      'M-56-204H44Q48-150 26-118L18-132Q10-96-6-78Q-24-98-30-130L-40-118Q-60-152-56-204Z',
      CREAM,
    ),
    mirrorShapes(drawPath('M14-56Q34-66 52-56L50-12Q50 2 32 2T14-12Z', '#5A2C26')),
    tiltHead(
      expression,
      0,
      -190,
      mirrorShapes(
        drawPath('M108-296Q134-388 108-432Q48-408 22-352Z', '#EE7834'),
        drawPath('M96-330Q108-378 98-402Q68-386 54-356Z', '#5A2C26'),
      ),
      drawShadedPath('M-146-246C-112-408 112-408 146-246Q80-178 0-176Q-80-178-146-246Z', [
        '#FFAA5C',
        '#F98A40',
      ]),
      drawPath('M-146-246Q-62-278-12-226Q46-280 146-246Q80-172 0-170Q-80-172-146-246Z', CREAM),
      drawEyes(expression, -10, -276, 50),
      drawEllipse(-12, -226, 15, 11, INK),
      drawMouth(expression, -12, -204, 0.85),
    ),
  );
}

export function drawCow(expression: CompanionExpression) {
  const patch = '#5B3F4A';
  const drawLeg = (x: number, color: string) =>
    drawRect(x, -110, 46, 106, 14, color) +
    drawPath(`M${x}-28h46v18q0 10-10 10h-26q-10 0-10-10Z`, patch);
  return [
    drawStroke('M180-196Q226-184 218-116', '#E8D9D2', 11),
    drawPath('M218-128C244-104 232-78 216-68C198-84 194-108 218-128Z', patch),
    drawLeg(-40, '#D9C6C4') +
      drawLeg(96, '#D9C6C4') +
      drawLeg(-92, '#F1E4DC') +
      drawLeg(142, '#EDDFD8'),
    drawShadedPath(
      'M-110-170Q-110-240-30-240H110Q196-240 196-150Q196-62 120-62H-30Q-110-62-110-170Z',
      [WHITE, '#EBDCD5'],
    ),
    drawPath(
      'M34-240H110Q128-240 142-235C150-190 112-190 96-172C70-146 20-190 34-240ZM195-160Q198-110 174-84C132-88 130-156 195-160ZM-4-116C6-146 60-140 62-106S-16-76-4-116Z',
      patch,
    ),
    drawStroke('M-150-176Q-84-128-24-186', CORAL, 15),
    drawShadedPath('M-116-106Q-114-152-92-152T-68-106Z', ['#FFE291', '#F2AC33']) +
      drawCircle(-92, -103, 7, '#B8622B'),
    tiltHead(
      expression,
      -100,
      -190,
      applyTransform(
        'translate(-104 -262)',
        mirrorShapes(
          drawPath('M32-84Q56-92 56-126Q86-102 64-62Z', '#F5C983'),
          drawPath('M70-48Q106-78 132-50Q116-10 78-18Z', patch),
          drawPath('M86-40Q104-56 118-46Q106-26 86-28Z', '#FFB0B8'),
        ),
        drawShadedEllipse(0, -6, 90, 90, [WHITE, '#F6EAE2']),
        drawPath('M14-95C58-88 88-54 90-10C60 16 8 8 10-34Q26-62 14-95Z', '#C99A86'),
        drawDots(
          [
            [-22, -92],
            [0, -98],
            [20, -90],
          ],
          17,
          patch,
        ),
        drawEye(expression, -44, -22, 1) + drawEye(expression, 34, -22, -1),
        drawShadedEllipse(-8, 52, 80, 48, ['#FFC6C4', '#F9A3AC']),
        drawEllipse(-38, 34, 7, 9, '#C9677B') + drawEllipse(18, 34, 7, 9, '#C9677B'),
        drawMouth(expression, -10, 62),
      ),
    ),
  ].join('');
}

export function drawMonkey(expression: CompanionExpression) {
  const fur = '#8F5733';
  const face = '#FBD9AE';
  const [leftArm, handX, handY] =
    expression === 'happy'
      ? (['M-54-160Q-136-130-160-196', -163, -206] as const)
      : (['M-54-160Q-112-110-56-84', -48, -82] as const);
  return applyTransform(
    'translate(-26 0)',
    drawStroke('M60-36C190-10 232-110 210-180C194-230 138-214 146-178Q152-156 174-164', fur, 22),
    drawShadedEllipse(0, -104, 84, 100, ['#B0713F', fur]),
    drawEllipse(-6, -92, 52, 66, '#E3AE7A'),
    mirrorShapes(
      drawStroke('M50-36L92-26', fur, 48),
      applyTransform(
        'rotate(22 106 -36)',
        drawEllipse(106, -36, 25, 37, face),
        drawEllipse(106, -30, 12, 17, '#F0B98A'),
      ),
    ),
    drawStroke(leftArm, '#9C6038', 32) + drawCircle(handX, handY, 22, face),
    drawStroke('M56-160Q112-110 56-84', '#9C6038', 32) + drawCircle(46, -82, 21, face),
    tiltHead(
      expression,
      0,
      -190,
      mirrorShapes(drawCircle(120, -284, 40, fur), drawCircle(122, -284, 25, '#F5BE98')),
      drawPath('M-26-382Q-30-420-2-430Q-10-410 0-402Q12-424 36-418Q20-404 24-382Z', '#B97844'),
      drawShadedEllipse(0, -288, 116, 106, ['#BC7B46', '#965C35']),
      drawDots(
        [
          [-48, -298],
          [30, -298],
        ],
        52,
        face,
      ) + drawEllipse(-9, -244, 88, 54, face),
      drawEyes(expression, -9, -290, 38),
      drawDots(
        [
          [-17, -260],
          [-1, -260],
        ],
        4,
        fur,
      ),
      drawMouth(expression, -9, -236, 1.15),
    ),
  );
}

export function drawKangaroo(expression: CompanionExpression) {
  const fur = '#C97F45';
  return applyTransform(
    'translate(-52 0)',
    drawShadedPath('M60-130C110-50 180-34 246-54C236-4 120 18 30-34Z', ['#D68D50', '#B56C3A']),
    drawStroke('M-10-16H-92', '#A86236', 28) +
      drawStroke('M-40-216Q-92-190-108-216', '#B56C3A', 24),
    drawShadedPath(
      'M-46-276H30C44-220 100-180 100-100C100-40 50-24 0-24C-100-24-104-130-70-190Q-50-230-46-276Z',
      ['#EBA767', fur],
    ),
    drawPath('M-42-250C-6-230 22-150 14-86C8-30-70-30-80-86C-90-150-50-190-42-250Z', '#FCE3C0'),
    drawPath('M-80-124Q-32-104 15-124C18-24-88-24-80-124Z', '#F2C795') +
      drawStroke('M-79-124Q-32-104 14-124', '#DDA76E', 6),
    drawShadedEllipse(58, -78, 54, 62, ['#DC9656', '#BC733D']) +
      drawStroke('M70-16H-22', '#BC733D', 32),
    drawStroke('M24-214Q34-160-20-166', fur, 27),
    drawStroke('M-46-262Q-8-240 32-262', '#3DBDB2', 17) +
      drawPath('M26-264L70-270L56-236Z', '#2C9A9A'),
    tiltHead(
      expression,
      -10,
      -270,
      applyTransform(
        'translate(-14 -326)',
        mirrorShapes(
          applyTransform(
            'translate(30 -36) rotate(20)',
            drawPath('M0 0C-36-30-26-84 0-108C26-84 36-30 0 0Z', '#D98F50'),
            drawPath('M0-16C-18-36-14-70 0-88C14-70 18-36 0-16Z', '#FFC2B4'),
          ),
        ),
        drawShadedEllipse(0, 0, 74, 64, ['#F2B273', '#DF9857']),
        drawEllipse(-28, 30, 52, 33, '#FCE3C0'),
        drawCheek(44, 18, 0.8) +
          drawEye(expression, -40, -14, 1, 0.8) +
          drawEye(expression, 18, -12, -1, 0.8),
        drawEllipse(-42, 14, 15, 11, '#4A2A2A'),
        drawMouth(expression, -30, 37, 0.75),
      ),
    ),
  );
}
