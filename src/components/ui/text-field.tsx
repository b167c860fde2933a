import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder says the same. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize, lineHeight } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = error ? colors.danger : focusColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} size={20} color="mutedText" />}
        <TextInput
          {...props}
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && [styles.multiline, { minHeight: 3 * lineHeight + spacing.xxl }],
            { fontFamily, fontSize, color: colors.text },
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});
