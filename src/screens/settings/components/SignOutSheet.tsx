import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import type {SheetProps} from '../../../components/Sheet';
import {useSignOut} from '../../../hooks/session/useSignOut';

export function SignOutSheet(
  props: Pick<SheetProps, 'isOpen' | 'onClose'>,
): ReactElement {
  const {t} = useTranslation();
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      {...props}
      icon="logout"
      isDestructive
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={t('common.signOut')}
      isPending={signOut.isPending}
      onConfirm={signOut.mutate}
    />
  );
}
