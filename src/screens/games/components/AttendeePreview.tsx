import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyRow} from '../../../components/EmptyRow';
import {LoadFallback} from '../../../components/LoadFallback';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {
  formatAttendeeCount,
  useAttendeePreview,
  type AttendeeSource,
} from '../../../hooks/games/useAttendees';
import type {Schemas} from '../../../services/api/types';

const MAX_AVATAR_COUNT = 10;

function AvatarRowSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-row gap-3 px-4 pb-6">
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} className="h-[52px] w-[52px] rounded-full" />
      ))}
    </SkeletonGroup>
  );
}

function AvatarRow({
  attendees,
}: {
  attendees: Schemas['Attendee'][];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (attendees.length === 0) {
    return (
      <View className="px-4">
        <EmptyRow
          illustration="noAttendees"
          title={t('games.attendees.emptyTitle')}
          message={t('games.attendees.emptyMessage')}
        />
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1 px-3">
      {attendees.slice(0, MAX_AVATAR_COUNT).map(attendee => (
        <Pressable
          key={attendee.user_id}
          role="button"
          aria-label={attendee.nickname}
          onPress={() =>
            navigation.navigate('UserDetail', {userId: attendee.user_id})
          }
          className="w-[60px] items-center gap-1.5 active:opacity-70">
          <Avatar user={attendee} size={52} hasBadge />
          <Text variant="caption" color="text-muted" numberOfLines={1}>
            {attendee.nickname}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

export function AttendeePreview({
  source,
}: {
  source: AttendeeSource;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useAttendeePreview(source);
  const count = query.data?.attendee_count ?? 0;

  return (
    <Card className="pb-4 pt-1">
      <View className="min-h-[48px] flex-row items-center justify-between gap-2 pl-4 pr-2">
        <Text role="heading" weight="bold" className="shrink">
          {t('games.attendees.title')}
          {count > 0 && (
            <Text weight="semibold" color="text-muted">
              {` ${formatAttendeeCount(count)}`}
            </Text>
          )}
        </Text>
        {count > 0 && (
          <Button
            variant="link"
            size="small"
            label={t('components.seeAll')}
            onPress={() => navigation.navigate('Attendees', source)}
          />
        )}
      </View>
      {query.data ? (
        <AvatarRow attendees={query.data.items} />
      ) : (
        <LoadFallback
          query={query}
          skeleton={<AvatarRowSkeleton />}
          isCompact
        />
      )}
    </Card>
  );
}
