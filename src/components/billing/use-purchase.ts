import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/services/api/api-error';
import type { PlanOfferId } from '@/services/api/types';
import { getServices, type PurchaseOutcome } from '@/services/services';
import { selectPlan, setEntitlement, useAccountStore } from '@/store/account-store';

type Outcome = PurchaseOutcome | 'restored' | 'nothing_to_restore';

const OUTCOME_MESSAGES: Partial<Record<Outcome, string>> = {
  pending: 'We haven’t heard from the checkout yet. If you paid, tap Restore in a moment.',
  cancelled: 'The purchase was cancelled. You weren’t charged.',
  nothing_to_restore: 'We found no other subscription for this account.',
};

async function purchaseOffer(offerId: PlanOfferId): Promise<Outcome> {
  const { billing } = getServices();
  const outcome = await billing.purchase(offerId);
  if (outcome === 'purchased') setEntitlement(await billing.restore());
  return outcome;
}

async function restorePurchase(): Promise<Outcome> {
  const previousPlan = selectPlan(useAccountStore.getState());
  const entitlement = await getServices().billing.restore();
  setEntitlement(entitlement);
  return entitlement.plan === 'free' || entitlement.plan === previousPlan
    ? 'nothing_to_restore'
    : 'restored';
}

/** One mutation for both actions, so that only the latest one has a result on screen. */
export function usePurchase() {
  const {
    mutate,
    data: outcome,
    error,
    isPending,
    variables,
  } = useMutation({
    mutationFn: (action: PlanOfferId | 'restore') =>
      action === 'restore' ? restorePurchase() : purchaseOffer(action),
  });

  return {
    purchase: (offerId: PlanOfferId) => mutate(offerId),
    restore: () => mutate('restore'),
    isPurchasing: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    outcome,
    message: outcome && OUTCOME_MESSAGES[outcome],
    errorMessage: error && `That didn’t go through. ${getErrorMessage(error)}`,
  };
}
