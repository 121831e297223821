import type {Me} from '../services/api/types';

/** The set of screens that the root navigator offers. */
export type Area = 'auth' | 'profileSetup' | 'suspended' | 'signedIn';

export function getUserArea(me: Me): Area {
  if (me.status === 'suspended') {
    return 'suspended';
  }
  return me.profile ? 'signedIn' : 'profileSetup';
}
