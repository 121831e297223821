import type {NavigationState} from '@react-navigation/native';

/** A block on one of these screens concerns the user whom the whole screen is about. */
const SINGLE_USER_ROUTES = ['UserDetail', 'ChatRoom'];

/** After a block: the current route, and the one below if it can no longer load. */
export function countRoutesToPop({
  routes,
  index,
}: Pick<NavigationState, 'index'> & {routes: {name: string}[]}): number {
  return SINGLE_USER_ROUTES.includes(routes[index - 1]?.name) ? 2 : 1;
}
