import { routes, type Report } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deferred } from '@/components/deferred';
import { ChipRow, Fact, Headline, LinkRow, Loaded, Screen, Section, Text } from '@/components/ui';
import { ExportLink } from '@/features/exports/components/file-links';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useOpen } from '@/navigation/use-open';
import { isRefused } from '@/services/api/failures';
import { ExportButton } from '../components/export-button';
import { ReportFilters } from '../components/report-filters';
import { TableSection } from '../components/table-section';
import { useReportFilter, type ReportChoice } from '../use-report-filter';
import { useReportTables } from '../use-report-tables';

const SalesChart = deferred(async () => (await import('../components/sales-chart')).SalesChart);

function ReportSections({ report, choice }: { report: Report; choice: ReportChoice }) {
  const { t } = useTranslation('reports');
  const { open, canOpen } = useOpen();
  const { money } = useFormat();
  const { totals, tables } = useReportTables(report);
  return (
    <>
      <Section>
        <Headline label={t('sales')} value={money(report.salesTotalMinor)} />
        <View className="gap-1">
          {totals.map((row) => (
            <Fact key={row.label} {...row} />
          ))}
        </View>
        <Text kind="caption">{t('salesNote')}</Text>
      </Section>
      {canOpen('Activity') && (
        <Section>
          <LinkRow
            icon="footsteps-outline"
            tone="violet"
            label={t('activity.title')}
            detail={t('activity.hint')}
            onPress={() => open('Activity', choice)}
          />
        </Section>
      )}
      <SalesChart report={report} />
      {tables.map((table) => (
        <TableSection key={table.title} {...table} />
      ))}
      <ExportLink {...choice} />
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const { open } = useOpen();
  const filter = useReportFilter('Reports');
  const reading = useRead(routes.getReport, filter.query, { live: true });
  const shown = !isRefused(reading.error, 403, 404) && reading.data;

  return (
    <Screen
      title={t('title')}
      subtitle={filter.rangeText}
      actions={[{ icon: 'podium-outline', label: t('performance'), onPress: () => open('Performance', filter.choice) }]}
      onRefresh={reading.refetch}
      footer={shown ? <ExportButton report={shown} filter={filter} /> : undefined}
    >
      <ChipRow>
        <ReportFilters filter={filter} />
      </ChipRow>
      <Loaded reading={reading}>{(report) => <ReportSections report={report} choice={filter.choice} />}</Loaded>
    </Screen>
  );
}
