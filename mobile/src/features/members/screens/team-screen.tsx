import { roles, routes, type Membership, type Role } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips, ChoiceSheet, Initial, ListScreen, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useStores } from '@/hooks/use-stores';
import { useOpen } from '@/navigation/use-open';
import { MemberPills } from '../components/member-pills';
import { TeamLinks } from '../components/team-links';
import { nameOf } from '../members';
import { useRoleName, useStoreSummary } from '../wording';

const statuses = ['invited', 'removed'] as const;
type Group = Role | (typeof statuses)[number];

export function TeamScreen() {
  const { t } = useTranslation(['members', 'common']);
  const { open } = useOpen();
  const [roleName, summaryOf, format] = [useRoleName(), useStoreSummary(), useFormat()];
  const { data: stores = [] } = useStores();
  const search = useSearch();
  const [group, setGroup] = useState<Group>();
  const [storeId, setStoreId] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const members = useList(
    routes.listMemberships,
    {
      brandId: useScope().brandId,
      role: roles.find((role) => role === group),
      status: statuses.find((status) => status === group),
      storeId,
      q: search.q,
    },
    { live: true },
  );

  function card(member: Membership) {
    const name = format.person(nameOf(member));
    return (
      <RowCard
        lead={<Initial of={name} />}
        title={name}
        detail={summaryOf(member.storeIds)}
        pills={<MemberPills member={member} />}
        onPress={() => open('Member', { id: member.id })}
      />
    );
  }

  return (
    <ListScreen
      title={t('common:screens.Team')}
      list={members}
      row={card}
      search={search}
      isFiltered={Boolean(group ?? storeId)}
      lead={search.q ? undefined : <TeamLinks />}
      add={{ label: t('invite'), onPress: () => open('Invite') }}
      empty={{ icon: 'people-outline', title: t('empty') }}
      filters={
        <>
          {stores.length > 1 && (
            <Chip
              icon="storefront-outline"
              label={storeId ? summaryOf([storeId]) : t('common:store')}
              selected={Boolean(storeId)}
              onPress={() => setIsPicking(true)}
            />
          )}
          <Chips<Group | undefined>
            label={t('role')}
            value={group}
            onChange={setGroup}
            options={[
              { value: undefined, label: t('common:all') },
              ...roles.map((value) => ({ value, label: roleName(value) })),
              ...statuses.map((value) => ({ value, label: t(`groups.${value}`) })),
            ]}
          />
        </>
      }
    >
      {isPicking && (
        <ChoiceSheet<string | undefined>
          title={t('common:store')}
          options={[
            { value: undefined, label: t('common:allStores') },
            ...stores.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          isSelected={(id) => id === storeId}
          onPick={(id) => {
            setStoreId(id);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ListScreen>
  );
}
