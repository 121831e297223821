import type {ColorToken} from '../../constants/colors';

export interface TonePair {
  background: ColorToken;
  foreground: ColorToken;
}

/** Token pairs with a contrast ratio of at least 4.5 in both schemes. */
export const TONES = {
  neutral: {background: 'surface-muted', foreground: 'text'},
  accent: {background: 'accent-soft', foreground: 'accent-text'},
  secondary: {background: 'secondary-soft', foreground: 'secondary'},
  like: {background: 'like-soft', foreground: 'like'},
  premium: {background: 'premium-soft', foreground: 'premium'},
  danger: {background: 'danger-soft', foreground: 'danger'},
  overlay: {background: 'scrim', foreground: 'accent'},
} satisfies Record<string, TonePair>;

export type Tone = keyof typeof TONES;
