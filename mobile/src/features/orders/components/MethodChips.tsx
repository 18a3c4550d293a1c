import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form';
import { Chips, Loaded, type Option } from '@/components/ui';
import { useAll } from '@/hooks/useRead';

interface Props {
  storeId: string;
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
  /** Choices after the store's own methods. */
  others?: Option<string>[];
}

export function MethodChips({ storeId, error, others = [], ...choice }: Props) {
  const { t } = useTranslation('orders');
  const methods = useAll(routes.listPaymentMethods, { storeId });
  return (
    <Loaded reading={methods}>
      {(all) => {
        const options = all.filter(({ enabled }) => enabled).map(({ id, name }) => ({ value: id, label: name }));
        return (
          <Field label={t('method')} error={error} hint={options.length === 0 ? t('noMethods') : undefined}>
            <Chips {...choice} label={t('method')} options={[...options, ...others]} />
          </Field>
        );
      }}
    </Loaded>
  );
}
