import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button} from '../../../components/Button';
import {useThemeColors} from '../../../components/theme/ThemeProvider';
import type {OlderHistory} from '../../../hooks/chat/useRoomHistory';

export function OlderHistoryStatus({
  isError,
  loadMore,
}: OlderHistory): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();

  return (
    <View className="min-h-14 items-center justify-end px-gutter">
      {isError ? (
        <Button
          variant="muted"
          size="small"
          icon="refresh"
          label={t('chat.room.loadOlder')}
          onPress={loadMore}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors['text-muted']}
          className="py-3"
        />
      )}
    </View>
  );
}
