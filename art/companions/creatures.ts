import type { CompanionExpression } from '../../src/components/scene/companion-metrics';
import {
  applyTransform,
  drawCircle,
  drawDots,
  drawEllipse,
  drawGlow,
  drawPath,
  drawShadedEllipse,
  drawShadedPath,
  drawStroke,
  GOLD,
  mirrorShapes,
  WHITE,
} from '../character-shapes';
import { drawCheek, drawEye, drawMouth, tiltHead } from './companion-face';

function drawPlates(plates: [x: number, y: number, angle: number][], color: string) {
  return plates
    .map(([x, y, angle]) =>
      applyTransform(
        `translate(${x} ${y}) rotate(${angle})`,
        drawPath('M-17 10Q-13-20 0-23Q13-20 17 10Z', color),
      ),
    )
    .join('');
}

function drawClaws(x: number) {
  return drawPath(`M${x} 1q6-16 12 0h4q6-16 12 0h4q6-16 12 0Z`, '#F4FFE6');
}

export function drawDinosaur(expression: CompanionExpression) {
  return applyTransform(
    'translate(-24 0)',
    drawPath(
      'M-34-70H14V-14Q14-4 2-4H-24Q-36-4-34-16ZM96-80H140V-14Q140-4 128-4H106Q94-4 96-16Z',
      '#278579',
    ),
    drawPlates(
      [
        [-84, -384, 20],
        [-52, -352, 62],
        [-42, -306, 76],
        [-34, -260, 74],
        [-20, -216, 56],
        [20, -192, 8],
        [66, -186, 16],
        [108, -170, 34],
        [142, -140, 46],
      ],
      '#FFB36B',
    ),
    drawShadedPath(
      'M-186-322C-190-352-166-362-148-366C-130-406-60-398-50-340C-42-290-44-232-14-196C40-196 110-192 148-132C172-100 206-104 232-148C240-156 246-150 244-140C236-80 184-44 116-52L114-12Q114 2 100 2H74Q60 2 62-12L62-42Q20-34-14-42L-14-12Q-14 2-28 2H-56Q-70 2-68-12L-70-76C-112-130-104-220-110-280C-146-274-182-288-186-322Z',
      ['#86E6BD', '#35A592'],
    ),
    drawPath('M-110-280C-104-220-112-130-70-76C-70-130-80-200-86-266Q-94-282-110-280Z', '#DDF7CF'),
    ...(
      [
        [40, -156, 17],
        [86, -140, 12],
        [56, -122, 9],
        [2, -140, 8],
        [112, -112, 7],
      ] as const
    ).map(([x, y, radius]) => drawEllipse(x, y, radius, radius * 0.72, '#23887E', 0.45)),
    drawClaws(-63) + drawClaws(66),
    drawCheek(-92, -314, 0.75) + drawEye(expression, -112, -342, -1, 0.76),
    drawCircle(-170, -338, 3, '#1D5A55') + drawMouth(expression, -144, -310, 0.8),
  );
}

export function drawWhale(expression: CompanionExpression) {
  const mouth = expression === 'worried' ? 'M-164 22Q-146 8-122 22' : 'M-166 12Q-142 38-114 20';
  const spout =
    drawStroke('M-74-118Q-74-150-100-152M-68-118Q-64-160-38-158', '#CFF1FF', 8) +
    drawDots(
      [
        [-114, -142],
        [-22, -148],
        [-72, -168],
      ],
      5,
      '#CFF1FF',
    );
  return applyTransform(
    'translate(-36 -120) rotate(-5)',
    expression === 'happy' ? spout : '',
    drawShadedPath(
      'M-190 0C-190-110-60-130 30-84C90-54 140-30 176-76C160-96 160-124 172-140C192-130 204-116 206-100C222-114 246-116 264-110C258-82 236-66 210-64C196 50 80 104-50 100C-140 98-190 60-190 0Z',
      ['#97BCFF', '#4F69DB'],
    ),
    drawPath('M-186 28C-120 60 20 62 138 44C86 88 10 103-50 101C-120 99-172 74-186 28Z', '#E3F1FF'),
    drawStroke('M-150 60Q-60 86 60 70M-110 83Q-50 96 16 88', '#A9C4F5', 3),
    drawPath('M-20 40C0 90 40 116 66 112C70 80 50 46 26 34Z', '#4357C4'),
    drawCheek(-72, 18, 0.85) +
      drawEye(expression, -98, -8, -1, 0.8) +
      drawStroke(mouth, '#26307A', 4.5),
    drawCircle(-50, -70, 9, WHITE, 0.3) +
      drawCircle(-20, -58, 6, WHITE, 0.3) +
      drawCircle(-76, -62, 5, WHITE, 0.3),
  );
}

