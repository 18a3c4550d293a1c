import { roles, routes, type Role } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips, ChoiceSheet, Initial, ListScreen, Pill, RowCard } from '@/components/ui';
import { useList } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';
import { useSearch } from '@/hooks/useSearch';
import { useStores } from '@/hooks/useStores';
import { useOpen } from '@/navigation/useOpen';
import { useRoleName, useStoreNames } from '../wording';

const links = [
  ['Shifts', 'calendar-outline', 'common:screens.Shifts'],
  ['Performance', 'podium-outline', 'performance'],
  ['AccessLog', 'document-text-outline', 'log'],
] as const;

export function TeamScreen() {
  const { t } = useTranslation(['team', 'common']);
  const { open, canOpen } = useOpen();
  const [roleName, storeNames] = [useRoleName(), useStoreNames()];
  const search = useSearch();
  const [role, setRole] = useState<Role>();
  const [storeId, setStoreId] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const members = useList(routes.listMemberships, { brandId: useScope().brandId, role, storeId, q: search.q });
  const storeOptions = [
    { value: undefined, label: t('common:allStores') },
    ...(useStores().data ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ListScreen
      title={t('common:screens.Team')}
      list={members}
      search={search}
      isFiltered={Boolean(role ?? storeId)}
      actions={links.map(
        ([name, icon, label]) => canOpen(name) && { icon, label: t(label), onPress: () => open(name) },
      )}
      add={{ label: t('invite'), onPress: () => open('Invite') }}
      empty={{ icon: 'people-outline', title: t('empty') }}
      filters={
        <>
          <Chip
            icon="storefront-outline"
            label={storeId ? storeNames([storeId]) : t('common:store')}
            selected={Boolean(storeId)}
            onPress={() => setIsPicking(true)}
          />
          <Chips
            label={t('role')}
            value={role}
            onChange={setRole}
            options={[
              { value: undefined, label: t('common:all') },
              ...roles.map((value) => ({ value, label: roleName(value) })),
            ]}
          />
        </>
      }
      row={(member) => (
        <RowCard
          lead={<Initial of={member.name ?? member.email ?? ''} />}
          title={member.name ?? member.email ?? ''}
          detail={storeNames(member.storeIds)}
          onPress={() => open('Member', { id: member.id })}
          pills={
            <>
              <Pill tone="gold" label={roleName(member.role)} />
              {member.status === 'invited' && <Pill tone="blue" label={t('invited')} />}
            </>
          }
        />
      )}
    >
      {isPicking && (
        <ChoiceSheet<string | undefined>
          title={t('common:store')}
          options={storeOptions}
          isSelected={(id) => id === storeId}
          onPick={(id) => [setStoreId(id), setIsPicking(false)]}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ListScreen>
  );
}
