import { z } from 'zod';

import { createTextSchema } from '@/utils/text';

const MAX_PARAGRAPH_LENGTH = 1000;
const MAX_QUESTION_LENGTH = 300;

export const reportSchema = z.object({
  summary: createTextSchema(MAX_PARAGRAPH_LENGTH, 'Write a short summary.'),
  questions: z.array(createTextSchema(MAX_QUESTION_LENGTH, 'Write a question.')),
  homeTip: createTextSchema(MAX_PARAGRAPH_LENGTH, 'Write a tip to try at home.'),
});

export type ReportValues = z.infer<typeof reportSchema>;
