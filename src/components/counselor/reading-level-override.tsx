import { StyleSheet, View } from 'react-native';

import { ReadingLevelPicker } from '@/components/profile/reading-level-picker';
import { Text } from '@/components/ui/text';
import { getOptionLabel, readingLevelOptions } from '@/constants/story-options';
import { spacing } from '@/constants/theme';
import type { ReadingLevel } from '@/services/api/types';

interface ReadingLevelOverrideProps {
  profileLevel: ReadingLevel;
  /** Null while the profile's level applies. */
  override: ReadingLevel | null;
  onChange: (override: ReadingLevel | null) => void;
}

export function ReadingLevelOverride({
  profileLevel,
  override,
  onChange,
}: ReadingLevelOverrideProps) {
  return (
    <View style={styles.field}>
      <ReadingLevelPicker
        value={override ?? profileLevel}
        onChange={(level) => onChange(level === profileLevel ? null : level)}
      />
      <Text variant="caption" color="mutedText">
        {override
          ? `For this story only. The profile stays at ${getOptionLabel(readingLevelOptions, profileLevel)}.`
          : 'From the student’s profile.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
