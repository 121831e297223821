import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FixtureCard} from '../../../components/FixtureCard';
import {Tag} from '../../../components/Tag';
import type {TicketGame} from '../../../components/useGameLabels';
import {
  formatAttendeeCount,
  useAttendeePreview,
  type AttendeeSource,
} from '../../../hooks/games/useAttendees';
import {useFixture} from '../../../hooks/games/useFixtures';
import {usePlans} from '../../../hooks/games/usePlans';

interface CountedTicketProps {
  game: TicketGame | undefined;
  source: AttendeeSource;
}

function CountedTicket({
  game,
  source,
}: CountedTicketProps): ReactElement | null {
  const {t} = useTranslation();
  const count = useAttendeePreview(source).data?.attendee_count ?? 0;

  if (game === undefined) {
    return null;
  }
  return (
    <FixtureCard game={game}>
      {count > 0 && (
        <Tag
          tone="accent"
          icon="people"
          label={t('games.attendees.count', {
            value: formatAttendeeCount(count),
          })}
        />
      )}
    </FixtureCard>
  );
}

function PlanTicket({planId}: {planId: string}): ReactElement {
  const plan = usePlans().data?.find(({id}) => id === planId);
  return <CountedTicket game={plan?.game} source={{planId}} />;
}

function FixtureTicket({fixtureId}: {fixtureId: string}): ReactElement {
  const {data: fixture} = useFixture(fixtureId);
  return <CountedTicket game={fixture} source={{fixtureId}} />;
}

/** The game of `source` with its attendee count. Renders nothing until the game is known. */
export function AttendeesTicket({
  source,
}: {
  source: AttendeeSource;
}): ReactElement {
  return 'planId' in source ? (
    <PlanTicket planId={source.planId} />
  ) : (
    <FixtureTicket fixtureId={source.fixtureId} />
  );
}
