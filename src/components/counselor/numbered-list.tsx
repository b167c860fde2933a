import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

const BADGE_SIZE = 24;

export function NumberedList({ items }: { items: string[] }) {
  const { colors } = useTheme();
  const badgeSize = BADGE_SIZE * Math.min(useLayout().textScale, 2);
  const badgeStyle = { width: badgeSize, height: badgeSize, backgroundColor: colors.selectedFill };

  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={[styles.badge, badgeStyle]}>
            <Text variant="captionBold" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  text: { flex: 1 },
});
