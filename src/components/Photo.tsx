import {Image, type ImageContentFit} from 'expo-image';
import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {PhotoBaseUrlContext} from './PhotoBaseUrlContext';
import {useIsOnline} from './useIsOnline';

interface PhotoProps extends Pick<ViewProps, 'className' | 'style'> {
  /** A server path such as `/photos/<key>`, or a complete URI. */
  url: string | null | undefined;
  /** The accessibility label; a photo without one is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Shown when `url` is null or fails to load. */
  fallback?: ReactNode;
}

/**
 * The default, `disk`, decodes a photo again each time a list cell is recycled.
 * A local file is kept out of the disk cache, where a picked original would outlive its deletion.
 */
function getCachePolicy(url: string): 'memory' | 'memory-disk' {
  return url.startsWith('file:') ? 'memory' : 'memory-disk';
}

export function Photo({
  url,
  label,
  contentFit = 'cover',
  fallback,
  className = '',
  style,
}: PhotoProps): ReactElement {
  const baseUrl = useContext(PhotoBaseUrlContext);
  const [failedUrl, setFailedUrl] = useState<string>();
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();

  // A photo that failed offline is requested again after a reconnect.
  useEffect(() => setFailedUrl(undefined), [isOnline]);

  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      aria-hidden={label === undefined}
      className={`overflow-hidden ${
        contentFit === 'cover' ? 'bg-surface-muted' : ''
      } ${className}`}
      style={style}>
      {url && url !== failedUrl ? (
        <Image
          source={{uri: url.startsWith('/') ? baseUrl + url : url}}
          recyclingKey={url}
          cachePolicy={getCachePolicy(url)}
          contentFit={contentFit}
          accessibilityLabel=""
          transition={isMotionReduced ? 0 : 150}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}
