import type { Scene, Story } from '@/services/api/types';
import { joinNames } from '@/utils/text';

const isCheerful = ({ heroes: [hero] }: Scene) =>
  ['happy', 'calm'].includes(hero?.mood ?? '') && hero?.pose !== 'sleep';

/** A picture of the adventure with everyone smiling, since the first page is an everyday room. */
export function getCoverScene({ scenes }: Pick<Story, 'scenes'>): Scene | undefined {
  const adventureScenes = scenes.filter((scene) => scene.companion);
  const cheerfulScene = adventureScenes.find(
    (scene) => scene.companion?.expression === 'happy' && isCheerful(scene),
  );
  const [firstScene] = adventureScenes;
  if (cheerfulScene) return cheerfulScene;
  if (!firstScene?.companion) return scenes.findLast(isCheerful) ?? scenes[0];
  return {
    ...firstScene,
    heroes: firstScene.heroes.map((hero) => ({ ...hero, pose: 'wave', mood: 'happy' })),
    companion: { ...firstScene.companion, expression: 'happy' },
    description: 'The cover picture, with everyone smiling.',
  };
}

/** "Mila", "Mila and Theo", "14 children" or "The whole room". */
export function getHeroLabel({ heroes }: Story): string {
  const names = heroes.map((hero) => hero.name).filter(Boolean);
  if (names.length === 0) return 'The whole room';
  return names.length > 2 ? `${names.length} children` : joinNames(names);
}

/** The line under a cover's title: "A story for Mila" or "A story for the whole room". */
export function getDedication(story: Story): string {
  const hasNamedHero = story.heroes.some((hero) => hero.name);
  return `A story for ${hasNamedHero ? getHeroLabel(story) : 'the whole room'}`;
}
