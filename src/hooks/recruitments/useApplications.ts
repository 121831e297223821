import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {invalidateRoots, QUERY_ROOTS} from '../queryKeys';
import {showErrorToast} from '../showErrorToast';
import {useCursorQuery, type CursorQuery} from '../useCursorQuery';
import {getRecruitmentKey} from './useRecruitments';

type Application = Schemas['Application'];

export type ApplicationAction = 'accept' | 'decline' | 'withdraw';

export function useApplications(
  recruitmentId: string,
): CursorQuery<Schemas['ReceivedApplication']> {
  return useCursorQuery({
    queryKey: [...QUERY_ROOTS.recruitments, 'applications', recruitmentId],
    fetchPage: (cursor, signal) =>
      unwrapResponse(
        api.GET('/recruitments/{recruitment_id}/applications', {
          params: {path: {recruitment_id: recruitmentId}, query: {cursor}},
          signal,
        }),
      ),
    getItemId: application => application.id,
  });
}

function storeOwnApplication(
  recruitmentId: string,
  application: Application,
): void {
  queryClient.setQueryData<Schemas['Recruitment']>(
    getRecruitmentKey(recruitmentId),
    recruitment => recruitment && {...recruitment, my_application: application},
  );
}

export function useApply(
  recruitmentId: string,
): UseMutationResult<Application, Error, void> {
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.POST('/recruitments/{recruitment_id}/applications', {
          params: {path: {recruitment_id: recruitmentId}},
        }),
      ),
    onSuccess: application => storeOwnApplication(recruitmentId, application),
    onError: error => showErrorToast(error),
    // A refusal means that the cached recruitment is out of date.
    onSettled: () => {
      void invalidateRoots('recruitments');
    },
  });
}

/** The variable is the application's id. */
export function useApplicationAction(
  recruitmentId: string,
  action: ApplicationAction,
): UseMutationResult<Application, Error, string> {
  return useMutation({
    mutationFn: applicationId =>
      unwrapResponse(
        api.POST(`/applications/{application_id}/${action}`, {
          params: {path: {application_id: applicationId}},
        }),
      ),
    onSuccess: application => {
      if (action === 'withdraw') {
        storeOwnApplication(recruitmentId, application);
      }
    },
    // An acceptance also opens a conversation and reveals seat areas.
    onSettled: () => {
      void invalidateRoots('recruitments', 'conversations', 'users', 'plans');
    },
  });
}
