import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/ScrollScreen';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {useMe} from '../../hooks/session/useMe';
import {showErrorToast} from '../../hooks/showErrorToast';
import type {ScreenProps} from '../../utils/navigation';
import {AccountExitSection} from '../settings/components/AccountExitSection';

export function SuspendedScreen({
  navigation,
}: ScreenProps<'Suspended'>): ReactElement {
  const {t} = useTranslation();
  const {data: me, refetch, isFetching} = useMe();

  // The navigator leaves this screen by itself once the status is active.
  async function checkStatus(): Promise<void> {
    const {data, error} = await refetch();
    if (error !== null) {
      showErrorToast(error);
    } else if (data?.status === 'suspended') {
      showToast({type: 'info', message: t('safety.suspended.stillSuspended')});
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('common.appName')} onBack={null} />}
      onRefresh={checkStatus}
      footer={
        <Button
          variant="inverse"
          icon="refresh"
          label={t('safety.suspended.checkStatus')}
          isPending={isFetching}
          onPress={checkStatus}
        />
      }>
      <EmptyState
        isCompact
        illustration="suspended"
        title={t('safety.suspended.title')}
        message={t('safety.suspended.message')}
      />
      {me?.suspension_reason ? (
        <Notice
          tone="danger"
          title={t('safety.suspended.reasonTitle')}
          message={me.suspension_reason}
        />
      ) : null}
      <ListSection title={t('safety.suspended.contactTitle')}>
        <ListRow
          icon="mail"
          tone="secondary"
          title={t('safety.suspended.contact')}
          description={me?.contact_email}
          onPress={() => navigation.navigate('Legal', {document: 'contact'})}
        />
      </ListSection>
      <AccountExitSection />
    </ScrollScreen>
  );
}
