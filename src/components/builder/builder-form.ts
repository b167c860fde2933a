import { z } from 'zod';

import { limits } from '@/constants/limits';
import type { Appearance } from '@/services/api/types';
import { createTextSchema } from '@/utils/text';

/** `moment` while the user's own words in `setting` are the story's setting. */
export const OWN_IDEA = 'My own idea';

export const builderSchema = z
  .object({
    childIds: z
      .array(z.string())
      .max(limits.maxGroupSize, `A story has room for ${limits.maxGroupSize} heroes.`),
    groupId: z.string().optional(),
    /** With no profile yet, `name`, `age`, `appearance` and `interests` describe the first child. */
    isFirstChild: z.boolean(),
    name: createTextSchema(limits.nameLength),
    age: z.number(),
    appearance: z.custom<Appearance>().nullable(),
    interests: z.array(z.string()).max(limits.interestCount, `Pick up to ${limits.interestCount}.`),
    moment: z.string(),
    setting: z.string(),
    length: z.enum(['short', 'medium', 'long']),
    tone: z.enum(['calm', 'funny', 'brave', 'curious']),
  })
  .superRefine((values, context) => {
    const addError = (field: keyof typeof values, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.isFirstChild && values.name === '')
      addError('name', 'Enter your hero’s first name.');
    if (!values.isFirstChild && values.childIds.length === 0)
      addError('childIds', values.groupId ? 'Mark at least one child as here.' : 'Pick a hero.');
    if (values.moment !== OWN_IDEA) return;
    const settingIssue = createTextSchema(
      limits.settingLength,
      'Tell us your idea, or pick a moment above.',
    ).safeParse(values.setting).error?.issues[0];
    if (settingIssue) addError('setting', settingIssue.message);
  });

export type BuilderValues = z.infer<typeof builderSchema>;
