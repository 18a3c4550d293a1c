import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormScreen, FormText } from '@/components/form';
import { Section, toast } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen } from '@/navigation/use-open';
import { StorePage, type StorePageProps } from '../components/store-page';

function ReceiptDefaults({ title, store }: StorePageProps) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const { back } = useOpen();
  const form = useSaveForm({
    schema: routes.updateStore.input,
    values: { receiptFooter: store.receiptFooter, defaultTaxRatePct: store.defaultTaxRatePct },
    save: (fields, send) => send(routes.updateStore, { id: store.id, ...fields }),
    onSaved() {
      toast({ title: t('common:saved') });
      back();
    },
  });
  return (
    <FormScreen form={form} title={title} subtitle={store.name}>
      <Section>
        <FormText form={form} name="receiptFooter" kind="notes" label={t('footer')} hint={t('footerHint')} />
        <FormNumber
          form={form}
          name="defaultTaxRatePct"
          kind="percentage"
          whenEmpty={0}
          label={t('taxRate')}
          hint={t('taxHint')}
        />
      </Section>
    </FormScreen>
  );
}

export const ReceiptDefaultsScreen = () => <StorePage name="ReceiptDefaults" page={ReceiptDefaults} />;
