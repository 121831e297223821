import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {useServices} from '../../services/appServices';
import {useSentCodeStore} from '../../store/sentCode';
import {startSession} from '../../store/session';
import {invalidateRoots} from '../queryKeys';

interface Authentication {
  signUp: (body: Schemas['RegisterRequest']) => Promise<void>;
  signInWithPassword: (body: Schemas['PasswordSignInRequest']) => Promise<void>;
  signInWithCode: (body: Schemas['CodeSignInRequest']) => Promise<void>;
  resetPassword: (body: Schemas['ResetPasswordRequest']) => Promise<void>;
}

/** The requests that start a session. They bypass the mutation cache, which would retain a password. */
export function useAuthentication(): Authentication {
  const {tokenStorage} = useServices();

  async function authenticate(
    call: Promise<{data?: Schemas['SessionToken']}>,
  ): Promise<void> {
    const {token, user_id: userId} = await unwrapResponse(call);
    // A user cached before a 401 must be fetched again.
    await invalidateRoots('me');
    await startSession({token, userId}, tokenStorage);
    useSentCodeStore.setState({sentCode: null});
  }

  return {
    signUp: body => authenticate(api.POST('/auth/register', {body})),
    signInWithPassword: body => authenticate(api.POST('/auth/login', {body})),
    signInWithCode: body => authenticate(api.POST('/auth/code/verify', {body})),
    resetPassword: body =>
      authenticate(api.POST('/auth/password/reset', {body})),
  };
}
