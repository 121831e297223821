import {z} from 'zod';
import {createTextSchema} from './text';

export const MAX_POST_LENGTH = 280;
export const MAX_COMMENT_LENGTH = 200;

export const postSchema = z.object({
  body: createTextSchema({maxLength: MAX_POST_LENGTH}),
  club_id: z.number(),
});

export const commentSchema = z.object({
  body: createTextSchema({maxLength: MAX_COMMENT_LENGTH}),
});

export type PostValues = z.infer<typeof postSchema>;
export type CommentValues = z.infer<typeof commentSchema>;
