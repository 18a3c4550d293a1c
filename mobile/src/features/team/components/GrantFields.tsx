import { compareRoles, hasStore, invitableRoles, rightsOf, type Grant } from '@backoffice/core';
import { useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FormText, PickerBox, useField } from '@/components/form';
import { Button, Chips, ChoiceSheet, Text } from '@/components/ui';
import type { FieldForm } from '@/hooks/useSaveForm';
import { useScope } from '@/hooks/useScope';
import { useStores } from '@/hooks/useStores';
import { useRoleName, useStoreNames } from '../wording';
import { Rights } from './Rights';

interface Props<Values extends FieldValues, Valid> {
  /** A form with `role`, `storeIds` and `password`. */
  form: FieldForm<Values, Valid>;
  before?: Grant;
  asksPassword: boolean;
}

/** Role and stores, with plain words for what saving will change. */
export function GrantFields<Values extends FieldValues, Valid>({ form, before, asksPassword }: Props<Values, Valid>) {
  const { t } = useTranslation(['team', 'common']);
  const [roleName, storeNames] = [useRoleName(), useStoreNames()];
  const { data: stores = [] } = useStores();
  const [isPicking, setIsPicking] = useState(false);
  const roleField = useField({ form, name: 'role' as Path<Values> });
  const storesField = useField({ form, name: 'storeIds' as Path<Values> });
  const after = { role: roleField.value, storeIds: storesField.value } as Grant;
  const { role, storeIds } = after;
  const { gained, lost } = compareRoles(before?.role ?? role, role);
  const only = (holder: Grant, other: Grant) =>
    stores.map(({ id }) => id).filter((id) => hasStore(holder, id) && !hasStore(other, id));
  const [storesGained, storesLost] = before ? [only(after, before), only(before, after)] : [[], []];
  const pickRole = (picked: Grant['role']) => {
    roleField.onChange(picked);
    if (picked === 'owner') storesField.onChange([]);
  };
  return (
    <>
      <Field label={t('role')}>
        <Chips
          label={t('role')}
          options={invitableRoles(useScope().role).map((value) => ({ value, label: roleName(value) }))}
          value={role}
          onChange={pickRole}
        />
      </Field>
      {role !== 'owner' && (
        <PickerBox
          label={t('stores')}
          error={storesField.error}
          shown={storeIds.length > 0 ? storeNames(storeIds) : undefined}
          onPress={() => setIsPicking(true)}
        />
      )}
      {asksPassword && <FormText form={form} name={'password' as Path<Values>} kind="password" label={t('password')} />}
      {storesGained.length > 0 && (
        <Text kind="label" tone="green">
          {t('storesGained', { stores: storeNames(storesGained) })}
        </Text>
      )}
      {storesLost.length > 0 && (
        <Text kind="label" tone="red">
          {t('storesLost', { stores: storeNames(storesLost) })}
        </Text>
      )}
      <Rights title={t(before ? 'gains' : 'able')} role={role} rights={before ? gained : rightsOf(role)} />
      <Rights title={t('loses')} role={before?.role ?? role} rights={lost} areLost />
      {isPicking && (
        <ChoiceSheet
          many
          title={t('stores')}
          options={stores.map(({ id, name, address }) => ({ value: id, label: name, detail: address }))}
          isSelected={(id) => storeIds.includes(id)}
          onPick={(id) =>
            storesField.onChange(storeIds.includes(id) ? storeIds.filter((other) => other !== id) : [...storeIds, id])
          }
          onClose={() => setIsPicking(false)}
          footer={() => <Button label={t('common:done')} onPress={() => setIsPicking(false)} />}
        />
      )}
    </>
  );
}
