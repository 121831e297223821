import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {
  useBlockedUsers,
  useUnblockUser,
  type BlockedUser,
} from '../../hooks/safety/useBlocks';
import {getErrorMessage} from '../../services/api/errorMessages';
import type {ScreenProps} from '../../utils/navigation';
import {BlockedUserRow} from './components/BlockedUserRow';

export function BlockedUsersScreen({
  navigation,
}: ScreenProps<'BlockedUsers'>): ReactElement {
  const {t} = useTranslation();
  const query = useBlockedUsers();
  const unblock = useUnblockUser();
  // Outlives `isConfirming`, so that the sheet keeps its title while it closes.
  const [selectedUser, setSelectedUser] = useState<BlockedUser | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(user: BlockedUser): void {
    unblock.reset();
    setSelectedUser(user);
    setIsConfirming(true);
  }

  function handleUnblocked(): void {
    setIsConfirming(false);
    showToast({type: 'success', message: t('safety.blockedUsers.done')});
  }

  return (
    <Screen header={<StackHeader title={t('safety.blockedUsers.title')} />}>
      <PagedList
        query={query}
        items={query.data}
        layout="grouped"
        getKey={user => user.user_id}
        renderItem={user => (
          <BlockedUserRow
            user={user}
            onPressUnblock={() => openConfirmation(user)}
          />
        )}
        skeleton={<RowsSkeleton rowCount={3} />}
        empty={
          <EmptyState
            illustration="noBlockedUsers"
            title={t('safety.blockedUsers.emptyTitle')}
            message={t('safety.blockedUsers.emptyMessage')}
            action={{
              variant: 'muted',
              icon: 'shield',
              label: t('safety.blockedUsers.openGuide'),
              onPress: () => navigation.navigate('Legal', {document: 'safety'}),
            }}
          />
        }
      />
      {selectedUser !== null && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          icon="userTick"
          title={t('safety.blockedUsers.confirmTitle', {
            nickname: selectedUser.nickname,
          })}
          message={t('safety.blockedUsers.confirmMessage')}
          confirmLabel={t('safety.blockedUsers.confirm')}
          isPending={unblock.isPending}
          error={unblock.isError ? getErrorMessage(unblock.error) : undefined}
          onConfirm={() =>
            unblock.mutate(selectedUser.user_id, {onSuccess: handleUnblocked})
          }
        />
      )}
    </Screen>
  );
}
