import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {QUERY_ROOTS} from '../hooks/queryKeys';
import type {Me} from '../services/api/types';
import {queryClient} from '../store/queryClient';
import {getSessionToken} from '../store/session';
import type {StackParamList} from '../utils/navigation';
import {getUserArea} from './area';
import {navigationRef} from './navigationRef';

const LINK_PREFIX = 'tonaseki://';

/** The path of the last link that arrived outside the signed-in area. */
let deferredPath: string | null = null;

/** Returns true if `url` can be opened now. Otherwise keeps it for `useDeferredLink`. */
function acceptOrDeferLink(url: string): boolean {
  const me = queryClient.getQueryData<Me>(QUERY_ROOTS.me);
  const canOpen =
    getSessionToken() !== null &&
    me !== undefined &&
    getUserArea(me) === 'signedIn';
  if (!canOpen && url.startsWith(LINK_PREFIX)) {
    deferredPath = url.slice(LINK_PREFIX.length);
  }
  return canOpen;
}

export const linking: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  filter: acceptOrDeferLink,
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: '',
      ChatRoom: 'chat/:conversationId',
      UserDetail: 'user/:userId',
      PostDetail: 'post/:postId',
      Game: 'game/:fixtureId',
      RecruitmentDetail: 'recruitment/:recruitmentId',
    },
  },
};

/**
 * Opens the deferred link once `isEnabled`. Call it from the navigator's parent:
 * the navigator's mount effect would overwrite an action from one of its screens.
 */
export function useDeferredLink(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled || deferredPath === null) {
      return;
    }
    const state = getStateFromPath(deferredPath, linking.config);
    const action = state && getActionFromState(state, linking.config);
    deferredPath = null;
    if (action) {
      navigationRef.dispatch(action);
    }
  }, [isEnabled]);
}
