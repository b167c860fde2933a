import { z } from 'zod';

import { limits } from '@/constants/limits';
import type { StoryInput } from '@/services/api/types';
import { createTextSchema } from '@/utils/text';

export const counselorSchema = z.object({
  childId: z.string().min(1, 'Choose a student first.'),
  themeId: z.string(),
  skillId: z.string(),
  note: createTextSchema(limits.noteLength),
  /** Null keeps the level of the student's profile. */
  readingLevel: z.enum(['pre_reader', 'early', 'developing', 'fluent']).nullable(),
  length: z.enum(['short', 'medium', 'long']),
});

export type CounselorValues = z.infer<typeof counselorSchema>;

export function convertToStoryInput({
  note,
  readingLevel,
  ...values
}: CounselorValues): StoryInput {
  return { ...values, note: note || undefined, readingLevel: readingLevel ?? undefined };
}
