import { grantableRights, languageOf, permissionTable, type Permission } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips, ChoiceSheet, type IconName, type Option } from '@/components/ui';
import { useStores } from '@/hooks/use-stores';
import { keyOfRole, useRoles } from '../use-roles';
import { useRoleName } from '../wording';

export const listedStatuses = ['invited', 'removed'] as const;

export interface TeamFilter {
  /** A role's key, or a status. */
  group?: string;
  storeId?: string;
  permission?: Permission;
}

interface PickerProps<Value> {
  icon: IconName;
  title: string;
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function PickerChip<Value>({ icon, title, anyLabel, options, value, onChange }: PickerProps<Value>) {
  const [isPicking, setIsPicking] = useState(false);
  const label = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip icon={icon} label={label ?? title} selected={label !== undefined} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <ChoiceSheet<Value | undefined>
          title={title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          isSelected={(candidate) => candidate === value}
          onPick={(picked) => {
            onChange(picked);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function TeamFilters({ filter, onChange }: { filter: TeamFilter; onChange: (filter: TeamFilter) => void }) {
  const { t, i18n } = useTranslation(['members', 'common']);
  const roleName = useRoleName();
  const { roles } = useRoles();
  const { data: stores = [] } = useStores('members.read');
  return (
    <>
      {stores.length > 1 && (
        <PickerChip
          icon="storefront-outline"
          title={t('common:store')}
          anyLabel={t('common:allStores')}
          options={stores.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.storeId}
          onChange={(storeId) => onChange({ ...filter, storeId })}
        />
      )}
      <PickerChip
        icon="key-outline"
        title={t('whoCan')}
        anyLabel={t('anyRight')}
        options={grantableRights.map((value) => ({ value, label: permissionTable[value][languageOf(i18n.language)] }))}
        value={filter.permission}
        onChange={(permission) => onChange({ ...filter, permission })}
      />
      <Chips
        label={t('role')}
        value={filter.group}
        onChange={(group) => onChange({ ...filter, group })}
        options={[
          { value: undefined, label: t('common:all') },
          ...roles.map((role) => ({ value: keyOfRole(role), label: roleName(role) })),
          ...listedStatuses.map((value) => ({ value, label: t(`groups.${value}`) })),
        ]}
      />
    </>
  );
}
