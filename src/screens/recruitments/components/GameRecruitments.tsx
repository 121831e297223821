import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyRow} from '../../../components/EmptyRow';
import {LoadFallback} from '../../../components/LoadFallback';
import {TicketsSkeleton} from '../../../components/TicketsSkeleton';
import {useOpenRecruitments} from '../../../hooks/recruitments/useRecruitments';
import type {Schemas} from '../../../services/api/types';
import {SectionHeading} from '../../games/components/SectionHeading';
import {RecruitmentCard} from './RecruitmentCard';
import {ShowMoreButton} from './ShowMoreButton';

/** The section of the game page that lists its open recruitments. */
export function GameRecruitments({
  fixture,
}: {
  fixture: Schemas['Fixture'];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useOpenRecruitments({fixture_id: fixture.id, conditions: []});

  return (
    <View className="gap-3">
      <SectionHeading title={t('recruitments.game.title')} />
      {query.data === undefined && (
        <LoadFallback
          query={query}
          skeleton={<TicketsSkeleton ticketCount={1} />}
          isCompact
        />
      )}
      {query.data?.map(recruitment => (
        <RecruitmentCard
          key={recruitment.id}
          recruitment={recruitment}
          isGameHidden
        />
      ))}
      <ShowMoreButton query={query} />
      {query.data?.length === 0 && (
        <Card>
          <EmptyRow
            illustration="noRecruitments"
            title={t('recruitments.game.emptyTitle')}
            message={t('recruitments.empty.message')}
          />
        </Card>
      )}
      <Button
        variant="muted"
        size="small"
        icon="add"
        label={t('recruitments.create')}
        onPress={() =>
          navigation.navigate('RecruitmentForm', {
            date: fixture.date,
            fixtureId: fixture.id,
          })
        }
      />
    </View>
  );
}
