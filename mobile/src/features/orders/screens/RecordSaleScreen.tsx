import { routes } from '@backoffice/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormSwitch, StoreField } from '@/components/form';
import { Section, toast } from '@/components/ui';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useScope } from '@/hooks/useScope';
import { useStoreName } from '@/hooks/useStores';
import { useOpen } from '@/navigation/useOpen';
import { CustomerField } from '../components/CustomerField';
import { SaleLines } from '../components/SaleLines';
import { SaleStoreFields } from '../components/SaleStoreFields';
import { undecidedPayment } from '../sale-form';

export function RecordSaleScreen() {
  const { t } = useTranslation('orders');
  const scope = useScope();
  const { replace } = useOpen();
  const storeName = useStoreName();
  const form = useSaveForm({
    schema: routes.createOrder.input,
    values: {
      storeId: scope.storeId ?? '',
      lines: [],
      payments: undecidedPayment(),
      customerId: null,
      employeeId: scope.membership.id,
      complete: true,
    },
    save: (sale, send) => send(routes.createOrder, sale),
    onSaved: ({ id }) => {
      toast({ title: t('saleDone') });
      replace('OrderDetail', { id });
    },
  });
  const storeId = useWatch({ control: form.control, name: 'storeId' });
  return (
    <FormScreen form={form} title={t('recordSale')} subtitle={storeName(storeId)} submitLabel={t('recordSale')}>
      <SaleLines form={form} />
      <Section>
        <StoreField form={form} name="storeId" />
        <CustomerField form={form} />
        {storeId ? <SaleStoreFields form={form} storeId={storeId} /> : null}
        <FormSwitch form={form} name="complete" label={t('complete')} hint={t('completeHint')} />
      </Section>
    </FormScreen>
  );
}
