import { z } from 'zod';

import { limits } from '@/constants/limits';
import { createTextSchema } from '@/utils/text';

export const groupNameSchema = createTextSchema(limits.nameLength, 'Give the group a name.');

export const groupSchema = z.object({
  name: groupNameSchema,
  childIds: z
    .array(z.string())
    .min(limits.minGroupSize, 'Pick at least two children.')
    .max(limits.maxGroupSize, `A group has room for ${limits.maxGroupSize} children.`),
});

export type GroupValues = z.infer<typeof groupSchema>;
