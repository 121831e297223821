import type {components} from './schema';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorCode'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
export type Me = Schemas['Me'];
export type Photo = Schemas['Photo'];

/** One page of a keyset-paged list. */
export interface CursorPage<Item> {
  items: Item[];
  next_cursor?: string | null;
}
