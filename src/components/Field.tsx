import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';
import {useIosAnnouncement} from './useIosAnnouncement';

export interface FieldProps {
  label: string;
  /** Translated text that replaces `hint`. */
  error?: string;
  hint?: string;
}

interface FieldLayoutProps extends FieldProps {
  /** Shown opposite `label`. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function FieldError({message}: {message: string}): ReactElement {
  useIosAnnouncement(message);

  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="label"
      color="danger"
      className="px-1">
      {message}
    </Text>
  );
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  error,
  hint,
  accessory,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 px-1">
        <Text variant="label" color="text-muted" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="text-muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
