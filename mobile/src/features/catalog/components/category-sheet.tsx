import { routes, type Category } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText } from '@/components/form';
import { Button, confirm } from '@/components/ui';
import { useAction } from '@/hooks/use-save';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';

interface Props {
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSaved, onClose }: Props) {
  const { t } = useTranslation(['catalog', 'common']);
  const { brandId } = useScope();
  const { run, isSaving } = useAction();
  const form = useSaveForm({
    schema: routes.createCategory.input,
    values: { brandId, name: category?.name ?? '' },
    save: (valid, send) =>
      category
        ? send(routes.updateCategory, { id: category.id, name: valid.name })
        : send(routes.createCategory, valid),
    onSaved(saved) {
      onSaved?.(saved);
      onClose();
    },
  });

  async function remove({ id, name }: Category) {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: t('deleteCategoryTitle', { name }),
      detail: t('deleteCategoryDetail'),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed && (await run((send) => send(routes.deleteCategory, { id }), t('categoryDeleted')))) onClose();
  }

  return (
    <FormSheet form={form} title={t(category ? 'renameCategory' : 'addCategory')} onClose={onClose}>
      <FormText form={form} name="name" label={t('common:name')} autoFocus={!category} onSubmitEditing={form.submit} />
      {category && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('deleteCategory')}
          busy={isSaving}
          onPress={() => remove(category)}
        />
      )}
    </FormSheet>
  );
}
