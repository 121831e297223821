import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {IconCircle} from '../../../components/IconCircle';
import {Text} from '../../../components/Text';
import type {BlockedUser} from '../../../hooks/safety/useBlocks';
import {formatFullDate, toJstDate} from '../../../utils/dates';

interface BlockedUserRowProps {
  user: BlockedUser;
  onPress: () => void;
}

export function BlockedUserRow({
  user,
  onPress,
}: BlockedUserRowProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-3 active:opacity-70">
      <Avatar user={user} hasBadge />
      <View className="flex-1 gap-0.5">
        <Text weight="bold" numberOfLines={1}>
          {user.nickname}
        </Text>
        <Text variant="caption" color="text-muted">
          {t('safety.blockedUsers.blockedOn', {
            date: formatFullDate(toJstDate(user.blocked_at), t),
          })}
        </Text>
      </View>
      <IconCircle icon="more" size={32} />
    </Pressable>
  );
}
