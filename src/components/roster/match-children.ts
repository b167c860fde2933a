import type { RosterEntry } from '@/components/roster/roster-line';
import type { Child } from '@/services/api/types';
import { foldText, getFirstWord } from '@/utils/text';

type Named = Pick<RosterEntry, 'name' | 'studentRef'>;

const getNameKey = ({ name }: Named) => foldText(name).replace(/\.$/, '');

function hasDifferentRef(entry: Named, child: Child): boolean {
  return Boolean(entry.studentRef && child.studentRef && entry.studentRef !== child.studentRef);
}

/** "Mila" matches "Mila Novak", and "Mila N." does too, but "Mila R." does not. */
function isAbbreviation(first: string, second: string): boolean {
  return first.startsWith(second) || second.startsWith(first);
}

/**
 * Returns, for each entry, the saved child that it names. A partial name counts only when no other
 * entry or child has that first name, and no child is matched twice.
 */
export function matchChildren(entries: Named[], children: Child[]): (Child | undefined)[] {
  const savedChildren = children.map((child) => ({ child, key: getNameKey(child) }));
  const entryFirstWords = entries.map((entry) => getFirstWord(getNameKey(entry)));
  const matchedIds = new Set<string>();

  return entries.map((entry) => {
    const key = getNameKey(entry);
    const firstWord = getFirstWord(key);
    const namesakes = savedChildren.filter(
      (saved) => saved.key.split(' ')[0] === firstWord && !hasDifferentRef(entry, saved.child),
    );
    const isOnlyNamesake =
      namesakes.length === 1 && entryFirstWords.filter((word) => word === firstWord).length === 1;
    const match = namesakes.find(
      (saved) =>
        !matchedIds.has(saved.child.id) &&
        (saved.key === key || (isOnlyNamesake && isAbbreviation(saved.key, key))),
    );
    if (match) matchedIds.add(match.child.id);
    return match?.child;
  });
}
