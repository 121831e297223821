import type {Schemas} from '../../services/api/types';
import {getJstToday} from '../../utils/dates';

type Recruitment = Schemas['Recruitment'];

export type RecruitmentStatus =
  | Schemas['RecruitmentState']
  | 'postponed'
  | 'pending'
  | 'accepted'
  | 'declined';

/** The one fact about a recruitment that matters most to the viewer. */
export function getRecruitmentStatus({
  game,
  state,
  my_application: application,
}: Recruitment): RecruitmentStatus {
  // A cached recruitment keeps the state that it had before its date passed.
  if (state === 'expired' || game.date < getJstToday()) {
    return 'expired';
  }
  if (game.status === 'postponed') {
    return 'postponed';
  }
  if (application?.state === 'accepted' || application?.state === 'declined') {
    return application.state;
  }
  return application?.state === 'pending' && state === 'open'
    ? 'pending'
    : state;
}

/** True until the game's date has passed or the game is postponed. */
export function isGameUpcoming(recruitment: Recruitment): boolean {
  const status = getRecruitmentStatus(recruitment);
  return status !== 'expired' && status !== 'postponed';
}

/** True for the owner and for accepted companions, who see the meeting note. */
export function isMember(recruitment: Recruitment): boolean {
  return (
    recruitment.is_owner || recruitment.my_application?.state === 'accepted'
  );
}

/** The applications that the owner can accept now. */
export function countOpenApplications(recruitment: Recruitment): number {
  return getRecruitmentStatus(recruitment) === 'open'
    ? recruitment.pending_application_count
    : 0;
}
