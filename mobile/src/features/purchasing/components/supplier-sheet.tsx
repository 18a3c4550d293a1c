import { routes, type Supplier } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { DeleteButton, FormSheet, FormText } from '@/components/form';
import { ArchiveButton } from '@/features/stock/components/archive-button';
import { useRecordForm } from '@/hooks/use-record-form';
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
  const form = useRecordForm({
    schema: routes.createSupplier.input,
    record: supplier,
    valuesOf: (saved) => ({
      brandId,
      name: saved?.name ?? '',
      phone: saved?.phone ?? '',
      email: saved?.email ?? '',
      notes: saved?.notes ?? '',
    }),
    save: (valid, send, onlyChanged) =>
      supplier ? send(routes.updateSupplier, onlyChanged(valid)) : send(routes.createSupplier, valid),
    done: common('saved'),
    onSaved: (saved) => {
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
        <ArchiveButton
          record={supplier}
          update={(send, change) => send(routes.updateSupplier, change)}
          onSaved={onClose}
        />
      )}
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
