import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormScreen, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useOpen } from '@/navigation/useOpen';
import { ForOneStore, type StorePageProps } from '../components/ForOneStore';

function ReceiptDefaults({ title, store }: StorePageProps) {
  const { t } = useTranslation('storeSettings');
  const { back } = useOpen();
  const form = useSaveForm({
    schema: routes.updateStore.input,
    values: { receiptFooter: store.receiptFooter, defaultTaxRatePct: store.defaultTaxRatePct },
    save: (fields, send) => send(routes.updateStore, { id: store.id, ...fields }),
    onSaved: () => back(),
  });
  return (
    <FormScreen form={form} title={title} subtitle={store.name}>
      <Section>
        <FormText form={form} name="receiptFooter" kind="notes" label={t('footer')} />
        <FormNumber form={form} name="defaultTaxRatePct" kind="percentage" whenEmpty={0} label={t('taxRate')} />
      </Section>
    </FormScreen>
  );
}

export function ReceiptDefaultsScreen() {
  const { t } = useTranslation('storeSettings');
  return <ForOneStore title={t('screens.ReceiptDefaults')} page={ReceiptDefaults} />;
}
