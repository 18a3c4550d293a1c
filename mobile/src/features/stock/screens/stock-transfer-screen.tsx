import { routes, type StockItem } from '@backoffice/core';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldWithAction, FormChoice, FormNumber, FormScreen } from '@/components/form';
import { Fact, Section } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useStoreName, useStores } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { AddItemButton } from '../components/add-item-button';
import { useOverdrawQuestion } from '../use-overdraw-question';
import { useUnits } from '../use-units';

export function StockTransferScreen() {
  const { t } = useTranslation('stock');
  const { storeId } = useScope();
  const { back } = useOpen();
  const { quantity, unitName } = useUnits();
  const storeName = useStoreName();
  const overdrawQuestion = useOverdrawQuestion();
  const stores = (useStores('stock.edit').data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const [onlyOther, another] = stores.filter(({ value }) => value !== storeId);
  const [picked, setPicked] = useState<Record<string, StockItem>>({});
  const form = useSaveForm({
    schema: routes.transferStock.input,
    values: { fromStoreId: storeId ?? undefined, toStoreId: another ? undefined : onlyOther?.value, lines: [] },
    question: ({ lines }) =>
      lines.map(({ itemId, qty }) => picked[itemId] && overdrawQuestion(picked[itemId], qty)).find(Boolean),
    save: (transfer, send) =>
      send(routes.transferStock, {
        ...transfer,
        note: `${storeName(transfer.fromStoreId)} → ${storeName(transfer.toStoreId)}`,
      }),
    done: t('moved'),
    onSaved: () => back(),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const fromStoreId = useWatch({ control: form.control, name: 'fromStoreId' });

  function addLine(item: StockItem) {
    setPicked({ ...picked, [item.itemId]: item });
    // NaN shows as an empty field, which has to be filled in.
    append({ itemId: item.itemId, qty: NaN }, { focusName: `lines.${fields.length}.qty` });
  }
  return (
    <FormScreen form={form} title={t('move')} submitLabel={t('move')}>
      <Section>
        {/* Lines name one store's stock, so the first line fixes the store. */}
        {fields.length > 0 ? (
          <Fact label={t('from')} value={storeName(fromStoreId) ?? ''} />
        ) : (
          <FormChoice form={form} name="fromStoreId" label={t('from')} options={stores} />
        )}
        <FormChoice
          form={form}
          name="toStoreId"
          label={t('to')}
          options={stores.filter(({ value }) => value !== fromStoreId)}
        />
      </Section>
      {fields.length > 0 && (
        <Section>
          {fields.map(({ id, itemId }, index) => {
            const item = picked[itemId];
            return (
              item && (
                <FieldWithAction
                  key={id}
                  icon="trash-outline"
                  label={t('removeItem', { name: item.name })}
                  onPress={() => remove(index)}
                >
                  <FormNumber
                    form={form}
                    name={`lines.${index}.qty`}
                    kind="quantity"
                    label={item.name}
                    hint={t('onRecord', { quantity: quantity(item.onHand, item.unit) })}
                    suffix={unitName(item.unit)}
                  />
                </FieldWithAction>
              )
            );
          })}
        </Section>
      )}
      <AddItemButton
        storeId={fromStoreId}
        isListed={(item) => fields.some(({ itemId }) => itemId === item.itemId)}
        isNeeded={Boolean(form.formState.errors.lines) && fields.length === 0}
        onAdd={addLine}
      />
    </FormScreen>
  );
}
