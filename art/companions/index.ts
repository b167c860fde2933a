import {
  COMPANION_BASELINE,
  companionExpressions,
  type CompanionExpression,
  type CompanionId,
} from '../../src/components/scene/companion-metrics';
import { createDocument } from '../image-output';
import { drawPenguin, drawToucan } from './birds';
import { drawAlien, drawDinosaur, drawDragon, drawWhale } from './creatures';
import { drawEngine, drawRobot } from './machines';
import { drawCow, drawFox, drawKangaroo, drawMonkey } from './mammals';

const PIXEL_SIZE = 720;
const VIEW_BOX = `-250 ${-500 * COMPANION_BASELINE} 500 500`;

/** Each faces left and fits 500 by 480 units, with the origin on the ground under its center. */
const companionRenderers: Record<CompanionId, (expression: CompanionExpression) => string> = {
  dinosaur: drawDinosaur,
  alien: drawAlien,
  whale: drawWhale,
  fox: drawFox,
  dragon: drawDragon,
  cow: drawCow,
  engine: drawEngine,
  monkey: drawMonkey,
  penguin: drawPenguin,
  kangaroo: drawKangaroo,
  toucan: drawToucan,
  robot: drawRobot,
};

export const companionDocuments = Object.fromEntries(
  Object.entries(companionRenderers).flatMap(([id, drawCompanion]) =>
    companionExpressions.map((expression) => [
      `${id}-${expression}`,
      createDocument(PIXEL_SIZE, PIXEL_SIZE, VIEW_BOX, drawCompanion(expression)),
    ]),
  ),
);
