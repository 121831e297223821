import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useIsOnline} from '../../../components/useIsOnline';
import {useWindowClass} from '../../../components/useWindowClass';
import {useOpenConversation} from '../../../hooks/chat/useOpenConversation';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';
import {showErrorToast} from '../../../hooks/showErrorToast';
import {hasErrorCode} from '../../../services/api/ApiError';
import {LowBalanceSheet} from '../../wallet/components/LowBalanceSheet';

export function MessageButton({user}: {user: UserDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // In a narrow window, the icon would push the like button to a second row.
  const hasIcon = !useWindowClass().isNarrow || user.is_friend;
  const openConversation = useOpenConversation();
  const [isBalanceLow, setIsBalanceLow] = useState(false);
  const {conversation_id: conversationId, message_cost: cost} = user;

  function openChatRoom(): void {
    if (conversationId) {
      navigation.navigate('ChatRoom', {conversationId});
      return;
    }
    // The server checks the balance, because the cached one may predate today's grant.
    openConversation.mutate(
      {userId: user.user_id, expectedCost: cost},
      {
        onSuccess: ({id}) =>
          navigation.navigate('ChatRoom', {conversationId: id}),
        onError: error =>
          hasErrorCode(error, 'insufficient_likes')
            ? setIsBalanceLow(true)
            : showErrorToast(error),
      },
    );
  }

  const label = t('discovery.detail.message');

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={
          cost > 0 ? t('likes.actionWithCost', {label, cost}) : label
        }
        variant={user.is_friend ? 'accent' : 'muted'}
        icon={hasIcon ? 'mail' : undefined}
        cost={cost > 0 ? cost : undefined}
        isPending={openConversation.isPending}
        isDisabled={!conversationId && !(isOnline && user.can_message)}
        onPress={openChatRoom}
        className="grow"
      />
      <LowBalanceSheet
        action="message"
        cost={cost}
        isOpen={isBalanceLow}
        onClose={() => setIsBalanceLow(false)}
      />
    </>
  );
}
