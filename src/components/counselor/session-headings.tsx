import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FORMER_STUDENTS_LABEL, getThemeTitle } from '@/components/counselor/sessions';
import { HeroAvatar } from '@/components/hero/hero-avatar';
import { Icon } from '@/components/ui/icon';
import { Pictogram } from '@/components/ui/pictogram';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { domains, findTheme } from '@/data/sel-catalog';
import type { Child } from '@/services/api/types';
import { convertToHero } from '@/utils/children';
import { formatCount } from '@/utils/text';

interface StudentHeadingProps {
  student: Child | undefined;
  sessionCount: number;
}

export function StudentHeading({ student, sessionCount }: StudentHeadingProps) {
  const navigation = useNavigation();
  const name = student?.name ?? FORMER_STUDENTS_LABEL;
  const details = [student?.studentRef, formatCount(sessionCount, 'session')].filter(Boolean);
  const text = (
    <View style={styles.fill}>
      <Text role="heading" aria-level={2} variant="section">
        {name}
      </Text>
      <Text variant="caption" color="mutedText">
        {details.join(' · ')}
      </Text>
    </View>
  );

  if (!student) {
    return (
      <View style={styles.student}>
        <Pictogram name="backpack" size={sizes.touchTarget} />
        {text}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[name, ...details].join(', ')}
      onPress={() => navigation.navigate('Student', { childId: student.id })}
      style={styles.student}
    >
      <HeroAvatar hero={convertToHero(student)} size={sizes.touchTarget} />
      {text}
      <Icon name="chevron-forward" color="mutedText" />
    </Touchable>
  );
}

export function ThemeHeading({ themeId }: { themeId: string | undefined }) {
  const theme = findTheme(themeId);
  return (
    <View style={styles.theme}>
      {theme && <Pictogram name={domains[theme.domain].pictogram} size={20} />}
      <Text role="heading" aria-level={3} variant="captionBold" style={styles.fill}>
        {getThemeTitle(themeId)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  student: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingRight: spacing.md,
  },
  theme: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
});
