import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components/ActionSheet';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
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
  // Outlives `openSheet`, so that a sheet keeps its title while it closes.
  const [selectedUser, setSelectedUser] = useState<BlockedUser | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'unblock' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openMenu(user: BlockedUser): void {
    unblock.reset();
    setSelectedUser(user);
    setOpenSheet('menu');
  }

  function openReport({user_id: userId, nickname}: BlockedUser): void {
    navigation.navigate('Report', {
      subject: {targetType: 'user', targetId: userId, userId, nickname},
      isBlocked: true,
    });
  }

  function handleUnblocked(): void {
    closeSheet();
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
          <BlockedUserRow user={user} onPress={() => openMenu(user)} />
        )}
        header={
          Boolean(query.data?.length) && (
            <ScreenIntro
              illustration="noBlockedUsers"
              title={t('safety.blockedUsers.introTitle')}
              message={t('safety.blockedUsers.explanation')}
            />
          )
        }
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
        <>
          <ActionSheet
            isOpen={openSheet === 'menu'}
            onClose={closeSheet}
            title={selectedUser.nickname}
            actions={[
              {
                icon: 'userTick',
                label: t('safety.blockedUsers.menuUnblock'),
                onPress: () => setOpenSheet('unblock'),
              },
              {
                icon: 'flag',
                label: t('safety.blockedUsers.menuReport'),
                onPress: () => openReport(selectedUser),
              },
            ]}
          />
          <ConfirmSheet
            isOpen={openSheet === 'unblock'}
            onClose={closeSheet}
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
        </>
      )}
    </Screen>
  );
}
