import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import type {ErrorCode} from '../../../services/api/types';
import {retryQueuedMessage} from '../../../store/chat/messageQueue';

interface SendFailureProps {
  clientId: string;
  /** Undefined when the attempts ran out, in which case a retry is offered. */
  refusalCode?: ErrorCode;
  onDelete?: (clientId: string) => void;
}

export function SendFailure({
  clientId,
  refusalCode,
  onDelete,
}: SendFailureProps): ReactElement {
  const {t} = useTranslation();

  function getRefusalMessage(code: ErrorCode): string {
    return code === 'not_found'
      ? t('chat.message.recipientUnavailable')
      : t('chat.message.refused', {
          reason: t(`errors.code.${code}`, {defaultValue: ''}),
        });
  }

  return (
    <View className="-mb-2 min-h-11 flex-row items-center justify-end">
      {onDelete && (
        <IconButton
          icon="trash"
          variant="plain"
          label={t('chat.message.delete')}
          onPress={() => onDelete(clientId)}
        />
      )}
      {refusalCode === undefined ? (
        <Pressable
          role="button"
          onPress={() => retryQueuedMessage(clientId)}
          className="min-h-11 shrink flex-row items-center gap-1 active:opacity-70">
          <Icon name="retry" size={16} color="danger" />
          <Text variant="label" color="danger" className="shrink">
            {t('chat.message.failed')}
          </Text>
        </Pressable>
      ) : (
        <Text role="alert" variant="label" color="danger" className="shrink">
          {getRefusalMessage(refusalCode)}
        </Text>
      )}
    </View>
  );
}
