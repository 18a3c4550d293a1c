import { addDays, routes, type CopiedWeek } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormSheet, StoreField } from '@/components/form';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useWeekName } from '../use-week-wording';

const WEEKS_OFFERED = 8;

interface Props {
  fromWeek: string;
  onCopied: (toWeek: string, result: CopiedWeek) => void;
  onClose: () => void;
}

export function CopyWeekSheet({ fromWeek: suggested, onCopied, onClose }: Props) {
  const { t } = useTranslation('shifts');
  const { storeId } = useScope();
  const weekName = useWeekName();
  // The suggestion follows the list behind the sheet, and the weeks must not move under the person's finger.
  const [fromWeek] = useState(suggested);
  const form = useSaveForm({
    schema: routes.copyShifts.input,
    values: { storeId: storeId ?? undefined, fromWeek, toWeek: addDays(fromWeek, 7) },
    save: async (weeks, send) => ({ ...weeks, result: await send(routes.copyShifts, weeks) }),
    onSaved({ toWeek, result }) {
      onClose();
      onCopied(toWeek, result);
    },
  });
  const weeksFrom = (first: number) =>
    Array.from({ length: WEEKS_OFFERED }, (_, index) => addDays(fromWeek, (first + index) * 7)).map((monday) => ({
      value: monday,
      label: weekName(monday),
    }));
  return (
    <FormSheet form={form} title={t('copyWeek')} submitLabel={t('copyShifts')} onClose={onClose}>
      <StoreField form={form} name="storeId" />
      <FormChoice form={form} name="fromWeek" label={t('fromWeek')} options={weeksFrom(1 - WEEKS_OFFERED)} />
      <FormChoice form={form} name="toWeek" label={t('toWeek')} hint={t('copyHint')} options={weeksFrom(1)} />
    </FormSheet>
  );
}
