import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function JoinInCue({ cue }: { cue: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.cue, { backgroundColor: colors.selectedFill }]}>
      <Icon name="people" color="accent" />
      <Text style={styles.text}>
        <Text variant="label" color="accent">
          Join in:
        </Text>{' '}
        {cue}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sm,
  },
  text: { flex: 1 },
});
