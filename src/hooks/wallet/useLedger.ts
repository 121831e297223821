import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {QUERY_ROOTS} from '../queryKeys';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';

export function useLedger(): CursorQuery<Schemas['LedgerEntry']> {
  return useCursorQuery({
    queryKey: QUERY_ROOTS.ledger,
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/me/ledger', {params: {query: {cursor}}, signal}),
      ),
    getItemId: entry => entry.id,
  });
}
