import {queryClient} from '../store/queryClient';

/**
 * The first element of every query key. A feature appends its own elements,
 * and invalidates another feature's queries through these roots.
 */
export const QUERY_ROOTS = {
  me: ['me'],
  users: ['users'],
  likes: ['likes'],
  ledger: ['ledger'],
  conversations: ['conversations'],
  messages: ['messages'],
  posts: ['posts'],
  comments: ['comments'],
  fixtures: ['fixtures'],
  plans: ['plans'],
  recruitments: ['recruitments'],
  membership: ['membership'],
  blocks: ['blocks'],
  settings: ['settings'],
  legal: ['legal'],
} as const;

export type QueryRootName = keyof typeof QUERY_ROOTS;

/** Marks the queries under each root as stale and refetches the mounted ones. */
export async function invalidateRoots(
  ...names: QueryRootName[]
): Promise<void> {
  await Promise.all(
    names.map(name =>
      queryClient.invalidateQueries({queryKey: QUERY_ROOTS[name]}),
    ),
  );
}
