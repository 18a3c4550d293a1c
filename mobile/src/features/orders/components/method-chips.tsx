import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form';
import { Chips, Loaded, type Option } from '@/components/ui';
import { useAll } from '@/hooks/use-read';

interface Props {
  storeId: string;
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
  /** Choices after the store's own methods. */
  others?: Option<string>[];
}

export function useEnabledMethods(storeId: string) {
  const methods = useAll(routes.listPaymentMethods, { storeId });
  return { ...methods, data: methods.data?.filter(({ enabled }) => enabled) };
}

export function MethodChips({ storeId, error, others = [], ...choice }: Props) {
  const { t } = useTranslation('orders');
  const methods = useEnabledMethods(storeId);
  return (
    <Loaded reading={methods}>
      {(all) => {
        const options = all.map(({ id, name }) => ({ value: id, label: name }));
        return (
          <Field label={t('method')} error={error}>
            <Chips {...choice} label={t('method')} options={[...options, ...others]} />
          </Field>
        );
      }}
    </Loaded>
  );
}
