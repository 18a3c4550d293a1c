import { Access } from '@backoffice/core';
import { useEffect } from 'react';
import { useOpen } from '@/navigation/use-open';
import { currentMembership, useSession } from '@/services/auth/session';
import { notifier } from './notifier';

/** Opens the tapped alert's item or, for several, Inventory. It changes brand or store first if it has to. */
export function useOpenTappedAlert(): void {
  const target = notifier.useTap();
  const { me, brandId, storeId } = useSession();
  const { open, canOpen } = useOpen();
  useEffect(() => {
    if (!target) return;
    const { stockItemId, storeIds } = target;
    const membership = currentMembership({ me, brandId: target.brandId });
    if (!membership || !new Access(membership.grants).can('stock.read', storeIds[0])) return notifier.clearTap();

    const isInView = storeId === null || (storeId !== undefined && (stockItemId || storeIds.includes(storeId)));
    // The screens are then rebuilt, and this runs again.
    if (brandId !== target.brandId || !isInView)
      return void useSession.setState({ brandId: target.brandId, storeId: storeIds[0] });

    notifier.clearTap();
    if (!canOpen('Inventory')) return;
    if (stockItemId) open('StockMovements', { id: stockItemId });
    else open('Inventory');
  }, [target, me, brandId, storeId, open, canOpen]);
}
