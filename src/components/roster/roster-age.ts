import { differenceInYears, isValid, parse } from 'date-fns';

import { createLineError, type SourceLine } from '@/components/roster/roster-line';
import { limits } from '@/constants/limits';

const MONTHS_PER_YEAR = 12;
const MIN_BIRTH_YEAR = 1900;

/** "4", "4.5", "4½", "age 4", "4 years old", "4y 3m" or "30 months", at the end of a text. */
const TRAILING_AGE =
  /(?:^|[\s:])(?:aged?:? ?|is )?(\d{1,2})(?:[.,]\d+| ?½| 1\/2)? ?(?:(m|mos?|months?)|(?:y|yo|y\/o|y\.o|yrs?|years?),?(?: ?\d{1,2} ?(?:m|mos?|months?))?)?(?: old)?\.?$/i;

const BIRTH_DATE_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  ...['yyyy', 'yy'].flatMap((year) => [
    `M/d/${year}`,
    `d/M/${year}`,
    `d.M.${year}`,
    `M-d-${year}`,
    `d-M-${year}`,
    `d-MMM-${year}`,
  ]),
  'd MMMM yyyy',
  'MMMM d, yyyy',
];

/** Splits "Mila 4" into its text and its age in whole years. */
export function splitTrailingAge(text: string): { text: string; age?: number } {
  const match = TRAILING_AGE.exec(text);
  if (!match) return { text };
  const [, count, monthUnit] = match;
  return {
    text: text.slice(0, match.index).replace(/[\s:]+$/, ''),
    age: monthUnit ? Math.floor(Number(count) / MONTHS_PER_YEAR) : Number(count),
  };
}

/** Undefined for an unreadable date, and where day-first and month-first give different ages. */
export function getAgeFromBirthDate(text: string, now: Date): number | undefined {
  const dateText = text.replace(/[T ]\d{1,2}:\d{2}.*$/, '');
  const ages = BIRTH_DATE_FORMATS.map((format) => parse(dateText, format, now))
    .filter((date) => isValid(date) && date.getFullYear() >= MIN_BIRTH_YEAR)
    .map((date) => differenceInYears(now, date));
  return new Set(ages).size === 1 ? ages[0] : undefined;
}

export function assertSupportedAge(age: number | undefined, line: SourceLine): void {
  if (age === undefined || (age >= limits.minAge && age <= limits.maxAge)) return;
  throw createLineError(
    line,
    `stories are for ages ${limits.minAge} to ${limits.maxAge}, and this says ${age}. Change or remove the age.`,
  );
}
