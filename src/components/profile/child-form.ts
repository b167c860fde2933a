import { z } from 'zod';

import {
  collectEntries,
  createEntryList,
  createEntryListSchema,
} from '@/components/profile/entry-list';
import { limits } from '@/constants/limits';
import type { Appearance, ChildInput, ReadingLevel } from '@/services/api/types';
import { suggestReadingLevel } from '@/utils/children';
import { createTextSchema, getFirstWord, normalizeText } from '@/utils/text';

export const DEFAULT_AGE = 5;

/** Other scripts omit vowels or have several readings, so a transliteration would mispronounce them. */
const TRANSLITERABLE_LETTERS = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{Lm}]/gu;

export const childSchema = z.object({
  name: createTextSchema(limits.nameLength, 'Enter a first name.'),
  keepsWholeName: z.boolean(),
  age: z.number().min(limits.minAge).max(limits.maxAge),
  readingLevel: z.custom<ReadingLevel>(),
  appearance: z.custom<Appearance>().nullable(),
  interests: createEntryListSchema(limits.interestCount),
  friends: createEntryListSchema(limits.friendCount),
  favorites: createEntryListSchema(limits.favoriteCount),
  excludedTopics: createEntryListSchema(limits.excludedTopicCount),
  pronouns: createTextSchema(limits.pronounsLength),
  pronunciation: createTextSchema(limits.pronunciationLength),
  studentRef: createTextSchema(limits.studentRefLength),
});

export type ChildValues = z.infer<typeof childSchema>;

export function getHeroFirstName(name: string, keepsWholeName: boolean): string {
  return keepsWholeName ? normalizeText(name) : getFirstWord(name);
}

export function needsPronunciation(name: string): boolean {
  return /\p{L}/u.test(name.replace(TRANSLITERABLE_LETTERS, ''));
}

export function convertToChildValues(child: ChildInput | undefined): ChildValues {
  return {
    name: child?.name ?? '',
    keepsWholeName: child?.heroFirstName?.includes(' ') ?? false,
    age: child?.age ?? DEFAULT_AGE,
    readingLevel: child?.readingLevel ?? suggestReadingLevel(DEFAULT_AGE),
    appearance: child?.appearance ?? null,
    interests: createEntryList(child?.interests),
    friends: createEntryList(child?.friends),
    favorites: createEntryList(child?.favorites),
    excludedTopics: createEntryList(child?.excludedTopics),
    pronouns: child?.pronouns ?? '',
    pronunciation: child?.pronunciation ?? '',
    studentRef: child?.studentRef ?? '',
  };
}

export function convertToChildInput(values: ChildValues): ChildInput {
  return {
    name: values.name,
    heroFirstName: getHeroFirstName(values.name, values.keepsWholeName),
    age: values.age,
    readingLevel: values.readingLevel,
    appearance: values.appearance ?? undefined,
    interests: collectEntries(values.interests),
    friends: collectEntries(values.friends),
    favorites: collectEntries(values.favorites),
    excludedTopics: collectEntries(values.excludedTopics),
    pronouns: values.pronouns || undefined,
    pronunciation: values.pronunciation || undefined,
    studentRef: values.studentRef || undefined,
  };
}
