import {createContext, type ReactNode} from 'react';

/** Returns the content of a `Text` whose lines break only between `phrases`. */
export type PhraseRenderer = (phrases: string[]) => ReactNode;

/** Null keeps the platform's default, which breaks Japanese between any two characters. */
export const PhraseRendererContext = createContext<PhraseRenderer | null>(null);
