import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/search-field';
import { Sheet, sheetContentStyle } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A sheet with a search field above its child, a list that takes `searchListProps`. */
export function SearchSheet({
  searchLabel,
  query,
  onQueryChange,
  children,
  ...sheetProps
}: PropsWithChildren<SearchSheetProps>) {
  return (
    <Sheet {...sheetProps} hasOwnScroll>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={onQueryChange} />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.sm },
  listContent: { flexGrow: 1 },
});

export const searchListProps = {
  keyboardShouldPersistTaps: 'handled' as const,
  contentContainerStyle: [sheetContentStyle, styles.listContent],
};
