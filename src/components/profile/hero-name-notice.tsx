import { StyleSheet, View } from 'react-native';

import { getHeroFirstName } from '@/components/profile/child-form';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { normalizeText } from '@/utils/text';

interface HeroNameNoticeProps {
  name: string;
  keepsWholeName: boolean;
  onChange: (keepsWholeName: boolean) => void;
}

/** Draws nothing for a name of one word. */
export function HeroNameNotice({ name, keepsWholeName, onChange }: HeroNameNoticeProps) {
  if (!normalizeText(name).includes(' ')) return null;
  return (
    <View style={styles.row}>
      <Text variant="caption" color="mutedText" style={styles.message}>
        {`Stories will say: ${getHeroFirstName(name, keepsWholeName)}`}
      </Text>
      <Button
        variant="link"
        label={keepsWholeName ? 'Use the first word' : 'Keep the whole name'}
        onPress={() => onChange(!keepsWholeName)}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  message: { flexShrink: 1 },
  link: { flexShrink: 1, marginVertical: -spacing.xs },
});
