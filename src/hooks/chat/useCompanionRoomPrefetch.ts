import {useQuery} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import {queryClient} from '../../store/queryClient';
import {getJstToday} from '../../utils/dates';
import {QUERY_ROOTS} from '../queryKeys';
import {getConversationGameOptions} from './useConversationGame';

async function prefetchCompanionRooms(signal: AbortSignal): Promise<string[]> {
  const {items} = await unwrapResponse(
    api.GET('/me/recruitments', {params: {query: {role: 'applicant'}}, signal}),
  );
  const conversationIds = items.flatMap(({game, my_application: application}) =>
    application?.state === 'accepted' &&
    application.conversation_id &&
    game.date >= getJstToday()
      ? [application.conversation_id]
      : [],
  );
  await Promise.all(
    conversationIds.map(id =>
      queryClient.fetchQuery(getConversationGameOptions(id)),
    ),
  );
  return conversationIds;
}

/**
 * Caches the ticket and meeting note of each accepted application for an
 * upcoming game, so that its room shows them offline without an earlier visit.
 */
export function useCompanionRoomPrefetch(): void {
  useQuery({
    queryKey: [...QUERY_ROOTS.recruitments, 'companion-rooms'],
    queryFn: ({signal}) => prefetchCompanionRooms(signal),
    meta: {persistence: 'none'},
  });
}
