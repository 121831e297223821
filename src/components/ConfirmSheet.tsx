import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from './Button';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Notice} from './Notice';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps
  extends Pick<
    SheetProps,
    'isOpen' | 'onClose' | 'onClosed' | 'title' | 'isInline'
  > {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller sets `isOpen` to false. */
  onConfirm: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  icon = isDestructive ? 'warning' : 'info',
  isPending = false,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Sheet {...sheetProps} isTitleHidden isDismissible={!isPending}>
      <View className="items-center gap-3 py-3">
        <IconCircle
          icon={icon}
          tone={isDestructive ? 'danger' : 'accent'}
          size={64}
        />
        <Text role="heading" variant="title" className="text-center">
          {sheetProps.title}
        </Text>
        {message !== undefined && (
          <Text color="text-muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {error ? <Notice tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'accent'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="muted"
        isDisabled={isPending}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
