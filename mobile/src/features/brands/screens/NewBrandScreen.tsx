import { currencies, routes } from '@backoffice/core';
import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormScreen, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useSaveForm } from '@/hooks/useSaveForm';
import { chooseBrand } from '@/services/auth/session';
import { rereadMe } from '@/services/auth/sign-in';
import { timezoneChoices } from '@/utils/timezones';

const currencyOptions = currencies.map(({ code, name }) => ({ value: code, label: code, detail: name }));

export function NewBrandScreen() {
  const { t } = useTranslation(['brands', 'common']);
  const timezone = getCalendars()[0]?.timeZone ?? 'UTC';
  const zones = [{ name: timezone, places: '' }, ...timezoneChoices].filter(
    ({ name }, index) => index === 0 || name !== timezone,
  );
  const form = useSaveForm({
    schema: routes.createBrand.input,
    values: { name: '', currency: getLocales()[0]?.currencyCode ?? 'USD', timezone },
    async save(valid, send) {
      const { id } = await send(routes.createBrand, valid);
      await rereadMe();
      chooseBrand(id);
    },
  });
  return (
    <FormScreen form={form} title={t('newBrand')}>
      <Section>
        <FormText form={form} name="name" kind="name" label={t('common:name')} />
        <FormChoice form={form} name="currency" label={t('currency')} options={currencyOptions} />
        <FormChoice
          form={form}
          name="timezone"
          label={t('timezone')}
          options={zones.map(({ name, places }) => ({ value: name, label: name, detail: places }))}
        />
      </Section>
    </FormScreen>
  );
}
