import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {Tag} from '../../components/Tag';
import {UserRow} from '../../components/UserRow';
import {useAttendees} from '../../hooks/games/useAttendees';
import {invalidateRoots} from '../../hooks/queryKeys';
import type {ScreenProps} from '../../utils/navigation';
import {AttendeesTicket} from './components/AttendeesTicket';
import {useOpenGamesSection} from './useOpenGamesSection';

export function AttendeesScreen({
  route,
  navigation,
}: ScreenProps<'Attendees'>): ReactElement {
  const {t} = useTranslation();
  const query = useAttendees(route.params);
  const showRecruitments = useOpenGamesSection('recruitments');

  return (
    <Screen header={<StackHeader title={t('games.attendees.title')} />}>
      <PagedList
        layout="grouped"
        query={query}
        items={query.data}
        getKey={attendee => attendee.user_id}
        renderItem={attendee => (
          <UserRow
            user={attendee}
            onPress={() =>
              navigation.navigate('UserDetail', {userId: attendee.user_id})
            }>
            {attendee.seat_area ? (
              <Tag icon="ticket" label={attendee.seat_area} />
            ) : null}
          </UserRow>
        )}
        header={
          <View className="py-1">
            <AttendeesTicket source={route.params} />
          </View>
        }
        onRefresh={() => invalidateRoots('plans')}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            illustration="noAttendees"
            title={t('games.attendees.emptyTitle')}
            message={t('games.attendees.emptyMessage')}
            action={{
              label: t('recruitments.browse'),
              onPress: showRecruitments,
            }}
          />
        }
      />
    </Screen>
  );
}
