import {hasErrorCode} from '../api/ApiError';
import {api, unwrapResponse} from '../api/client';
import type {Schemas} from '../api/types';
import type {BillingService, MembershipPlan} from './BillingService';

type MembershipListener = (membership: Schemas['MembershipStatus']) => void;

export type PurchaseAction =
  | {type: 'purchase'; plan: MembershipPlan; userId: string}
  /** Submits purchases that are paid but have not reached the server. */
  | {type: 'resubmit'; purchaseTokens: string[]}
  | {type: 'restore'};

export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'noActivePurchase'
  | 'cancelled'
  | 'pending'
  | 'failed';

/** Leaves the purchase unfinished after any failure that a later attempt can overcome. */
async function submitToken(
  billing: BillingService,
  purchaseToken: string,
): Promise<Schemas['MembershipStatus']> {
  try {
    const membership = await unwrapResponse(
      api.POST('/membership/purchases', {
        body: {purchase_token: purchaseToken},
      }),
    );
    await billing.finishPurchase(purchaseToken);
    return membership;
  } catch (error) {
    if (hasErrorCode(error, 'purchase_owned_by_another_account')) {
      await billing.finishPurchase(purchaseToken);
    }
    throw error;
  }
}

/** Returns whether the user has a paid entitlement after the last token. */
async function submitTokens(
  billing: BillingService,
  purchaseTokens: string[],
  onMembership: MembershipListener,
): Promise<boolean> {
  let hasPaidEntitlement = false;
  for (const purchaseToken of purchaseTokens) {
    const membership = await submitToken(billing, purchaseToken);
    onMembership(membership);
    hasPaidEntitlement = membership.has_paid_entitlement;
  }
  return hasPaidEntitlement;
}

/** Returns the tokens to submit, or the outcome when the store produced none. */
async function requestTokens(
  billing: BillingService,
  action: PurchaseAction,
): Promise<string[] | PurchaseOutcome> {
  if (action.type === 'resubmit') {
    return action.purchaseTokens;
  }
  if (action.type === 'restore') {
    return billing.restore();
  }
  try {
    const result = await billing.purchase(action.plan, action.userId);
    return result.outcome === 'purchased'
      ? [result.purchaseToken]
      : result.outcome;
  } catch {
    return 'failed';
  }
}

/** Rejects when a restore cannot reach the store or the server does not accept a token. */
export async function runPurchaseAction(
  billing: BillingService,
  action: PurchaseAction,
  onMembership: MembershipListener,
): Promise<PurchaseOutcome> {
  const tokensOrOutcome = await requestTokens(billing, action);
  if (!Array.isArray(tokensOrOutcome)) {
    return tokensOrOutcome;
  }
  if (!(await submitTokens(billing, tokensOrOutcome, onMembership))) {
    return 'noActivePurchase';
  }
  return action.type === 'restore' ? 'restored' : 'purchased';
}
