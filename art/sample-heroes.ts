import { clothingColors, hairStyles } from '../src/components/hero/appearance-options';
import type { HeroIdentity } from '../src/components/hero/hero-look';
import type { Appearance } from '../src/services/api/types';

function createHero(
  age: number,
  [skinTone, hairStyle, hairColor, clothingColor]: [string, string, string, string],
  extras: Partial<Appearance> = {},
): HeroIdentity {
  const defaults = { glasses: false, hearingAid: false, wheelchair: false };
  return {
    age,
    appearance: { skinTone, hairStyle, hairColor, clothingColor, ...defaults, ...extras },
  };
}

/** The fictional children of the spot art and the contact sheets. */
export const sampleHeroes = {
  puffs: createHero(5, ['bronze', 'puffs', 'black', 'yellow']),
  glasses: createHero(6, ['peach', 'short', 'red', 'teal'], { glasses: true }),
  coils: createHero(7, ['deep_brown', 'coils', 'black', 'blue']),
  bob: createHero(4, ['sand', 'bob', 'black', 'pink'], { hearingAid: true }),
  hijab: createHero(10, ['tan', 'hijab', 'black', 'purple']),
  wheelchair: createHero(6, ['porcelain', 'pigtails', 'blond', 'red'], { wheelchair: true }),
};

const skinAndHair = [
  ['peach', 'red'],
  ['porcelain', 'blond'],
  ['tan', 'dark_brown'],
  ['deep_brown', 'black'],
  ['brown', 'dark_brown'],
  ['bronze', 'black'],
  ['golden', 'brown'],
  ['deepest_brown', 'black'],
  ['sand', 'black'],
  ['porcelain', 'platinum'],
  ['golden', 'auburn'],
  ['peach', 'dark_blond'],
] as const;

export const hairStyleHeroes = hairStyles.map(({ id }, index) => {
  const [skinTone, hairColor] = skinAndHair[index % skinAndHair.length]!;
  const clothingColor = clothingColors[index % clothingColors.length]!.id;
  return createHero(5, [skinTone, id, hairColor, clothingColor], {
    glasses: index % 5 === 0,
    hearingAid: index % 6 === 2,
  });
});
