import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { HeroAvatar } from '@/components/hero/hero-avatar';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useProfileStore } from '@/store/profile-store';
import { convertToHero } from '@/utils/children';
import { toggleMember } from '@/utils/lists';
import { foldText } from '@/utils/text';

const AVATAR_SIZE = 58;
const MIN_SEARCHABLE_CHILD_COUNT = 9;

export interface HeroSelection {
  childIds: string[];
  groupId?: string;
}

interface HeroPickerProps {
  selection: HeroSelection;
  onChange: (selection: HeroSelection) => void;
  error?: string;
}

export function HeroPicker({ selection: { childIds }, onChange, error }: HeroPickerProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const children = useProfileStore((state) => state.children);
  const [allowsCoHeroes, setAllowsCoHeroes] = useState(false);
  const [query, setQuery] = useState('');
  const matchingChildren = children.filter((child) =>
    foldText(child.name).includes(foldText(query)),
  );

  function toggleCoHeroes() {
    if (allowsCoHeroes) onChange({ childIds: childIds.slice(0, 1) });
    setAllowsCoHeroes(!allowsCoHeroes);
  }

  return (
    <Section
      title={allowsCoHeroes ? 'Who are the heroes?' : 'Who is the hero?'}
      accessory={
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
      {children.length >= MIN_SEARCHABLE_CHILD_COUNT && (
        <SearchField label="Search children" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={matchingChildren}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: child }) => {
          const isSelected = childIds.includes(child.id);
          return (
            <Touchable
              role={allowsCoHeroes ? 'checkbox' : 'radio'}
              aria-label={child.name}
              aria-checked={isSelected}
              onPress={() =>
                onChange({
                  childIds: allowsCoHeroes ? toggleMember(childIds, child.id) : [child.id],
                })
              }
              style={styles.hero}
            >
              <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
                <HeroAvatar hero={convertToHero(child)} size={AVATAR_SIZE} />
                {isSelected && (
                  <View style={[styles.badge, { backgroundColor: colors.accent }]}>
                    <Icon name="checkmark" size={16} color="onAccent" />
                  </View>
                )}
              </View>
              <Text variant={isSelected ? 'captionBold' : 'caption'} numberOfLines={1}>
                {child.name}
              </Text>
            </Touchable>
          );
        }}
        ListFooterComponent={
          <Touchable
            aria-label="Add a child"
            onPress={() => navigation.navigate('ChildEditor')}
            style={styles.hero}
          >
            <View style={styles.ring}>
              <View
                style={[
                  styles.addCircle,
                  { backgroundColor: colors.surface, borderColor: colors.cardBorder },
                ]}
              >
                <Icon name="add" size={26} />
              </View>
            </View>
            <Text variant="caption">Add</Text>
          </Touchable>
        }
      />
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
  list: { marginHorizontal: -spacing.screenMargin },
  listContent: { paddingHorizontal: spacing.screenMargin, gap: spacing.sm },
  hero: { maxWidth: 120, alignItems: 'center', gap: 2 },
  ring: { padding: 3, borderWidth: 2.5, borderColor: 'transparent', borderRadius: radii.pill },
  badge: { position: 'absolute', right: -4, bottom: -4, padding: 3, borderRadius: radii.pill },
  addCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
