import { languageOf, routes, fillWording, UNASSIGNED, type PerformanceRow } from '@backoffice/core';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Fact, Headline, IconCircle, Initial, ListScreen, RowCard, Section } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useAll } from '@/hooks/use-read';
import { ReportFilters } from '../components/report-filters';
import { useReportFilter } from '../use-report-filter';

function Totals({ rows }: { rows: PerformanceRow[] }) {
  const { t } = useTranslation('reports');
  const { money, number } = useFormat();
  const sum = (field: 'salesTotalMinor' | 'orderCount' | 'hours') =>
    rows.reduce((total, row) => total.plus(row[field]), Big(0)).toNumber();
  return (
    <Section>
      <Headline label={t('sales')} value={money(sum('salesTotalMinor'))} />
      <Fact label={t('orders')} value={number(sum('orderCount'))} />
      <Fact label={t('hours')} value={number(sum('hours'))} />
    </Section>
  );
}

export function PerformanceScreen() {
  const { t, i18n } = useTranslation('reports');
  const format = useFormat();
  const filter = useReportFilter('Performance');
  // Not useList, which would show the last range's figures under the new dates while it loads.
  const list = useAll(routes.listPerformance, filter.query);

  function row({ memberId, name, salesTotalMinor, orderCount, hours }: PerformanceRow) {
    const title = memberId ? format.person(name) : fillWording(UNASSIGNED, languageOf(i18n.language));
    const orders = t('orderCount', { count: orderCount, number: format.number(orderCount) });
    return (
      <RowCard
        lead={memberId ? <Initial of={title} /> : <IconCircle name="help" tone="grey" />}
        title={title}
        figure={format.money(salesTotalMinor)}
        detail={memberId ? `${orders} · ${t('hoursScheduled', { hours: format.number(hours) })}` : orders}
      />
    );
  }

  return (
    <ListScreen
      title={t('performance')}
      subtitle={filter.rangeText}
      filters={<ReportFilters filter={filter} />}
      list={list}
      lead={list.data?.length ? <Totals rows={list.data} /> : undefined}
      keyOf={({ memberId }) => memberId ?? 'unassigned'}
      row={row}
      empty={{ icon: 'people-outline', title: t('nobody'), detail: t('nobodyDetail') }}
    />
  );
}
