import type { CopiedWeek } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

/** What a copy of a week left out, with a line for each person and reason. */
export function SkippedShifts({ result: { created, skipped }, onClose }: { result: CopiedWeek; onClose: () => void }) {
  const { t } = useTranslation(['shifts', 'common']);
  const format = useFormat();
  const groups = new Map<string, CopiedWeek['skipped'][number] & { days: string[] }>();
  for (const shift of skipped) {
    const key = `${shift.memberId} ${shift.reason}`;
    groups.set(key, {
      ...shift,
      days: [...(groups.get(key)?.days ?? []), format.moment(shift.start, { weekday: 'short' })],
    });
  }
  return (
    <Notice title={`${t('copied', { count: created })} · ${t('skipped', { count: skipped.length })}`}>
      {[...groups].map(([key, { memberName, days, reason }]) => (
        <Text key={key} kind="small" tone="ink">
          {`${format.person(memberName)} (${days.join(', ')}): ${t(`reasons.${reason}`)}`}
        </Text>
      ))}
      <Button kind="link" label={t('common:ok')} onPress={onClose} className="min-w-11 self-end" />
    </Notice>
  );
}
