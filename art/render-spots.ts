import { createDocument, writeImageSet } from './image-output';
import { spotShapes } from './spots/spot-shapes';
import { CARD_SIZE, cardRenderers } from './spots/story-type-cards';

const SPOT_SIZE = 660;

export const spotDocuments = Object.fromEntries(
  Object.entries(spotShapes).map(([name, shapes]) => [
    name,
    createDocument(SPOT_SIZE, SPOT_SIZE, '20 20 460 460', shapes.join('')),
  ]),
);

/** The cards embed backdrops, companions and props, so those must be rendered first. */
export async function renderSpots() {
  const { width, height } = CARD_SIZE;
  const documents = { ...spotDocuments };
  for (const [name, drawCard] of Object.entries(cardRenderers)) {
    documents[name] = createDocument(width, height, `0 0 ${width} ${height}`, await drawCard());
  }
  await writeImageSet({
    documents,
    outputDirectory: 'assets/spots',
    modulePath: 'src/constants/spot-images.ts',
    constantName: 'spotImages',
    typeName: 'SpotName',
  });
}
