import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Cleans typed or pasted text the way the server stores it. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

const MAX_HEADLINE_WORD_LENGTH = 14;

/** A longer word would break across lines in display type on a narrow screen. */
export function fitsHeadline(text: string): boolean {
  return text.split(/[ -]/).every((word) => countCharacters(word) <= MAX_HEADLINE_WORD_LENGTH);
}

/** Removes case and accents, for search and for comparing names. */
export function foldText(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A form rule for text of up to `maxLength` characters, required if it has a `requiredMessage`. */
export function createTextSchema(maxLength: number, requiredMessage?: string) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => requiredMessage === undefined || text !== '', requiredMessage)
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Mila", "Mila and Theo", "Mila, Theo and Amir". */
export function joinNames(names: string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function getFirstWord(text: string): string {
  return normalizeText(text).split(' ')[0]?.replace(/,+$/, '') ?? '';
}

const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08ff]/u;

/** A left-to-right mark for English text that starts with an Arabic or Hebrew name, which would reverse it. */
export function getDirectionMark(text: string): string {
  return RIGHT_TO_LEFT_START.test(text) ? '\u200e' : '';
}

export function addDirectionMark(text: string): string {
  return getDirectionMark(text) + text;
}
