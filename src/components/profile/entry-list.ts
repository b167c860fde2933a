import { z } from 'zod';

import { limits } from '@/constants/limits';
import { countCharacters, foldText, normalizeText } from '@/utils/text';

/** A list field's value. `pendingText` is typed but not yet added, and is saved with the rest. */
export interface EntryList {
  entries: string[];
  pendingText: string;
}

const ENTRY_SEPARATOR = /[,;\n\r\t，、；،]/;

export function createEntryList(entries: string[] = []): EntryList {
  return { entries, pendingText: '' };
}

/** Returns `entries` followed by each new entry in `pendingText`, ignoring case and accents. */
export function collectEntries({ entries, pendingText }: EntryList): string[] {
  const candidates = [...entries, ...pendingText.split(ENTRY_SEPARATOR).map(normalizeText)];
  const keys = candidates.map(foldText);
  return candidates.filter(
    (entry, index) => entry !== '' && keys.indexOf(foldText(entry)) === index,
  );
}

export function findEntryListError(list: EntryList, maxCount: number): string | undefined {
  const entries = collectEntries(list);
  if (entries.some((entry) => countCharacters(entry) > limits.listEntryLength))
    return `Use ${limits.listEntryLength} characters or fewer for each, with commas between them.`;
  if (entries.length > maxCount)
    return `There’s room for ${maxCount}. Remove ${entries.length - maxCount}.`;
  return undefined;
}

export function createEntryListSchema(maxCount: number) {
  return z
    .object({ entries: z.array(z.string()), pendingText: z.string() })
    .superRefine((list, context) => {
      const message = findEntryListError(list, maxCount);
      if (message) context.addIssue({ code: 'custom', message });
    });
}
