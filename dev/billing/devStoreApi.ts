import {parseApiError} from '../../src/services/api/ApiError';
import {getRequestHeaders, resolveApiUrl} from '../../src/services/api/config';
import type {Me} from '../../src/services/api/types';
import type {MembershipPlan} from '../../src/services/billing/BillingService';
import {getSessionToken} from '../../src/store/session';
import {DAY_MS} from '../../src/utils/dates';

export type StoreEvent = 'grace' | 'cancel' | 'renew' | 'expire' | 'refund';

/** The longest month, so that every step passes a monthly anniversary. */
const MONTH_MS = 31 * DAY_MS;

async function sendRequest<Body>(
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  const response = await fetch(resolveApiUrl(path), {
    method,
    headers: {
      ...getRequestHeaders(getSessionToken()),
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw parseApiError(response.status, await response.text());
  }
  return response.json();
}

export async function createPurchaseToken(
  plan: MembershipPlan,
): Promise<string> {
  const body = await sendRequest<{purchase_token: string}>(
    'POST',
    '/dev/store/purchases',
    {plan},
  );
  return body.purchase_token;
}

export async function listPurchaseTokens(): Promise<string[]> {
  const body = await sendRequest<{purchase_tokens: string[]}>(
    'GET',
    '/dev/store/purchases',
  );
  return body.purchase_tokens;
}

export async function sendStoreEvent(event: StoreEvent): Promise<void> {
  await sendRequest('POST', '/dev/store/events', {event});
}

/** Advances the server's clock, and renews an active plan whose period ends on the way. */
export async function advanceOneMonth(): Promise<void> {
  const {membership} = await sendRequest<Me>('GET', '/me');
  const {now} = await sendRequest<{now: string}>('GET', '/dev/clock');
  const newTime = new Date(Date.parse(now) + MONTH_MS);
  await sendRequest('PUT', '/dev/clock', {now: newTime.toISOString()});
  const hasPeriodEnded =
    membership.period_end !== null &&
    new Date(membership.period_end) <= newTime;
  if (membership.state === 'active' && hasPeriodEnded) {
    await sendStoreEvent('renew');
  }
}
