import { routes, type StockItem } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/form';
import { Button, LookupSheet, Text, toast } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useSearch } from '@/hooks/use-search';
import { useUnits } from '../use-units';

interface SheetProps {
  storeId: string;
  onPick: (item: StockItem) => void;
  onClose: () => void;
}

function StockItemSheet({ storeId, ...sheet }: SheetProps) {
  const { t } = useTranslation('stock');
  const { quantity } = useUnits();
  const search = useSearch();
  const list = useList(routes.listStockItems, { storeId, q: search.q });
  return (
    <LookupSheet
      {...sheet}
      title={t('addItem')}
      search={search}
      list={list}
      describe={({ name, onHand, unit, low }) => ({
        label: name,
        detail: t(low ? 'lowOnHand' : 'quantityOnHand', { quantity: quantity(onHand, unit) }),
      })}
    />
  );
}

interface Props {
  storeId: string | undefined;
  isListed: (item: StockItem) => boolean;
  /** The form was sent without an item. */
  isNeeded: boolean;
  onAdd: (item: StockItem) => void;
}

/** Adds one of a store's stock items to a form's lines. */
export function AddItemButton({ storeId, isListed, isNeeded, onAdd }: Props) {
  const { t } = useTranslation('stock');
  const [isOpen, setIsOpen] = useState(false);
  function pick(item: StockItem) {
    setIsOpen(false);
    if (isListed(item)) toast({ tone: 'amber', title: t('alreadyListed', { name: item.name }) });
    else onAdd(item);
  }
  return (
    <>
      <Button kind="outline" icon="add" label={t('addItem')} disabled={!storeId} onPress={() => setIsOpen(true)} />
      {!storeId && <Text kind="small">{t('storeFirst')}</Text>}
      {isNeeded && <FieldError error={t('needsItem')} />}
      {isOpen && storeId && <StockItemSheet storeId={storeId} onPick={pick} onClose={() => setIsOpen(false)} />}
    </>
  );
}
