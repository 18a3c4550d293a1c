import { shiftMinutes, type ShiftTimes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';

/** How long some shifts last together, as "7.5 h". */
export function useHoursText(): (shifts: ShiftTimes[]) => string {
  const { t } = useTranslation('shifts');
  const { locale } = useFormat();
  return (shifts) => {
    const minutes = shifts.reduce((sum, shift) => sum + shiftMinutes(shift), 0);
    return t('hours', { hours: (minutes / 60).toLocaleString(locale, { maximumFractionDigits: 2 }) });
  };
}
