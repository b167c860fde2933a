import { useState } from 'react';

import { SkillSheet } from '@/components/counselor/skill-sheet';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { skillCategories, type Skill } from '@/data/sel-catalog';

interface SkillPickerProps {
  value: Skill;
  suggestedSkillId: string;
  onChange: (skill: Skill) => void;
}

export function SkillPicker({ value, suggestedSkillId, onChange }: SkillPickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const category = skillCategories[value.category];

  return (
    <Section title="Coping skill">
      <OptionRow
        label={value.title}
        description={value.id === suggestedSkillId ? 'Suggested for this theme' : category.title}
        pictogram={category.pictogram}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SkillSheet
          selectedId={value.id}
          suggestedSkillId={suggestedSkillId}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
