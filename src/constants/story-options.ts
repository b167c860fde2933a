import type { PictogramName } from '@/constants/pictogram-images';
import type { ReadingLevel, Role, StoryLength, Tone } from '@/services/api/types';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  pictogram?: PictogramName;
}

export const roleOptions: Option<Role>[] = [
  {
    value: 'parent',
    label: 'Parent or caregiver',
    description: 'Bedtime and everyday stories',
    pictogram: 'crescent-moon',
  },
  {
    value: 'provider',
    label: 'Childcare provider',
    description: 'Group stories, no preparation',
    pictogram: 'teddy-bear',
  },
  {
    value: 'counselor',
    label: 'School counselor',
    description: 'Stories that model coping skills',
    pictogram: 'seedling',
  },
];

export const readingLevelOptions: Option<ReadingLevel>[] = [
  { value: 'pre_reader', label: 'Pre-reader', description: 'Listens along' },
  { value: 'early', label: 'Early', description: 'Sounds out words' },
  { value: 'developing', label: 'Developing', description: 'Reads short books' },
  { value: 'fluent', label: 'Fluent', description: 'Reads chapters' },
];

export const lengthOptions: Option<StoryLength>[] = [
  { value: 'short', label: 'Short', description: '5 pages' },
  { value: 'medium', label: 'Medium', description: '8 pages' },
  { value: 'long', label: 'Long', description: '12 pages' },
];

export const toneOptions: Option<Tone>[] = [
  { value: 'calm', label: 'Calm' },
  { value: 'funny', label: 'Funny' },
  { value: 'brave', label: 'Brave' },
  { value: 'curious', label: 'Curious' },
];

export function getOptionLabel<Value>(options: Option<Value>[], value: Value): string {
  return options.find((option) => option.value === value)?.label ?? '';
}
