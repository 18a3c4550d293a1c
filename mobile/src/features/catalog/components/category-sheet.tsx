import { routes, type Category } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { DeleteButton, FormSheet, FormText } from '@/components/form';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';

interface Props {
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSaved, onClose }: Props) {
  const { t } = useTranslation(['catalog', 'common']);
  const { brandId } = useScope();
  const form = useRecordForm({
    schema: routes.createCategory.input,
    record: category,
    valuesOf: (saved) => ({ brandId, name: saved?.name ?? '' }),
    save: (valid, send, onlyChanged) =>
      category ? send(routes.updateCategory, onlyChanged(valid)) : send(routes.createCategory, valid),
    onSaved(saved) {
      onSaved?.(saved);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t(category ? 'renameCategory' : 'addCategory')} onClose={onClose}>
      <FormText form={form} name="name" label={t('common:name')} autoFocus={!category} onSubmitEditing={form.submit} />
      {category && (
        <DeleteButton
          label={t('deleteCategory')}
          question={{ title: t('deleteCategoryTitle', { name: category.name }), detail: t('deleteCategoryDetail') }}
          remove={(send) => send(routes.deleteCategory, { id: category.id })}
          done={t('categoryDeleted')}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
