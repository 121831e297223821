import {z} from 'zod';
import type {Schemas} from '../services/api/types';
import {createTextSchema} from './text';

export const REPORT_NOTE_LIMIT = 500;

/** Most severe first. */
export const REPORT_REASONS = [
  'minor',
  'threat',
  'sexual',
  'harassment',
  'impersonation',
  'ticket_resale',
  'spam',
  'other',
] as const satisfies Schemas['ReportReason'][];

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'safety.report.reasonRequired'),
  note: createTextSchema({minLength: 0, maxLength: REPORT_NOTE_LIMIT}),
  should_block: z.boolean(),
});

export type ReportValues = z.infer<typeof reportSchema>;
