import { addEventListener as addLinkListener, openURL, parse } from 'expo-linking';
import { AppState } from 'react-native';

import { accountApi } from '@/services/api/account-api';
import type { Billing } from '@/services/services';

/** Resolves when the user is back in the app. A checkout may return through `fablelamp://checkout?status=cancelled`. */
function visitCheckout(checkoutUrl: string): Promise<{ isCancelled: boolean }> {
  let isCancelled = false;
  const subscriptions: { remove(): void }[] = [
    addLinkListener('url', ({ url }) => {
      isCancelled = parse(url).queryParams?.status === 'cancelled';
    }),
  ];
  return new Promise<{ isCancelled: boolean }>((resolve, reject) => {
    subscriptions.push(
      AppState.addEventListener(
        'change',
        (state) => state === 'active' && resolve({ isCancelled }),
      ),
    );
    openURL(checkoutUrl).catch(reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** Buys through the operator's hosted checkout, which reports the purchase to the server. */
export const checkoutBilling: Billing = {
  getPlans: accountApi.listPlanOffers,
  restore: accountApi.getEntitlement,

  async purchase(offerId) {
    const { url } = await accountApi.createCheckout(offerId);
    const { isCancelled } = await visitCheckout(url);
    const { plan } = await accountApi.getEntitlement();
    if (offerId.startsWith(plan)) return 'purchased';
    // The checkout's callback can reach the server after the user has returned.
    return isCancelled ? 'cancelled' : 'pending';
  },
};
