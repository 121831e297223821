import type {
  BillingService,
  PurchaseResult,
  StorePlan,
} from '../../src/services/billing/BillingService';
import {createUserStore} from '../../src/store/createUserStore';
import {createPurchaseToken, listPurchaseTokens} from './devStoreApi';

export type NextOutcome = PurchaseResult['outcome'] | 'failed';

interface FakeStoreState {
  /** Applies to one purchase, then returns to `purchased`. */
  nextOutcome: NextOutcome;
  unfinishedPurchaseTokens: string[];
  isPanelOpen: boolean;
}

const PLANS: StorePlan[] = [
  {plan: 'm1', price: 980, currencyCode: 'JPY'},
  {plan: 'm3', price: 2400, currencyCode: 'JPY'},
  {plan: 'm6', price: 4200, currencyCode: 'JPY'},
  {plan: 'm12', price: 7200, currencyCode: 'JPY'},
];

export const useFakeStore = createUserStore<FakeStoreState>(
  'fake-store',
  () => ({
    nextOutcome: 'purchased',
    unfinishedPurchaseTokens: [],
    isPanelOpen: false,
  }),
  {partialize: ({unfinishedPurchaseTokens}) => ({unfinishedPurchaseTokens})},
);

export const fakeBillingService: BillingService = {
  getPlans: async () => PLANS,

  purchase: async plan => {
    const outcome = useFakeStore.getState().nextOutcome;
    useFakeStore.setState({nextOutcome: 'purchased'});
    if (outcome === 'failed') {
      throw new Error('simulated payment failure');
    }
    if (outcome !== 'purchased') {
      return {outcome};
    }
    const purchaseToken = await createPurchaseToken(plan);
    useFakeStore.setState(state => ({
      unfinishedPurchaseTokens: [
        ...state.unfinishedPurchaseTokens,
        purchaseToken,
      ],
    }));
    return {outcome, purchaseToken};
  },

  finishPurchase: async purchaseToken => {
    useFakeStore.setState(state => ({
      unfinishedPurchaseTokens: state.unfinishedPurchaseTokens.filter(
        token => token !== purchaseToken,
      ),
    }));
  },

  restore: listPurchaseTokens,

  getCurrentStatus: async () => ({
    canMakePayments: true,
    unfinishedPurchaseTokens: useFakeStore.getState().unfinishedPurchaseTokens,
  }),

  openSubscriptionSettings: async () => {
    useFakeStore.setState({isPanelOpen: true});
  },
};
