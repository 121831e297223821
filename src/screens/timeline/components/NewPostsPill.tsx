import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Icon} from '../../../components/Icon';
import {PopIn} from '../../../components/PopIn';
import {Text} from '../../../components/Text';
import {FLOATING_SHADOW} from '../../../components/theme/shadows';
import type {Post} from '../../../hooks/timeline/timelineCache';

const MAX_AVATAR_COUNT = 3;

interface NewPostsPillProps {
  posts: Post[];
  onPress: () => void;
}

/** Floats above the list, so that its appearance moves no row. */
export function NewPostsPill({
  posts,
  onPress,
}: NewPostsPillProps): ReactElement {
  const {t} = useTranslation();
  const authorsById = new Map(
    posts.map(({author}) => [author.user_id, author]),
  );

  return (
    <View aria-live="polite" className="absolute top-6 self-center">
      <PopIn>
        <Pressable
          role="button"
          aria-label={t('timeline.newPosts')}
          onPress={onPress}
          style={FLOATING_SHADOW}
          className="min-h-11 flex-row items-center gap-2 rounded-full bg-accent pl-2 pr-4 active:opacity-70">
          <View className="flex-row pl-2">
            {[...authorsById.values()]
              .slice(0, MAX_AVATAR_COUNT)
              .map(author => (
                <View
                  key={author.user_id}
                  className="-ml-2 rounded-full border-2 border-accent">
                  <Avatar user={author} size={26} />
                </View>
              ))}
          </View>
          <Text variant="label" color="on-accent" className="shrink">
            {t('timeline.newPosts')}
          </Text>
          <Icon name="up" size={16} color="on-accent" />
        </Pressable>
      </PopIn>
    </View>
  );
}
