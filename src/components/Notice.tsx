import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useThemeColors} from './theme/ThemeProvider';
import {TONES, type Tone} from './theme/tones';
import {useIosAnnouncement} from './useIosAnnouncement';
import {useWindowClass} from './useWindowClass';

interface NoticeProps {
  message: string;
  title?: string;
  /** `danger` is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = tone === 'danger' ? 'warning' : 'info',
  children,
}: NoticeProps): ReactElement {
  const colors = useThemeColors();
  const {hasLargeText} = useWindowClass();
  const {background, foreground} = TONES[tone];
  useIosAnnouncement(tone === 'danger' ? message : null);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-field px-4 py-3.5"
      style={{backgroundColor: colors[background]}}>
      {!hasLargeText && (
        <Icon name={icon} size={title ? 26 : 20} color={foreground} />
      )}
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular" color={foreground}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
