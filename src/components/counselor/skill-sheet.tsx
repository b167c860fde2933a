import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CatalogRow } from '@/components/counselor/catalog-row';
import { groupSkills } from '@/components/counselor/catalog-search';
import { NumberedList } from '@/components/counselor/numbered-list';
import { searchListProps, SearchSheet } from '@/components/counselor/search-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { skillCategories, skills, type Skill } from '@/data/sel-catalog';
import { useCatalogLock } from '@/hooks/use-catalog-lock';

interface SkillSheetProps {
  selectedId: string;
  suggestedSkillId: string;
  onChange: (skill: Skill) => void;
  onClose: () => void;
}

/** Stays open after a choice, so that the counselor can read the chosen skill's steps. */
export function SkillSheet({ selectedId, suggestedSkillId, onChange, onClose }: SkillSheetProps) {
  const [query, setQuery] = useState('');
  const { hasCounselorPro, isLocked, openPaywall } = useCatalogLock();

  function chooseSkill(skill: Skill) {
    if (!isLocked(skill)) return onChange(skill);
    onClose();
    void openPaywall();
  }

  return (
    <SearchSheet
      title={`${skills.length} coping skills`}
      searchLabel="Search skills"
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SectionList
        {...searchListProps}
        sections={groupSkills({ query, suggestedSkillId, hasCounselorPro })}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={3} variant="label">
            {section.title}
          </Text>
        )}
        renderItem={({ item: skill }) => (
          <>
            <CatalogRow
              label={skill.title}
              description={skill.childExplanation}
              pictogram={skillCategories[skill.category].pictogram}
              isSelected={skill.id === selectedId}
              isLocked={isLocked(skill)}
              onPress={() => chooseSkill(skill)}
            />
            {skill.id === selectedId && (
              <View style={styles.steps}>
                <NumberedList items={skill.steps} />
              </View>
            )}
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            image="empty-search"
            imageSize={120}
            title="No skill matches"
            message="Try one word, such as breathing or help."
          />
        }
      />
    </SearchSheet>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
