import { useState } from 'react';

import { countSkillPractice } from '@/components/counselor/sessions';
import { SkillDetails } from '@/components/counselor/skill-details';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { skillCategories, type Skill } from '@/data/sel-catalog';
import type { StorySummary } from '@/store/library-store';
import { formatCount } from '@/utils/text';

export function PracticedSkills({ sessions }: { sessions: StorySummary[] }) {
  const [openSkill, setOpenSkill] = useState<Skill | null>(null);
  return (
    <Section title="Skills practiced" variant="section">
      <ChipRow>
        {countSkillPractice(sessions).map(({ skill, sessionCount }) => (
          <Chip
            key={skill.id}
            label={sessionCount > 1 ? `${skill.title} ×${sessionCount}` : skill.title}
            aria-label={`${skill.title}, ${formatCount(sessionCount, 'session')}`}
            pictogram={skillCategories[skill.category].pictogram}
            onPress={() => setOpenSkill(skill)}
          />
        ))}
      </ChipRow>
      {openSkill && (
        <Sheet title={openSkill.title} onClose={() => setOpenSkill(null)}>
          <SkillDetails skill={openSkill} />
        </Sheet>
      )}
    </Section>
  );
}
