import type {BillingService} from '../../src/services/billing/BillingService';

export const devBillingService: BillingService | null = null;

export function BillingPanel(): null {
  return null;
}
