import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Rings a round swatch or avatar, and adds a check mark while it is selected. */
export function ChoiceCircle({ isSelected, children }: PropsWithChildren<{ isSelected: boolean }>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
      {children}
      {isSelected && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Icon name="checkmark" size={14} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2.5, borderColor: 'transparent', borderRadius: radii.pill },
  badge: { position: 'absolute', right: -2, bottom: -2, padding: 3, borderRadius: radii.pill },
});
