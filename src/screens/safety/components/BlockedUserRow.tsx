import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import type {BlockedUser} from '../../../hooks/safety/useBlocks';
import {formatFullDate, toJstDate} from '../../../utils/dates';

interface BlockedUserRowProps {
  user: BlockedUser;
  onPressUnblock: () => void;
}

export function BlockedUserRow({
  user,
  onPressUnblock,
}: BlockedUserRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user_id: userId, nickname} = user;

  function openReport(): void {
    navigation.navigate('Report', {
      subject: {targetType: 'user', targetId: userId, userId, nickname},
      isBlocked: true,
    });
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1 py-3">
      <View className="grow basis-44 flex-row items-center gap-3">
        <Avatar user={user} hasBadge />
        <View className="flex-1 gap-0.5">
          <Text weight="bold" numberOfLines={2}>
            {nickname}
          </Text>
          <Text variant="caption" color="text-muted">
            {t('safety.blockedUsers.blockedOn', {
              date: formatFullDate(toJstDate(user.blocked_at), t),
            })}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center">
        <IconButton
          icon="flag"
          variant="plain"
          label={t('safety.blockedUsers.reportLabel', {nickname})}
          onPress={openReport}
        />
        <Button
          variant="muted"
          size="small"
          label={t('safety.blockedUsers.unblock')}
          accessibilityLabel={t('safety.blockedUsers.unblockLabel', {nickname})}
          onPress={onPressUnblock}
        />
      </View>
    </View>
  );
}
