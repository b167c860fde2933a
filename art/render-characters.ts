import { companionDocuments } from './companions';
import { writeImageSet } from './image-output';
import { propDocuments } from './props';

export async function renderCharacters() {
  await writeImageSet({
    documents: companionDocuments,
    outputDirectory: 'assets/companions',
    modulePath: 'src/components/scene/companion-images.ts',
    constantName: 'companionImages',
    typeName: 'CompanionImageName',
  });
  await writeImageSet({
    documents: propDocuments,
    outputDirectory: 'assets/props',
    modulePath: 'src/components/scene/prop-images.ts',
    constantName: 'propImages',
    typeName: 'PropImageName',
  });
}
