import { routes, type OrderPayment } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet, FormText, useField } from '@/components/form';
import { Fact, Text } from '@/components/ui';
import { MeantChips } from '@/features/payments/components/meant-chips';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { MethodChips } from './method-chips';

interface Props {
  payment: OrderPayment;
  storeId: string;
  onClose: () => void;
}

export function VoidPaymentSheet({ payment, storeId, onClose }: Props) {
  const { t } = useTranslation(['orders', 'payments']);
  const { money } = useFormat();
  const [isCorrected, setIsCorrected] = useState(true);
  const form = useSaveForm({
    schema: routes.voidPayment.input,
    values: { methodId: '', amountMinor: payment.amountMinor, reason: '' },
    save: (meant, send) => send(routes.voidPayment, { id: payment.id, ...meant }),
    done: t('paymentVoided'),
    onSaved: onClose,
  });
  const { value: methodId, onChange, error } = useField({ form, name: 'methodId' });
  function choose(corrects: boolean) {
    setIsCorrected(corrects);
    form.setValue('methodId', corrects ? '' : undefined);
    form.setValue('amountMinor', corrects ? payment.amountMinor : undefined);
    form.clearErrors();
  }
  return (
    <FormSheet form={form} title={t('voidPayment')} submitLabel={t('voidPayment')} onClose={onClose}>
      <Fact strong label={payment.methodName} value={money(payment.amountMinor)} />
      <MeantChips correction={t('anotherPayment')} isCorrected={isCorrected} onChange={choose} />
      {isCorrected && (
        <>
          <MethodChips storeId={storeId} value={String(methodId)} onChange={onChange} error={error} />
          <FormNumber form={form} name="amountMinor" kind="money" label={t('amount')} whenEmpty={null} />
        </>
      )}
      <FormText form={form} name="reason" label={t('payments:reason')} />
      <Text kind="small">{t('voidHint')}</Text>
    </FormSheet>
  );
}
