import { currencies, routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormScreen, FormText } from '@/components/form';
import { Section, toast } from '@/components/ui';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useScope } from '@/hooks/useScope';
import { rereadMe } from '@/services/auth/sign-in';
import { timezoneChoices } from '@/utils/timezones';

export function BrandDetailsScreen() {
  const { t } = useTranslation(['storeSettings', 'brands', 'common']);
  const { brandId, brandName, currency, timezone } = useScope().membership;
  const zones = timezoneChoices
    .filter(({ name }) => name !== timezone)
    .map(({ name, places }) => ({ value: name, label: name, detail: places }));
  const form = useSaveForm({
    schema: routes.updateBrand.input,
    values: { name: brandName, currency, timezone },
    async save(fields, send) {
      await send(routes.updateBrand, { id: brandId, ...fields });
      await rereadMe();
    },
    onSaved: () => toast({ title: t('common:saved') }),
  });
  return (
    <FormScreen form={form} title={t('screens.BrandDetails')}>
      <Section>
        <FormText form={form} name="name" kind="name" label={t('common:name')} />
        <FormChoice
          form={form}
          name="currency"
          label={t('brands:currency')}
          options={currencies.map(({ code, name }) => ({ value: code, label: code, detail: name }))}
        />
        <FormChoice
          form={form}
          name="timezone"
          label={t('brands:timezone')}
          options={[{ value: timezone, label: timezone }, ...zones]}
        />
      </Section>
    </FormScreen>
  );
}
