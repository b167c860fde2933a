import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** `isFlush` removes the padding, for art or rows that reach the card's edges. */
export function Card({ isFlush, style, ...props }: ViewProps & { isFlush?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.card,
        !isFlush && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.cardBorder },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.lg, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
