import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface SectionProps {
  title: string;
  /** `label` for a form's question, `section` for a part of a screen. */
  variant?: 'label' | 'section';
  accessory?: ReactNode;
}

export function Section({
  title,
  variant = 'label',
  accessory,
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant={variant} style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
