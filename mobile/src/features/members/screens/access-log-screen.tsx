import { routes, type AccessLogEntry } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, ListScreen, Tappable, Text } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useParams } from '@/navigation/use-open';
import { actionMarks } from '../members';
import { useLogWording } from '../use-log-wording';

/** A long list of stores opens out on a tap. */
function LogCard({ entry }: { entry: AccessLogEntry }) {
  const { t } = useTranslation('members');
  const [isOpen, setIsOpen] = useState(false);
  const { title, subject, changes, signature } = useLogWording()(entry);
  const inFull = useLogWording(Infinity)(entry).changes.join('\n');
  const { icon, tone } = actionMarks[entry.action];
  const isCut = !isOpen && inFull !== changes.join('\n');
  return (
    <View className="flex-row gap-3 rounded-2xl border border-line bg-card p-4">
      <IconCircle name={icon} tone={tone} size="small" />
      <View className="flex-1 gap-0.5">
        <Text kind="strong">{`${title}: ${subject}`}</Text>
        <Text kind="small" tone="ink">
          {isCut ? changes.join('\n') : inFull}
        </Text>
        <Text kind="caption">{signature}</Text>
        {isCut && (
          <Tappable
            role="button"
            onPress={() => setIsOpen(true)}
            className="-mb-3 min-h-11 justify-center active:opacity-60"
          >
            <Text kind="label" tone="red">
              {t('showStores')}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

export function AccessLogScreen() {
  const { t } = useTranslation('members');
  const log = useList(routes.listAccessLog, { id: useScope().brandId, ...useParams<'AccessLog'>() });
  return (
    <ListScreen
      title={t('log')}
      list={log}
      empty={{ icon: 'document-text-outline', title: t('empty') }}
      row={(entry) => <LogCard entry={entry} />}
    />
  );
}
