import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {SignOutSheet} from './SignOutSheet';

/** Sign-out and account deletion, which a suspended user also keeps. */
export function AccountExitSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <ListSection>
        <ListRow
          icon="logout"
          title={t('common.signOut')}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('safety.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      <SignOutSheet
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </>
  );
}
