import { routes, type StockItem } from '@backoffice/core';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSummary } from '@/features/home/use-summary';
import { useUnits } from '@/features/stock/use-units';
import { useFormat } from '@/hooks/use-format';
import { useAll } from '@/hooks/use-read';
import { ScopeContext, useScope } from '@/hooks/use-scope';
import { useStoreName, useStores } from '@/hooks/use-stores';
import { notifier } from '../notifier';
import { takeCrossings, useAlerts } from '../state';
import { useOpenTappedAlert } from '../use-open-tapped-alert';

const MOST_NAMES = 4;

function namesOf(items: StockItem[]): string {
  const names = [...new Set(items.map(({ name }) => name))];
  return names.slice(0, MOST_NAMES).join(', ') + (names.length > MOST_NAMES ? '…' : '');
}

function Watcher() {
  const { t } = useTranslation('alerts');
  const { brandId, membership } = useScope();
  const { number } = useFormat();
  const { quantity } = useUnits();
  const storeName = useStoreName();
  const hasSeveralStores = (useStores().data?.length ?? 0) > 1;
  const [startedAt] = useState(Date.now);
  const stamp = useSummary({ live: true }).data?.lowStockStamp;
  const { data: low, dataUpdatedAt, refetch } = useAll(routes.listStockItems, { brandId, low: true });
  useEffect(() => void refetch(), [stamp, refetch]);

  function describe({ name, onHand, unit, storeId }: StockItem) {
    const left = { quantity: quantity(onHand, unit), store: storeName(storeId) };
    return { title: t('oneLow', { name }), body: t(hasSeveralStores && left.store ? 'leftIn' : 'left', left) };
  }

  const announce = useEffectEvent((items: StockItem[]) => {
    const crossed = takeCrossings(membership, items);
    const [first] = crossed;
    if (!first) return;
    const otherStores = new Set(crossed.map(({ storeId }) => storeId).filter((id) => id !== first.storeId));
    const isSingle = crossed.length === 1;
    void notifier.show({
      ...(isSingle
        ? describe(first)
        : { title: t('severalLow', { number: number(crossed.length) }), body: namesOf(crossed) }),
      target: { brandId, storeIds: [first.storeId, ...otherStores], ...(isSingle && { stockItemId: first.id }) },
    });
  });

  useEffect(() => {
    // The cache may be days old, and says nothing of what has crossed since.
    if (low && dataUpdatedAt >= startedAt) announce(low);
  }, [low, dataUpdatedAt, startedAt]);
  return null;
}

/** Watches all of the person's stores in the open brand, and follows a tap on an alert. */
export function LowStockAlerts() {
  const scope = useContext(ScopeContext);
  const isActive = useAlerts(({ isOn, isBlocked }) => isOn && !isBlocked);
  useOpenTappedAlert();
  return isActive && scope?.access.can('stock.read') ? <Watcher key={scope.brandId} /> : null;
}
