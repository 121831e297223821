import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Avatar} from './Avatar';
import {Icon} from './Icon';
import {Text} from './Text';
import {useUserLabels, type DisplayUser} from './useUserLabels';

interface UserRowProps {
  user: DisplayUser;
  onPress?: () => void;
  /** Rendered beside the pressable area, so it can be a control. */
  trailing?: ReactNode;
  /** Shown below the profile line. */
  children?: ReactNode;
}

/** Each label is its own text, so the line wraps only between labels. */
function ProfileLine({user}: {user: DisplayUser}): ReactElement {
  const {t} = useTranslation();
  const {age, gender, prefecture, fanLevel} = useUserLabels(user);
  const labels = [age, gender, prefecture, fanLevel].filter(Boolean);

  return (
    <View className="flex-row flex-wrap">
      {labels.map((label, index) => (
        <Text key={label} variant="caption" color="text-muted">
          {label}
          {index < labels.length - 1 && t('components.separator')}
        </Text>
      ))}
    </View>
  );
}

export function UserRow({
  user,
  onPress,
  trailing,
  children,
}: UserRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role={onPress && 'button'}
        disabled={!onPress}
        onPress={() => onPress?.()}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-70">
        <Avatar user={user} size={52} hasBadge />
        <View className="flex-1 gap-1">
          <Text weight="bold" numberOfLines={1}>
            {user.nickname}
          </Text>
          <ProfileLine user={user} />
          {children}
        </View>
        {onPress && !trailing && (
          <Icon name="forward" size={16} color="text-muted" />
        )}
      </Pressable>
      {trailing}
    </View>
  );
}
