import { isOwner, storesToOffer, type HeldRole } from '@backoffice/core';
import { useEffect, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FormText, useField } from '@/components/form';
import { Chips } from '@/components/ui';
import type { FieldForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useStores } from '@/hooks/use-stores';
import { keyOfRole, useRoles } from '../use-roles';
import { useRoleName } from '../wording';
import { StoresField } from './stores-field';

interface Props<Values extends FieldValues, Valid> {
  /** A form with `role`, `roleId`, `storeIds` and, if it is ever asked for, `password`. */
  form: FieldForm<Values, Valid>;
  roles: HeldRole[];
  asksPassword?: boolean;
}

function PasswordField<Values extends FieldValues, Valid>({ form }: Pick<Props<Values, Valid>, 'form'>) {
  const { t } = useTranslation('members');
  const name = 'password' as Path<Values>;
  const { control } = form;
  // A password that is no longer asked for must not be sent.
  useEffect(() => () => control.unregister(name), [control, name]);
  return <FormText form={form} name={name} kind="password" label={t('password')} hint={t('passwordHint')} />;
}

export function GrantFields<Values extends FieldValues, Valid>({ form, roles, asksPassword }: Props<Values, Valid>) {
  const { t } = useTranslation('members');
  const roleName = useRoleName();
  const { access } = useScope();
  const { data: stores = [] } = useStores();
  const roleField = useField({ form, name: 'role' as Path<Values> });
  const roleIdField = useField({ form, name: 'roleId' as Path<Values> });
  const storesField = useField({ form, name: 'storeIds' as Path<Values> });
  const grant = useRoles().grantOf(form.getValues());
  const offerable = new Set(
    storesToOffer(
      access,
      grant,
      stores.map(({ id }) => id),
    ),
  );

  // An owner lists no stores, but a look at that role must not lose the choice.
  const [setAside, setSetAside] = useState<string[]>([]);
  function pickRole(key: string | undefined) {
    const picked = roles.find((role) => keyOfRole(role) === key) ?? grant;
    roleIdField.onChange(picked.roleId);
    roleField.onChange(picked.role);
    if (!isOwner(grant)) setSetAside(grant.storeIds);
    storesField.onChange(isOwner(picked) ? [] : isOwner(grant) ? setAside : grant.storeIds);
  }

  return (
    <>
      <Field label={t('role')} hint={grant.roleId ? undefined : t(`roleHints.${grant.role}`)}>
        <Chips
          label={t('role')}
          options={roles.map((role) => ({ value: keyOfRole(role), label: roleName(role) }))}
          value={keyOfRole(grant)}
          onChange={pickRole}
        />
      </Field>
      {!isOwner(grant) && (
        <StoresField
          stores={stores.filter(({ id }) => offerable.has(id) || grant.storeIds.includes(id))}
          storeIds={grant.storeIds}
          onChange={storesField.onChange}
          error={storesField.error}
        />
      )}
      {asksPassword && <PasswordField form={form} />}
    </>
  );
}
