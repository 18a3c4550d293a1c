import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Section, StepLine } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';
import { actionMarks } from '../members';
import { useLogWording } from '../use-log-wording';

const LATEST_ENTRIES = 4;

export function MemberHistory({ membershipId }: { membershipId: string }) {
  const { t } = useTranslation('members');
  const { open } = useOpen();
  const wordingOf = useLogWording();
  const log = useRead(routes.listAccessLog, { id: useScope().brandId, membershipId, limit: LATEST_ENTRIES });
  return (
    <Section title={t('history')}>
      <Loaded reading={log}>
        {({ items, nextCursor }) => (
          <>
            <StepLine
              steps={items.map((entry) => {
                const { title, changes, signature } = wordingOf(entry);
                return { ...actionMarks[entry.action], title, detail: [...changes, signature].join('\n') };
              })}
            />
            {nextCursor && (
              <Button kind="link" label={t('wholeHistory')} onPress={() => open('AccessLog', { membershipId })} />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
