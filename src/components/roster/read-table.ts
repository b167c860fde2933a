import Papa from 'papaparse';

import { getAgeFromBirthDate, splitTrailingAge } from '@/components/roster/roster-age';
import {
  createLineError,
  hasLetterOrDigit,
  isEmptyCell,
  isTotalLine,
  removeDecoration,
  type RosterContent,
  type RosterLine,
  type SourceLine,
} from '@/components/roster/roster-line';
import { readingLevelOptions } from '@/constants/story-options';
import { foldText, normalizeText } from '@/utils/text';

const DELIMITERS = ['\t', ';', '|', ','];
const ALIGNMENT_SPACES = / {2,}/g;

/** Matched against a header cell's letters, in lower case and without "child’s" or "student". */
const COLUMN_PATTERNS = {
  preferredName: /^(preferred(first)?name|nickname|goesby|knownas)$/,
  firstName: /^(legal)?(first(names?)?|givennames?|forenames?|fname|vorname|prenom|nombre)$/,
  lastName: /^(legal)?(last(name)?|surname|familyname|lname|nachname|nom|apellidos?)$/,
  fullName: /^((full)?names?|name(lastfirst|firstlast)|child(ren)?|students?|pupils?|kids?)$/,
  age: /^(age(in)?(y|years|yrs)?|alter|edad)$/,
  birthDate: /^(dob|dateofbirth|birth(date|day)|born)$/,
  readingLevel: /^(reading(level)?|level)$/,
  studentRef: /^(id|ref|label)$/,
};

type ColumnName = keyof typeof COLUMN_PATTERNS;
type CellReader = (column: ColumnName) => string;

const getLetters = (text: string) => foldText(text).replace(/\P{L}/gu, '');

function findColumnIndex(headerCells: string[], column: ColumnName): number {
  return headerCells.findIndex((cell) =>
    COLUMN_PATTERNS[column].test(
      getLetters(cell).replace(/^(child|student|pupil)s?(?=\p{L}{2})(?!ren$)/u, ''),
    ),
  );
}

function isHeaderRow(cells: string[]): boolean {
  const countColumns = (columns: ColumnName[]) =>
    columns.filter((column) => findColumnIndex(cells, column) >= 0).length;
  const hasNameColumn = countColumns(['preferredName', 'firstName', 'fullName']) > 0;
  // Without a name column the rows are refused, and never read as a list of children.
  return (
    cells.length > 1 &&
    (hasNameColumn || countColumns(['lastName', 'birthDate', 'readingLevel']) > 0)
  );
}

function readAge(getCell: CellReader, line: SourceLine, now: Date): number | undefined {
  if (getCell('age') === '') return getAgeFromBirthDate(getCell('birthDate'), now);
  const { text, age } = splitTrailingAge(getCell('age'));
  if (text !== '')
    throw createLineError(line, `“${getCell('age')}” isn’t an age. Use a number, such as 4.`);
  return age;
}

function readRow(getCell: CellReader, line: SourceLine, now: Date): RosterLine {
  const firstName = getCell('preferredName') || getCell('firstName');
  const details = {
    lastName: getCell('lastName') || undefined,
    age: readAge(getCell, line, now),
    readingLevel: readingLevelOptions.find(({ label }) =>
      getLetters(getCell('readingLevel')).startsWith(getLetters(label)),
    )?.value,
    studentRef: getCell('studentRef') || undefined,
  };
  if (!firstName && getCell('fullName') === '')
    throw createLineError(line, 'there’s nothing in a “First name” or “Name” column.');
  const names = firstName ? [firstName] : getCell('fullName').split(',');
  return { ...line, childCount: 'one', parts: names.map((name) => ({ ...details, name })) };
}

function readRows(rows: string[][], headerIndex: number, now: Date): RosterContent {
  const headerCells = rows[headerIndex] ?? [];
  const content: RosterContent = { lines: [], headings: [], ignoredTexts: [] };
  let nextLineNumber = 1;
  for (const [rowIndex, cells] of rows.entries()) {
    const line = { lineNumber: nextLineNumber, text: normalizeText(cells.join(' ')) };
    // A quoted cell can span lines.
    nextLineNumber += cells.join('').split('\n').length;
    const getCell: CellReader = (column) => {
      const cell = normalizeText(
        removeDecoration(cells[findColumnIndex(headerCells, column)] ?? ''),
      );
      return isEmptyCell(cell) ? '' : cell;
    };

    if (!hasLetterOrDigit(line.text) || cells.join() === headerCells.join()) continue;
    if (rowIndex < headerIndex) content.headings.push(line.text);
    else if (isTotalLine(line.text)) content.ignoredTexts.push(line.text);
    else {
      const row = readRow(getCell, line, now);
      content.lines.push(row);
      if (getCell('birthDate') !== '' && row.parts[0]?.age === undefined)
        content.ignoredTexts.push(`the unclear birth date ${getCell('birthDate')}`);
    }
  }
  return content;
}

/** Reads a spreadsheet's rows. Returns null unless `text` has a header row. */
export function readTable(text: string, now: Date): RosterContent | null {
  const layouts = [
    ...DELIMITERS.map((delimiter) => ({ text, delimiter })),
    { text: text.replace(ALIGNMENT_SPACES, '\t'), delimiter: '\t' },
  ];
  for (const layout of layouts) {
    const { data: rows, errors } = Papa.parse<string[]>(layout.text, {
      delimiter: layout.delimiter,
    });
    const headerIndex = rows.findIndex(isHeaderRow);
    if (headerIndex < 0) continue;
    // An unclosed quotation mark would hide the rows that follow it inside one cell.
    const brokenRowIndex = errors[0]?.row;
    if (brokenRowIndex !== undefined) {
      const line = { lineNumber: brokenRowIndex + 1, text: text.split('\n')[brokenRowIndex] ?? '' };
      throw createLineError(line, 'a quotation mark is out of place. Remove it.');
    }
    return readRows(rows, headerIndex, now);
  }
  return null;
}
