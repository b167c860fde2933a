import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

/** With less room than this beside the message, the action moves below it. */
const MIN_MESSAGE_WIDTH = 190;

const APPEARANCES = {
  info: { icon: 'information-circle', color: 'accent' },
  success: { icon: 'checkmark-circle', color: 'success' },
  error: { icon: 'alert-circle', color: 'danger' },
} as const;

interface NoticeProps {
  /** Nothing is drawn without a message. */
  message?: string | null;
  kind?: keyof typeof APPEARANCES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, kind = 'info', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { textScale } = useLayout();
  useAnnouncement(message);
  if (!message) return null;
  const appearance = APPEARANCES[kind];

  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[
        styles.notice,
        {
          backgroundColor: colors.surface,
          borderColor: kind === 'info' ? colors.cardBorder : colors[appearance.color],
        },
      ]}
    >
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * textScale }]}>
        <Icon name={icon ?? appearance.icon} size={20} color={appearance.color} />
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  message: { flex: 1 },
});
