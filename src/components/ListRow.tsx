import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';
import type {Tone} from './theme/tones';
import {useWindowClass} from './useWindowClass';

export interface ListRowProps {
  title: string;
  description?: string;
  /** The current setting, shown before the chevron, or below `title` in a narrow window or with large text. */
  value?: string;
  /** Omitted with large text, which needs the width. */
  icon?: IconName;
  /** Colours `icon`; `danger` also colours `title`. */
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  description,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const {isNarrow, hasLargeText} = useWindowClass();
  const isStacked = isNarrow || hasLargeText;
  const valueText = value !== undefined && (
    <Text
      variant="label"
      weight="regular"
      color="text-muted"
      className={isStacked ? '' : 'max-w-[45%] text-right'}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && (
        <IconCircle icon={icon} tone={tone} size={40} />
      )}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {isStacked && valueText}
        {description !== undefined && (
          <Text variant="caption" color="text-muted">
            {description}
          </Text>
        )}
      </View>
      {!isStacked && valueText}
      {trailing === undefined && onPress ? (
        <Icon name="forward" size={16} color="text-muted" />
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-70 ${
        isDisabled ? 'opacity-40' : ''
      }`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
