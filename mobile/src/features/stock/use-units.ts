import type { Unit } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';

const thousands: Partial<Record<Unit, Unit>> = { g: 'kg', ml: 'l' };

/** A gram or a millilitre often costs less than the smallest coin, so they are costed by the thousand. */
export const usualCostPer = (unit: Unit) => (thousands[unit] ? 1000 : 1);

export function useUnits() {
  const { t } = useTranslation('stock');
  const { number } = useFormat();
  const unitName = (unit: Unit): string => t(`units.${unit}`);
  const quantity = (value: number, unit: Unit) => `${number(value)} ${unitName(unit)}`;
  const change = (delta: number, unit: Unit) => `${delta > 0 ? '+' : ''}${quantity(delta, unit)}`;
  /** What a cost is for: "kg" for 1000 g. */
  const costUnit = ({ unit, costPer = 1 }: { unit: Unit; costPer?: number }): string => {
    if (costPer === 1) return unit === 'pcs' ? t('piece') : unitName(unit);
    const larger = thousands[unit];
    return larger ? unitName(larger) : quantity(costPer, unit);
  };
  return { unitName, quantity, change, costUnit };
}