export function drawDragon(expression: CompanionExpression) {
  const wing =
    drawShadedPath(
      'M40-180C60-270 130-306 206-292Q178-262 196-226Q154-228 150-184Q112-196 84-150Z',
      ['#FFC46B', '#FF8F55'],
    ) +
    drawStroke(
      'M46-180C66-268 130-302 204-292M110-272Q150-256 190-228M110-272Q132-232 148-190',
      '#C93F47',
      8,
    );
  return applyTransform(
    'translate(-36 0)',
    applyTransform('translate(-10 14) scale(-0.72 0.86)', wing) + wing,
    drawPath('M196-122Q206-170 240-176Q260-142 236-106Z', GOLD),
    drawShadedPath('M60-120C110-50 190-60 210-126L228-116C220-20 110 10 30-26Z', [
      '#F2645A',
      '#C93F47',
    ]),
    drawShadedEllipse(0, -116, 96, 108, ['#FA7566', '#D8474B']),
    drawEllipse(-18, -102, 60, 82, '#FFE3A8') +
      drawStroke('M-66-136Q-18-122 30-136M-74-102Q-18-86 38-102M-66-66Q-18-52 30-66', '#F2BF77', 5),
    drawPath('M-96 2Q-102-44-58-44T-22 2ZM24 2Q16-50 62-50T102 2Z', '#CF4248') +
      drawClaws(-88) +
      drawClaws(32),
    drawStroke('M62-164Q72-122 34-116M-80-164Q-108-148-112-128', '#CF4248', 29),
    tiltHead(
      expression,
      -10,
      -210,
      drawPath(
        'M-76-362Q-86-408-62-432Q-52-400-30-378ZM18-380Q38-418 72-426Q60-392 62-354Z',
        '#FFE3A8',
      ),
      drawPlates(
        [
          [-8, -388, 0],
          [84, -322, 66],
          [90, -284, 92],
        ],
        GOLD,
      ),
      drawShadedPath(
        'M-10-388C60-388 96-340 94-288C92-226 40-200-40-200C-120-200-152-224-150-260Q-148-292-112-300C-108-356-70-388-10-388Z',
        ['#FF8672', '#E8534F'],
      ),
      drawEllipse(52, -266, 19, 12, '#FFC1A8', 0.75) +
        drawEye(expression, -66, -312, 1) +
        drawEye(expression, 18, -306, -1),
      drawEllipse(-122, -270, 5, 7, '#A32F3E') + drawEllipse(-86, -268, 5, 7, '#A32F3E'),
      drawMouth(expression, -50, -244, 1.15),
    ),
  );
}

export function drawAlien(expression: CompanionExpression) {
  const arm = expression === 'happy' ? 'M130-170Q176-180 186-226' : 'M132-170Q172-140 166-100';
  const antenna =
    expression === 'sleepy'
      ? { path: 'M44-310Q76-400 128-366', x: 134, y: -360 }
      : { path: 'M44-310Q48-376 88-402', x: 92, y: -406 };
  return [
    mirrorShapes(
      drawGlow(antenna.x, antenna.y, 66),
      drawStroke(antenna.path, '#A983F2', 13),
      drawShadedEllipse(antenna.x, antenna.y, 25, 25, ['#FFF6CC', '#FFC247']),
      drawPath('M26-50H84V-30Q116-26 112 0H26Z', '#7350CC'),
      drawStroke(arm, '#9068E3', 34),
    ),
    drawShadedEllipse(0, -178, 154, 148, ['#C9A6FF', '#855CDD']),
    drawEllipse(-12, -84, 76, 42, '#E6D4FF', 0.6),
    drawCircle(78, -272, 15, '#7DE8DA') +
      drawCircle(110, -242, 9, '#7DE8DA') +
      drawCircle(46, -296, 7, '#7DE8DA'),
    drawStroke('M-112-246Q-94-284-56-298', WHITE, 11, 0.4),
    expression === 'sleepy'
      ? ''
      : drawEllipse(-66, -208, 29, 32, WHITE) + drawEllipse(32, -208, 29, 32, WHITE),
    drawEye(expression, -69, -206, 1, 1.45) + drawEye(expression, 28, -206, -1, 1.45),
    drawCheek(-104, -160, 1.1) + drawCheek(74, -160, 1.1) + drawMouth(expression, -18, -158, 1.15),
  ].join('');
}
