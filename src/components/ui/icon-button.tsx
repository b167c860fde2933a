import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { fixedColors, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `overlay` stays legible on top of art. */
  variant?: 'surface' | 'overlay' | 'plain';
}

export function IconButton({ icon, label, variant = 'surface', style, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const variantStyle = {
    surface: { backgroundColor: colors.surface, borderColor: colors.cardBorder },
    overlay: { backgroundColor: fixedColors.scrim, borderColor: colors.cardBorder },
    plain: { borderWidth: 0 },
  }[variant];

  return (
    <Touchable {...props} aria-label={label} style={[styles.button, variantStyle, style]}>
      <Icon name={icon} fixedColor={variant === 'overlay' ? fixedColors.onScrim : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
