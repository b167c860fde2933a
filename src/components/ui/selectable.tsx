import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useTheme } from '@/hooks/use-theme';

export interface SelectableProps extends TouchableProps {
  /** Leave it undefined for a control that acts at once and holds no selection. */
  isSelected?: boolean;
}

/** The bordered surface that chips, tiles and option rows share. */
export function Selectable({ isSelected, role = 'radio', style, ...props }: SelectableProps) {
  const { colors } = useTheme();
  const surfaceStyle = isSelected
    ? {
        backgroundColor: colors.selectedFill,
        borderColor: colors.accent,
        boxShadow: `inset 0 0 0 1px ${colors.accent}`,
      }
    : { backgroundColor: colors.surface, borderColor: colors.cardBorder };

  return (
    <Touchable
      {...props}
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      style={[{ borderWidth: 1 }, surfaceStyle, style]}
    />
  );
}
