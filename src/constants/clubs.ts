export interface ClubColors {
  fill: string;
  letter: string;
}

/** Badge colours by club code. */
export const CLUB_COLORS: Record<string, ClubColors> = {
  G: {fill: '#F97709', letter: '#15171B'},
  T: {fill: '#FFDD00', letter: '#15171B'},
  DB: {fill: '#0068B7', letter: '#FFFFFF'},
  C: {fill: '#D7000F', letter: '#FFFFFF'},
  S: {fill: '#00823F', letter: '#FFFFFF'},
  D: {fill: '#1B3FA8', letter: '#FFFFFF'},
  H: {fill: '#26231A', letter: '#FCC800'},
  F: {fill: '#016299', letter: '#FFFFFF'},
  M: {fill: '#3A3C40', letter: '#FFFFFF'},
  E: {fill: '#870010', letter: '#F8CF6A'},
  B: {fill: '#101C3C', letter: '#D9B959'},
  L: {fill: '#102961', letter: '#7FD2F7'},
};

export const LEAGUES = ['central', 'pacific'] as const;
