import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { FreeStoryCount } from '@/components/billing/free-story-count';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import { planDetails } from '@/constants/plans';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { selectPlan, useAccountStore } from '@/store/account-store';

export function SubscriptionCard() {
  const navigation = useNavigation();
  const email = useAccountStore((state) => state.user?.email);
  const { hasLargeText } = useLayout();
  const plan = useAccountStore(selectPlan);
  const { planRenewsAt, willRenew, managementUrl } =
    useAccountStore((state) => state.entitlement) ?? {};

  return (
    <Card>
      <View style={styles.header}>
        {!hasLargeText && <SpotImage name="mascot" size={56} />}
        <View style={styles.text}>
          <Text variant="section">{planDetails[plan].name} plan</Text>
          <Text variant="caption" color="mutedText">
            {email}
          </Text>
          {plan !== 'free' && planRenewsAt && (
            <Text variant="caption" color="mutedText">
              {willRenew ? 'Renews' : 'Ends'} on {format(planRenewsAt, 'MMMM d, yyyy')}
            </Text>
          )}
        </View>
      </View>
      {plan !== 'counselor_pro' && (
        <Button
          variant={plan === 'free' ? 'primary' : 'secondary'}
          label="See plans"
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
      {plan !== 'free' && managementUrl && (
        <Button
          variant="secondary"
          icon="open-outline"
          label="Manage subscription"
          onPress={() => openURL(managementUrl)}
        />
      )}
      <FreeStoryCount />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
