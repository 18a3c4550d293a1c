import { builtInRoles, isOwner, routes, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Initial, ListScreen, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useOpen } from '@/navigation/use-open';
import { MemberPills } from '../components/member-pills';
import { listedStatuses, TeamFilters, type TeamFilter } from '../components/team-filters';
import { TeamLinks } from '../components/team-links';
import { nameOf } from '../members';
import { useRoles } from '../use-roles';
import { useCoverText, useStoreSummary } from '../wording';

export function TeamScreen() {
  const { t } = useTranslation(['members', 'common']);
  const { open, canOpen } = useOpen();
  const [summaryOf, coverText, format] = [useStoreSummary(), useCoverText(), useFormat()];
  const { roles, offerable } = useRoles();
  const search = useSearch();
  const [filter, setFilter] = useState<TeamFilter>({});
  const { group, storeId, permission } = filter;
  const members = useList(
    routes.listMemberships,
    {
      brandId: useScope().brandId,
      role: builtInRoles.find((role) => role === group),
      roleId: roles.some(({ roleId }) => roleId === group) ? group : undefined,
      status: listedStatuses.find((status) => status === group),
      storeId,
      permission,
      q: search.q,
    },
    { live: true },
  );

  function card(member: Membership) {
    const name = format.person(nameOf(member));
    const stores = member.storeIds.length > 0 ? summaryOf(member.storeIds) : t('otherStores');
    return (
      <RowCard
        lead={<Initial of={name} />}
        title={name}
        detail={isOwner(member) ? t('common:allStores') : stores}
        note={member.assignments.map(coverText).join('\n')}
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
      isFiltered={Boolean(group ?? storeId ?? permission)}
      lead={search.q ? undefined : <TeamLinks />}
      add={canOpen('Invite') && offerable.length > 0 && { label: t('invite'), onPress: () => open('Invite') }}
      empty={{ icon: 'people-outline', title: t('empty') }}
      filters={<TeamFilters filter={filter} onChange={setFilter} />}
    />
  );
}
