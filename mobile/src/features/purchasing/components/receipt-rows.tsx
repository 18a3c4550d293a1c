import { leftToReceive, type PurchaseLine, type ReceiptLine } from '@backoffice/core';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/form';
import { Text } from '@/components/ui';
import { useUnits } from '@/features/stock/use-units';
import type { FieldForm } from '@/hooks/use-save-form';
import { LineFields, useDrawnLines } from './line-fields';

interface Props<Values extends { lines: ReceiptLine[] }, Valid> {
  form: FieldForm<Values, Valid>;
  awaited: PurchaseLine[];
  error: { message?: string; root?: { message?: string } } | undefined;
}

export function ReceiptRows<Values extends { lines: ReceiptLine[] }, Valid>({
  form,
  awaited,
  error,
}: Props<Values, Valid>) {
  const { t } = useTranslation('purchasing');
  const { quantity } = useUnits();
  const drawnLines = useDrawnLines(awaited.length);
  return (
    <>
      <Text kind="small">{t('receiveDetail')}</Text>
      <FieldError error={error?.message ?? error?.root?.message} />
      {awaited.slice(0, drawnLines).map((line, index) => (
        <LineFields
          key={line.id}
          form={form}
          item={line}
          detail={t('left', { quantity: quantity(leftToReceive(line), line.unit) })}
          quantityName={`lines.${index}.qty` as Path<Values>}
          costName={`lines.${index}.unitCostMinor` as Path<Values>}
          emptyQuantity={0}
        />
      ))}
    </>
  );
}
