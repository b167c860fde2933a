import type { PaywallReason } from '@/navigation/routes';
import type { Plan, PlanOffer } from '@/services/api/types';

const PLAN_RANKS: Record<Plan, number> = { free: 0, pro: 1, counselor_pro: 2 };

export function includesPlan(heldPlan: Plan, requiredPlan: Plan): boolean {
  return PLAN_RANKS[heldPlan] >= PLAN_RANKS[requiredPlan];
}

/** The cheapest plan that unlocks what the user was trying to do. */
export function getRequiredPlan(reason: PaywallReason): Plan {
  return reason === 'catalog' || reason === 'reports' ? 'counselor_pro' : 'pro';
}

export function formatPrice({ priceCents, currency, period }: PlanOffer): string {
  return `${new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(priceCents / 100)} a ${period}`;
}
