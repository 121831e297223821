import {z} from 'zod';
import {gameSchema} from './game';
import {createTextSchema} from './text';

export const PLAN_VISIBILITIES = ['everyone', 'friends', 'private'] as const;
export const MAX_SEAT_AREA_LENGTH = 40;

export const planSchema = gameSchema.safeExtend({
  seat_area: createTextSchema({minLength: 0, maxLength: MAX_SEAT_AREA_LENGTH}),
  visibility: z.enum(PLAN_VISIBILITIES),
});

export type PlanValues = z.infer<typeof planSchema>;
