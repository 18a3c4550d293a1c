import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { deferred } from '@/components/deferred';
import { ChipRow, Fact, Headline, Loaded, Screen, Section } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useOpen, useParams } from '@/navigation/use-open';
import { isRefused } from '@/services/api/failures';
import { ExportButton } from '../components/export-button';
import { ReportFilters } from '../components/report-filters';
import { TableSection } from '../components/table-section';
import { useReportFilter } from '../use-report-filter';
import { useReportTables } from '../use-report-tables';

const SalesChart = deferred(async () => (await import('../components/sales-chart')).SalesChart);

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const { open } = useOpen();
  const format = useFormat();
  const filter = useReportFilter(useParams<'Reports'>()?.period);
  const tablesOf = useReportTables();
  const reading = useRead(routes.getReport, filter.query, { live: true });
  const shown = !isRefused(reading.error, 403, 404) && reading.data;

  return (
    <Screen
      title={t('title')}
      subtitle={filter.rangeText}
      actions={[{ icon: 'podium-outline', label: t('performance'), onPress: () => open('Performance') }]}
      onRefresh={reading.refetch}
      footer={shown ? <ExportButton report={shown} filter={filter} /> : undefined}
    >
      <ChipRow>
        <ReportFilters filter={filter} />
      </ChipRow>
      <Loaded reading={reading}>
        {(report) => (
          <>
            <Section>
              <Headline label={t('sales')} value={format.money(report.salesTotalMinor)} />
              <Fact label={t('orders')} value={format.number(report.orderCount)} />
              <Fact label={t('refunds')} value={format.money(report.refundsMinor)} />
            </Section>
            <SalesChart report={report} />
            {tablesOf(report).map((table) => (
              <TableSection key={table.title} {...table} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
