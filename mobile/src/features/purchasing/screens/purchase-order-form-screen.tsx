import { costOfPurchase, routes, type StockItem } from '@backoffice/core';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError, FormChoice, FormScreen, StoreField } from '@/components/form';
import { Button, Fact, Loaded, Section, Text, toast } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useAll, useRead } from '@/hooks/use-read';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { LineFields, type LineItem } from '../components/line-fields';
import { StockItemSheet } from '../components/stock-item-sheet';
import { SupplierSheet } from '../components/supplier-sheet';

export function PurchaseOrderFormScreen() {
  const { t } = useTranslation('purchasing');
  const { t: common } = useTranslation();
  const opened = useParams<'PurchaseOrderForm'>()?.order;
  const order = useRead(routes.getPurchaseOrder, { id: opened?.id ?? '' }, { enabled: !!opened }).data ?? opened;
  const scope = useScope();
  const { back, replace } = useOpen();
  const { money } = useFormat();
  const storeName = useStoreName();
  const suppliers = useAll(routes.listSuppliers, { brandId: scope.brandId });
  const [sheet, setSheet] = useState<'item' | 'supplier'>();
  const [pickedItems, setPickedItems] = useState<[string, LineItem][]>([]);
  const savedLines = [...(opened?.lines ?? []), ...(order?.lines ?? [])];
  const items = new Map([...savedLines.map((line): [string, LineItem] => [line.stockItemId, line]), ...pickedItems]);
  const form = useRecordForm({
    schema: routes.createPurchaseOrder.input,
    record: order,
    valuesOf: (saved) => ({
      storeId: saved?.storeId ?? scope.storeId ?? undefined,
      supplierId: saved?.supplierId,
      lines: (saved?.lines ?? []).map(({ stockItemId, qtyOrdered, unitCostMinor }) => ({
        stockItemId,
        qtyOrdered,
        unitCostMinor,
      })),
    }),
    save: (valid, send, onlyChanged) =>
      order ? send(routes.updatePurchaseOrder, onlyChanged(valid)) : send(routes.createPurchaseOrder, valid),
    onSaved: ({ id }) => (order ? back() : replace('PurchaseOrder', { id })),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const [storeId, lines] = useWatch({ control: form.control, name: ['storeId', 'lines'] });
  const total = costOfPurchase(
    lines
      .filter(({ qtyOrdered, unitCostMinor }) => Number.isFinite(qtyOrdered) && Number.isFinite(unitCostMinor))
      .map((line) => ({ ...line, costPer: items.get(line.stockItemId)?.costPer ?? 1 })),
  );

  function addLine(item: StockItem) {
    setSheet(undefined);
    if (fields.some(({ stockItemId }) => stockItemId === item.id))
      return toast({ tone: 'amber', title: t('alreadyAdded', { name: item.name }) });
    setPickedItems([...pickedItems, [item.id, item]]);
    // NaN shows as an empty field, which has to be filled in.
    append({ stockItemId: item.id, qtyOrdered: NaN, unitCostMinor: item.avgUnitCostMinor || NaN });
  }

  return (
    <FormScreen
      form={form}
      title={t(order ? 'editOrder' : 'newOrder')}
      submitLabel={t('saveDraft')}
      footer={<Fact strong label={t('total')} value={money(total)} />}
    >
      <Section>
        {/* Lines name one store's stock, so the first line fixes the store. */}
        {order || fields.length > 0 ? (
          <Fact label={common('store')} value={storeName(storeId) ?? ''} />
        ) : (
          <StoreField form={form} name="storeId" />
        )}
        <FormChoice
          form={form}
          name="supplierId"
          label={t('supplier')}
          options={(suppliers.data ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        />
        {suppliers.isError && <Loaded reading={suppliers}>{() => null}</Loaded>}
        <Button kind="link" icon="add" label={t('addSupplier')} onPress={() => setSheet('supplier')} />
      </Section>
      {fields.map(({ id, stockItemId }, index) => {
        const item = items.get(stockItemId);
        return (
          item && (
            <LineFields
              key={id}
              form={form}
              item={item}
              quantityName={`lines.${index}.qtyOrdered`}
              costName={`lines.${index}.unitCostMinor`}
              onRemove={() => remove(index)}
            />
          )
        );
      })}
      <Button kind="outline" icon="add" label={t('addItem')} disabled={!storeId} onPress={() => setSheet('item')} />
      {!storeId && <Text kind="small">{t('storeFirst')}</Text>}
      {form.formState.errors.lines && fields.length === 0 && <FieldError error={t('needsItem')} />}
      {sheet === 'item' && <StockItemSheet storeId={storeId} onPick={addLine} onClose={() => setSheet(undefined)} />}
      {sheet === 'supplier' && (
        <SupplierSheet
          onSaved={({ id }) => form.setValue('supplierId', id, { shouldDirty: true, shouldValidate: true })}
          onClose={() => setSheet(undefined)}
        />
      )}
    </FormScreen>
  );
}
