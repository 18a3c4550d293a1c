import { routes } from '@backoffice/core';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice } from '@/components/form';
import { useAll } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSession } from '@/services/auth/session';
import { undecidedPayment, type SaleForm } from '../sale-form';
import { MethodChips } from './method-chips';

const PAY_LATER = 'later';

/** The payment method and the employee, which belong to one store and start over when it changes. */
export function SaleStoreFields({ form, storeId }: { form: SaleForm; storeId: string }) {
  const { t } = useTranslation('orders');
  const { brandId, membership } = useScope();
  const ownName = useSession(({ me }) => me?.user.name);
  const { data: members = [] } = useAll(routes.listMemberships, { brandId, storeId, status: 'active' });
  const { control, setValue, clearErrors } = form;
  const payment = useWatch({ control, name: 'payments' })?.[0];
  const { errors } = useFormState({ control, name: 'payments' });
  useEffect(() => {
    setValue('payments', undecidedPayment());
    setValue('employeeId', membership.id);
  }, [storeId, membership.id, setValue]);

  function choose(methodId: string) {
    setValue('payments', methodId === PAY_LATER ? [] : [{ methodId }], { shouldDirty: true });
    clearErrors('payments');
  }
  const employees = [
    { value: membership.id, label: ownName ?? '' },
    ...members.filter(({ id }) => id !== membership.id).map(({ id, name }) => ({ value: id, label: name ?? '' })),
    { value: null, label: t('unassigned') },
  ];
  return (
    <>
      <MethodChips
        storeId={storeId}
        value={payment?.methodId ?? PAY_LATER}
        onChange={choose}
        others={[{ value: PAY_LATER, label: t('payLater') }]}
        error={errors.payments?.[0]?.methodId?.message}
      />
      <FormChoice form={form} name="employeeId" label={t('employee')} options={employees} />
    </>
  );
}
