import type { ImportedField, ImportedValue, Unit } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/features/stock/use-units';
import { useFormat } from '@/hooks/use-format';

export function useValueText() {
  const { t } = useTranslation(['customers', 'common']);
  const { money, number } = useFormat();
  const { unitName } = useUnits();
  return (field: ImportedField, value: ImportedValue | null): string => {
    if (value === null) return t('common:none');
    if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (typeof value === 'string') return field === 'unit' ? unitName(value as Unit) : value;
    if (field.endsWith('Minor')) return money(value);
    return field === 'taxRatePct' ? `${number(value)}%` : number(value);
  };
}
