import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChildRow } from '@/components/children/child-row';
import { searchProfiles } from '@/components/children/profile-search';
import { GroupRow } from '@/components/groups/group-row';
import { RejectedEdits } from '@/components/sync/rejected-edits';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { listContentStyle } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useProfileStore } from '@/store/profile-store';
import { formatCount } from '@/utils/text';

/** A counselor story has one hero, so counselor mode has no groups. */
export function ProfileList({ isCounselorMode }: { isCounselorMode: boolean }) {
  const navigation = useNavigation();
  const children = useProfileStore((state) => state.children);
  const groups = useProfileStore((state) => state.groups);
  const { isTablet, hasLargeText } = useLayout();
  const columnCount = isTablet && !hasLargeText ? 2 : 1;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingChildren = useMemo(
    () => searchProfiles(children, deferredQuery),
    [children, deferredQuery],
  );
  const matchingGroups = isCounselorMode ? [] : searchProfiles(groups, deferredQuery);
  const [singular, plural] = isCounselorMode ? ['student', 'students'] : ['child', 'children'];
  const openChild = useCallback(
    (childId: string) =>
      navigation.navigate(isCounselorMode ? 'Student' : 'ChildEditor', { childId }),
    [navigation, isCounselorMode],
  );

  const header = (
    <View style={styles.header}>
      <RejectedEdits />
      <SearchField label={`Search ${plural}`} value={query} onChangeText={setQuery} />
      {query === '' && (
        <ChipRow>
          <Chip
            icon="clipboard-outline"
            label="Paste a roster"
            onPress={() => navigation.navigate('Roster')}
          />
          {!isCounselorMode && (
            <Chip
              icon="people-outline"
              label="New group"
              onPress={() => navigation.navigate('GroupEditor')}
            />
          )}
        </ChipRow>
      )}
      {matchingGroups.length > 0 && (
        <Section title={formatCount(matchingGroups.length, 'group')}>
          {matchingGroups.map((group) => (
            <GroupRow
              key={group.id}
              group={group}
              onPress={() => navigation.navigate('GroupEditor', { groupId: group.id })}
            />
          ))}
        </Section>
      )}
      {matchingChildren.length > 0 && (
        <Section title={formatCount(matchingChildren.length, singular, plural)} />
      )}
    </View>
  );

  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={matchingChildren}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ChildRow child={item} showsStudentRef={isCounselorMode} onPress={openChild} />
        </View>
      )}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[listContentStyle, styles.list]}
      ListHeaderComponent={header}
      ListEmptyComponent={
        matchingGroups.length > 0 ? null : (
          <EmptyState
            image="empty-search"
            title="No one by that name"
            message="Check the spelling, or clear the search."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The cells' padding forms the gutter between columns, and is taken from the list's own.
  list: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin - spacing.xs },
  header: { gap: spacing.md, paddingHorizontal: spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
});
