import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/showToast';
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

const TOAST_TYPES = {
  restored: 'success',
  noActivePurchase: 'info',
  cancelled: 'info',
  failed: 'error',
} as const;

/** One mutation serves all actions, so that a purchase and a restore never run at once. */
export function usePurchaseFlow(billing: BillingService): PurchaseFlow {
  const {t} = useTranslation();
  return useMutation({
    mutationFn: (action: PurchaseAction) =>
      runPurchaseAction(billing, action, membership => updateMe({membership})),
    onSuccess: outcome => {
      // The screen shows these two outcomes from `data`.
      if (outcome !== 'purchased' && outcome !== 'pending') {
        showToast({
          type: TOAST_TYPES[outcome],
          message: t(`membership.outcome.${outcome}`),
        });
      }
    },
    onSettled: () => invalidateRoots('me', 'ledger', 'users', 'membership'),
  });
}
