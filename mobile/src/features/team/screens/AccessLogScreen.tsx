import { routes, type AccessLogEntry } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, ListScreen, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useList } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';
import { useParams } from '@/navigation/useOpen';
import { actionMarks, nameOf } from '../members';
import { useLogWording } from '../wording';

export function AccessLogScreen() {
  const { t } = useTranslation('team');
  const [wordingOf, format] = [useLogWording(), useFormat()];
  const log = useList(routes.listAccessLog, { id: useScope().brandId, ...useParams<'AccessLog'>() });

  function card(entry: AccessLogEntry) {
    const { title, changes, signature } = wordingOf(entry);
    const { icon, tone } = actionMarks[entry.action];
    return (
      <View className="flex-row gap-3 rounded-2xl border border-line bg-card p-4">
        <IconCircle name={icon} tone={tone} size="small" />
        <View className="flex-1 gap-0.5">
          <Text kind="strong">{`${title}: ${format.person(nameOf(entry))}`}</Text>
          <Text kind="small" tone="ink">
            {changes.join('\n')}
          </Text>
          <Text kind="caption">{signature}</Text>
        </View>
      </View>
    );
  }

  return (
    <ListScreen title={t('log')} list={log} empty={{ icon: 'document-text-outline', title: t('empty') }} row={card} />
  );
}
