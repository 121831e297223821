import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import {useMe} from '../../hooks/session/useMe';
import type {ScreenProps} from '../../utils/navigation';
import {SignOutSheet} from '../settings/components/SignOutSheet';
import {ProfileCompletion} from './components/ProfileCompletion';
import {ProfilePreview} from './components/ProfilePreview';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement | null {
  const {t} = useTranslation();
  const {data: me, refetch} = useMe();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  if (!me?.profile) {
    return null;
  }
  return (
    <ScrollScreen
      header={<StackHeader title={t('account.title')} />}
      onRefresh={refetch}>
      <ProfilePreview
        userId={me.user_id}
        profile={me.profile}
        onPressEdit={() => navigation.navigate('EditProfile')}
      />
      <ProfileCompletion
        profile={me.profile}
        onPressPart={() => navigation.navigate('EditProfile')}
      />
      <ListSection>
        <ListRow
          icon="heart"
          tone="like"
          title={t('account.wallet')}
          value={t('account.likeBalance', {value: me.like_balance})}
          onPress={() => navigation.navigate('Wallet')}
        />
        <ListRow
          icon="crown"
          tone="premium"
          title={t('account.membership')}
          value={t(
            me.membership.has_paid_entitlement
              ? 'account.paidMember'
              : 'account.freeMember',
          )}
          onPress={() => navigation.navigate('Membership')}
        />
        <ListRow
          icon="settings"
          tone="secondary"
          title={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListSection>
      <ListSection footnote={t('account.signedInAs', {email: me.email})}>
        <ListRow
          icon="logout"
          title={t('common.signOut')}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ListSection>
      <SignOutSheet
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </ScrollScreen>
  );
}
