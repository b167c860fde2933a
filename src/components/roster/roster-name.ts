import { createLineError, type RosterPart, type SourceLine } from '@/components/roster/roster-line';
import { limits } from '@/constants/limits';
import { countCharacters, foldText, normalizeText } from '@/utils/text';

const MAX_NAME_WORD_COUNT = 4;
const NAME_PATTERN = /^\p{L}[\p{L}\p{M} .'’‘`´·・\u200c\u200d\u2010\u2011-]*$/u;
/** "AJ" and "T.J." are written in capitals on purpose. */
const INITIALS_PATTERN = /^(\p{Lu}\.?){1,2}$/u;
/** "NOVAK Mila", as many school registers print it. */
const CAPITALIZED_LAST_NAME = /^(\p{Lu}[\p{Lu}'’ -]{2,}) (\p{Lu}\p{Ll}.*)$/u;

function capitalizeName(name: string): string {
  const hasUniformCase = name === name.toLowerCase() || name === name.toUpperCase();
  if (!hasUniformCase || INITIALS_PATTERN.test(name)) return name;
  return name
    .toLowerCase()
    .replace(/(?<=^|[ .-]|^\p{L}['’])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** Tidies the name's case and punctuation, and throws when it cannot be a child's name. */
export function cleanPartName(part: RosterPart, line: SourceLine): RosterPart {
  // The period of an initial stays, and that of a sentence goes.
  const text = normalizeText(part.name).replace(/(\p{L}[\p{L}\p{M}]+)\.+$|[!。]+$/u, '$1');
  if (!NAME_PATTERN.test(text))
    throw createLineError(line, 'we couldn’t read a name here. Fix or remove it.');
  if (text.split(' ').length > MAX_NAME_WORD_COUNT)
    throw createLineError(
      line,
      'this is too long for one name. Put commas between names, or remove it.',
    );
  if (countCharacters(text) > limits.nameLength)
    throw createLineError(line, `a name can have ${limits.nameLength} characters. Shorten it.`);

  const [, lastName = part.lastName, name = text] = CAPITALIZED_LAST_NAME.exec(text) ?? [];
  return { ...part, lastName, name: capitalizeName(name) };
}

/** Drops last names, keeping an initial where two children share a first name. */
export function getDistinctName(part: RosterPart, parts: RosterPart[]): string {
  const namesakes = parts.filter(
    (other) => other !== part && foldText(other.name) === foldText(part.name),
  );
  if (!part.lastName || namesakes.length === 0) return part.name;
  const getInitial = ({ lastName = '' }: RosterPart) => [...lastName][0]?.toUpperCase();
  const isInitialShared = namesakes.some((other) => getInitial(other) === getInitial(part));
  return `${part.name} ${isInitialShared ? capitalizeName(part.lastName) : `${getInitial(part)}.`}`;
}
