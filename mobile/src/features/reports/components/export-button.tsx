import type { Report } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useScope } from '@/hooks/use-scope';
import { isOnline } from '@/services/api/connection';
import { reportHtml } from '../pdf/report-html';
import { sharePdf } from '../pdf/share-pdf';
import type { ReportFilter } from '../use-report-filter';
import { useReportTables } from '../use-report-tables';
import { useSalesSeries } from '../use-sales-series';

export function ExportButton({ report, filter }: { report: Report; filter: ReportFilter }) {
  const { t } = useTranslation(['reports', 'common']);
  const { membership } = useScope();
  const format = useFormat();
  const { totals, tables } = useReportTables(report);
  const series = useSalesSeries(report);
  const [isExporting, setIsExporting] = useState(false);

  async function exportPdf() {
    const title = `${t('title')} – ${membership.brandName}`;
    const { from, to } = filter.range;
    const sales = { label: t('sales'), value: format.money(report.salesTotalMinor), strong: true };
    const periods = series.points.map(({ name, totalMinor }) => ({ label: name, value: format.money(totalMinor) }));
    const html = reportHtml({
      language: format.locale,
      title,
      lines: [
        filter.storeText,
        filter.rangeText,
        t('exportedAt', { time: format.dateTime(new Date().toISOString()) }),
        ...(isOnline() ? [] : [t('common:offline')]),
      ],
      tables: [
        { title: t('totals'), rows: [sales, ...totals], note: t('salesNote') },
        ...tables,
        { title: series.title, rows: periods },
      ],
      emptyText: t('noSales'),
    });
    setIsExporting(true);
    try {
      await sharePdf(html, title, t(from === to ? 'dayFileName' : 'rangeFileName', { from, to }));
    } catch {
      toast({ tone: 'red', title: t('exportFailed') });
    } finally {
      setIsExporting(false);
    }
  }

  return <Button icon="share-outline" label={t('exportPdf')} busy={isExporting} onPress={exportPdf} />;
}
