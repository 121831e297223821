import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {updateMe} from '../session/useMe';
import {showErrorToast} from '../showErrorToast';

export function useSaveMessagePermission(): UseMutationResult<
  void,
  Error,
  Schemas['MessagePermission']
> {
  return useMutation({
    scope: {id: 'message-permission'},
    mutationFn: async permission => {
      await api.PUT('/me/preferences', {
        body: {message_permission: permission},
      });
    },
    onSuccess: (_, permission) => updateMe({message_permission: permission}),
    onError: error => showErrorToast(error),
  });
}
