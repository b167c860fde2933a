import type { Child, ReadingLevel, StoryHero } from '@/services/api/types';

export function convertToHero({ id, heroFirstName, age, appearance }: Child): StoryHero {
  return { childId: id, name: heroFirstName, age, appearance };
}

/** The usual level of an age, as a form's starting value. */
export function suggestReadingLevel(age: number): ReadingLevel {
  if (age <= 5) return 'pre_reader';
  if (age <= 7) return 'early';
  return age <= 9 ? 'developing' : 'fluent';
}
