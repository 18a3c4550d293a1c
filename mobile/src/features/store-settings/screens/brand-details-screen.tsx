import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { DeleteButton, FormScreen } from '@/components/form';
import { BrandFields } from '@/features/brands/components/brand-fields';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';
import { refreshMe } from '@/services/auth/sign-in';

export function BrandDetailsScreen() {
  const { t } = useTranslation(['storeSettings', 'common']);
  const { brandId, brandName, currency, timezone } = useScope().membership;
  const { back } = useOpen();
  const form = useRecordForm({
    schema: routes.updateBrand.input,
    record: { id: brandId, name: brandName, currency, timezone },
    valuesOf: (saved) => ({ name: saved.name, currency: saved.currency, timezone: saved.timezone }),
    save: (valid, send, onlyChanged) => send(routes.updateBrand, onlyChanged(valid)).then(() => refreshMe()),
    done: t('common:saved'),
    onSaved: () => back(),
  });
  return (
    <FormScreen form={form} title={t('screens.BrandDetails')}>
      <BrandFields form={form} currency={currency} timezone={timezone} />
      <DeleteButton
        label={t('deleteBrand')}
        question={{ title: t('deleteNamed', { name: brandName }), detail: t('deleteBrandDetail') }}
        remove={(send) => send(routes.deleteBrand, { id: brandId }).finally(() => refreshMe({ byOwnHand: true }))}
        done={t('brandDeleted')}
        onDeleted={back}
      />
    </FormScreen>
  );
}
