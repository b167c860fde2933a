import { searchProfiles } from '@/components/children/profile-search';
import { matchesQuery } from '@/components/counselor/catalog-search';
import {
  FORMER_STUDENT_ID,
  FORMER_STUDENTS_LABEL,
  getStudentId,
  getThemeTitle,
} from '@/components/counselor/sessions';
import { filterSummaries, type DateRange } from '@/components/library/story-filters';
import type { Option } from '@/constants/story-options';
import { domains, themes } from '@/data/sel-catalog';
import type { Child } from '@/services/api/types';
import type { StorySummary } from '@/store/library-store';

export interface SessionFilters {
  /** A child's id, or `FORMER_STUDENT_ID`. */
  studentId?: string;
  themeId?: string;
  dateRange: DateRange;
}

export type FilterOption = Option<string | undefined>;

export function filterSessions(
  sessions: StorySummary[],
  { studentId, ...filters }: SessionFilters,
): StorySummary[] {
  return filterSummaries(sessions, filters).filter(
    (session) => !studentId || getStudentId(session) === studentId,
  );
}

/** Matches a student's name or label, or a story's title or theme. */
export function searchSessions(
  sessions: StorySummary[],
  students: Child[],
  query: string,
): StorySummary[] {
  if (query === '') return sessions;
  const matchingStudentIds = new Set(searchProfiles(students, query).map(({ id }) => id));
  return sessions.filter(
    (session) =>
      matchingStudentIds.has(getStudentId(session)) ||
      matchesQuery(query, [session.title, getThemeTitle(session.themeId)]),
  );
}

/** Lists only the students who have a session. */
export function listStudentOptions(sessions: StorySummary[], students: Child[]): FilterOption[] {
  const studentIds = new Set(sessions.map(getStudentId));
  const options = [
    ...students.map(({ id, name, studentRef }) => ({
      value: id,
      label: name,
      description: studentRef,
    })),
    { value: FORMER_STUDENT_ID, label: FORMER_STUDENTS_LABEL },
  ];
  return [
    { value: undefined, label: 'All students' },
    ...options.filter(({ value }) => studentIds.has(value)),
  ];
}

/** Lists only the themes that have a session, in the catalog's order. */
export function listThemeOptions(sessions: StorySummary[]): FilterOption[] {
  const themeIds = new Set(sessions.map(({ themeId }) => themeId));
  return [
    { value: undefined, label: 'All themes' },
    ...themes
      .filter(({ id }) => themeIds.has(id))
      .map(({ id, title, domain }) => ({
        value: id,
        label: title,
        pictogram: domains[domain].pictogram,
      })),
  ];
}
