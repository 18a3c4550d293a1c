import { activityKinds, routes, type ActivityKind } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui';
import { ChoiceFilter } from '@/features/orders/components/choice-filter';
import { useFormat } from '@/hooks/use-format';
import { useAll, useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { ActivityCard } from '../components/activity-card';
import { ReportFilters } from '../components/report-filters';
import { useReportFilter } from '../use-report-filter';

export function ActivityScreen() {
  const { t } = useTranslation('reports');
  const { brandId: id } = useScope();
  const { person, locale } = useFormat();
  const filter = useReportFilter('Activity');
  const storeId = filter.choice.storeId ?? undefined;
  const [kind, setKind] = useState<ActivityKind>();
  const [memberId, setMemberId] = useState<string>();
  const list = useList(routes.listActivity, { id, ...filter.range, storeId, kind, memberId }, { live: true });
  const { data: authors = [] } = useAll(routes.listActivityAuthors, { id });
  const people = authors
    .map((author) => ({ value: author.id, label: person(author.name ?? '') }))
    .sort((a, b) => a.label.localeCompare(b.label, locale));
  return (
    <ListScreen
      title={t('activity.title')}
      subtitle={filter.rangeText}
      list={list}
      filters={
        <>
          <ChoiceFilter
            label={t('activity.kind')}
            options={activityKinds.map((value) => ({ value, label: t(`activity.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <ChoiceFilter label={t('activity.person')} options={people} value={memberId} onChange={setMemberId} />
          <ReportFilters filter={filter} right="activity.read" />
        </>
      }
      isFiltered={Boolean(kind ?? memberId)}
      row={(row) => <ActivityCard row={row} showsStore={!storeId} />}
      empty={{ icon: 'footsteps-outline', title: t('nobody'), detail: t('activity.emptyDetail') }}
    />
  );
}
