import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadFallback} from '../../components/LoadFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import {useFixture} from '../../hooks/games/useFixtures';
import {usePlans} from '../../hooks/games/usePlans';
import {invalidateRoots} from '../../hooks/queryKeys';
import {hasErrorCode} from '../../services/api/ApiError';
import {getJstToday} from '../../utils/dates';
import type {ScreenProps} from '../../utils/navigation';
import {GameRecruitments} from '../recruitments/components/GameRecruitments';
import {AttendeePreview} from './components/AttendeePreview';
import {EndedGameState} from './components/EndedGameState';
import {GameHero} from './components/GameHero';
import {GamePlanButton} from './components/GamePlanButton';
import {GameSkeleton} from './components/GameSkeleton';
import {useOpenGamesSection} from './useOpenGamesSection';

export function GameScreen({route}: ScreenProps<'Game'>): ReactElement {
  const {t} = useTranslation();
  const {fixtureId} = route.params;
  const query = useFixture(fixtureId);
  const fixture = query.data;
  const plan = usePlans().data?.find(({game}) => game.date === fixture?.date);
  const header = <StackHeader title={t('games.game.title')} />;
  const showSchedule = useOpenGamesSection('schedule');

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration="notFound"
          title={t('games.game.notFoundTitle')}
          message={t('games.game.notFoundMessage')}
          action={{label: t('games.game.showSchedule'), onPress: showSchedule}}
        />
      </ScrollScreen>
    );
  }
  if (fixture === undefined) {
    return (
      <ScrollScreen header={header}>
        <LoadFallback query={query} skeleton={<GameSkeleton />} />
      </ScrollScreen>
    );
  }

  const isPast = fixture.date < getJstToday();
  const isPostponed = fixture.status === 'postponed';
  const isUpcoming = !isPast && !isPostponed;
  return (
    <ScrollScreen
      header={header}
      onRefresh={() => invalidateRoots('fixtures', 'plans', 'recruitments')}
      footer={
        isUpcoming ? (
          <GamePlanButton fixture={fixture} plan={plan} />
        ) : (
          <Button label={t('games.game.showSchedule')} onPress={showSchedule} />
        )
      }>
      <GameHero
        fixture={fixture}
        isGoing={isUpcoming && plan?.game.fixture_id === fixtureId}
      />
      {isUpcoming ? (
        <>
          <AttendeePreview source={{fixtureId}} />
          <GameRecruitments fixture={fixture} />
        </>
      ) : (
        <EndedGameState reason={isPostponed ? 'postponed' : 'past'} />
      )}
    </ScrollScreen>
  );
}
