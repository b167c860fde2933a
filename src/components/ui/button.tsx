import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fixedColors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One primary button per screen. */
  variant?: 'primary' | 'secondary' | 'danger' | 'link';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, ...variantStyle } = {
    primary: {
      minHeight: sizes.primaryButton,
      ...(isDisabled
        ? { color: colors.text, backgroundColor: colors.cardBorder }
        : { color: fixedColors.onPrimaryButton, boxShadow: `0 6px 20px ${fixedColors.glow}` }),
    },
    secondary: {
      color: colors.text,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.surface,
    },
    danger: { color: colors.danger, borderWidth: 1.5, borderColor: colors.danger },
    link: { color: colors.accent, minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, variantStyle, style]}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient colors={fixedColors.primaryButton} style={styles.gradient} />
      )}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={variant === 'primary' ? 22 : 19} fixedColor={color} />
      )}
      <Text
        variant={variant === 'primary' ? 'button' : 'smallButton'}
        isCentered
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.xl, zIndex: -1 },
  label: { flexShrink: 1 },
});
