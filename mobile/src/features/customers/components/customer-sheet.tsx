import { routes, type Customer } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormSwitch, FormText } from '@/components/form';
import { toast } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';

interface Props {
  customer?: Customer;
  onSaved?: (customer: Customer) => void;
  onClose: () => void;
}

export function CustomerSheet({ customer, onSaved, onClose }: Props) {
  const { t } = useTranslation(['customers', 'common']);
  const form = useSaveForm({
    schema: routes.createCustomer.input,
    values: {
      brandId: useScope().brandId,
      name: customer?.name ?? '',
      phone: customer?.phone ?? '',
      email: customer?.email ?? '',
      notes: customer?.notes ?? '',
      marketingConsent: customer?.marketingConsent ?? false,
    },
    save: ({ brandId, ...fields }, send) =>
      customer
        ? send(routes.updateCustomer, { id: customer.id, ...fields })
        : send(routes.createCustomer, { brandId, ...fields }),
    onSaved(saved) {
      onClose();
      onSaved?.(saved);
      toast({ title: t('common:saved') });
    },
  });
  return (
    <FormSheet form={form} title={t(customer ? 'editCustomer' : 'addCustomer')} onClose={onClose}>
      {(['name', 'phone', 'email', 'notes'] as const).map((field) => (
        <FormText key={field} form={form} name={field} kind={field} label={t(`common:${field}`)} />
      ))}
      <FormSwitch form={form} name="marketingConsent" label={t('marketingConsent')} hint={t('marketingConsentHint')} />
    </FormSheet>
  );
}
