import { format } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { limits } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useAccountStore } from '@/store/account-store';
import { formatCount } from '@/utils/text';

/** Draws nothing on a paid plan. */
export function FreeStoryCount() {
  const entitlement = useAccountStore((state) => state.entitlement);
  const { hasLargeText } = useLayout();
  if (!entitlement || entitlement.remainingFreeStoryCount === null) return null;
  const { remainingFreeStoryCount: remainingCount, freeStoriesRenewAt } = entitlement;

  return (
    <View style={styles.row}>
      {!hasLargeText && remainingCount > 0 && (
        <View style={styles.stars}>
          {Array.from({ length: limits.monthlyFreeStoryCount }, (_, index) => (
            <Icon
              key={index}
              name={index < remainingCount ? 'star' : 'star-outline'}
              size={15}
              color="accent"
            />
          ))}
        </View>
      )}
      <Text variant="caption" color="mutedText" isCentered style={styles.label}>
        {remainingCount > 0
          ? `${formatCount(remainingCount, 'free story', 'free stories')} left`
          : `No free stories left. ${limits.monthlyFreeStoryCount} more on ${format(freeStoriesRenewAt, 'MMM d')}.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  stars: { flexDirection: 'row' },
  label: { flexShrink: 1 },
});
