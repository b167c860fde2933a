import type { StoryHero } from '@/services/api/types';

import {
  clothingColors,
  defaultAppearance,
  hairColors,
  hairStyles,
  skinTones,
  type HairStyle,
} from './appearance-options';
import { mixColors } from './svg-shapes';

export type HeroIdentity = Pick<StoryHero, 'childId' | 'age' | 'appearance'>;

const OLDER_MIN_AGE = 9;

const animals = [
  { id: 'fox', color: '#FF9A4D' },
  { id: 'bear', color: '#B57C50' },
  { id: 'rabbit', color: '#F4E6DA' },
  { id: 'cat', color: '#A9AECB' },
] as const;

export type Animal = (typeof animals)[number]['id'];

/** The resolved colors and features from which a hero is drawn. */
export interface HeroLook {
  isOlder: boolean;
  animal?: Animal;
  hairStyle: HairStyle;
  skin: string;
  skinShade: string;
  hair: string;
  hairHighlight: string;
  top: string;
  topShade: string;
  accent: string;
  trousers: string;
  glasses: boolean;
  hearingAid: boolean;
  wheelchair: boolean;
}

function findOption<Option extends { id: string }>(
  options: readonly Option[],
  id: string,
  fallbackId: string,
) {
  const option =
    options.find((candidate) => candidate.id === id) ??
    options.find((candidate) => candidate.id === fallbackId);
  if (!option) {
    throw new Error(`fallbackId "${fallbackId}" is not one of the options`);
  }
  return option;
}

function hashText(text: string) {
  return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65521, 7);
}

/**
 * A hero without an appearance gets an animal's head, since a real child's looks are never
 * guessed. `childId` selects the animal and its clothes, or `heroIndex` where there is none.
 */
export function getHeroLook(hero: HeroIdentity, heroIndex = 0): HeroLook {
  const seed = hero.childId ? hashText(hero.childId) : heroIndex;
  const animal = hero.appearance ? undefined : animals[seed % animals.length];
  const clothingIndex = (seed * 3 + Math.floor(seed / 8) + 5) % clothingColors.length;
  const appearance = hero.appearance ?? {
    ...defaultAppearance,
    clothingColor: clothingColors[clothingIndex]!.id,
  };

  const skin =
    animal?.color ?? findOption(skinTones, appearance.skinTone, defaultAppearance.skinTone).color;
  const hair = findOption(hairColors, appearance.hairColor, defaultAppearance.hairColor).color;
  const clothing = findOption(
    clothingColors,
    appearance.clothingColor,
    defaultAppearance.clothingColor,
  );
  return {
    isOlder: hero.age >= OLDER_MIN_AGE,
    animal: animal?.id,
    hairStyle: findOption(hairStyles, appearance.hairStyle, defaultAppearance.hairStyle).id,
    skin,
    skinShade: mixColors(skin, '#6B2410', 0.2),
    hair,
    hairHighlight: mixColors(hair, '#FFE9D6', 0.2),
    top: clothing.color,
    topShade: mixColors(clothing.color, '#5A2060', 0.16),
    accent: clothing.accent,
    trousers: clothing.trousers,
    glasses: appearance.glasses,
    hearingAid: appearance.hearingAid,
    wheelchair: appearance.wheelchair,
  };
}
