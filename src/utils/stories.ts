import type { Scene, Story } from '@/services/api/types';
import { joinNames } from '@/utils/text';

/** The happiest picture of the adventure, since the first page is an everyday room. */
export function getCoverScene({ scenes }: Pick<Story, 'scenes'>): Scene | undefined {
  const isCheerful = (scene: Scene) =>
    ['happy', 'calm'].includes(scene.heroes[0]?.mood ?? '') && scene.heroes[0]?.pose !== 'sleep';
  return (
    scenes.find((scene) => scene.companion?.expression === 'happy' && isCheerful(scene)) ??
    scenes.find((scene) => scene.companion && isCheerful(scene)) ??
    scenes.find((scene) => scene.companion) ??
    scenes.findLast(isCheerful) ??
    scenes[0]
  );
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
