import { routes, type Customer } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldWithAction, PickerBox, useField } from '@/components/form';
import { Button, LookupSheet } from '@/components/ui';
import { CustomerSheet } from '@/features/customers/components/customer-sheet';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import type { SaleForm } from '../sale-form';

export function CustomerField({ form }: { form: SaleForm }) {
  const { t } = useTranslation(['orders', 'customers']);
  const { onChange, error } = useField({ form, name: 'customerId' });
  const [customer, setCustomer] = useState<Customer>();
  const [isPicking, setIsPicking] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const { brandId, can } = useScope();
  const search = useSearch();
  const customers = useList(routes.listCustomers, { brandId, q: search.q }, { enabled: isPicking });
  function pick(picked?: Customer) {
    setCustomer(picked);
    onChange(picked?.id ?? null);
    setIsPicking(false);
    search.setText('');
  }
  const picker = (
    <>
      <PickerBox
        label={t('customer')}
        shown={customer?.name ?? t('noCustomer')}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <LookupSheet
          title={t('customer')}
          search={search}
          list={customers}
          selectedId={customer?.id}
          describe={({ name, phone, email }) => ({ label: name, detail: phone ?? email ?? undefined })}
          onPick={pick}
          onClose={() => setIsPicking(false)}
          footer={customer && <Button kind="outline" label={t('noCustomer')} onPress={pick} />}
        />
      )}
    </>
  );
  if (!can('customers.add')) return picker;
  return (
    <FieldWithAction icon="person-add-outline" label={t('customers:addCustomer')} onPress={() => setIsAdding(true)}>
      {picker}
      {isAdding && <CustomerSheet onSaved={pick} onClose={() => setIsAdding(false)} />}
    </FieldWithAction>
  );
}
