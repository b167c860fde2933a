import { useState } from 'react';
import { FlatList } from 'react-native';

import { CatalogRow } from '@/components/counselor/catalog-row';
import { searchThemes, sortFreeFirst } from '@/components/counselor/catalog-search';
import { searchListProps, SearchSheet } from '@/components/counselor/search-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { domains, themes, type Theme } from '@/data/sel-catalog';
import { useCatalogLock } from '@/hooks/use-catalog-lock';

interface ThemeSheetProps {
  selectedId: string;
  onPress: (theme: Theme) => void;
  onClose: () => void;
}

export function ThemeSheet({ selectedId, onPress, onClose }: ThemeSheetProps) {
  const [query, setQuery] = useState('');
  const { hasCounselorPro, isLocked } = useCatalogLock();
  const matchingThemes = searchThemes(query);

  return (
    <SearchSheet
      title={`All ${themes.length} themes`}
      searchLabel="Search themes"
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}
    >
      <FlatList
        {...searchListProps}
        data={hasCounselorPro ? matchingThemes : sortFreeFirst(matchingThemes)}
        renderItem={({ item: theme }) => (
          <CatalogRow
            label={theme.title}
            description={theme.description}
            pictogram={domains[theme.domain].pictogram}
            isSelected={theme.id === selectedId}
            isLocked={isLocked(theme)}
            onPress={() => onPress(theme)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            image="empty-search"
            imageSize={120}
            title="No theme matches"
            message="Try one word, such as worry, friend or grief."
          />
        }
      />
    </SearchSheet>
  );
}
