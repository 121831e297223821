import type {Schemas} from '../api/types';

export type MembershipPlan = Schemas['MembershipPlan'];

export interface StorePlan {
  plan: MembershipPlan;
  /** Total price of one period, in major units of `currencyCode`. */
  price: number;
  /** ISO 4217 code. */
  currencyCode: string;
}

export type PurchaseResult =
  | {outcome: 'purchased'; purchaseToken: string}
  | {outcome: 'cancelled'}
  /** The store awaits an approval; the token later appears in `unfinishedPurchaseTokens`. */
  | {outcome: 'pending'};

export interface StoreStatus {
  /** False when the device or the store account forbids purchases. */
  canMakePayments: boolean;
  /** Tokens of paid purchases for which `finishPurchase` has not been called. */
  unfinishedPurchaseTokens: string[];
}

/** The device's store. It supplies tokens; the server verifies them and decides the membership. */
export interface BillingService {
  getPlans(): Promise<StorePlan[]>;
  /** Binds the purchase to `userId` (StoreKit's `appAccountToken`). Rejects when payment fails. */
  purchase(plan: MembershipPlan, userId: string): Promise<PurchaseResult>;
  /** Acknowledges a purchase that the server has recorded. */
  finishPurchase(purchaseToken: string): Promise<void>;
  /** Returns the latest token of each subscription of the store account. */
  restore(): Promise<string[]>;
  getCurrentStatus(): Promise<StoreStatus>;
  openSubscriptionSettings(): Promise<void>;
}
