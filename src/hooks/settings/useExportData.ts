import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import {useServices} from '../../services/appServices';
import {showErrorToast} from '../showErrorToast';

const EXPORT_FILE_NAME = 'tonaseki-data.json';

export function useExportData(): UseMutationResult<void, Error, void> {
  const {shareJsonFile} = useServices();
  return useMutation({
    mutationFn: async () => {
      const data = await unwrapResponse(api.GET('/me/export'));
      await shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
    },
    onError: error => showErrorToast(error),
  });
}
