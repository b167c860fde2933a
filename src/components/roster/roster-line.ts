import type { ReadingLevel } from '@/services/api/types';
import { normalizeText } from '@/utils/text';

const MAX_QUOTED_LENGTH = 40;
/** Emoji, Markdown emphasis and quotation marks. */
const DECORATION = /[\p{So}\ufe0f\u{1f3fb}-\u{1f3ff}]\u200d?|[*_"“”]/gu;

export interface RosterEntry {
  name: string;
  age?: number;
  readingLevel?: ReadingLevel;
  studentRef?: string;
}

/** A name as it was pasted. `lastName` serves only to tell namesakes apart. */
export interface RosterPart extends RosterEntry {
  lastName?: string;
}

export interface SourceLine {
  lineNumber: number;
  text: string;
}

export interface RosterLine extends SourceLine {
  parts: RosterPart[];
  /** "Mila and Theo" holds `several` children, a table row `one`, and "Novak, Mila" is `unknown`. */
  childCount: 'one' | 'several' | 'unknown';
}

export interface RosterContent {
  lines: RosterLine[];
  /** Titles and labels, in order. One of them may name the group. */
  headings: string[];
  /** Remarks and totals, which the preview lists as left out. */
  ignoredTexts: string[];
}

/** `message` is text for the user. */
export class RosterError extends Error {}

export function createLineError({ lineNumber, text }: SourceLine, problem: string): RosterError {
  const characters = [...normalizeText(text)];
  const quote =
    characters.slice(0, MAX_QUOTED_LENGTH).join('') +
    (characters.length > MAX_QUOTED_LENGTH ? '…' : '');
  return new RosterError(`Line ${lineNumber}, “${quote}”: ${problem}`);
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function removeDecoration(text: string): string {
  return text.replace(DECORATION, '');
}

export function isEmptyCell(text: string): boolean {
  return /^(-+|\?|#?n\/a|null|none|unknown)$/i.test(text);
}

export function isTotalLine(text: string): boolean {
  return /^\W*((grand |sub)?total|count)\b|^\d+ (children|kids|students)\W*$/i.test(text);
}
