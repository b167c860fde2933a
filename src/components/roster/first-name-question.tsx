import type { FirstNameChoice } from '@/components/roster/parse-roster';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

interface FirstNameQuestionProps {
  exampleParts: string[];
  onAnswer: (choice: FirstNameChoice) => void;
}

export function FirstNameQuestion({ exampleParts, onAnswer }: FirstNameQuestionProps) {
  return (
    <Section title="Which part is the first name?" variant="section">
      <Text color="mutedText">
        One line says “{exampleParts.join(', ')}”. We’ll read the others the same way.
      </Text>
      {exampleParts.map((part, index) => (
        <OptionRow key={index} label={part} onPress={() => onAnswer(index)} />
      ))}
      <OptionRow label="Each is a different child" onPress={() => onAnswer('all')} />
    </Section>
  );
}
