import iconSet from '@iconify-json/fluent-emoji-flat/icons.json';

import { createDocument, writeImageSet } from './image-output';
import pictogramNames from './pictograms.json';

const PICTOGRAM_SIZE = 144;
const icons: Record<string, { body: string } | undefined> = iconSet.icons;

function createPictogramDocument(name: string) {
  const icon = icons[name];
  if (!icon) {
    throw new Error(`pictograms.json lists "${name}", which is not a Fluent Emoji Flat icon`);
  }
  const viewBox = `0 0 ${iconSet.width} ${iconSet.height}`;
  return createDocument(PICTOGRAM_SIZE, PICTOGRAM_SIZE, viewBox, icon.body);
}

export function renderPictograms() {
  return writeImageSet({
    documents: Object.fromEntries(
      pictogramNames.map((name) => [name, createPictogramDocument(name)]),
    ),
    outputDirectory: 'assets/pictograms',
    modulePath: 'src/constants/pictogram-images.ts',
    constantName: 'pictogramImages',
    typeName: 'PictogramName',
  });
}

if (require.main === module) {
  void renderPictograms();
}
