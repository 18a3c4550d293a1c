import { canVoidCashEntry, routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Screen } from '@/components/ui';
import { useMayChange } from '@/hooks/use-may-change';
import { useRead } from '@/hooks/use-read';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { CashEntryCard } from '../components/cash-entry-card';
import { VoidEntrySheet } from '../components/void-entry-sheet';

export function CashEntryScreen() {
  const { t } = useTranslation('payments');
  const mayChange = useMayChange();
  const { back } = useOpen();
  const storeName = useStoreName();
  const reading = useRead(routes.getCashEntry, useParams<'CashEntry'>());
  const [isVoiding, setIsVoiding] = useState(false);
  const close = () => setIsVoiding(false);
  function leave() {
    close();
    back();
  }
  return (
    <Screen title={t('entry')} subtitle={reading.data && storeName(reading.data.storeId)} onRefresh={reading.refetch}>
      <Loaded reading={reading}>
        {(entry) => (
          <>
            <CashEntryCard entry={entry} />
            {canVoidCashEntry(entry) && mayChange('cash.manage', entry) && (
              <Button kind="danger" icon="ban-outline" label={t('voidEntry')} onPress={() => setIsVoiding(true)} />
            )}
            {isVoiding && <VoidEntrySheet entry={entry} onVoided={leave} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
