import type {LedgerEntry} from '@sotto/domain/credits';
import type {ReactElement} from 'react';

import {BalanceCard} from '../../../components/features/membership/BalanceCard';
import {Screen, ScreenHeader, ScreenList} from '../../../components/layout';
import {ErrorNotice} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {LedgerPlaceholder} from './LedgerPlaceholder';
import {LedgerRow} from './LedgerRow';
import {SessionLedgerRow} from './SessionLedgerRow';
import {styles} from './styles';
import {useLedger} from './useLedger';

function renderEntry({item: entry}: {item: LedgerEntry}): ReactElement {
  const isAboutSession =
    entry.reason === 'session' || entry.reason === 'refund';
  return isAboutSession && entry.refId ? (
    <SessionLedgerRow entry={entry} sessionId={entry.refId} />
  ) : (
    <LedgerRow entry={entry} />
  );
}

export function CreditHistory(): ReactElement {
  const navigation = useAppNavigation();
  const ledger = useLedger();
  return (
    <Screen
      isScrollable={false}
      hasGutter={false}
      header={
        <ScreenHeader title="Credit history" onBack={navigation.goBack} />
      }>
      <ScreenList
        data={ledger.data}
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        onEndReached={ledger.loadNextPage}
        ListHeaderComponent={BalanceCard}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          <ErrorNotice message={ledger.errorMessage} onRetry={ledger.retry} />
        }
        placeholder={<LedgerPlaceholder ledger={ledger} />}
      />
    </Screen>
  );
}
