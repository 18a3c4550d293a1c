import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui';
import { useCategories } from '../use-catalog';

export function CategoryChips(choice: { value: string | undefined; onChange: (id: string | undefined) => void }) {
  const { t } = useTranslation(['catalog', 'common']);
  const { data: categories = [] } = useCategories();
  const options = categories.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Chips {...choice} label={t('category')} options={[{ value: undefined, label: t('common:all') }, ...options]} />
  );
}
