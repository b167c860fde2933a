import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { HeroAvatar } from '@/components/hero/hero-avatar';
import { OptionRow } from '@/components/ui/option-row';
import { getOptionLabel, readingLevelOptions } from '@/constants/story-options';
import { useLayout } from '@/hooks/use-layout';
import type { Child } from '@/services/api/types';
import { convertToHero } from '@/utils/children';

const AVATAR_SIZE = 48;

interface ChildRowProps {
  child: Child;
  onPress: (childId: string) => void;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  showsStudentRef?: boolean;
}

export const ChildRow = memo(function ChildRow({
  child,
  onPress,
  isSelected,
  showsStudentRef,
}: ChildRowProps) {
  const { hasLargeText } = useLayout();
  const details = [
    `Age ${child.age}`,
    getOptionLabel(readingLevelOptions, child.readingLevel),
    showsStudentRef && child.studentRef,
  ];
  return (
    <OptionRow
      role="checkbox"
      label={child.name}
      description={details.filter(Boolean).join(' · ')}
      leading={!hasLargeText && <HeroAvatar hero={convertToHero(child)} size={AVATAR_SIZE} />}
      isSelected={isSelected}
      style={styles.row}
      onPress={() => onPress(child.id)}
    />
  );
});

// Rows side by side get the same height.
const styles = StyleSheet.create({ row: { flexGrow: 1 } });
