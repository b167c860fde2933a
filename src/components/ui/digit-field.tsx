import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface DigitFieldProps {
  label: string;
  digitCount: number;
  value: string;
  onChange: (digits: string) => void;
  error?: string;
  /** Shows dots, and turns off the autofill of emailed codes. */
  isSecret?: boolean;
}

/** Takes the code out of "123 456", "１２３４５６" or a pasted sentence. */
export function extractDigits(text: string, digitCount: number): string {
  const normalizedText = text.normalize('NFKC');
  const wholeCode = new RegExp(`\\b\\d{${digitCount}}\\b`).exec(normalizedText)?.[0];
  return wholeCode ?? normalizedText.replace(/\D/g, '').slice(0, digitCount);
}

/** One invisible input over the boxes, so that paste and autofill work as in any field. */
export function DigitField({
  label,
  digitCount,
  value,
  onChange,
  error,
  isSecret,
}: DigitFieldProps) {
  const { colors } = useTheme();
  const restingColor = error ? colors.danger : colors.inputBorder;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: digitCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                {
                  backgroundColor: colors.surface,
                  borderColor: index === value.length ? colors.accent : restingColor,
                },
              ]}
            >
              <Text variant="heading">{isSecret && value[index] ? '•' : value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          secureTextEntry={isSecret}
          autoComplete={isSecret ? 'off' : 'one-time-code'}
          value={value}
          onChangeText={(text) => onChange(extractDigits(text, digitCount))}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    maxWidth: 64,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.sm,
  },
  // iOS sends no touches to a view that is fully transparent.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
});
