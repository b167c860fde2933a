import { readList } from '@/components/roster/read-list';
import { readTable } from '@/components/roster/read-table';
import { assertSupportedAge } from '@/components/roster/roster-age';
import {
  RosterError,
  type RosterEntry,
  type RosterLine,
  type RosterPart,
} from '@/components/roster/roster-line';
import { cleanPartName, getDistinctName } from '@/components/roster/roster-name';
import { limits } from '@/constants/limits';
import { countCharacters, normalizeText } from '@/utils/text';

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH_DIGIT = /[０-９]/g;
const LINE_BREAK = /\r\n|[\r\v\u2028\u2029]/g;
/** A heading that introduces the list without naming the group. */
const GENERIC_HEADING =
  /^(\w+ )?(names?|children|child|kids|students?|roster|list|attendance)$|\b((mon|tues|wednes|thurs|fri)day|absent|present|today|here|have|are|is|export(ed)?|report)\b|[!?=]/i;

/** Which part of a line such as "Novak, Mila" is the first name, or `all` if each is a child. */
export type FirstNameChoice = number | 'all';

export interface Roster {
  entries: RosterEntry[];
  groupName?: string;
  ignoredTexts: string[];
}

export type RosterResult =
  | ({ kind: 'roster' } & Roster)
  | { kind: 'question'; exampleParts: string[] }
  | { kind: 'error'; message: string };

const canBeOneChild = (line: RosterLine) => line.parts.length > 1 && line.childCount !== 'several';

/** Returns a line whose parts may be columns of one child, if the whole text has that shape. */
function findAmbiguousLine(lines: RosterLine[]): RosterLine | undefined {
  const example = lines.find(canBeOneChild);
  if (!example || example.childCount === 'one') return example;
  const similarCount = lines.filter(
    (line) => canBeOneChild(line) && line.parts.length === example.parts.length,
  ).length;
  const isRegular = similarCount > 1 && similarCount * 2 >= lines.length;
  const isPairWithAge = example.parts.length === 2 && example.parts[1]?.age !== undefined;
  const isPairAmongNames = example.parts.length === 2 && lines.length > 1;
  return isRegular || isPairWithAge || isPairAmongNames ? example : undefined;
}

function selectParts(line: RosterLine, choice: FirstNameChoice): RosterPart[] {
  if (choice === 'all' || !canBeOneChild(line)) return line.parts;
  const part = line.parts[choice] ?? { name: '' };
  const lastName = line.parts[choice === 0 ? 1 : choice - 1]?.name.trim();
  return [{ ...part, lastName, age: line.parts.find(({ age }) => age !== undefined)?.age }];
}

function readRoster(text: string, choice: FirstNameChoice | undefined, now: Date): RosterResult {
  const plainText = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINE_BREAK, '\n')
    .replace(FULL_WIDTH_DIGIT, (digit) => digit.normalize('NFKC'));
  const { lines, headings, ignoredTexts } = readTable(plainText, now) ?? readList(plainText);
  const ambiguousLine = choice === undefined && findAmbiguousLine(lines);
  if (ambiguousLine)
    return { kind: 'question', exampleParts: ambiguousLine.parts.map(({ name }) => name.trim()) };

  const parts = lines.flatMap((line) =>
    selectParts(line, choice ?? 'all').map((part) => {
      const cleanPart = cleanPartName(part, line);
      assertSupportedAge(part.age, line);
      return cleanPart;
    }),
  );
  if (parts.length === 0)
    throw new RosterError('We found no names. Type or paste them, one a line or with commas.');
  if (parts.length > limits.maxGroupSize)
    throw new RosterError(
      `That’s ${parts.length} names, and ${limits.maxGroupSize} fit at a time. Remove ${parts.length - limits.maxGroupSize}, and add those afterwards.`,
    );

  const titles = headings.map((heading) => normalizeText(heading).replace(/^[#\s]+|[:,;]+$/g, ''));
  const groupName = titles.find(
    (title) => !GENERIC_HEADING.test(title) && countCharacters(title) <= limits.nameLength,
  );
  return {
    kind: 'roster',
    entries: parts.map((part) => ({
      name: getDistinctName(part, parts),
      age: part.age,
      readingLevel: part.readingLevel,
      studentRef: part.studentRef,
    })),
    groupName,
    ignoredTexts: [...titles.filter((title) => title !== groupName), ...ignoredTexts],
  };
}

/** Reads names pasted from a note, a message or a spreadsheet. `now` turns birth dates into ages. */
export function parseRoster(
  text: string,
  choice?: FirstNameChoice,
  now = new Date(),
): RosterResult {
  try {
    return readRoster(text, choice, now);
  } catch (error) {
    if (error instanceof RosterError) return { kind: 'error', message: error.message };
    throw error;
  }
}
