import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import type {Comment, Post} from '../../../hooks/timeline/timelineCache';
import {useSessionStore} from '../../../store/session';
import {formatRelativeTime} from '../../../utils/dates';

interface AuthorRowProps {
  targetType: 'post' | 'comment';
  target: Post | Comment;
  /** Precedes the time. */
  detail?: string;
  onDelete: () => void;
}

/** The heading of a post or a comment: its author, its age, and Delete or the safety menu. */
export function AuthorRow({
  targetType,
  target,
  detail,
  onDelete,
}: AuthorRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user_id: userId, nickname} = target.author;
  const isOwn = useSessionStore(state => state.session?.userId === userId);
  const age = formatRelativeTime(target.created_at, t);
  const prefix = detail ? detail + t('components.separator') : '';

  function openAuthor(): void {
    if (isOwn) {
      navigation.navigate('Account');
    } else {
      navigation.navigate('UserDetail', {userId});
    }
  }

  function openSafetyMenu(): void {
    navigation.navigate('SafetyMenu', {
      targetType,
      targetId: target.id,
      userId,
      nickname,
    });
  }

  return (
    <View className="flex-row items-center justify-between">
      <Pressable
        role="button"
        aria-label={`${nickname}, ${prefix}${age}`}
        onPress={openAuthor}
        className="min-h-11 shrink flex-row items-center gap-3 active:opacity-70">
        <Avatar
          user={target.author}
          size={targetType === 'post' ? 44 : 36}
          hasBadge
        />
        <View className="shrink">
          <Text weight="bold" numberOfLines={1}>
            {nickname}
          </Text>
          <View className="flex-row flex-wrap">
            <Text variant="caption" color="text-muted">
              {prefix}
            </Text>
            <Text variant="caption" color="text-muted">
              {age}
            </Text>
          </View>
        </View>
      </Pressable>
      <IconButton
        variant="plain"
        icon={isOwn ? 'trash' : 'more'}
        label={t(`timeline.${targetType}.${isOwn ? 'delete' : 'menu'}`)}
        onPress={isOwn ? onDelete : openSafetyMenu}
        className="-mr-2"
      />
    </View>
  );
}
