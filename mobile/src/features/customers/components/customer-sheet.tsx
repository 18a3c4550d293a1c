import { routes, type Customer } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormSwitch, FormText } from '@/components/form';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';

interface Props {
  customer?: Customer;
  onSaved?: (customer: Customer) => void;
  onClose: () => void;
}

export function CustomerSheet({ customer, onSaved, onClose }: Props) {
  const { t } = useTranslation(['customers', 'common']);
  const { brandId } = useScope();
  const form = useRecordForm({
    schema: routes.createCustomer.input,
    record: customer,
    valuesOf: (saved) => ({
      brandId,
      name: saved?.name ?? '',
      phone: saved?.phone ?? '',
      email: saved?.email ?? '',
      notes: saved?.notes ?? '',
      marketingConsent: saved?.marketingConsent ?? false,
    }),
    save: (valid, send, onlyChanged) =>
      customer ? send(routes.updateCustomer, onlyChanged(valid)) : send(routes.createCustomer, valid),
    done: t('common:saved'),
    onSaved(saved) {
      onClose();
      onSaved?.(saved);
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
