import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import type {Comment} from '../../../hooks/timeline/timelineCache';
import {AuthorRow} from './AuthorRow';

interface CommentRowProps {
  comment: Comment;
  onDelete: () => void;
}

export function CommentRow({comment, onDelete}: CommentRowProps): ReactElement {
  return (
    <View testID="comment" className="gap-1 py-3">
      <AuthorRow targetType="comment" target={comment} onDelete={onDelete} />
      <Text selectable className="pl-12">
        {comment.body}
      </Text>
    </View>
  );
}
