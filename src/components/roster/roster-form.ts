import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { groupNameSchema } from '@/components/groups/group-form';
import { childSchema, DEFAULT_AGE, getHeroFirstName } from '@/components/profile/child-form';
import { matchChildren } from '@/components/roster/match-children';
import type { Roster } from '@/components/roster/parse-roster';
import { limits } from '@/constants/limits';
import type { Child, Group, ReadingLevel, RosterInput } from '@/services/api/types';
import { suggestReadingLevel } from '@/utils/children';
import { countCharacters, foldText, normalizeText } from '@/utils/text';

const rowSchema = childSchema.pick({ name: true, keepsWholeName: true, studentRef: true }).extend({
  /** The id of the profile that this row creates, unless it has an `existingChildId`. */
  newChildId: z.string(),
  existingChildId: z.string().nullable(),
  age: z.number().nullable(),
  readingLevel: z.custom<ReadingLevel>().nullable(),
});

const valuesSchema = z.object({
  rows: z.array(rowSchema),
  /** For rows without their own. A null level follows each child's age. */
  sharedAge: z.number(),
  sharedLevel: z.custom<ReadingLevel>().nullable(),
  savesGroup: z.boolean(),
  newGroupId: z.string(),
  groupName: z.string(),
});

export type RosterValues = z.infer<typeof valuesSchema>;

export function findGroupByName(groups: Group[], name: string): Group | undefined {
  return groups.find((group) => foldText(group.name) === foldText(name));
}

/** A roster for an existing group adds to its members. */
function getMemberIds({ rows, groupName }: RosterValues, groups: Group[]): string[] {
  const rowIds = rows.map((row) => row.existingChildId ?? row.newChildId);
  return [...new Set([...(findGroupByName(groups, groupName)?.childIds ?? []), ...rowIds])];
}

function findGroupError(values: RosterValues, groups: Group[]): string | undefined {
  const memberCount = getMemberIds(values, groups).length;
  if (memberCount < limits.minGroupSize)
    return 'A group needs two children. Add another name, or untick the group.';
  if (memberCount > limits.maxGroupSize)
    return `That group would have ${memberCount} children, and ${limits.maxGroupSize} fit. Give this one another name.`;
  return groupNameSchema.safeParse(values.groupName).error?.issues[0]?.message;
}

export function createRosterSchema(groups: Group[]) {
  return valuesSchema.superRefine((values, context) => {
    const rowKeys = values.rows.map((row) => foldText(`${row.name} ${row.studentRef}`));
    values.rows.forEach((row, index) => {
      if (row.existingChildId || rowKeys.indexOf(rowKeys[index] ?? '') === index) return;
      const message = 'This name is here twice. Add an initial, or remove one.';
      context.addIssue({ code: 'custom', path: ['rows', index, 'name'], message });
    });
    const message = values.savesGroup && findGroupError(values, groups);
    if (message) context.addIssue({ code: 'custom', path: ['groupName'], message });
  });
}

interface RosterContext {
  children: Child[];
  isCounselorMode: boolean;
  isProvider: boolean;
  initialAge?: number;
}

export function convertToRosterValues(roster: Roster, context: RosterContext): RosterValues {
  const { children, isCounselorMode, isProvider, initialAge = DEFAULT_AGE } = context;
  const matches = matchChildren(roster.entries, children);
  const expectsGroup = isProvider || roster.groupName !== undefined;
  return {
    rows: roster.entries.map(({ name, age, readingLevel, studentRef = '' }, index) => ({
      newChildId: randomUUID(),
      existingChildId: matches[index]?.id ?? null,
      name,
      keepsWholeName: false,
      age: age ?? null,
      readingLevel: readingLevel ?? null,
      studentRef:
        isCounselorMode && countCharacters(studentRef) <= limits.studentRefLength ? studentRef : '',
    })),
    sharedAge: roster.entries.find(({ age }) => age !== undefined)?.age ?? initialAge,
    sharedLevel: null,
    savesGroup: !isCounselorMode && expectsGroup && roster.entries.length >= limits.minGroupSize,
    newGroupId: randomUUID(),
    groupName: roster.groupName ?? '',
  };
}

/** Existing children join the group, and their profiles stay as they are. */
export function convertToRosterInput(values: RosterValues, groups: Group[]): RosterInput {
  const children = values.rows
    .filter((row) => row.existingChildId === null)
    .map((row) => {
      const age = row.age ?? values.sharedAge;
      const child = {
        name: row.name,
        heroFirstName: getHeroFirstName(row.name, row.keepsWholeName),
        age,
        readingLevel: row.readingLevel ?? values.sharedLevel ?? suggestReadingLevel(age),
        studentRef: row.studentRef || undefined,
      };
      return { id: row.newChildId, child };
    });
  if (!values.savesGroup) return { children };

  const existingGroup = findGroupByName(groups, values.groupName);
  const name = existingGroup?.name ?? normalizeText(values.groupName);
  const group = { name, childIds: getMemberIds(values, groups) };
  return { children, group: { id: existingGroup?.id ?? values.newGroupId, group } };
}

/** Maps a field of the request, such as "children.3.child.name", to the form's field. */
export function findFormField(
  requestField: string,
  { rows }: RosterValues,
): `rows.${number}.name` | 'groupName' | 'root' {
  const [part, childIndex] = requestField.split('.');
  if (part === 'group') return 'groupName';
  const row = rows.filter(({ existingChildId }) => existingChildId === null)[Number(childIndex)];
  return row ? `rows.${rows.indexOf(row)}.name` : 'root';
}
