import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ComposerScreen} from '../../../components/ComposerScreen';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList, type PagedListHandle} from '../../../components/PagedList';
import {RowsSkeleton} from '../../../components/RowsSkeleton';
import {Text} from '../../../components/Text';
import type {Post} from '../../../hooks/timeline/timelineCache';
import type {CommentPosition} from '../../../hooks/timeline/useCommentForm';
import {useComments} from '../../../hooks/timeline/useComments';
import {
  useCommentDeletion,
  usePostDeletion,
} from '../../../hooks/timeline/useDeletion';
import {CommentComposer} from './CommentComposer';
import {CommentRow} from './CommentRow';
import {DeleteSheet} from './DeleteSheet';
import {PostCard} from './PostCard';

interface PostThreadProps {
  post: Post;
  header: ReactNode;
  refetchPost: () => Promise<unknown>;
}

/** A post with its comments and the comment composer. */
export function PostThread({
  post,
  header,
  refetchPost,
}: PostThreadProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const comments = useComments(post.id);
  const postDeletion = usePostDeletion();
  const commentDeletion = useCommentDeletion(post.id);
  const listRef = useRef<PagedListHandle>(null);
  const [postIdToDelete, setPostIdToDelete] = useState<string | null>(null);
  const [commentIdToDelete, setCommentIdToDelete] = useState<string | null>(
    null,
  );

  function scrollToComment(position: CommentPosition): void {
    if (position === 'first') {
      listRef.current?.scrollToTop();
    } else {
      listRef.current?.scrollToEnd();
    }
  }

  return (
    <ComposerScreen
      header={header}
      footer={<CommentComposer postId={post.id} onSent={scrollToComment} />}>
      <PagedList
        ref={listRef}
        layout="grouped"
        query={comments}
        items={comments.data}
        getKey={comment => comment.id}
        renderItem={comment => (
          <CommentRow
            comment={comment}
            onDelete={() => setCommentIdToDelete(comment.id)}
          />
        )}
        header={
          <>
            <PostCard post={post} onDelete={() => setPostIdToDelete(post.id)} />
            <Text role="heading" variant="heading" className="px-1 pt-3">
              {t('timeline.comment.count', {value: post.comment_count})}
            </Text>
          </>
        }
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            isCompact
            illustration="noComments"
            title={t('timeline.comment.emptyTitle')}
            message={t('timeline.comment.emptyMessage')}
          />
        }
        onRefresh={() => Promise.all([refetchPost(), comments.refetch()])}
      />
      <DeleteSheet
        targetType="post"
        targetId={postIdToDelete}
        deletion={postDeletion}
        onClose={() => setPostIdToDelete(null)}
        onDeleted={navigation.goBack}
      />
      <DeleteSheet
        targetType="comment"
        targetId={commentIdToDelete}
        deletion={commentDeletion}
        onClose={() => setCommentIdToDelete(null)}
      />
    </ComposerScreen>
  );
}
