import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components/ActionSheet';
import {useSignOut} from '../../../hooks/session/useSignOut';

interface LeaveSetupSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The two exits of a user who has no profile yet. */
export function LeaveSetupSheet(props: LeaveSetupSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <ActionSheet
      {...props}
      title={t('profile.setup.leaveTitle')}
      actions={[
        {
          label: t('common.signOut'),
          description: t('profile.setup.signOutDescription'),
          icon: 'logout',
          onPress: signOut.mutate,
        },
        {
          label: t('profile.setup.deleteAccount'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ]}
    />
  );
}
