import { compareRoles, type MyMembership } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '@/components/ui';
import { ScopeContext, scopeOf } from '@/hooks/use-scope';
import { useAccessNews } from '@/services/auth/access-changes';
import { useRoleName, useStoreNames } from '../wording';
import { Rights } from './rights';

function NewGrant({ before, after }: { before: MyMembership; after: MyMembership }) {
  const { t } = useTranslation('members');
  const [roleName, storeNames] = [useRoleName(), useStoreNames()];
  const { gained, lost } = compareRoles(before.role, after.role);
  return (
    <>
      <Text tone="muted" className="text-center">
        {t(before.role === after.role ? 'nowHasStores' : 'nowHasRole', {
          brand: after.brandName,
          role: roleName(after.role),
          stores: storeNames(after.storeIds),
        })}
      </Text>
      <Rights title={t('youGain')} role={after.role} rights={gained} />
      <Rights areLost title={t('youLose')} role={before.role} rights={lost} />
    </>
  );
}

/** Tells the person why their screens have just changed. */
export function AccessNews() {
  const { t } = useTranslation(['members', 'common']);
  const [change, ...later] = useAccessNews().changes;
  if (!change) return null;
  const { before, after } = change;
  const dismiss = () => useAccessNews.setState({ changes: later });
  return (
    <Dialog
      icon="key-outline"
      title={t('changed')}
      detail={after ? undefined : t('ended', { brand: before.brandName })}
      onClose={dismiss}
      buttons={<Button label={t('common:ok')} onPress={dismiss} className="flex-1" />}
    >
      {after && (
        <ScopeContext value={scopeOf(after, null)}>
          <NewGrant before={before} after={after} />
        </ScopeContext>
      )}
    </Dialog>
  );
}
