import type { Store } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerBox } from '@/components/form';
import { Button, ChoiceSheet } from '@/components/ui';
import { useStoreSummary } from '../wording';

interface Choice {
  stores: Store[];
  storeIds: string[];
  onChange: (storeIds: string[]) => void;
}

function StoresSheet({ stores, storeIds, onChange, onClose }: Choice & { onClose: () => void }) {
  const { t } = useTranslation(['members', 'common']);
  // What was chosen before comes first, and rows stay in place while they are ticked.
  const [earlier] = useState(() => new Set(storeIds));
  const options = [...stores]
    .sort((a, b) => Number(earlier.has(b.id)) - Number(earlier.has(a.id)))
    .map(({ id, name, address }) => ({ value: id, label: name, detail: address }));
  const chosen = new Set(storeIds);
  const hasAll = (ids: string[]) => ids.every((id) => chosen.has(id));
  const toggle = (ids: string[]) =>
    onChange(hasAll(ids) ? storeIds.filter((id) => !ids.includes(id)) : [...new Set([...storeIds, ...ids])]);
  return (
    <ChoiceSheet
      many
      title={t('storesChosen', { count: storeIds.length })}
      options={options}
      isSelected={(id) => chosen.has(id)}
      onPick={(id) => toggle([id])}
      onClose={onClose}
      footer={(shown) => {
        const ids = shown.map(({ value }) => value);
        return (
          <View className="flex-row gap-3">
            {ids.length > 1 && (
              <Button
                kind="outline"
                label={t(hasAll(ids) ? 'clearShown' : 'selectShown', { count: ids.length })}
                onPress={() => toggle(ids)}
                className="flex-1"
              />
            )}
            <Button label={t('common:done')} onPress={onClose} className="flex-1" />
          </View>
        );
      }}
    />
  );
}

/** Several stores. A search and one tap choose a whole district. */
export function StoresField({ error, ...choice }: Choice & { error?: string }) {
  const { t } = useTranslation('members');
  const summaryOf = useStoreSummary();
  const [isPicking, setIsPicking] = useState(false);
  const shown = choice.storeIds.length > 0 ? summaryOf(choice.storeIds) : undefined;
  return (
    <>
      <PickerBox label={t('stores')} error={error} shown={shown} onPress={() => setIsPicking(true)} />
      {isPicking && <StoresSheet {...choice} onClose={() => setIsPicking(false)} />}
    </>
  );
}
