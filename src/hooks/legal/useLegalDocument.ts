import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {usePreferencesStore} from '../../store/preferences';
import {QUERY_ROOTS} from '../queryKeys';

export type LegalDocumentName = 'terms' | 'privacy' | 'safety' | 'contact';

export function useLegalDocument(
  document: LegalDocumentName,
): UseQueryResult<Schemas['LegalDocument']> {
  const language = usePreferencesStore(state => state.language);
  return useQuery({
    queryKey: [...QUERY_ROOTS.legal, document, language],
    queryFn: ({signal}) =>
      unwrapResponse(
        api.GET('/legal/{document}/content', {
          params: {path: {document}, query: {language}},
          signal,
        }),
      ),
  });
}
