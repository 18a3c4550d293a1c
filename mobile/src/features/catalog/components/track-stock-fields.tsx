import { useTranslation } from 'react-i18next';
import { FormChoice, FormNumber, SwitchRow, useField } from '@/components/form';
import type { ProductFormProps } from '../product-form';
import { useChosenStore } from './store-choice';

export function TrackStockFields({ form }: ProductFormProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const { stores, store } = useChosenStore('stock.edit');
  const { value, onChange } = useField({ form, name: 'tracksStock' });
  if (!store) return null;
  const options = (stores.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SwitchRow
        label={t('trackStock')}
        hint={t('trackStockHint')}
        value={Boolean(value)}
        onChange={(isOn) => {
          form.setValue('trackStock.storeId', store.id);
          onChange(isOn);
        }}
      />
      {value && options.length > 1 ? (
        <FormChoice form={form} name="trackStock.storeId" label={t('common:store')} options={options} />
      ) : null}
      {value ? (
        <FormNumber form={form} name="trackStock.onHand" kind="quantity" whenEmpty={null} label={t('onHand')} />
      ) : null}
    </>
  );
}
