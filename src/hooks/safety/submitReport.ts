import {api} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import type {ReportValues} from '../../validation/report';
import {invalidateOtherUsers} from './useBlocks';

export interface ReportTarget {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
  /** The author of the target. */
  userId: string;
  nickname: string;
}

/** The other user of an ended conversation is anonymous. */
export type ReportSubject =
  | ReportTarget
  | {targetType: 'ended_conversation'; targetId: string};

export async function submitReport(
  {targetType, targetId}: ReportSubject,
  values: ReportValues,
): Promise<void> {
  if (targetType === 'ended_conversation') {
    await api.POST('/ended-conversations/{conversation_id}/reports', {
      params: {path: {conversation_id: targetId}},
      body: values,
    });
  } else {
    await api.POST('/reports', {
      body: {...values, target_type: targetType, target_id: targetId},
    });
  }
  if (values.should_block) {
    void invalidateOtherUsers();
  }
}
