import type {Schemas} from '../api/types';

export type ClientFrame = Schemas['ClientFrame'];
export type ServerFrame = Schemas['ServerFrame'];

/** The server frame whose `type` is `Type`. */
export type FrameOfType<Type extends ServerFrame['type']> = Extract<
  ServerFrame,
  {type: Type}
>;

/** Returns null unless `data` is a JSON object with a `type`. */
export function parseServerFrame(data: unknown): ServerFrame | null {
  try {
    const frame = JSON.parse(String(data));
    return typeof frame.type === 'string' ? frame : null;
  } catch {
    return null;
  }
}
