import { useMemo, useState } from 'react';

import {
  filterSessions,
  listStudentOptions,
  listThemeOptions,
  searchSessions,
  type FilterOption,
  type SessionFilters,
} from '@/components/counselor/session-filters';
import { groupSessions, selectSessions } from '@/components/counselor/sessions';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useLibraryStore } from '@/store/library-store';
import { useProfileStore } from '@/store/profile-store';

const NO_FILTERS: SessionFilters = { dateRange: 'any' };

/** A deletion can remove the chosen option, which then stops filtering. */
function keepIfOffered(options: FilterOption[], value: string | undefined) {
  return options.find((option) => option.value === value)?.value;
}

export function useSessionLibrary() {
  const summaries = useLibraryStore((state) => state.summaries);
  const students = useProfileStore((state) => state.children);
  const [query, setQuery] = useState('');
  const [chosenFilters, setFilters] = useState(NO_FILTERS);
  const debouncedQuery = useDebouncedValue(query);

  const sessions = useMemo(() => selectSessions(summaries), [summaries]);
  const studentOptions = useMemo(
    () => listStudentOptions(sessions, students),
    [sessions, students],
  );
  const themeOptions = useMemo(() => listThemeOptions(sessions), [sessions]);
  const filters = useMemo(
    () => ({
      studentId: keepIfOffered(studentOptions, chosenFilters.studentId),
      themeId: keepIfOffered(themeOptions, chosenFilters.themeId),
      dateRange: chosenFilters.dateRange,
    }),
    [chosenFilters, studentOptions, themeOptions],
  );
  const rows = useMemo(() => {
    const filteredSessions = filterSessions(sessions, filters);
    return groupSessions(searchSessions(filteredSessions, students, debouncedQuery), students);
  }, [sessions, filters, students, debouncedQuery]);

  return {
    hasSessions: sessions.length > 0,
    rows,
    query,
    setQuery,
    filters,
    studentOptions,
    themeOptions,
    updateFilters: (changes: Partial<SessionFilters>) => setFilters({ ...filters, ...changes }),
    clearFilters() {
      setQuery('');
      setFilters(NO_FILTERS);
    },
  };
}
