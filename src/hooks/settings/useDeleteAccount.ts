import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/showToast';
import {api} from '../../services/api/client';
import {useServices} from '../../services/appServices';
import {endSession} from '../../store/session';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const {t} = useTranslation();
  const {push, tokenStorage} = useServices();
  return useMutation({
    mutationFn: async () => {
      await api.DELETE('/me');
      // The account is gone whatever the device reports, so these cannot fail the deletion.
      await Promise.allSettled([push.unregister(), endSession(tokenStorage)]);
    },
    onSuccess: () =>
      showToast({type: 'success', message: t('safety.deletion.done')}),
  });
}
