import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Glow} from '../../components/Glow';
import {Text} from '../../components/Text';
import {ThemeProvider} from '../../components/theme/ThemeProvider';
import {useBottomBarOffset} from '../../components/useBottomInset';
import {useOpenConversation} from '../../hooks/chat/useOpenConversation';
import {useUserDetail} from '../../hooks/discovery/useUserDetail';
import {usePhotoUser} from '../../hooks/session/usePhotoUser';
import {showErrorToast} from '../../hooks/showErrorToast';
import {playSuccessHaptic} from '../../services/haptics';
import type {ScreenProps} from '../../utils/navigation';
import {Confetti} from './components/Confetti';
import {FriendCards} from './components/FriendCards';

export function NewFriendScreen({
  route,
  navigation,
}: ScreenProps<'NewFriend'>): ReactElement {
  const {t} = useTranslation();
  const {userId} = route.params;
  const {top} = useSafeAreaInsets();
  const bottomOffset = useBottomBarOffset();
  const ownUser = usePhotoUser();
  const {data: friend} = useUserDetail(userId);
  const openConversation = useOpenConversation();

  useEffect(playSuccessHaptic, [userId]);

  function openChatRoom(): void {
    openConversation.mutate(
      {userId, expectedCost: 0},
      {
        onSuccess: ({id}) =>
          navigation.replace('ChatRoom', {conversationId: id}),
        onError: showErrorToast,
      },
    );
  }

  return (
    <ThemeProvider preference="dark">
      <StatusBar barStyle="light-content" />
      <View
        className="flex-1 overflow-hidden bg-background"
        style={{paddingTop: top, paddingBottom: bottomOffset}}>
        <Glow tone="accent" origin="left" radius={55} opacity={0.32} />
        <Glow tone="secondary" origin="right" radius={55} opacity={0.45} />
        <Confetti />
        <ScrollView
          bounces={false}
          contentContainerClassName="grow justify-center gap-10 px-gutter py-8">
          <FriendCards ownUser={ownUser} friend={friend} />
          <View className="gap-2">
            <Text role="heading" variant="display" className="text-center">
              {t('likes.newFriend.title')}
            </Text>
            <Text color="text-muted" className="text-center">
              {friend
                ? t('likes.newFriend.message', {nickname: friend.nickname})
                : t('discovery.detail.hints.friends')}
            </Text>
          </View>
        </ScrollView>
        <View className="gap-3 px-gutter">
          <Button
            label={t('likes.newFriend.sendMessage')}
            icon="mail"
            isPending={openConversation.isPending}
            onPress={openChatRoom}
          />
          <Button
            label={t('components.later')}
            variant="muted"
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}
