import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {BillingService} from '../../services/billing/BillingService';
import {
  runPurchaseAction,
  type PurchaseAction,
  type PurchaseOutcome,
} from '../../services/billing/purchaseActions';
import {invalidateRoots} from '../queryKeys';
import {updateMe} from '../session/useMe';

export type PurchaseFlow = UseMutationResult<
  PurchaseOutcome,
  Error,
  PurchaseAction
>;

/** One mutation serves all actions, so that a purchase and a restore never run at once. */
export function usePurchaseFlow(billing: BillingService): PurchaseFlow {
  return useMutation({
    mutationFn: (action: PurchaseAction) =>
      runPurchaseAction(billing, action, membership => updateMe({membership})),
    onSettled: () => invalidateRoots('me', 'ledger', 'users', 'membership'),
  });
}
