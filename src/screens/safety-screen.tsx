import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { showDialog } from '@/store/dialog-store';

const STEPS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'heart',
    title: 'Stay with the child',
    detail: 'Listen calmly, believe them, and don’t promise to keep it secret.',
  },
  {
    icon: 'school',
    title: 'Follow your school’s protocol',
    detail: 'At home, call your child’s doctor or local child protection today.',
  },
  {
    icon: 'medkit',
    title: 'If anyone is in danger now',
    detail: 'Call emergency services: 911 in the US.',
  },
  {
    icon: 'call',
    title: 'Talk to someone at any hour',
    detail: 'In the US, call or text 988. It’s free and confidential.',
  },
];

async function callCrisisLine(): Promise<void> {
  try {
    await openURL('tel:988');
  } catch {
    // A tablet has no dialer.
    await showDialog({
      title: 'Call or text 988 from a phone',
      message: 'The call didn’t start on this device. In the US, 988 answers at any hour.',
      actions: [],
      cancelLabel: 'OK',
    });
  }
}

export function SafetyScreen() {
  return (
    <Screen
      title="Let’s pause here"
      footer={<Button icon="call" label="Call 988" onPress={callCrisisLine} />}
    >
      <View style={styles.intro}>
        <SpotImage name="safety" size={140} />
        <Text isCentered>
          What you wrote suggests that a child may be hurting or unsafe. This needs a caring person
          more than a story.
        </Text>
      </View>
      <Card>
        {STEPS.map(({ icon, title, detail }) => (
          <View key={title} style={styles.step}>
            <Icon name={icon} color="accent" />
            <View style={styles.stepText}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" color="mutedText">
                {detail}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="mutedText" isCentered>
        No story was made or counted, and your words weren’t stored.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center' },
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1 },
});
