import { isCurrentMoney, routes } from '@backoffice/core';
import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen } from '@/navigation/use-open';
import { chooseBrand } from '@/services/auth/session';
import { refreshMe } from '@/services/auth/sign-in';
import { BrandFields } from '../components/brand-fields';

export function NewBrandScreen() {
  const { t } = useTranslation('brands');
  const { back } = useOpen();
  const timezone = getCalendars()[0]?.timeZone ?? 'UTC';
  const local = getLocales()[0]?.currencyCode;
  const currency = local && isCurrentMoney(local) ? local : 'USD';
  const form = useSaveForm({
    schema: routes.createBrand.input,
    values: { name: '', currency, timezone },
    async save(valid, send) {
      const brand = await send(routes.createBrand, valid);
      await refreshMe();
      return brand;
    },
    onSaved({ id }) {
      // If the memberships could not be reread, the picker shows until they are.
      back();
      chooseBrand(id);
    },
  });
  return (
    <FormScreen form={form} title={t('newBrand')}>
      <BrandFields form={form} currency={currency} timezone={timezone} />
    </FormScreen>
  );
}
