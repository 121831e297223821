import {useNavigation} from '@react-navigation/native';
import {setStringAsync} from 'expo-clipboard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '../../../components/ActionSheet';
import {showToast} from '../../../components/showToast';
import type {DisplayUser} from '../../../components/useUserLabels';
import {showErrorToast} from '../../../hooks/showErrorToast';

export interface MenuMessage {
  id: string;
  body: string;
  isReceived: boolean;
}

interface MessageMenuProps {
  /** Stays set after `onClose`, so that the actions remain during the closing animation. */
  message: MenuMessage;
  partner: DisplayUser;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageMenu({
  message,
  partner,
  ...sheetProps
}: MessageMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  async function copyBody(): Promise<void> {
    await setStringAsync(message.body);
    showToast({type: 'success', message: t('chat.message.copied')});
  }

  const copyAction: SheetAction = {
    icon: 'copy',
    label: t('chat.message.copy'),
    onPress: () => copyBody().catch(showErrorToast),
  };
  const reportAction: SheetAction = {
    icon: 'flag',
    label: t('safety.menu.report.message'),
    description: t('safety.menu.reportDescription'),
    isDestructive: true,
    onPress: () =>
      navigation.navigate('Report', {
        subject: {
          targetType: 'message',
          targetId: message.id,
          userId: partner.user_id,
          nickname: partner.nickname,
        },
      }),
  };

  return (
    <ActionSheet
      {...sheetProps}
      title={t('chat.message.menuTitle')}
      actions={message.isReceived ? [copyAction, reportAction] : [copyAction]}
    />
  );
}
