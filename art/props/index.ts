import type { PropId } from '../../src/components/scene/prop-metrics';
import { createDocument } from '../image-output';
import { figureProps } from './figure-props';
import { foodProps } from './food-props';
import { objectProps } from './object-props';
import { toyProps } from './toy-props';

const PIXEL_SIZE = 360;

/** Each fits a square of 100 units and rests on y = 96. */
export const propShapes: Record<PropId, string> = {
  ...figureProps,
  ...foodProps,
  ...objectProps,
  ...toyProps,
};

export const propDocuments = Object.fromEntries(
  Object.entries(propShapes).map(([id, shapes]) => [
    id,
    createDocument(PIXEL_SIZE, PIXEL_SIZE, '0 0 100 100', shapes),
  ]),
);
