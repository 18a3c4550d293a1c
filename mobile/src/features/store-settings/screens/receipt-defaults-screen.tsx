import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormScreen, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useRecordForm } from '@/hooks/use-record-form';
import { useOpen } from '@/navigation/use-open';
import { StorePage, type StorePageProps } from '../components/store-page';

function ReceiptDefaults({ title, store }: StorePageProps) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const { back } = useOpen();
  const form = useRecordForm({
    schema: routes.updateStore.input,
    record: store,
    valuesOf: ({ receiptFooter, defaultTaxRatePct }) => ({ receiptFooter, defaultTaxRatePct }),
    save: (valid, send, onlyChanged) => send(routes.updateStore, onlyChanged(valid)),
    done: t('common:saved'),
    onSaved: () => back(),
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
