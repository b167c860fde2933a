import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ChildRow } from '@/components/children/child-row';
import { MIN_SEARCHABLE_CHILD_COUNT, searchProfiles } from '@/components/children/profile-search';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { listContentStyle } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { limits } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useProfileStore } from '@/store/profile-store';
import { toggleMember } from '@/utils/lists';

interface MemberListProps {
  childIds: string[];
  onChange: (childIds: string[]) => void;
  /** The form's other fields, which scroll with the list. */
  header: ReactNode;
}

export function MemberList({ childIds, onChange, header }: MemberListProps) {
  const navigation = useNavigation();
  const children = useProfileStore((state) => state.children);
  const [query, setQuery] = useState('');
  // Ordered by the membership at opening, so that a row stays put when it is ticked.
  const [initialIds] = useState(() => new Set(childIds));
  const matchingChildren = useMemo(() => {
    const matches = searchProfiles(children, query);
    return [
      ...matches.filter(({ id }) => initialIds.has(id)),
      ...matches.filter(({ id }) => !initialIds.has(id)),
    ];
  }, [children, query, initialIds]);
  const selectableIds = [...new Set([...childIds, ...matchingChildren.map(({ id }) => id)])];
  const canSelectAll =
    selectableIds.length > childIds.length && selectableIds.length <= limits.maxGroupSize;

  return (
    <FlatList
      data={matchingChildren}
      renderItem={({ item }) => (
        <ChildRow
          child={item}
          isSelected={childIds.includes(item.id)}
          onPress={(childId) => onChange(toggleMember(childIds, childId))}
        />
      )}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[listContentStyle, styles.list]}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Section
            title="Children"
            accessory={
              <Text variant="caption" color="mutedText">
                {childIds.length} of {limits.maxGroupSize}
              </Text>
            }
          >
            {children.length >= MIN_SEARCHABLE_CHILD_COUNT && (
              <SearchField label="Find a child" value={query} onChangeText={setQuery} />
            )}
            <ChipRow>
              <Chip
                icon="add"
                label="Add a child"
                onPress={() => navigation.navigate('ChildEditor')}
              />
              {canSelectAll && (
                <Chip
                  icon="checkmark-done"
                  label="Select all"
                  onPress={() => onChange(selectableIds)}
                />
              )}
            </ChipRow>
          </Section>
        </View>
      }
      ListEmptyComponent={
        query === '' ? (
          <EmptyState image="empty-groups" title="A group starts with two children" />
        ) : (
          <EmptyState image="empty-search" title="No one by that name" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg }, list: { gap: spacing.sm } });
