import type { MemberContext } from '../../../http/context';

/** Whoever may count can set a level that is not negative. All else is an edit. */
export const isCount = ({ access }: MemberContext, storeId: string, onHand: number): boolean =>
  onHand >= 0 && access.can('stock.count', storeId);
