import { routes, type Supplier } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { DeleteButton, FormSheet, FormText } from '@/components/form';
import { toast } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';

interface Props {
  supplier?: Supplier;
  onSaved?: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierSheet({ supplier, onSaved, onClose }: Props) {
  const { t } = useTranslation('purchasing');
  const { t: common } = useTranslation();
  const { brandId } = useScope();
  const form = useSaveForm({
    schema: routes.createSupplier.input.omit({ brandId: true }),
    values: {
      name: supplier?.name ?? '',
      phone: supplier?.phone ?? '',
      email: supplier?.email ?? '',
      notes: supplier?.notes ?? '',
    },
    save: (valid, send) =>
      supplier
        ? send(routes.updateSupplier, { ...valid, id: supplier.id })
        : send(routes.createSupplier, { ...valid, brandId }),
    onSaved: (saved) => {
      toast({ title: common('saved') });
      onSaved?.(saved);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t(supplier ? 'editSupplier' : 'addSupplier')} onClose={onClose}>
      <FormText form={form} name="name" kind="name" label={common('name')} />
      <FormText form={form} name="phone" kind="phone" label={common('phone')} />
      <FormText form={form} name="email" kind="email" label={common('email')} />
      <FormText form={form} name="notes" kind="notes" label={common('notes')} />
      {supplier && (
        <DeleteButton
          label={t('deleteSupplier')}
          question={{ title: t('deleteSupplierTitle', { name: supplier.name }), detail: t('deleteSupplierDetail') }}
          remove={(send) => send(routes.deleteSupplier, { id: supplier.id })}
          done={t('supplierDeleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
