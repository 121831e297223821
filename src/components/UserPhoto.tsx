import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import Svg, {Path, Rect, Text as SvgText} from 'react-native-svg';
import {splitGraphemes} from 'unicode-segmenter/grapheme';

import {useClub} from './ClubsContext';
import {Photo} from './Photo';
import {FONT_FAMILY} from './theme/typography';

export interface PhotoUser {
  nickname: string;
  club_id: number;
  thumbnail_url?: string | null;
}

interface UserPhotoProps extends Pick<ViewProps, 'className' | 'style'> {
  user: PhotoUser;
  /** Defaults to `user.thumbnail_url`. */
  url?: string | null;
  label?: string;
}

const BALL_SEAMS_PATH = 'M4 0q26 50 0 100M96 0q-26 50 0 100';

function InitialPlaceholder({user}: {user: PhotoUser}): ReactElement {
  const {fill, letter} = useClub(user.club_id).colors;
  const [initial = ''] = splitGraphemes(user.nickname);

  return (
    <View className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="xMidYMid slice">
        <Rect width={100} height={100} fill={fill} />
        <Path
          d={BALL_SEAMS_PATH}
          fill="none"
          stroke={letter}
          strokeWidth={0.8}
          opacity={0.22}
        />
        <Path
          d={BALL_SEAMS_PATH}
          fill="none"
          stroke={letter}
          strokeWidth={7}
          strokeDasharray="1.2 7"
          opacity={0.22}
        />
        <SvgText
          x={50}
          y={64}
          textAnchor="middle"
          fontFamily={FONT_FAMILY}
          fontWeight="700"
          fontSize={38}
          fill={letter}>
          {initial.toUpperCase()}
        </SvgText>
      </Svg>
    </View>
  );
}

/** A user's photo, or their initial on their club's colour when there is none or it fails to load. */
export function UserPhoto({
  user,
  url = user.thumbnail_url,
  ...props
}: UserPhotoProps): ReactElement {
  const initial = <InitialPlaceholder user={user} />;
  // Offline, the thumbnail from a list may be cached when the full photo is not.
  const fallback =
    url === user.thumbnail_url ? (
      initial
    ) : (
      <Photo url={user.thumbnail_url} fallback={initial} className="flex-1" />
    );

  return <Photo url={url} fallback={fallback} {...props} />;
}
