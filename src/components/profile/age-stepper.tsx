import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { limits } from '@/constants/limits';

export function AgeStepper({
  value,
  onChange,
}: {
  value: number;
  onChange: (age: number) => void;
}) {
  return (
    <View style={styles.field}>
      <Text variant="label">Age</Text>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label="Younger"
          disabled={value <= limits.minAge}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {value}
        </Text>
        <IconButton
          icon="add"
          label="Older"
          disabled={value >= limits.maxAge}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
