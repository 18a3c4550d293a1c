import type { Report } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';

export interface ReportRow {
  label: string;
  detail?: string;
  value: string;
  strong?: boolean;
  /** From 0 to 1, drawn as a bar. */
  share?: number;
}

export interface ReportTable {
  title: string;
  detail?: string;
  rows: ReportRow[];
}

/** A report's figures as text, so that the screen and the PDF cannot differ. */
export function useReportTables(): (report: Report) => ReportTable[] {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const amount = (label: string, minor: number, strong?: boolean) => ({ label, value: format.money(minor), strong });
  const part = (label: string, minor: number, whole: number) => ({
    ...amount(label, minor),
    share: whole > 0 ? Math.min(1, Math.max(0, minor / whole)) : 0,
  });
  return ({ salesTotalMinor, byPaymentMethod, unpaidMinor, topProducts, cashFlow, floatsMinor, inventoryValueMinor }) =>
    [
      {
        title: t('byPaymentMethod'),
        rows: [
          ...byPaymentMethod.map(({ name, totalMinor }) => part(name, totalMinor, salesTotalMinor)),
          ...(unpaidMinor ? [part(t('unpaid'), unpaidMinor, salesTotalMinor)] : []),
        ],
      },
      {
        title: t('topProducts'),
        detail: t('beforeTax'),
        rows: topProducts.map(({ name, qty, totalMinor }) => ({
          ...part(name, totalMinor, topProducts[0]?.totalMinor ?? 0),
          detail: t('sold', { number: format.number(qty) }),
        })),
      },
      cashFlow !== undefined && {
        title: t('cashFlow'),
        rows: [
          amount(t('cashIn'), cashFlow.inMinor),
          ...(floatsMinor ? [amount(t('floats'), floatsMinor)] : []),
          amount(t('cashOut'), cashFlow.outMinor),
          amount(t('cashNet'), cashFlow.netMinor, true),
        ],
      },
      inventoryValueMinor !== undefined && {
        title: t('inventoryValue'),
        rows: [amount(t('stockToday'), inventoryValueMinor)],
      },
    ].filter((table) => table !== false);
}
