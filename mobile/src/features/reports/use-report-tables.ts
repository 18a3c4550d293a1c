import { sumOf, type Report, type SalesFigures } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { useDifference } from '@/features/payments/use-difference';
import { useFormat } from '@/hooks/use-format';

const NO_BREAK_SPACE = '\u00a0';

export interface ReportRow {
  label: string;
  detail?: string;
  value: string;
  /** Further figures, under the row. */
  caption?: string;
  strong?: boolean;
  /** From 0 to 1, drawn as a bar. */
  share?: number;
}

export interface ReportTable {
  title: string;
  detail?: string;
  rows: ReportRow[];
  /** A sentence under the rows. */
  note?: string | false;
}

/** A report's figures as text, so that the screen and the PDF cannot differ. */
export function useReportTables(report: Report): { totals: ReportRow[]; tables: ReportTable[] } {
  const { t } = useTranslation('reports');
  const { money, number } = useFormat();
  const difference = useDifference();
  const { byStore = [], unpaidMinor, topProducts, cashFlow, overShortMinor, inventoryValueMinor } = report;
  const { floatsMinor, netWithoutFloatsMinor = 0, itemsWithoutCost = 0 } = report;

  const amount = (label: string, minor: number, strong?: boolean) => ({ label, value: money(minor), strong });
  const part = (label: string, minor: number, whole: number) => ({
    ...amount(label, minor),
    share: minor > 0 ? minor / whole : 0,
  });
  const wholeOf = (parts: number[]) => sumOf(parts, (minor) => Math.max(0, minor));
  const breakdown = (sales: SalesFigures) => [
    amount(t('gross'), sales.grossSalesMinor),
    amount(t('refunds'), sales.refundsMinor),
    amount(t('tax'), sales.taxMinor),
    amount(t('net'), sales.netSalesMinor),
    amount(t('discounts'), sales.discountsMinor),
  ];

  const methods = [
    ...report.byPaymentMethod,
    ...(unpaidMinor > 0 ? [{ name: t('unpaid'), totalMinor: unpaidMinor }] : []),
  ];
  const allMethods = wholeOf(methods.map(({ totalMinor }) => totalMinor));
  const allStores = wholeOf(byStore.map(({ salesTotalMinor }) => salesTotalMinor));
  const tables = [
    byStore.length > 0 && {
      title: t('byStore'),
      rows: byStore.map((store) => ({
        ...part(store.name, store.salesTotalMinor, allStores),
        detail: t('orderCount', { count: store.orderCount, number: number(store.orderCount) }),
        caption: breakdown(store)
          .map(({ label, value }) => `${label} ${value}`.replace(/ /g, NO_BREAK_SPACE))
          .join(' · '),
      })),
    },
    {
      title: t('byPaymentMethod'),
      rows: methods.map(({ name, totalMinor }) => part(name, totalMinor, allMethods)),
      note: unpaidMinor < 0 && t('paidForOtherDays', { amount: money(-unpaidMinor) }),
    },
    {
      title: t('byTaxRate'),
      rows: report.byTaxRate.map(({ ratePct, netMinor, taxMinor }) =>
        amount(t('rateOn', { rate: number(ratePct), net: money(netMinor) }), taxMinor),
      ),
    },
    {
      title: t('topProducts'),
      detail: t('beforeTax'),
      rows: topProducts.map(({ name, qty, totalMinor }) => ({
        ...part(name, totalMinor, topProducts[0]?.totalMinor ?? 0),
        detail: t('sold', { number: number(qty) }),
      })),
    },
    cashFlow !== undefined && {
      title: t('cashFlow'),
      rows: [
        amount(t('cashIn'), cashFlow.inMinor),
        ...(floatsMinor ? [amount(t('floats'), floatsMinor)] : []),
        amount(t('cashOut'), cashFlow.outMinor),
        amount(t('cashNet'), cashFlow.netMinor, true),
        amount(t('netWithoutFloats'), netWithoutFloatsMinor, true),
      ],
    },
    overShortMinor !== undefined && {
      title: t('overShort'),
      detail: t('overShortDetail'),
      rows: [
        ...byStore.flatMap(({ name, overShortMinor: minor }) =>
          minor ? { label: name, value: difference(minor) } : [],
        ),
        { label: t('total'), value: difference(overShortMinor), strong: true },
      ],
    },
    inventoryValueMinor !== undefined && {
      title: t('inventoryValue'),
      rows: [amount(t('stockToday'), inventoryValueMinor)],
      note: itemsWithoutCost > 0 && t('withoutCost', { count: itemsWithoutCost, number: number(itemsWithoutCost) }),
    },
  ];
  return {
    totals: [{ label: t('orders'), value: number(report.orderCount) }, ...breakdown(report)],
    tables: tables.filter((table) => table !== false),
  };
}
