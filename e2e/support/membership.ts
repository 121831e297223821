import type {TestUser} from './fixtures';

/** Makes `user` a paid member through the API, which grants 30 likes. */
export async function purchasePlan(user: TestUser, plan = 'm3'): Promise<void> {
  const purchase = await user.api.post('/dev/store/purchases', {plan});
  await user.api.post('/membership/purchases', purchase);
}
