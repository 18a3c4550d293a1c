import type { ImportedField, ImportedValue, ImportRemark, ImportResult } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Figure, Figures, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useValueText } from '../use-value-text';
import { LongSection } from './long-section';

const goesWithoutSaying = (field: ImportedField, value: ImportedValue, name: string) =>
  field === 'stockItem' ? value === name : value === true && field !== 'marketingConsent';

/** What an import would do, or has done. */
export function ImportReport({ result }: { result: ImportResult }) {
  const { t } = useTranslation('imports');
  const { number } = useFormat();
  const valueText = useValueText();
  const { changes = [], firstRows = [], unusedColumns = [], changeCount } = result.preview ?? {};
  const remarkLine = ({ row, column, cause }: ImportRemark) => ({
    label: [t('row', { row }), column].filter(Boolean).join(' · '),
    text: cause,
  });
  return (
    <>
      <Figures>
        <Figure icon="add-circle-outline" tone="green" label={t('created')} value={number(result.created)} />
        <Figure icon="create-outline" tone="amber" label={t('updated')} value={number(result.updated)} />
        <Figure icon="checkmark-outline" tone="grey" label={t('unchanged')} value={number(result.unchanged)} />
      </Figures>
      <LongSection title={t('problems')} count={result.problemCount} lines={result.problems.map(remarkLine)} />
      <LongSection
        title={t('changes')}
        count={changeCount}
        lines={changes.map(({ name, field, before, after }) => ({
          label: name,
          text: `${t(`fields.${field}`)}: ${valueText(field, before)} → ${valueText(field, after)}`,
        }))}
      />
      <LongSection
        title={t('firstRows')}
        lines={firstRows.map(({ name, fields }) => ({
          label: name,
          text: fields
            .filter(({ field, is }) => !goesWithoutSaying(field, is, name))
            .map(({ field, is }) => `${t(`fields.${field}`)}:\u00a0${valueText(field, is)}`)
            .join('\u00a0· '),
        }))}
      />
      <LongSection title={t('notes')} count={result.noteCount} lines={result.notes.map(remarkLine)} />
      {unusedColumns.length > 0 && (
        <Text kind="small" className="px-1">
          {t('unusedColumns', { columns: unusedColumns.join(', ') })}
        </Text>
      )}
    </>
  );
}
