import {fireEvent, screen} from '@testing-library/react-native';
import {i18n} from '../../src/i18n';
import {MembershipScreen} from '../../src/screens/membership/MembershipScreen';
import type {Me} from '../../src/services/api/types';
import type {BillingService} from '../../src/services/billing/BillingService';
import {createMe, mockApi, renderScreen} from '../support';
import {createErrorResponse} from '../support/mockApi';

const BUY_LABEL = 'Get 3 months for ¥2,400';

const ACTIVE_MEMBERSHIP: Me['membership'] = {
  state: 'active',
  plan: 'm3',
  period_end: '2027-04-29T23:00:00Z',
  grace_period_end: null,
  next_grant_at: null,
  has_paid_entitlement: true,
};

function createBilling(
  overrides: Partial<BillingService> = {},
): BillingService {
  return {
    getPlans: async () => [
      {plan: 'm1', price: 980, currencyCode: 'JPY'},
      {plan: 'm3', price: 2400, currencyCode: 'JPY'},
    ],
    purchase: jest.fn(async () => ({
      outcome: 'purchased',
      purchaseToken: 'token',
    })),
    finishPurchase: jest.fn(async () => {}),
    restore: async () => [],
    getCurrentStatus: async () => ({
      canMakePayments: true,
      unfinishedPurchaseTokens: [],
    }),
    openSubscriptionSettings: jest.fn(async () => {}),
    ...overrides,
  };
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name}));
}

beforeEach(async () => {
  await i18n.changeLanguage('en');
  mockApi({'GET /me': () => createMe()});
});

it('says that purchases are unavailable in a build without a store', () => {
  renderScreen(MembershipScreen, {services: {billing: null}});

  expect(screen.getByText('Purchases are unavailable')).toBeTruthy();
  expect(screen.queryByRole('button', {name: /Get|Restore/})).toBeNull();
});

it('points a member to the store settings in a build without a store', () => {
  renderScreen(MembershipScreen, {
    me: createMe({membership: ACTIVE_MEMBERSHIP}),
    services: {billing: null},
  });

  expect(screen.getByText(/in the store where you bought it/)).toBeTruthy();
});

it('offers no plan on a device that restricts payments', async () => {
  const billing = createBilling({
    getCurrentStatus: async () => ({
      canMakePayments: false,
      unfinishedPurchaseTokens: [],
    }),
  });
  renderScreen(MembershipScreen, {services: {billing}});

  expect(await screen.findByText(/restricted on this device/)).toBeTruthy();
  expect(screen.queryByRole('button', {name: BUY_LABEL})).toBeNull();
});

it('states the total price and period of the selected plan', async () => {
  renderScreen(MembershipScreen, {services: {billing: createBilling()}});
  expect(await screen.findByText(/You pay ¥2,400 every 3 months/)).toBeTruthy();

  fireEvent.press(screen.getByText('1 month'));

  expect(screen.getByText(/You pay ¥980 every month/)).toBeTruthy();
});

it('binds a purchase to the user and finishes it once the server has recorded it', async () => {
  const billing = createBilling();
  mockApi({
    'POST /membership/purchases': () => ACTIVE_MEMBERSHIP,
    'GET /me': () => createMe({membership: ACTIVE_MEMBERSHIP}),
  });
  renderScreen(MembershipScreen, {services: {billing}});

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/30 likes just arrived/)).toBeTruthy();
  expect(billing.purchase).toHaveBeenCalledWith('m3', createMe().user_id);
  expect(billing.finishPurchase).toHaveBeenCalledWith('token');
});

it('leaves a purchase unfinished when the server fails', async () => {
  const billing = createBilling();
  mockApi({
    'POST /membership/purchases': () =>
      createErrorResponse(503, {code: 'purchases_unavailable'}),
    'GET /me': () => createMe(),
  });
  renderScreen(MembershipScreen, {services: {billing}});

  await pressButton(BUY_LABEL);

  expect(
    await screen.findByText(i18n.t('errors.code.purchases_unavailable')),
  ).toBeTruthy();
  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

it('says so when a restore finds nothing', async () => {
  renderScreen(MembershipScreen, {services: {billing: createBilling()}});

  await pressButton('Restore');

  expect(await screen.findByText('We found no active purchase.')).toBeTruthy();
});

it('offers the payment settings as the main action during the grace period', async () => {
  const billing = createBilling();
  renderScreen(MembershipScreen, {
    me: createMe({membership: {...ACTIVE_MEMBERSHIP, state: 'grace'}}),
    services: {billing},
  });

  await pressButton('Check payment method');

  expect(billing.openSubscriptionSettings).toHaveBeenCalled();
});

it('says that a purchase waits for approval', async () => {
  const billing = createBilling({purchase: async () => ({outcome: 'pending'})});
  renderScreen(MembershipScreen, {services: {billing}});

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/Waiting for approval/)).toBeTruthy();
});

it('shows a member the renewal date in JST and a link to the store', async () => {
  const billing = createBilling();
  renderScreen(MembershipScreen, {
    me: createMe({membership: ACTIVE_MEMBERSHIP}),
    services: {billing},
  });

  await pressButton(/Manage in the store/);

  expect(screen.getByText('Fri, Apr 30, 2027')).toBeTruthy();
  expect(billing.openSubscriptionSettings).toHaveBeenCalled();
});
