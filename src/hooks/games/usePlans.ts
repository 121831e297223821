import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/showToast';
import {hasErrorCode, ignoreNotFound} from '../../services/api/ApiError';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {getJstToday, type IsoDate} from '../../utils/dates';
import {getMonthEnd, getMonthStart} from '../../utils/months';
import {invalidateRoots, QUERY_ROOTS} from '../queryKeys';

type Plan = Schemas['Plan'];

const RECENT_PLANS_KEY = [...QUERY_ROOTS.plans, 'recent'];
// The API returns 730 days from `from`, which then includes every selectable date.
const RECENT_MONTH_COUNT = 6;

function getRecentStart(): IsoDate {
  return getMonthStart(getJstToday(), -RECENT_MONTH_COUNT);
}

export async function fetchPlans(
  query: {from: IsoDate; to?: IsoDate},
  signal?: AbortSignal,
): Promise<Plan[]> {
  const request = api.GET('/attendance-plans', {params: {query}, signal});
  return (await unwrapResponse(request)).items;
}

/** The user's upcoming plans and those of the last six months, by date. */
export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery({
    queryKey: RECENT_PLANS_KEY,
    queryFn: ({signal}) => fetchPlans({from: getRecentStart()}, signal),
    meta: {persistence: 'pinned'},
  });
}

/** A query that includes the user's plans in the month of `date`. */
export function useMonthPlans(date: IsoDate): UseQueryResult<Plan[]> {
  const from = getMonthStart(date);
  const isRecent = from >= getRecentStart();
  const recentQuery = usePlans();
  const monthQuery = useQuery({
    queryKey: [...QUERY_ROOTS.plans, 'month', from],
    queryFn: ({signal}) => fetchPlans({from, to: getMonthEnd(from)}, signal),
    enabled: !isRecent,
  });
  return isRecent ? recentQuery : monthQuery;
}

/** Updates the cache at once, so the change shows even when the refetch fails. */
function replaceCachedPlan(planId: string, replacements: Plan[]): void {
  queryClient.setQueryData<Plan[]>(RECENT_PLANS_KEY, plans =>
    plans
      ?.filter(plan => plan.id !== planId)
      .concat(replacements)
      .sort((first, second) => first.game.date.localeCompare(second.game.date)),
  );
  void invalidateRoots('plans', 'users', 'likes');
}

/** Updates the plan `planId`, or creates one when it is undefined. */
export async function savePlan(
  planId: string | undefined,
  body: Schemas['PlanRequest'],
): Promise<Plan> {
  try {
    const plan = await unwrapResponse(
      planId === undefined
        ? api.POST('/attendance-plans', {body})
        : api.PUT('/attendance-plans/{plan_id}', {
            params: {path: {plan_id: planId}},
            body,
          }),
    );
    replaceCachedPlan(plan.id, [plan]);
    return plan;
  } catch (error) {
    if (hasErrorCode(error, 'fixture_postponed')) {
      void invalidateRoots('fixtures');
    } else if (hasErrorCode(error, 'plan_already_exists')) {
      void invalidateRoots('plans');
    }
    throw error;
  }
}

export function useDeletePlan(): UseMutationResult<void, Error, string> {
  const {t} = useTranslation();
  return useMutation({
    mutationFn: async planId => {
      await api
        .DELETE('/attendance-plans/{plan_id}', {
          params: {path: {plan_id: planId}},
        })
        .catch(ignoreNotFound);
    },
    onSuccess: (_, planId) => {
      replaceCachedPlan(planId, []);
      showToast({type: 'success', message: t('games.plan.deleted')});
    },
  });
}
