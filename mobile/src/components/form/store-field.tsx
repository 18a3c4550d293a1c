import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';
import { FormChoice, type Binding } from './form-fields';

/** Asks which store a new record is for, and shows nothing unless "All stores" is chosen. */
export function StoreField<Values extends FieldValues, Valid>(binding: Binding<Values, Valid>) {
  const { t } = useTranslation();
  const { data: stores = [] } = useStores();
  if (useScope().storeId) return null;
  return (
    <FormChoice {...binding} label={t('store')} options={stores.map(({ id, name }) => ({ value: id, label: name }))} />
  );
}
