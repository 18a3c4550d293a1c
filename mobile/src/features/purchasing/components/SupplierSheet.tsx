import { routes, type Supplier } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText } from '@/components/form';
import { Button, confirm, toast } from '@/components/ui';
import { useAction } from '@/hooks/useSave';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useScope } from '@/hooks/useScope';

interface Props {
  supplier?: Supplier;
  onSaved?: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierSheet({ supplier, onSaved, onClose }: Props) {
  const { t } = useTranslation('purchasing');
  const { t: common } = useTranslation();
  const { brandId } = useScope();
  const { run, isSaving } = useAction();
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
  async function remove({ id, name }: Supplier) {
    const isSure = await confirm({
      icon: 'trash-outline',
      title: t('deleteSupplierTitle', { name }),
      detail: t('deleteSupplierDetail'),
      confirmLabel: common('delete'),
    });
    if (isSure && (await run((send) => send(routes.deleteSupplier, { id }), t('supplierDeleted')))) onClose();
  }
  return (
    <FormSheet form={form} title={t(supplier ? 'editSupplier' : 'addSupplier')} onClose={onClose}>
      <FormText form={form} name="name" kind="name" label={common('name')} />
      <FormText form={form} name="phone" kind="phone" label={common('phone')} />
      <FormText form={form} name="email" kind="email" label={common('email')} />
      <FormText form={form} name="notes" kind="notes" label={common('notes')} />
      {supplier && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('deleteSupplier')}
          busy={isSaving}
          onPress={() => remove(supplier)}
        />
      )}
    </FormSheet>
  );
}
