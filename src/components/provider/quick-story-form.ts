import { z } from 'zod';

import { parseRoster } from '@/components/roster/parse-roster';
import type { Option } from '@/constants/story-options';

/** `value` is the band's youngest age, which a group story is written for. */
export const ageBandOptions: Option<number>[] = [
  { value: 2, label: '2–3' },
  { value: 4, label: '4–5' },
  { value: 6, label: '6–8' },
  { value: 9, label: '9–14' },
];

export const quickStorySchema = z.object({
  age: z.number('Pick the children’s ages.'),
  setting: z.string().min(1, 'Pick a moment.'),
  namesText: z.string(),
});

export type QuickStoryValues = z.infer<typeof quickStorySchema>;

export type QuickNames =
  { names: string[]; error?: undefined } | { names?: undefined; error: string };

/** Names are optional. Here no preview can ask which part is the first name, so that is an error. */
export function parseQuickNames(text: string): QuickNames {
  if (text.trim() === '') return { names: [] };
  const result = parseRoster(text);
  switch (result.kind) {
    case 'roster':
      return { names: result.entries.map(({ name }) => name) };
    case 'question':
      return {
        error: `Is “${result.exampleParts.join(', ')}” one child? Use first names only, one a line or all on one line.`,
      };
    case 'error':
      return { error: result.message };
  }
}
