import { openURL } from 'expo-linking';
import { AppState } from 'react-native';

import { accountApi } from '@/services/api/account-api';
import type { Billing } from '@/services/services';

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Buys through the operator's hosted checkout, which reports the purchase to the server. */
export const checkoutBilling: Billing = {
  getPlans: accountApi.listPlanOffers,
  restore: accountApi.getEntitlement,

  async purchase(offerId) {
    const { url } = await accountApi.createCheckout(offerId);
    await Promise.all([waitForForeground(), openURL(url)]);
    const { plan } = await accountApi.getEntitlement();
    // The checkout's callback can arrive after the user has returned.
    return offerId.startsWith(plan) ? 'purchased' : 'pending';
  },
};
