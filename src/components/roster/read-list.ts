import { splitTrailingAge } from '@/components/roster/roster-age';
import {
  hasLetterOrDigit,
  isEmptyCell,
  isTotalLine,
  removeDecoration,
  type RosterContent,
  type RosterLine,
  type RosterPart,
  type SourceLine,
} from '@/components/roster/roster-line';
import { normalizeText } from '@/utils/text';

/** "[10/01/2027, 09:12] Dana: " or "1/10/27, 9:12 AM - Dana: ", as chat apps copy a message. */
const CHAT_PREFIX = /^\[?[\d/.,:\s-]{4,}:\d{2}(\s?[AP]M)?[\d/.,\s]*(\]| -) [^:]+: /i;
const CHECKBOX = /\[[ x]?\]/gi;
/** A list number such as "1." or "#2", also in the middle of a line. */
const LIST_NUMBER = /(^|\s)(\(?\d{1,2}[.)]|#\d{1,2})\s*(?=\p{L})/gu;
const LEADING_MARKER = /^[^\p{L}\p{N}]*(\d{1,2}[\s:-]+(?=\p{L})|[a-z][.)]\s(?=\p{Lu}))?/u;
const BRACKETED_TEXT = /\s*[([（]([^)\]）]*)[)\]）]/g;
/** A lower-case remark after a capitalized name, as in "Mila - no nuts". */
const DASHED_REMARK = /^(\p{Lu}.*?)(?: [-–—]|:) (?!aged? ?\d)(\p{Ll}[^,;]*)$/u;
const LABEL = /^([^:：]*\p{L}[^:：]*)[:：](?!\s*(?:aged? ?)?\d+(?![.)]\s*\p{L}|\d))(.*)$/u;
const TITLE_WORD =
  /\b(room|class(room)?|group|grade|roster|register|list|report|attendance|kindergarten|preschool|pre-k|toddlers|names?|children|kids|students)\b/i;
const COURTESY =
  /^((hi|hello|hey|good morning)( all| everyone| team| there)?|thanks|thank you)\W*$/i;
/** A code fence, a spreadsheet's separator hint, or a date above the names. */
const METADATA =
  /^(```\w*|sep=.|#.*:.*\d|\d{1,4}([./-]\d{1,4}){2}|(mon|tues|wednes|thurs|fri)day\b.*\d.*)$/i;
const CONJUNCTION = /\s(?:and|&|\+)\s/i;
const CELL_SEPARATOR =
  /[\t,;|•、，；،]|\s[-–—·]\s|(?:^|\s)(?:and|&|\+)\s|(?<=\p{L}{2})\s?\/\s?(?=\p{L})/iu;
/** A date, a phone number, an email address or a one-letter code in a column after the name. */
const EXTRA_COLUMN = /^([\d\s()+./-]{3,}|\S+@\S+|[MFX])$/;

/** Keeps a bracketed age as a cell of its own, and moves remarks to `ignoredTexts`. */
function removeRemarks(text: string, ignoredTexts: string[]): string {
  const unbracketedText = text.replace(BRACKETED_TEXT, (_, bracketedText: string) => {
    if (splitTrailingAge(bracketedText.trim()).text === '') return `, ${bracketedText}`;
    ignoredTexts.push(bracketedText);
    return '';
  });
  const [, name = unbracketedText, remark] = DASHED_REMARK.exec(unbracketedText) ?? [];
  if (remark) ignoredTexts.push(remark);
  return name;
}

function readCells(text: string, line: SourceLine, ignoredTexts: string[]): RosterLine {
  const cells = text
    .replace(/(\d),(5\b)/g, '$1.$2')
    .split(CELL_SEPARATOR)
    .map(normalizeText)
    .filter((cell) => hasLetterOrDigit(cell) && !isEmptyCell(cell));
  const parts: RosterPart[] = [];
  for (const [cellIndex, cell] of cells.entries()) {
    const { text: name, age } = splitTrailingAge(cell);
    const previousPart = parts.at(-1);
    const isRowNumber = cellIndex === 0 && cells.length > 1 && /^\d+$/.test(cell);
    if (isRowNumber) continue;
    if (previousPart && name === '') previousPart.age ??= age;
    else if (previousPart && EXTRA_COLUMN.test(cell)) ignoredTexts.push(cell);
    else parts.push({ name, age });
  }
  const hasSeveralAges = parts.filter(({ age }) => age !== undefined).length > 1;
  const childCount = hasSeveralAges || CONJUNCTION.test(text) ? 'several' : 'unknown';
  return { ...line, parts, childCount };
}

function isTitle(text: string): boolean {
  const isMarkdownHeading = /^#+ /.test(text);
  const isSingleCell = !/[,;\t]/.test(text.replace(/[,;]+$/, ''));
  return isMarkdownHeading || (TITLE_WORD.test(text) && isSingleCell && !LABEL.test(text));
}

/** Reads names typed in a note or a message, or spreadsheet rows without a header. */
export function readList(text: string): RosterContent {
  const content: RosterContent = { lines: [], headings: [], ignoredTexts: [] };
  for (const [lineIndex, sourceText] of text.split('\n').entries()) {
    const line = { lineNumber: lineIndex + 1, text: sourceText };
    const plainText = removeDecoration(sourceText)
      .replace(CHAT_PREFIX, '')
      .replace(CHECKBOX, '')

      .trim();
    if (!hasLetterOrDigit(plainText)) continue;
    if (isTotalLine(plainText) || COURTESY.test(plainText) || METADATA.test(plainText)) {
      content.ignoredTexts.push(plainText);
      continue;
    }
    if (isTitle(plainText)) {
      content.headings.push(plainText);
      continue;
    }

    const isLabelled = !DASHED_REMARK.test(plainText) || TITLE_WORD.test(plainText);
    const [, label, listText = plainText] = (isLabelled && LABEL.exec(plainText)) || [];
    if (label) content.headings.push(label);
    const namesText = removeRemarks(
      listText.trim().replace(LIST_NUMBER, ';').replace(LEADING_MARKER, ''),
      content.ignoredTexts,
    );
    // In "Novak, Mila; Brandt, Theo" each semicolon starts another child.
    for (const segment of namesText.split(namesText.includes(',') ? ';' : '\n')) {
      const rosterLine = readCells(segment, line, content.ignoredTexts);
      if (rosterLine.parts.length > 0) content.lines.push(rosterLine);
    }
  }
  return content;
}
