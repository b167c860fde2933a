import { NumberedList } from '@/components/counselor/numbered-list';
import { Text } from '@/components/ui/text';
import type { Skill } from '@/data/sel-catalog';

export function SkillDetails({ skill }: { skill: Skill }) {
  return (
    <>
      <Text color="mutedText">{skill.childExplanation}</Text>
      <NumberedList items={skill.steps} />
    </>
  );
}
