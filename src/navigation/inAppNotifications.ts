import type {IconName} from '../components/Icon';
import {showToast} from '../components/showToast';
import {getConversationOptions} from '../hooks/chat/useConversations';
import {i18n} from '../i18n';
import type {Schemas} from '../services/api/types';
import type {FrameOfType, ServerFrame} from '../services/socket/frames';
import {findQueuedMessage} from '../store/chat/messageQueue';
import {queryClient} from '../store/queryClient';
import {navigationRef} from './navigationRef';

interface Presentation {
  icon: IconName;
  openTarget: (targetId: string) => void;
}

function openRoom(conversationId: string): void {
  navigationRef.navigate('ChatRoom', {conversationId});
}

function openRecruitment(recruitmentId: string): void {
  navigationRef.navigate('RecruitmentDetail', {recruitmentId});
}

const PRESENTATIONS: Record<Schemas['NotificationType'], Presentation> = {
  message: {icon: 'mail', openTarget: openRoom},
  like: {
    icon: 'heart',
    openTarget: userId => navigationRef.navigate('UserDetail', {userId}),
  },
  new_friend: {
    icon: 'userTick',
    openTarget: userId => navigationRef.navigate('NewFriend', {userId}),
  },
  application: {icon: 'userAdd', openTarget: openRecruitment},
  acceptance: {icon: 'ticket', openTarget: openRecruitment},
  comment: {
    icon: 'comment',
    openTarget: postId => navigationRef.navigate('PostDetail', {postId}),
  },
  postponed_game: {
    icon: 'warning',
    openTarget: fixtureId => navigationRef.navigate('Game', {fixtureId}),
  },
};

/** True when the top screen is `routeName` and one of its parameters is `targetId`. */
function isShowing(routeName: string, targetId: string): boolean {
  const route = navigationRef.getCurrentRoute();
  return (
    route?.name === routeName &&
    Object.values(route.params ?? {}).includes(targetId)
  );
}

/** The celebration covers a tab or the friend's profile, never a form or a chat. */
function canCelebrate(friendId: string): boolean {
  return (
    navigationRef.getRootState()?.routes.at(-1)?.name === 'Tabs' ||
    isShowing('UserDetail', friendId) ||
    isShowing('NewFriend', friendId)
  );
}

function presentNotification({
  notification_type: type,
  target_id: targetId,
}: FrameOfType<'notification'>): void {
  // A newer server can send a type that this build does not have.
  if (!(type in PRESENTATIONS)) {
    return;
  }
  const {icon, openTarget} = PRESENTATIONS[type];
  if (type === 'new_friend' && canCelebrate(targetId)) {
    openTarget(targetId);
    return;
  }
  showToast({
    type: 'info',
    icon,
    title: i18n.t(`notifications.${type}.title`),
    message: i18n.t(`notifications.${type}.message`),
    onPress: () => openTarget(targetId),
  });
}

async function presentMessage({
  conversation_id: conversationId,
  body,
}: FrameOfType<'message.new'>): Promise<void> {
  const conversation = await queryClient
    .ensureQueryData(getConversationOptions(conversationId))
    .catch(() => null);
  if (conversation !== null && !isShowing('ChatRoom', conversationId)) {
    showToast({
      type: 'info',
      icon: PRESENTATIONS.message.icon,
      title: conversation.partner.nickname,
      message: body ?? i18n.t('notifications.message.message'),
      onPress: () => openRoom(conversationId),
    });
  }
}

function presentRefusal(clientId: string): void {
  const message = findQueuedMessage(clientId);
  if (
    message?.status === 'refused' &&
    !isShowing('ChatRoom', message.conversationId)
  ) {
    showToast({
      type: 'error',
      title: i18n.t('notifications.refusal'),
      message: message.body,
      onPress: () => openRoom(message.conversationId),
    });
  }
}

/** Shows the toast or the celebration that `frame` calls for, if any. */
export function presentFrame(frame: ServerFrame): void {
  if (frame.type === 'notification') {
    presentNotification(frame);
  } else if (frame.type === 'message.new' && frame.should_notify) {
    void presentMessage(frame);
  } else if (frame.type === 'error' && frame.client_id) {
    presentRefusal(frame.client_id);
  }
}
