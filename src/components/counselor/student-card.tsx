import { StyleSheet, View } from 'react-native';

import { describeStudent } from '@/components/counselor/describe-student';
import { SceneView } from '@/components/scene/scene-view';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { dayScene } from '@/constants/sample-scenes';
import { spacing } from '@/constants/theme';
import type { Child } from '@/services/api/types';
import { convertToHero } from '@/utils/children';

export function StudentCard({ student }: { student: Child }) {
  const facts = [
    { label: 'Pronouns', text: student.pronouns },
    { label: 'Interests', text: student.interests.join(', ') },
    { label: 'Stories leave out', text: student.excludedTopics.join(', ') },
  ].filter(({ text }) => text);

  return (
    <Card isFlush>
      <SceneView scene={dayScene} heroes={[convertToHero(student)]} style={styles.scene} />
      <View style={styles.details}>
        <Text variant="label">{describeStudent(student)}</Text>
        {facts.map(({ label, text }) => (
          <Text key={label} variant="caption" color="mutedText">
            <Text variant="captionBold">{label}: </Text>
            {text}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scene: { aspectRatio: 2 },
  details: { gap: spacing.xs, padding: spacing.lg },
});
