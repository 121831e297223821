import {useClubs, type Club} from '../../components/ClubsContext';
import {useMe} from '../../hooks/session/useMe';

/** The twelve clubs, the user's own first. */
export function useOrderedClubs(): Club[] {
  const clubs = useClubs();
  const ownClubId = useMe().data?.profile?.club_id;
  return [
    ...clubs.filter(club => club.id === ownClubId),
    ...clubs.filter(club => club.id !== ownClubId),
  ];
}
