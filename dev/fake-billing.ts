import { sendRequest } from '@/services/api/client';
import { checkoutBilling } from '@/services/checkout-billing';
import type { Billing } from '@/services/services';

/** Grants a plan at once, through the dev server's route. */
export const fakeBilling: Billing = {
  getPlans: async () => ({ ...(await checkoutBilling.getPlans()), isCheckoutAvailable: true }),
  restore: checkoutBilling.restore,

  async purchase(offerId) {
    const plan = offerId.startsWith('counselor_pro') ? 'counselor_pro' : 'pro';
    await sendRequest('POST', '/dev/billing/grant', { data: { plan } });
    return 'purchased';
  },
};
