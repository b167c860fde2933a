import { format, parseISO } from 'date-fns';

import { fonts, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { DatePickerProps } from '@/services/services';

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps) {
  const { colors } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={format(value, 'yyyy-MM-dd')}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{
        padding: spacing.lg,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radii.md,
        background: colors.surface,
        color: colors.text,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
