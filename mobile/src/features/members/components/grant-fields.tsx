import { invitableRoles, type Grant, type Role } from '@backoffice/core';
import { useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FormText, useField } from '@/components/form';
import { Chips } from '@/components/ui';
import type { FieldForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useRoleName } from '../wording';
import { StoresField } from './stores-field';

interface Props<Values extends FieldValues, Valid> {
  /** A form with `role`, `storeIds` and `password`. */
  form: FieldForm<Values, Valid>;
  asksPassword: boolean;
}

export function GrantFields<Values extends FieldValues, Valid>({ form, asksPassword }: Props<Values, Valid>) {
  const { t } = useTranslation('members');
  const roleName = useRoleName();
  const options = invitableRoles(useScope().role).map((value) => ({ value, label: roleName(value) }));
  const roleField = useField({ form, name: 'role' as Path<Values> });
  const storesField = useField({ form, name: 'storeIds' as Path<Values> });
  const { role, storeIds } = { role: roleField.value, storeIds: storesField.value } as Grant;
  // An owner lists no stores, but a look at that role must not lose the choice.
  const [setAside, setSetAside] = useState<string[]>([]);
  const pickRole = (picked: Role) => {
    roleField.onChange(picked);
    if (role !== 'owner') setSetAside(storeIds);
    storesField.onChange(picked === 'owner' ? [] : role === 'owner' ? setAside : storeIds);
  };
  return (
    <>
      <Field label={t('role')} hint={t(`roleHints.${role}`)}>
        <Chips label={t('role')} options={options} value={role} onChange={pickRole} />
      </Field>
      {role !== 'owner' && (
        <StoresField storeIds={storeIds} onChange={storesField.onChange} error={storesField.error} />
      )}
      {asksPassword && (
        <FormText
          form={form}
          name={'password' as Path<Values>}
          kind="password"
          label={t('password')}
          hint={t('passwordHint')}
        />
      )}
    </>
  );
}
