import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { searchProfiles } from '@/components/children/profile-search';
import { describeStudent } from '@/components/counselor/describe-student';
import { searchListProps, SearchSheet } from '@/components/counselor/search-sheet';
import { HeroAvatar } from '@/components/hero/hero-avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { OptionRow } from '@/components/ui/option-row';
import { useLayout } from '@/hooks/use-layout';
import type { Child } from '@/services/api/types';
import { convertToHero } from '@/utils/children';

interface StudentSheetProps {
  students: Child[];
  selectedId: string | undefined;
  onSelect: (childId: string) => void;
  onClose: () => void;
  footer: ReactNode;
}

export function StudentSheet({
  students,
  selectedId,
  onSelect,
  onClose,
  footer,
}: StudentSheetProps) {
  const [query, setQuery] = useState('');
  const { hasLargeText } = useLayout();
  const isSearching = query !== '';

  return (
    <SearchSheet
      title="Choose a student"
      searchLabel="Search names and labels"
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}
      footer={footer}
    >
      <FlatList
        {...searchListProps}
        data={searchProfiles(students, query)}
        renderItem={({ item: student }) => (
          <OptionRow
            label={student.name}
            description={describeStudent(student)}
            leading={!hasLargeText && <HeroAvatar hero={convertToHero(student)} size={40} />}
            isSelected={student.id === selectedId}
            onPress={() => onSelect(student.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            image={isSearching ? 'empty-search' : 'empty-children'}
            imageSize={120}
            title={isSearching ? 'No student matches' : 'No students yet'}
          />
        }
      />
    </SearchSheet>
  );
}
