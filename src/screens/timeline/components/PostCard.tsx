import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Card} from '../../../components/Card';
import {useClub} from '../../../components/ClubsContext';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {Post} from '../../../hooks/timeline/timelineCache';
import {AuthorRow} from './AuthorRow';
import {PostPhoto} from './PostPhoto';

/** Enough for 280 full-width characters, but not for 280 line breaks. */
const MAX_FEED_LINE_COUNT = 14;

interface PostCardProps {
  post: Post;
  /** Opens the comments. Without it, the card is the full post that heads them. */
  onOpen?: () => void;
  onDelete: () => void;
}

export function PostCard({
  post,
  onOpen,
  onDelete,
}: PostCardProps): ReactElement {
  const {t} = useTranslation();
  const {shortName} = useClub(post.club_id);
  const topic =
    post.club_id === post.author.club_id
      ? shortName
      : t('timeline.post.topic', {club: shortName});

  return (
    <Card testID="post" className={`px-4 pt-4 ${onOpen ? 'pb-1' : 'pb-4'}`}>
      <AuthorRow
        targetType="post"
        target={post}
        detail={topic}
        onDelete={onDelete}
      />
      {onOpen ? (
        <Pressable
          role="link"
          onPress={onOpen}
          className="pt-3 active:opacity-70">
          <Text numberOfLines={MAX_FEED_LINE_COUNT}>{post.body}</Text>
        </Pressable>
      ) : (
        <Text selectable variant="heading" weight="regular" className="pt-3">
          {post.body}
        </Text>
      )}
      {post.photo && (
        <PostPhoto photo={post.photo} isThumbnail={onOpen !== undefined} />
      )}
      {onOpen && (
        <Pressable
          role="button"
          aria-label={t('timeline.comment.count', {value: post.comment_count})}
          onPress={onOpen}
          className="min-h-11 flex-row items-center gap-1.5 active:opacity-70">
          <Icon name="comment" size={18} color="text-muted" />
          <Text variant="label" color="text-muted" className="shrink">
            {post.comment_count > 0
              ? post.comment_count
              : t('timeline.comment.invitation')}
          </Text>
        </Pressable>
      )}
    </Card>
  );
}
