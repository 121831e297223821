import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {invalidateRoots} from '../../hooks/queryKeys';
import {useLedger} from '../../hooks/wallet/useLedger';
import {BalanceCard} from './components/BalanceCard';
import {LedgerRow} from './components/LedgerRow';

export function WalletScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useLedger();

  return (
    <Screen header={<StackHeader title={t('wallet.title')} />}>
      <PagedList
        layout="grouped"
        query={query}
        items={query.data}
        getKey={entry => entry.id}
        renderItem={entry => <LedgerRow entry={entry} />}
        onRefresh={() => invalidateRoots('ledger', 'me')}
        skeleton={<RowsSkeleton />}
        header={
          <>
            <BalanceCard />
            <Text role="heading" variant="heading" className="px-1 pt-3">
              {t('wallet.history')}
            </Text>
          </>
        }
        empty={
          <EmptyState
            illustration="wallet"
            title={t('wallet.emptyTitle')}
            message={t('wallet.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
