import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { legalDocuments } from '@/constants/legal-documents';
import type { ScreenProps } from '@/navigation/routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { title, sections } = legalDocuments[route.params.document];
  return (
    <Screen title={title}>
      {sections.map(({ heading, text }) => (
        <Card key={heading}>
          <Section title={heading}>
            <Text color="mutedText">{text}</Text>
          </Section>
        </Card>
      ))}
    </Screen>
  );
}
