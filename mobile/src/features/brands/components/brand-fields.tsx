import { currencies } from '@backoffice/core';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import type { FieldForm } from '@/hooks/use-save-form';
import { timezoneChoices } from '@/utils/timezones';

const currencyOptions = currencies.map(({ code, name }) => ({ value: code, label: code, detail: name }));

interface Props<Values extends FieldValues, Valid> {
  /** A form with `name`, `currency` and `timezone`. */
  form: FieldForm<Values, Valid>;
  /** Listed first, also where the list knows it by another name. */
  timezone: string;
}

export function BrandFields<Values extends FieldValues, Valid>({ form, timezone }: Props<Values, Valid>) {
  const { t } = useTranslation(['brands', 'common']);
  const otherZones = timezoneChoices
    .filter(({ name }) => name !== timezone)
    .map(({ name, places }) => ({ value: name, label: name, detail: places }));
  return (
    <Section>
      <FormText form={form} name={'name' as Path<Values>} kind="name" label={t('common:name')} />
      <FormChoice form={form} name={'currency' as Path<Values>} label={t('currency')} options={currencyOptions} />
      <FormChoice
        form={form}
        name={'timezone' as Path<Values>}
        label={t('timezone')}
        options={[{ value: timezone, label: timezone }, ...otherZones]}
      />
    </Section>
  );
}
