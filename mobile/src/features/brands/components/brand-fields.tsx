import { languageOf } from '@backoffice/core';
import { useMemo } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '@/components/form';
import { Section, type Option } from '@/components/ui';
import type { FieldForm } from '@/hooks/use-save-form';
import { currencyOptions, timezoneName, timezoneOptions } from '../names';

interface Props<Values extends FieldValues, Valid> {
  /** A form with `name`, `currency` and `timezone`. */
  form: FieldForm<Values, Valid>;
  /** These two are listed first, also where they are not otherwise on offer. */
  currency: string;
  timezone: string;
}

const startingWith = (first: Option<string>, options: Option<string>[]) => [
  options.find(({ value }) => value === first.value) ?? first,
  ...options.filter(({ value }) => value !== first.value),
];

export function BrandFields<Values extends FieldValues, Valid>({ form, currency, timezone }: Props<Values, Valid>) {
  const { t, i18n } = useTranslation(['brands', 'common']);
  const language = languageOf(i18n.language);
  const options = useMemo(
    () => ({
      currency: startingWith({ value: currency, label: currency }, currencyOptions(language)),
      timezone: startingWith({ value: timezone, label: timezoneName(timezone, language) }, timezoneOptions(language)),
    }),
    [currency, timezone, language],
  );
  return (
    <Section>
      <FormText form={form} name={'name' as Path<Values>} kind="name" label={t('common:name')} />
      {(['currency', 'timezone'] as const).map((name) => (
        <FormChoice key={name} form={form} name={name as Path<Values>} label={t(name)} options={options[name]} />
      ))}
    </Section>
  );
}
