import { routes, type KeyedTill, type Till } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconCircle, ListScreen, Pill, RowCard, Sheet, Text } from '@/components/ui';
import { ConfirmationDialog } from '@/features/members/components/confirmation-dialog';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { KeySheet } from '../components/key-sheet';
import { NewTillSheet } from '../components/new-till-sheet';

type Shown = { step: 'add' } | { step: 'open' | 'rekey' | 'revoke' | 'key'; till: KeyedTill };

export function TillsScreen() {
  const { t } = useTranslation(['tills', 'common']);
  const { storeId, storeFilter } = useScope();
  const [storeName, format] = [useStoreName(), useFormat()];
  const [shown, setShown] = useState<Shown>();
  const close = () => setShown(undefined);
  const showKey = (till: KeyedTill) => setShown({ step: 'key', till });
  const lastUseOf = ({ lastUsedAt }: Till) =>
    lastUsedAt ? t('lastUsed', { time: format.dateTime(lastUsedAt) }) : t('neverUsed');
  const add = { label: t('add'), onPress: () => setShown({ step: 'add' }) };
  return (
    <ListScreen
      title={t('title')}
      subtitle={storeId ? storeName(storeId) : t('common:allStores')}
      list={useList(routes.listTills, storeFilter, { live: true })}
      add={add}
      empty={{ icon: 'calculator-outline', title: t('empty'), detail: t('emptyDetail'), action: add }}
      row={(till) => (
        <RowCard
          lead={<IconCircle name="calculator-outline" tone={till.revokedAt ? 'grey' : 'teal'} />}
          title={till.name}
          detail={lastUseOf(till)}
          pills={
            <>
              {till.revokedAt && <Pill tone="red" icon="remove-circle-outline" label={t('stopped')} />}
              {till.mayRefund && <Pill tone="amber" label={t('mayRefund')} />}
              {!storeId && <Pill icon="storefront-outline" label={storeName(till.storeId) ?? ''} />}
            </>
          }
          onPress={() => setShown({ step: 'open', till })}
        />
      )}
    >
      {shown?.step === 'add' && <NewTillSheet onMade={showKey} onClose={close} />}
      {shown?.step === 'key' && <KeySheet till={shown.till} onClose={close} />}
      {shown?.step === 'open' && (
        <Sheet title={shown.till.name} onClose={close}>
          <Text tone="muted">{lastUseOf(shown.till)}</Text>
          <Button
            kind="outline"
            icon="key-outline"
            label={t('rekey.label')}
            onPress={() => setShown({ ...shown, step: 'rekey' })}
          />
          {!shown.till.revokedAt && (
            <Button kind="danger" label={t('revoke.label')} onPress={() => setShown({ ...shown, step: 'revoke' })} />
          )}
        </Sheet>
      )}
      {(shown?.step === 'rekey' || shown?.step === 'revoke') && (
        <ConfirmationDialog
          icon="key-outline"
          title={t(`${shown.step}.title`, { name: shown.till.name })}
          detail={t(`${shown.step}.detail`)}
          confirmLabel={t(`${shown.step}.label`)}
          act={(send): Promise<KeyedTill> =>
            send(shown.step === 'rekey' ? routes.rekeyTill : routes.revokeTill, { id: shown.till.id })
          }
          onDone={(till) => till.revokedAt ?? showKey(till)}
          onClose={close}
        />
      )}
    </ListScreen>
  );
}
