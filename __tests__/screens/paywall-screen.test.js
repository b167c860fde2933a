import { fireEvent, screen } from '@testing-library/react-native';

import { PaywallScreen } from '@/screens/paywall-screen';

import { buildEntitlement } from '../support/fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const OFFERS = [
  { id: 'pro_monthly', plan: 'pro', period: 'month', priceCents: 499, currency: 'USD' },
  { id: 'pro_yearly', plan: 'pro', period: 'year', priceCents: 3999, currency: 'USD' },
  {
    id: 'counselor_pro_monthly',
    plan: 'counselor_pro',
    period: 'month',
    priceCents: 999,
    currency: 'USD',
  },
];

async function renderPaywall({ reason = 'stories', isCheckoutAvailable = true } = {}) {
  const {
    services: { billing },
  } = await setUpSignedIn();
  billing.getPlans.mockResolvedValue({ items: OFFERS, isCheckoutAvailable });
  billing.restore.mockResolvedValue(
    buildEntitlement({ plan: 'pro', remainingFreeStoryCount: null }),
  );
  await renderScreen(PaywallScreen, { reason });
  await screen.findByText('$4.99 a month');
  return billing;
}

it.each([
  ['purchased', 'Welcome to Pro'],
  ['pending', /haven’t heard from the checkout/],
  ['cancelled', /You weren’t charged/],
])('shows the %s state', async (outcome, expectedText) => {
  const billing = await renderPaywall();
  billing.purchase.mockResolvedValue(outcome);
  fireEvent.press(screen.getByRole('button', { name: 'Get Pro' }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the failed state', async () => {
  const billing = await renderPaywall();
  billing.purchase.mockRejectedValue(new Error('No browser'));
  fireEvent.press(screen.getByRole('button', { name: 'Get Pro' }));
  expect(await screen.findByText(/That didn’t go through/)).toBeOnTheScreen();
});

it('shows the restored state', async () => {
  await renderPaywall();
  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));
  expect(await screen.findByText('Pro is restored')).toBeOnTheScreen();
});

it('buys the yearly offer when Yearly is chosen', async () => {
  const billing = await renderPaywall();
  billing.purchase.mockResolvedValue('purchased');
  fireEvent.press(screen.getByRole('radio', { name: 'Yearly' }));
  fireEvent.press(screen.getByRole('button', { name: 'Get Pro' }));
  await screen.findByText('Welcome to Pro');
  expect(billing.purchase).toHaveBeenCalledWith('pro_yearly');
});

it('preselects Counselor Pro for a report', async () => {
  await renderPaywall({ reason: 'reports' });
  expect(screen.getByRole('button', { name: 'Get Counselor Pro' })).toBeOnTheScreen();
});

it('offers no purchase without a configured checkout', async () => {
  await renderPaywall({ isCheckoutAvailable: false });
  expect(screen.getByText(/Upgrades aren’t open yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Pro' })).toBeNull();
});
