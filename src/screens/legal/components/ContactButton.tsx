import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '../../../components/Button';
import {showToast} from '../../../components/showToast';

/** Opens the mail app with a message to `email`. */
export function ContactButton({email}: {email: string}): ReactElement {
  const {t} = useTranslation();

  function openMailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({type: 'error', message: t('auth.contact.noMailApp', {email})}),
    );
  }

  return (
    <Button
      icon="mail"
      label={t('auth.contact.sendMail')}
      onPress={openMailApp}
    />
  );
}
