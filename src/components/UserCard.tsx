import type {TFunction} from 'i18next';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';

import {formatShortDate, formatWeekday, type IsoDate} from '../utils/dates';
import {Card} from './Card';
import {ClubBadge} from './ClubBadge';
import {LastSeen} from './LastSeen';
import {Tag} from './Tag';
import {Text} from './Text';
import {COMPACT_FONT_SCALE} from './theme/typography';
import {UserPhoto} from './UserPhoto';
import {useUserLabels, type DisplayUser} from './useUserLabels';

export interface CardUser extends DisplayUser {
  shared_game?: {date: IsoDate} | null;
  has_same_favourite_player?: boolean;
}

interface UserCardProps {
  user: CardUser;
  onPress: () => void;
  /** Replaces the tag that names what the viewer and `user` have in common. */
  tagLabel?: string;
  /** A control below the profile. */
  action?: ReactNode;
}

/** The window width, at font scale 1, from which the tag, the name and the details each fit on one line. */
const MIN_SINGLE_LINE_WIDTH = 385;

function getCommonalityLabel(
  user: CardUser,
  isNarrow: boolean,
  t: TFunction,
): string | undefined {
  if (user.shared_game) {
    const {date} = user.shared_game;
    return isNarrow
      ? t('components.sameGameShort')
      : t('components.sameGame', {
          date: formatShortDate(date),
          weekday: formatWeekday(date, t),
        });
  }
  return user.has_same_favourite_player
    ? t(isNarrow ? 'components.samePlayerShort' : 'components.samePlayer')
    : undefined;
}

export function UserCard({
  user,
  onPress,
  tagLabel,
  action,
}: UserCardProps): ReactElement {
  const {t} = useTranslation();
  const {age, club, fanLevel, lastSeen, prefecture, joinLabels} =
    useUserLabels(user);
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const tag = tagLabel ?? getCommonalityLabel(user, isNarrow, t);

  return (
    <Card className="grow p-1.5">
      <Pressable
        role="button"
        aria-label={joinLabels(
          user.nickname,
          age,
          club,
          prefecture,
          fanLevel,
          lastSeen,
          tag,
        )}
        testID="user-card"
        onPress={() => onPress()}
        className="grow active:opacity-70">
        <View>
          <UserPhoto
            user={user}
            className="aspect-square w-full rounded-field"
          />
          {tag !== undefined && (
            <View className="absolute inset-x-2 top-2">
              <Tag
                tone="overlay"
                label={tag}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              />
            </View>
          )}
          <View className="absolute bottom-1.5 left-2">
            <ClubBadge clubId={user.club_id} size={32} />
          </View>
        </View>
        <View className="gap-1 px-2 pb-2 pt-2">
          <View className="flex-row items-baseline gap-1.5">
            <Text weight="bold" numberOfLines={1} className="shrink">
              {user.nickname}
            </Text>
            {!isNarrow && (
              <Text variant="caption" color="text-muted" className="shrink-0">
                {age}
              </Text>
            )}
          </View>
          <Text variant="caption" color="text-muted">
            {isNarrow
              ? `${joinLabels(age, prefecture)}\n${fanLevel}`
              : joinLabels(prefecture, fanLevel)}
          </Text>
          <LastSeen band={user.last_seen} />
        </View>
      </Pressable>
      {action}
    </Card>
  );
}
