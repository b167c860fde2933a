import { format } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { PaywallReason } from '@/navigation/routes';
import { useAccountStore } from '@/store/account-store';

export function PaywallIntro({ reason }: { reason: PaywallReason }) {
  const renewsAt = useAccountStore((state) => state.entitlement?.freeStoriesRenewAt);
  const renewalDay = renewsAt ? `on ${format(renewsAt, 'MMMM d')}` : 'next month';
  const [title, message] = {
    stories: [
      'You’ve made this month’s 3 free stories',
      `3 more arrive ${renewalDay}. With Pro, you can make this one now.`,
    ],
    voices: ['Hear it in another voice', 'Every narration voice comes with Pro.'],
    catalog: [
      'Find the theme that fits',
      'Counselor Pro opens all 60 themes and 42 coping skills.',
    ],
    reports: ['Send the session home', 'Parent reports come with Counselor Pro.'],
    upgrade: [
      'A story for every day',
      'The free plan stays free, and your stories are always yours.',
    ],
  }[reason];

  return (
    <View style={styles.intro}>
      <SpotImage name="paywall" size={132} />
      <Text role="heading" aria-level={2} variant="storyTitle" isCentered>
        {title}
      </Text>
      <Text color="mutedText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs },
});
