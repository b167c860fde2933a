import path from 'node:path';
import sharp from 'sharp';

import { drawDots, drawGlow, drawShadedPath, drawSparkle } from './character-shapes';
import { createDocument, PROJECT_ROOT } from './image-output';
import { drawLantern } from './mascot';

const ICON_SIZE = 1024;
const STAR_COLOR = '#FFF3C9';

function createIcon(...shapes: string[]) {
  return sharp(Buffer.from(createDocument(ICON_SIZE, ICON_SIZE, '0 0 1000 1000', shapes.join(''))));
}

export async function renderAppIcons() {
  const icon = createIcon(
    drawShadedPath('M0 0H1000V1000H0Z', ['#3340AE', '#121858']),
    drawGlow(500, 570, 480, 0.85),
    drawSparkle(196, 236, 52, STAR_COLOR) +
      drawSparkle(822, 300, 36, STAR_COLOR) +
      drawSparkle(836, 760, 26, STAR_COLOR),
    drawDots(
      [
        [318, 128],
        [736, 150],
        [122, 470],
        [164, 770],
        [900, 500],
      ],
      8,
      '#C3CBF2',
    ),
    drawLantern('happy', 500, 858, 9.4),
  );
  // Android masks the foreground to a circle as small as 61% of the image.
  const foreground = createIcon(
    drawGlow(500, 540, 310),
    drawSparkle(312, 352, 28, STAR_COLOR) + drawSparkle(694, 388, 20, STAR_COLOR),
    drawLantern('happy', 500, 714, 5.6),
  );
  const splash = createIcon(drawGlow(500, 540, 450), drawLantern('happy', 500, 780, 7.4));

  const outputDirectory = path.join(PROJECT_ROOT, 'assets');
  // The App Store rejects an icon that has an alpha channel.
  await icon.removeAlpha().toFile(path.join(outputDirectory, 'icon.png'));
  await foreground.toFile(path.join(outputDirectory, 'adaptive-icon.png'));
  await splash.toFile(path.join(outputDirectory, 'splash-icon.png'));
}
