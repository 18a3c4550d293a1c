import { addDays, languageOf } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { timezoneName } from '@/features/brands/names';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';

export function useWeekName(): (monday: string) => string {
  const format = useFormat();
  return (monday) =>
    `${format.moment(monday, { month: 'short', day: 'numeric' })} – ${format.date(addDays(monday, 6))}`;
}

export function useDayName(): (dayOrTime: string) => string {
  const format = useFormat();
  return (iso) => {
    const name = format.dated(iso, { weekday: 'long', month: 'short', day: 'numeric' });
    return name.charAt(0).toUpperCase() + name.slice(1);
  };
}

/** Says whose clocks the times are by. */
export function useZoneNote(): string {
  const { t, i18n } = useTranslation('shifts');
  const { timezone } = useScope();
  return t('timesIn', { zone: timezoneName(timezone, languageOf(i18n.language)).replaceAll('_', ' ') });
}
