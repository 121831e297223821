import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {MINUTE_MS, SECOND_MS} from '../utils/dates';
import {resolveApiUrl} from './api/config';

/** Feeds reachability and foreground state to TanStack Query. "Online" means that the API answers. */
export function monitorConnectivity(): void {
  NetInfo.configure({
    reachabilityUrl: resolveApiUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    reachabilityRequestTimeout: 10 * SECOND_MS,
    reachabilityShortTimeout: 3 * SECOND_MS,
    reachabilityLongTimeout: 2 * MINUTE_MS,
    useNativeReachability: false,
  });

  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({isInternetReachable}) => {
      // The value is not a boolean while a check is in progress.
      if (typeof isInternetReachable === 'boolean') {
        setOnline(isInternetReachable);
      }
    }),
  );

  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return (): void => subscription.remove();
  });
}

/** Checks reachability now. Call it when a request or a socket fails without a response. */
export function recheckConnectivity(): void {
  if (onlineManager.isOnline()) {
    void NetInfo.refresh();
  }
}

/** Records that the API answered. Android can report a working network as unreachable. */
export function confirmConnectivity(): void {
  onlineManager.setOnline(true);
}
