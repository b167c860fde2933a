import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

interface GridProps extends ViewProps {
  /** Large text removes one column. */
  columnCount: number;
  gap?: number;
}

export function Grid({ columnCount, gap = spacing.sm, children, style, ...props }: GridProps) {
  const { hasLargeText } = useLayout();
  const width = `${100 / Math.max(1, columnCount - Number(hasLargeText))}%` as const;
  return (
    <View {...props} style={[styles.grid, { margin: -gap / 2 }, style]}>
      {Children.map(
        children,
        (child) => child && <View style={{ width, padding: gap / 2 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
