import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { checkoutBilling } from '@/services/checkout-billing';

import { buildEntitlement } from '../support/fixtures';
import { setUpSignedIn } from '../support/test-account';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  parse: (url) => ({ queryParams: Object.fromEntries(new URL(url).searchParams) }),
}));

async function purchaseAndReturn({ offerId = 'pro_monthly', planAfterReturn, returnUrl }) {
  await setUpSignedIn({
    routes: {
      'POST /billing/checkout': { url: 'https://pay.test/1' },
      'GET /billing/entitlement': buildEntitlement({ plan: planAfterReturn }),
    },
  });
  const addAppStateListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  Linking.openURL.mockImplementation(async () => {
    if (returnUrl) Linking.addEventListener.mock.lastCall[1]({ url: returnUrl });
    addAppStateListener.mock.lastCall[1]('active');
  });
  return checkoutBilling.purchase(offerId);
}

it('opens the server’s checkout URL and reports the granted plan', async () => {
  expect(await purchaseAndReturn({ planAfterReturn: 'pro' })).toBe('purchased');
  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.test/1');
});

it('reports an upgrade as pending while the old plan stands', async () => {
  expect(await purchaseAndReturn({ offerId: 'counselor_pro_yearly', planAfterReturn: 'pro' })).toBe(
    'pending',
  );
});

it('reports a checkout that returned through its cancel link', async () => {
  expect(
    await purchaseAndReturn({
      planAfterReturn: 'free',
      returnUrl: 'fablelamp://checkout?status=cancelled',
    }),
  ).toBe('cancelled');
});
