import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {
  BillingService,
  StorePlan,
  StoreStatus,
} from '../../services/billing/BillingService';
import {QUERY_ROOTS} from '../queryKeys';

export interface StoreCatalog extends StoreStatus {
  plans: StorePlan[];
}

/** The store's plans and status. Never persisted: a stale price must not be offered. */
export function useStoreCatalog(
  billing: BillingService,
): UseQueryResult<StoreCatalog> {
  return useQuery({
    queryKey: [...QUERY_ROOTS.membership, 'storeCatalog'],
    queryFn: async () => {
      const [plans, status] = await Promise.all([
        billing.getPlans(),
        billing.getCurrentStatus(),
      ]);
      return {plans, ...status};
    },
    meta: {persistence: 'none'},
  });
}
