import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MIN_SEARCHABLE_CHILD_COUNT, searchProfiles } from '@/components/children/profile-search';
import { AttendanceRow } from '@/components/groups/attendance-row';
import { getPresentChildIds } from '@/components/groups/use-attendance';
import { HeroAvatar } from '@/components/hero/hero-avatar';
import { ChoiceCircle } from '@/components/profile/choice-circle';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { limits } from '@/constants/limits';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { setLastGroup } from '@/store/attendance-store';
import { useGroup, useProfileStore } from '@/store/profile-store';
import { convertToHero } from '@/utils/children';
import { toggleMember } from '@/utils/lists';

const AVATAR_SIZE = 58;

/** With a `groupId`, `childIds` are the members who are here today. */
export interface HeroSelection {
  childIds: string[];
  groupId?: string;
}

interface HeroOptionProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
}

function HeroOption({ label, isSelected, children, ...props }: PropsWithChildren<HeroOptionProps>) {
  return (
    <Touchable aria-label={label} aria-checked={isSelected} {...props} style={styles.hero}>
      <ChoiceCircle isSelected={isSelected ?? false}>{children}</ChoiceCircle>
      <Text variant={isSelected ? 'captionBold' : 'caption'} numberOfLines={1} style={styles.name}>
        {label}
      </Text>
    </Touchable>
  );
}

interface HeroPickerProps {
  selection: HeroSelection;
  onChange: (selection: HeroSelection) => void;
  error?: string;
}

export function HeroPicker({ selection, onChange, error }: HeroPickerProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const children = useProfileStore((state) => state.children);
  const groups = useProfileStore((state) => state.groups).filter(
    (group) => group.childIds.length >= limits.minGroupSize,
  );
  const selectedGroup = useGroup(selection.groupId);
  const childIds = selectedGroup ? [] : selection.childIds;
  const [allowsCoHeroes, setAllowsCoHeroes] = useState(false);
  const [query, setQuery] = useState('');

  function toggleCoHeroes() {
    if (allowsCoHeroes) onChange({ childIds: childIds.slice(0, 1) });
    setAllowsCoHeroes(!allowsCoHeroes);
  }

  function selectGroup(groupId: string) {
    setAllowsCoHeroes(false);
    setLastGroup(groupId);
    onChange({ groupId, childIds: getPresentChildIds(groupId) });
  }

  function selectChild(childId: string) {
    onChange({ childIds: allowsCoHeroes ? toggleMember(childIds, childId) : [childId] });
  }

  return (
    <Section
      title={allowsCoHeroes || selectedGroup ? 'Who are the heroes?' : 'Who is the hero?'}
      accessory={
        !selectedGroup &&
        children.length > 1 && (
          <Button
            variant="link"
            label={allowsCoHeroes ? 'Just one' : 'Pick several'}
            onPress={toggleCoHeroes}
            style={styles.link}
          />
        )
      }
    >
      {groups.length > 0 && (
        <ChipRow role="radiogroup" aria-label="Group">
          {groups.map(({ id, name }) => (
            <Chip
              key={id}
              icon="people"
              label={name}
              isSelected={id === selectedGroup?.id}
              onPress={() => selectGroup(id)}
            />
          ))}
          <Chip
            icon="person"
            label="One child"
            isSelected={!selectedGroup}
            onPress={() => onChange({ childIds })}
          />
        </ChipRow>
      )}
      {selectedGroup && (
        <AttendanceRow group={selectedGroup} onClose={() => selectGroup(selectedGroup.id)} />
      )}
      {!selectedGroup && children.length >= MIN_SEARCHABLE_CHILD_COUNT && (
        <SearchField label="Search children" value={query} onChangeText={setQuery} />
      )}
      {!selectedGroup && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          data={searchProfiles(children, query)}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item: child }) => (
            <HeroOption
              role={allowsCoHeroes ? 'checkbox' : 'radio'}
              label={child.name}
              isSelected={childIds.includes(child.id)}
              onPress={() => selectChild(child.id)}
            >
              <HeroAvatar hero={convertToHero(child)} size={AVATAR_SIZE} />
            </HeroOption>
          )}
          ListFooterComponent={
            <HeroOption
              label="Add"
              aria-label="Add a child"
              onPress={() => navigation.navigate('ChildEditor')}
            >
              <View
                style={[
                  styles.addCircle,
                  { backgroundColor: colors.surface, borderColor: colors.cardBorder },
                ]}
              >
                <Icon name="add" size={26} />
              </View>
            </HeroOption>
          }
        />
      )}
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
  list: { marginHorizontal: -spacing.screenMargin },
  listContent: { paddingHorizontal: spacing.screenMargin, gap: spacing.sm },
  hero: { maxWidth: 120, alignItems: 'center', gap: 2 },
  name: { maxWidth: '100%' },
  addCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
