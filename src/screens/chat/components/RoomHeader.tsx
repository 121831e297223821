import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {HeaderSurface} from '../../../components/HeaderSurface';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {
  useUserLabels,
  type DisplayUser,
} from '../../../components/useUserLabels';

export function RoomHeader({partner}: {partner: DisplayUser}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {club, prefecture, joinLabels} = useUserLabels(partner);
  const {user_id: userId, nickname} = partner;

  function openSafetyMenu(): void {
    Keyboard.dismiss();
    navigation.navigate('SafetyMenu', {
      targetType: 'user',
      targetId: userId,
      userId,
      nickname,
    });
  }

  return (
    <HeaderSurface>
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon="back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Pressable
          role="button"
          aria-label={t('chat.room.openProfile', {nickname})}
          onPress={() => navigation.navigate('UserDetail', {userId})}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70">
          <Avatar user={partner} size={40} />
          <View className="flex-1">
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}>
              {nickname}
            </Text>
            <Text
              variant="caption"
              color="text-muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}>
              {joinLabels(club, prefecture)}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon="more"
          label={t('components.more')}
          onPress={openSafetyMenu}
        />
      </View>
    </HeaderSurface>
  );
}
