import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListSection} from '../../../components/ListSection';
import {Notice} from '../../../components/Notice';
import {RowsSkeleton} from '../../../components/RowsSkeleton';
import {useDayFixtures} from '../../../hooks/games/useFixtures';
import {formatDate, getJstToday, type IsoDate} from '../../../utils/dates';
import {FixtureRow} from './FixtureRow';
import {SectionHeading} from './SectionHeading';

function DayFixtures({date}: {date: IsoDate}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fixtures, isBundled} = useDayFixtures(date);

  if (fixtures === undefined) {
    return <RowsSkeleton />;
  }
  if (fixtures.length === 0 && isBundled) {
    return (
      <Notice icon="offline" message={t('games.schedule.gamesUnavailable')} />
    );
  }
  if (fixtures.length === 0) {
    const isPast = date < getJstToday();
    return (
      <Notice
        icon="info"
        message={t(
          isPast ? 'games.schedule.noPastGames' : 'games.schedule.noGames',
        )}
      />
    );
  }
  return (
    <ListSection>
      {fixtures.map(fixture => (
        <FixtureRow
          key={fixture.id}
          fixture={fixture}
          onPress={() => navigation.navigate('Game', {fixtureId: fixture.id})}
        />
      ))}
    </ListSection>
  );
}

/** The games on a selected date that has no plan. */
export function DayGames({date}: {date: IsoDate}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeading
        title={t('games.schedule.dayGames', {date: formatDate(date, t)})}
      />
      <DayFixtures date={date} />
    </>
  );
}
