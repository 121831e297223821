import {z} from 'zod';
import {gameSchema} from './game';
import type {ProfileValues} from './profile';
import {createTextSchema} from './text';

type Condition = (typeof CONDITIONS)[number];

export const CAPACITIES = [1, 2, 3, 4, 5];
export const MAX_NOTE_LENGTH = 300;

const CONDITIONS = [
  'beginners_welcome',
  'women_only',
  'home_side',
  'visitor_side',
  'late_arrival_allowed',
] as const;
const OPPOSITE_CONDITIONS: Partial<Record<Condition, Condition>> = {
  home_side: 'visitor_side',
  visitor_side: 'home_side',
};

const noteSchema = createTextSchema({minLength: 0, maxLength: MAX_NOTE_LENGTH});

export const meetingNoteSchema = z.object({meeting_note: noteSchema});

export const recruitmentSchema = gameSchema.safeExtend({
  capacity: z.number(),
  conditions: z.array(z.enum(CONDITIONS)),
  note: noteSchema,
  meeting_note: noteSchema,
});

export type MeetingNoteValues = z.infer<typeof meetingNoteSchema>;
export type RecruitmentValues = z.infer<typeof recruitmentSchema>;

/** Only a female profile can create or list a women-only recruitment. */
export function listConditions(
  gender: ProfileValues['gender'] | undefined,
): Condition[] {
  return CONDITIONS.filter(
    condition => condition !== 'women_only' || gender === 'female',
  );
}

/** Adds or removes `condition`. Adding one side of the stadium removes the other. */
export function toggleCondition(
  conditions: Condition[],
  condition: Condition,
): Condition[] {
  return conditions.includes(condition)
    ? conditions.filter(other => other !== condition)
    : [
        ...conditions.filter(other => other !== OPPOSITE_CONDITIONS[condition]),
        condition,
      ];
}
