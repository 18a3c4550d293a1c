import { routes, type Grant } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { ListScreen, Pill, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useList } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';
import { useParams } from '@/navigation/useOpen';
import { useRoleName, useStoreNames } from '../wording';

export function AccessLogScreen() {
  const { t } = useTranslation('team');
  const [roleName, storeNames, format] = [useRoleName(), useStoreNames(), useFormat()];
  const log = useList(routes.listAccessLog, { id: useScope().brandId, ...useParams<'AccessLog'>() });
  const pill = (grant: Grant | null, isNew: boolean) =>
    grant && (
      <Pill
        tone={isNew ? 'green' : 'grey'}
        icon={isNew ? 'add' : 'remove'}
        label={`${roleName(grant.role)} · ${storeNames(grant.storeIds)}`}
      />
    );
  return (
    <ListScreen
      title={t('log')}
      list={log}
      empty={{ icon: 'document-text-outline', title: t('empty') }}
      row={(entry) => (
        <RowCard
          title={`${t(`actions.${entry.action}`)}: ${format.person(entry.name ?? entry.email ?? '')}`}
          detail={`${format.person(entry.actorName)} · ${format.dateTime(entry.at)}`}
          pills={
            <>
              {pill(entry.before, false)}
              {pill(entry.after, true)}
            </>
          }
        />
      )}
    />
  );
}
