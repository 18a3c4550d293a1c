import { routes, type FullOrder } from '@backoffice/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormSwitch, StoreField } from '@/components/form';
import { Section } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useStoreName } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { CustomerField } from '../components/customer-field';
import { SaleProducts } from '../components/sale-products';
import { SaleStoreFields } from '../components/sale-store-fields';
import { undecidedPayment } from '../sale-form';
import { useSaleLines } from '../use-sale-lines';

export function RecordSaleScreen() {
  const { t } = useTranslation('orders');
  const scope = useScope();
  const { replace } = useOpen();
  const { money } = useFormat();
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
    save: (sale, send): Promise<FullOrder> =>
      send(routes.createOrder, { ...sale, expectedTotalMinor: lines.totals?.totalMinor }),
    onRefused: ({ code }): unknown => code === 'total_changed' && lines.reprice(),
    done: t('saleDone'),
    onSaved: ({ id }) => replace('OrderDetail', { id }),
  });
  const storeId = useWatch({ control: form.control, name: 'storeId' });
  const lines = useSaleLines(form);
  const submitLabel = lines.totals ? `${t('recordSale')} · ${money(lines.totals.totalMinor)}` : t('recordSale');
  return (
    <FormScreen form={form} title={t('recordSale')} subtitle={storeName(storeId)} submitLabel={submitLabel}>
      <SaleProducts form={form} lines={lines} mayDiscount={scope.can('orders.discount', storeId)} />
      <Section>
        <StoreField form={form} name="storeId" />
        {storeId ? <SaleStoreFields form={form} storeId={storeId} /> : null}
        {scope.can('customers.read') && <CustomerField form={form} />}
        <FormSwitch form={form} name="complete" label={t('complete')} hint={t('completeHint')} />
      </Section>
    </FormScreen>
  );
}
