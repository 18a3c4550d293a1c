import { routes, units, type Item, type StockItem } from '@backoffice/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormNumber, FormScreen, FormText, StoreField } from '@/components/form';
import { Loaded, Screen, Section } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { useSettled } from '@/hooks/use-search';
import { useOpen, useParams } from '@/navigation/use-open';
import { ArchiveButton } from '../components/archive-button';
import { usualCostPer, useUnits } from '../use-units';

const schema = routes.createStockItem.input;

/** The brand's item that a stock item of this name would join. */
function useNamesake(typed: string): Item | undefined {
  const name = useSettled(schema.shape.name.safeParse(typed).data);
  const { brandId, can } = useScope();
  const enabled = name !== undefined && can(routes.listItems.access);
  return useRead(routes.listItems, { brandId, name }, { enabled }).data?.items[0];
}

function StockItemForm({ item }: { item?: StockItem }) {
  const { t } = useTranslation('stock');
  const { t: common } = useTranslation();
  const { storeId, can } = useScope();
  // Whoever may not look up the brand's items learns their basis from the server's refusal.
  const [refusedBasis, setRefusedBasis] = useState<Partial<Item>>();
  const { back } = useOpen();
  const { unitName, costUnit } = useUnits();
  const form = useRecordForm({
    schema,
    record: item,
    valuesOf: (saved) => ({
      storeId: saved?.storeId ?? storeId ?? undefined,
      name: saved?.name ?? '',
      unit: saved?.unit ?? 'pcs',
      reorderLevel: saved?.reorderLevel ?? 0,
      avgUnitCostMinor: saved?.avgUnitCostMinor || undefined,
    }),
    together: [['unit', 'costPer']],
    save: (valid, send, onlyChanged): Promise<StockItem> =>
      item
        ? send(routes.updateStockItem, onlyChanged({ ...valid, costPer }))
        : send(routes.createStockItem, { ...valid, costPer }),
    done: common('saved'),
    onSaved: () => back(),
    onRefused: ({ code, details }) => code === 'item_cost_basis_differs' && setRefusedBasis(details),
  });
  const [name, unit] = useWatch({ control: form.control, name: ['name', 'unit'] });
  const shared = useNamesake(item ? '' : name);
  // All the brand's stores cost an item on one basis.
  const known = item ?? shared ?? refusedBasis;
  const costPer: 1 | 1000 | undefined = schema.shape.costPer.parse(
    known?.unit === unit ? known.costPer : usualCostPer(unit),
  );
  return (
    <FormScreen form={form} title={t(item ? 'editItem' : 'addItem')}>
      <Section>
        {!item && <StoreField form={form} name="storeId" />}
        <FormText form={form} name="name" label={common('name')} />
        <FormChips
          form={form}
          name="unit"
          label={t('unit')}
          hint={
            item && item.unit !== unit ? t('unitChanged') : shared && t('sharedItem', { unit: unitName(shared.unit) })
          }
          options={units.map((value) => ({ value, label: unitName(value) }))}
        />
      </Section>
      <Section>
        {!item && (
          <FormNumber
            form={form}
            name="onHand"
            kind="quantity"
            label={t('onHand')}
            hint={t('onHandHint')}
            suffix={unitName(unit)}
          />
        )}
        <FormNumber
          form={form}
          name="reorderLevel"
          kind="quantity"
          whenEmpty={0}
          label={t('reorderLevel')}
          hint={t('reorderHint')}
          suffix={unitName(unit)}
        />
        {can('costs.read', item?.storeId) && (
          <FormNumber
            form={form}
            name="avgUnitCostMinor"
            kind="money"
            whenEmpty={0}
            label={t('averageCost', { unit: costUnit({ unit, costPer }) })}
            hint={t('costHint')}
          />
        )}
      </Section>
      {item && (
        <ArchiveButton
          record={item}
          update={(send, change) => send(routes.updateStockItem, change)}
          onSaved={() => back()}
        />
      )}
    </FormScreen>
  );
}

export function StockItemFormScreen() {
  const { t } = useTranslation('stock');
  const id = useParams<'StockItemForm'>()?.id;
  const reading = useRead(routes.getStockItem, { id: id ?? '' }, { enabled: id !== undefined });
  if (!id || reading.data) return <StockItemForm item={reading.data} />;
  return (
    <Screen title={t('editItem')}>
      <Loaded reading={reading}>{() => null}</Loaded>
    </Screen>
  );
}
