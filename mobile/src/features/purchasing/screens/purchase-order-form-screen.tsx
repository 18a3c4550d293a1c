import {
  costOfPurchase,
  limits,
  routes,
  type ReorderLine,
  type RouteArguments,
  type StockItem,
} from '@backoffice/core';
import { useState } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormScreen, StoreField } from '@/components/form';
import { Button, Fact, Loaded, Notice, Section, toast } from '@/components/ui';
import { AddItemButton } from '@/features/stock/components/add-item-button';
import { useUnits } from '@/features/stock/use-units';
import { useFormat } from '@/hooks/use-format';
import { useAll, useRead } from '@/hooks/use-read';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen, useParams } from '@/navigation/use-open';
import { LineFields, useDrawnLines, type LineItem } from '../components/line-fields';
import { LowItemsButton } from '../components/low-items-button';
import { SupplierSheet } from '../components/supplier-sheet';

type Draft = RouteArguments<typeof routes.createPurchaseOrder>;
type ShownItem = LineItem & { detail?: string };

const fieldsOfLine = ({ stockItemId, qtyOrdered, unitCostMinor }: Draft['lines'][number]) => ({
  stockItemId,
  qtyOrdered,
  unitCostMinor,
});

/** Apart from the form, so that typing in one line does not draw the others again. */
function Total({ control, items }: { control: Control<Draft>; items: Map<string, LineItem> }) {
  const { t } = useTranslation('purchasing');
  const { money } = useFormat();
  const lots = useWatch({ control, name: 'lines' })
    .filter(({ qtyOrdered, unitCostMinor }) => Number.isFinite(qtyOrdered) && Number.isFinite(unitCostMinor))
    .map((line) => ({ ...line, costPer: items.get(line.stockItemId)?.costPer ?? 1 }));
  return <Fact strong label={t('total')} value={money(costOfPurchase(lots))} />;
}

export function PurchaseOrderFormScreen() {
  const { t } = useTranslation('purchasing');
  const { t: common } = useTranslation();
  const opened = useParams<'PurchaseOrderForm'>()?.order;
  const order = useRead(routes.getPurchaseOrder, { id: opened?.id ?? '' }, { enabled: !!opened }).data ?? opened;
  const scope = useScope();
  const { back, replace } = useOpen();
  const { quantity } = useUnits();
  const storeName = useStoreName();
  const suppliers = useAll(routes.listSuppliers, { brandId: scope.brandId });
  const [isAddingSupplier, setIsAddingSupplier] = useState(false);
  const [pickedItems, setPickedItems] = useState<[string, ShownItem][]>([]);
  const savedLines = [...(opened?.lines ?? []), ...(order?.lines ?? [])];
  const items = new Map([...savedLines.map((line): [string, ShownItem] => [line.stockItemId, line]), ...pickedItems]);
  const form = useRecordForm({
    schema: routes.createPurchaseOrder.input,
    record: order,
    valuesOf: (saved) => ({
      storeId: saved?.storeId ?? scope.storeId ?? undefined,
      supplierId: saved?.supplierId,
      lines: (saved?.lines ?? []).map(fieldsOfLine),
    }),
    save: (valid, send, onlyChanged) =>
      order ? send(routes.updatePurchaseOrder, onlyChanged(valid)) : send(routes.createPurchaseOrder, valid),
    onSaved: ({ id }) => (order ? back() : replace('PurchaseOrder', { id })),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const storeId = useWatch({ control: form.control, name: 'storeId' });
  const drawnLines = useDrawnLines(fields.length);
  const isListed = (id: string) => fields.some(({ stockItemId }) => stockItemId === id);

  function addLine(item: StockItem) {
    setPickedItems([...pickedItems, [item.id, item]]);
    // NaN shows as an empty field, which has to be filled in.
    append({ stockItemId: item.id, qtyOrdered: NaN, unitCostMinor: item.avgUnitCostMinor || NaN });
  }

  function addLowLines(low: ReorderLine[]) {
    const fitting = low.slice(0, Math.max(limits.orderLines - fields.length, 0));
    if (fitting.length < low.length) toast({ tone: 'amber', title: t('orderFull', { limit: limits.orderLines }) });
    const shown = fitting.map((line): [string, ShownItem] => {
      const [onHand, onOrder] = [quantity(line.onHand, line.unit), quantity(line.onOrder, line.unit)];
      return [line.stockItemId, { ...line, detail: t('supply', { onHand, onOrder }) }];
    });
    setPickedItems([...pickedItems, ...shown]);
    append(fitting.map(fieldsOfLine), { shouldFocus: false });
  }

  return (
    <FormScreen
      form={form}
      title={t(order ? 'editOrder' : 'newOrder')}
      submitLabel={t('saveDraft')}
      footer={<Total control={form.control} items={items} />}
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
        {scope.can('suppliers.edit') ? (
          <Button kind="link" icon="add" label={t('addSupplier')} onPress={() => setIsAddingSupplier(true)} />
        ) : (
          suppliers.data?.length === 0 && <Notice title={t('noSuppliers')} detail={t('askForSupplier')} />
        )}
      </Section>
      {fields.slice(0, drawnLines).map(({ id, stockItemId }, index) => {
        const item = items.get(stockItemId);
        return (
          item && (
            <LineFields
              key={id}
              form={form}
              item={item}
              detail={item.detail}
              quantityName={`lines.${index}.qtyOrdered`}
              costName={`lines.${index}.unitCostMinor`}
              onRemove={() => remove(index)}
            />
          )
        );
      })}
      {storeId ? <LowItemsButton storeId={storeId} isListed={isListed} onAdd={addLowLines} /> : null}
      <AddItemButton
        storeId={storeId}
        isListed={({ id }) => isListed(id)}
        isNeeded={Boolean(form.formState.errors.lines) && fields.length === 0}
        onAdd={addLine}
      />
      {isAddingSupplier && (
        <SupplierSheet
          onSaved={({ id }) => form.setValue('supplierId', id, { shouldDirty: true, shouldValidate: true })}
          onClose={() => setIsAddingSupplier(false)}
        />
      )}
    </FormScreen>
  );
}
