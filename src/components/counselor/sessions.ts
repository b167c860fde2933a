import { findSkill, findTheme, themes, type Skill } from '@/data/sel-catalog';
import type { Child } from '@/services/api/types';
import type { StorySummary } from '@/store/library-store';

export type SessionRow =
  /** `student` is undefined for the stories of deleted students. */
  | { type: 'student'; key: string; student: Child | undefined; sessionCount: number }
  | { type: 'theme'; key: string; themeId: string | undefined }
  | { type: 'session'; key: string; summary: StorySummary };

export interface SkillPractice {
  skill: Skill;
  sessionCount: number;
}

/** Stands for the student of each story whose student was deleted. */
export const FORMER_STUDENT_ID = 'former-students';
export const FORMER_STUDENTS_LABEL = 'Former students';

// Ranked once, because a collator call for each comparison would dominate the grouping.
const themeRanks = new Map<string | undefined, number>(
  [...themes]
    .sort((first, second) => first.title.localeCompare(second.title))
    .map(({ id }, rank) => [id, rank]),
);
const getThemeRank = (themeId: string | undefined) => themeRanks.get(themeId) ?? themes.length;

export function getStudentId({ childIds }: StorySummary): string {
  return childIds[0] ?? FORMER_STUDENT_ID;
}

export function getThemeTitle(themeId: string | undefined): string {
  return findTheme(themeId)?.title ?? 'Another theme';
}

export function selectSessions(summaries: StorySummary[]): StorySummary[] {
  return summaries.filter(({ mode }) => mode === 'counselor');
}

/** Newest session first; within a day, the newest story first. */
export function sortSessions(sessions: StorySummary[]): StorySummary[] {
  const getSortKey = ({ sessionDate, createdAt }: StorySummary) =>
    `${sessionDate ?? createdAt} ${createdAt}`;
  return [...sessions].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

function groupBy<Key>(sessions: StorySummary[], getKey: (session: StorySummary) => Key) {
  const groups = new Map<Key, StorySummary[]>();
  for (const session of sessions) {
    const key = getKey(session);
    const group = groups.get(key) ?? [];
    group.push(session);
    groups.set(key, group);
  }
  return groups;
}

function createStudentRows(student: Child | undefined, sessions: StorySummary[]): SessionRow[] {
  if (sessions.length === 0) return [];
  const studentId = student?.id ?? FORMER_STUDENT_ID;
  const themeRows = [...groupBy(sortSessions(sessions), ({ themeId }) => themeId)]
    .sort(([first], [second]) => getThemeRank(first) - getThemeRank(second))
    .flatMap(([themeId, themeSessions]): SessionRow[] => [
      { type: 'theme', key: `${studentId}/${themeId}`, themeId },
      ...themeSessions.map((summary) => ({ type: 'session' as const, key: summary.id, summary })),
    ]);
  return [
    { type: 'student', key: studentId, student, sessionCount: sessions.length },
    ...themeRows,
  ];
}

/** Flattens `sessions` for a virtualized list: in the order of `students`, then by theme title, then by date. */
export function groupSessions(sessions: StorySummary[], students: Child[]): SessionRow[] {
  const studentIds = new Set(students.map(({ id }) => id));
  const sessionsByStudentId = groupBy(sessions, (session) =>
    studentIds.has(getStudentId(session)) ? getStudentId(session) : FORMER_STUDENT_ID,
  );
  return [...students, undefined].flatMap((student) =>
    createStudentRows(student, sessionsByStudentId.get(student?.id ?? FORMER_STUDENT_ID) ?? []),
  );
}

/** Most practiced first. */
export function countSkillPractice(sessions: StorySummary[]): SkillPractice[] {
  return [...groupBy(sessions, ({ skillId }) => findSkill(skillId))]
    .flatMap(([skill, { length }]) => (skill ? [{ skill, sessionCount: length }] : []))
    .sort((first, second) => second.sessionCount - first.sessionCount);
}
