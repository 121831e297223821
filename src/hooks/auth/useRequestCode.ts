import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api} from '../../services/api/client';
import {useSentCodeStore} from '../../store/sentCode';
import {MINUTE_MS} from '../../utils/dates';

const RESEND_INTERVAL_MS = MINUTE_MS;

async function requestCode(email: string): Promise<void> {
  const {sentCode} = useSentCodeStore.getState();
  // The code that was just sent is still valid, and the server would refuse another.
  if (sentCode?.email === email && Date.now() < sentCode.resendAtMs) {
    return;
  }
  await api.POST('/auth/code/request', {body: {email}});
  useSentCodeStore.setState({
    sentCode: {email, resendAtMs: Date.now() + RESEND_INTERVAL_MS},
  });
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({mutationFn: requestCode});
}
