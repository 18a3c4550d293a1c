import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form';
import { toast } from '@/components/ui';
import { BrandFields } from '@/features/brands/components/brand-fields';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';
import { rereadMe } from '@/services/auth/sign-in';

export function BrandDetailsScreen() {
  const { t } = useTranslation(['storeSettings', 'common']);
  const { brandId, brandName, currency, timezone } = useScope().membership;
  const { back } = useOpen();
  const form = useSaveForm({
    schema: routes.updateBrand.input,
    values: { name: brandName, currency, timezone },
    async save(fields, send) {
      await send(routes.updateBrand, { id: brandId, ...fields });
      await rereadMe();
    },
    onSaved() {
      toast({ title: t('common:saved') });
      back();
    },
  });
  return (
    <FormScreen form={form} title={t('screens.BrandDetails')}>
      <BrandFields form={form} timezone={timezone} />
    </FormScreen>
  );
}
