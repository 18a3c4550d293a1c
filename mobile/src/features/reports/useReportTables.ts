import type { Report } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

export interface ReportTable {
  title: string;
  detail?: string;
  rows: { label: string; value: string; strong?: boolean }[];
}

/** A report's figures as text, so that the screen and the PDF cannot differ. */
export function useReportTables(): (report: Report) => ReportTable[] {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const amount = (label: string, minor: number, strong?: boolean) => ({ label, value: format.money(minor), strong });
  return ({ byPaymentMethod, unpaidMinor, topProducts, cashFlow, floatsMinor, inventoryValueMinor }) => [
    {
      title: t('byPaymentMethod'),
      rows: [
        ...byPaymentMethod.map(({ name, totalMinor }) => amount(name, totalMinor)),
        ...(unpaidMinor ? [amount(t('unpaid'), unpaidMinor)] : []),
      ],
    },
    {
      title: t('topProducts'),
      detail: t('beforeTax'),
      rows: topProducts.map(({ name, qty, totalMinor }) => amount(`${format.number(qty)} × ${name}`, totalMinor)),
    },
    {
      title: t('cashFlow'),
      rows: [
        amount(t('cashIn'), cashFlow.inMinor),
        ...(floatsMinor ? [amount(t('floats'), floatsMinor)] : []),
        amount(t('cashOut'), cashFlow.outMinor),
        amount(t('cashNet'), cashFlow.netMinor, true),
      ],
    },
    { title: t('inventoryValue'), rows: [amount(t('stockToday'), inventoryValueMinor)] },
  ];
}
