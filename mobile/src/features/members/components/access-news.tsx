import { isOwner, type MyMembership } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '@/components/ui';
import { ScopeContext, scopeOf } from '@/hooks/use-scope';
import { useAccessNews } from '@/services/auth/access-changes';
import { useSession } from '@/services/auth/session';
import { useRoleName, useStoreNames } from '../wording';
import { GrantChanges } from './grant-changes';

function NewGrants({ before, after }: { before: MyMembership; after: MyMembership }) {
  const { t } = useTranslation(['members', 'common']);
  const [roleName, storeNames] = [useRoleName(), useStoreNames()];
  const roles = after.grants.map((grant) =>
    isOwner(grant) ? roleName(grant) : t('roleIn', { role: roleName(grant), stores: storeNames(grant.storeIds) }),
  );
  return (
    <>
      <Text tone="muted" className="text-center">
        {t('nowHas', { brand: after.brandName, roles: roles.join('; ') })}
      </Text>
      <GrantChanges isOwn before={before.grants} after={after.grants} />
    </>
  );
}

/** Tells the person why their screens have just changed. */
export function AccessNews() {
  const { t } = useTranslation(['members', 'common']);
  const [change, ...later] = useAccessNews().changes;
  const isSuspended = useSession(({ me }) => me?.suspensions.some(({ id }) => id === change?.before.id));
  if (!change) return null;
  const { before, after } = change;
  const dismiss = () => useAccessNews.setState({ changes: later });
  return (
    <Dialog
      icon="key-outline"
      title={t('changed')}
      detail={after ? undefined : t(isSuspended ? 'nowSuspended' : 'ended', { brand: before.brandName })}
      onClose={dismiss}
      buttons={<Button label={t('common:ok')} onPress={dismiss} className="flex-1" />}
    >
      {after && (
        <ScopeContext value={scopeOf(after, null)}>
          <NewGrants before={before} after={after} />
        </ScopeContext>
      )}
    </Dialog>
  );
}
