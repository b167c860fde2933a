import { StyleSheet } from 'react-native';

import { narrationRateOptions } from '@/components/narration/narration-options';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import { useSettingsStore } from '@/store/settings-store';

/** Each press selects the next speed. */
export function SpeedButton() {
  const rate = useSettingsStore((settings) => settings.narrationRate);
  const rateIndex = narrationRateOptions.findIndex(({ value }) => value === rate);
  const nextOption = narrationRateOptions[(rateIndex + 1) % narrationRateOptions.length];

  return (
    <Selectable
      aria-label={`Speed, ${rate}×`}
      onPress={() => useSettingsStore.setState({ narrationRate: nextOption?.value ?? 1 })}
      style={styles.button}
    >
      <Text variant="control">{rate}×</Text>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
