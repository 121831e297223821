import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Photo} from '../../../components/Photo';
import type {Schemas} from '../../../services/api/types';
import {PhotoFallback} from './PhotoFallback';

// A taller or wider photo is cropped here and shown whole in the viewer.
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

interface PostPhotoProps {
  photo: Schemas['PostPhoto'];
  isThumbnail: boolean;
}

export function PostPhoto({photo, isThumbnail}: PostPhotoProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, photo.width / photo.height),
  );

  return (
    <Pressable
      role="button"
      aria-label={t('timeline.photo.open')}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          photoUrl: photo.url,
          thumbnailUrl: photo.thumbnail_url,
        })
      }
      className="mt-3 active:opacity-70">
      <Photo
        url={isThumbnail ? photo.thumbnail_url : photo.url}
        fallback={<PhotoFallback />}
        className="w-full rounded-field"
        style={{aspectRatio}}
      />
    </Pressable>
  );
}
