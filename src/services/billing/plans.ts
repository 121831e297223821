import type {MembershipPlan, StorePlan} from './BillingService';

export const LIKES_PER_MONTH = 30;

export const PLAN_MONTH_COUNTS: Record<MembershipPlan, number> = {
  m1: 1,
  m3: 3,
  m6: 6,
  m12: 12,
};

export function getMonthlyPrice({plan, price}: StorePlan): number {
  return price / PLAN_MONTH_COUNTS[plan];
}

/** The saving over the 1-month plan, rounded down so that it is never overstated. */
export function getSavingPercent(
  storePlan: StorePlan,
  storePlans: StorePlan[],
): number {
  const basePlan = storePlans.find(({plan}) => plan === 'm1');
  if (basePlan === undefined) {
    return 0;
  }
  const basePrice = basePlan.price * PLAN_MONTH_COUNTS[storePlan.plan];
  return Math.max(
    0,
    Math.floor((100 * (basePrice - storePlan.price)) / basePrice),
  );
}

/** Both languages share the `en` separators; `ja` would give a full-width yen sign. */
export function formatPrice(price: number, currencyCode: string): string {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency: currencyCode,
  }).format(price);
}
