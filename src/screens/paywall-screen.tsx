import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/account/legal-links';
import { PaywallIntro } from '@/components/billing/paywall-intro';
import { PlanCard } from '@/components/billing/plan-card';
import { formatPrice, getRequiredPlan, includesPlan } from '@/components/billing/plan-offers';
import { usePurchase } from '@/components/billing/use-purchase';
import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { planDetails } from '@/constants/plans';
import type { Option } from '@/constants/story-options';
import { spacing } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import type { PlanOffer } from '@/services/api/types';
import { getServices } from '@/services/services';
import { selectPlan, useAccountStore } from '@/store/account-store';
import { useIsOnline } from '@/store/connectivity-store';

const PERIOD_OPTIONS: Option<PlanOffer['period']>[] = [
  { value: 'month', label: 'Monthly' },
  { value: 'year', label: 'Yearly' },
];

export function PaywallScreen({
  navigation,
  route: {
    params: { reason },
  },
}: ScreenProps<'Paywall'>) {
  const currentPlan = useAccountStore(selectPlan);
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<PlanOffer['period']>('month');
  const [selectedPlan, setSelectedPlan] = useState(
    currentPlan === 'pro' ? 'counselor_pro' : getRequiredPlan(reason),
  );
  const {
    data: plans,
    error,
    refetch,
  } = useQuery({ queryKey: ['plans'], queryFn: () => getServices().billing.getPlans() });
  const checkout = usePurchase();

  if (checkout.outcome === 'purchased' || checkout.outcome === 'restored') {
    const planName = planDetails[currentPlan].name;
    return (
      <Screen footer={<Button label="Continue" onPress={navigation.goBack} />}>
        <EmptyState
          image="paywall"
          imageSize={240}
          title={
            checkout.outcome === 'purchased' ? `Welcome to ${planName}` : `${planName} is restored`
          }
          message="Everything is as you left it."
        />
      </Screen>
    );
  }
  if (error && !plans) {
    return (
      <Screen title="Plans">
        <ErrorState title="The plans didn’t load" error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const offers = plans?.items.filter((offer) => offer.period === period) ?? [];
  const selectedOffer = offers.find(
    ({ plan }) => plan === selectedPlan && !includesPlan(currentPlan, plan),
  );
  const footer = selectedOffer && (
    <>
      <Notice message={checkout.message} />
      <Notice kind="error" message={checkout.errorMessage} />
      {plans?.isCheckoutAvailable ? (
        <Button
          label={`Get ${planDetails[selectedPlan].name}`}
          isDisabled={!isOnline}
          isLoading={checkout.isPurchasing}
          onPress={() => checkout.purchase(selectedOffer.id)}
        />
      ) : (
        <Notice message="Upgrades aren’t open yet. Your free stories keep coming every month." />
      )}
    </>
  );

  return (
    <Screen
      title="Plans"
      footer={footer}
      headerAction={
        <Button
          variant="link"
          label="Restore"
          isDisabled={!isOnline}
          isLoading={checkout.isRestoring}
          onPress={checkout.restore}
        />
      }
    >
      <PaywallIntro reason={reason} />
      <SegmentedControl
        label="Billing period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      {plans ? (
        <View style={styles.plans}>
          {offers.map((offer) => (
            <PlanCard
              key={offer.plan}
              plan={offer.plan}
              price={formatPrice(offer)}
              isCurrent={offer.plan === currentPlan}
              selection={
                includesPlan(currentPlan, offer.plan)
                  ? undefined
                  : {
                      isSelected: offer === selectedOffer,
                      onPress: () => setSelectedPlan(offer.plan),
                    }
              }
            />
          ))}
          <PlanCard plan="free" price="No card needed" isCurrent={currentPlan === 'free'} />
        </View>
      ) : (
        <Skeleton label="Loading plans" style={styles.plans}>
          <SkeletonBlock style={styles.skeletonCard} />
          <SkeletonBlock style={styles.skeletonCard} />
        </Skeleton>
      )}
      <Text variant="caption" color="mutedText" isCentered>
        A plan renews every {period} until you cancel it in Settings. If it ends, every story stays
        readable.
      </Text>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md },
  skeletonCard: { height: 130 },
});
