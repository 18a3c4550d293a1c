import { rightsOf, routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, confirm, Screen, Section } from '@/components/ui';
import { useAction } from '@/hooks/useSave';
import { useScope } from '@/hooks/useScope';
import { rereadMe } from '@/services/auth/sign-in';
import { Rights } from '../components/Rights';
import { useRoleName, useStoreNames } from '../wording';

export function MyAccessScreen() {
  const { t } = useTranslation('team');
  const [roleName, storeNames] = [useRoleName(), useStoreNames()];
  const { id, role, storeIds, brandName } = useScope().membership;
  const { run } = useAction();
  const leave = async () => {
    if (
      !(await confirm({ icon: 'exit-outline', title: t('leave'), detail: t('leaveDetail'), confirmLabel: t('leave') }))
    )
      return;
    await run((send) => send(routes.removeMembership, { id }).then(() => rereadMe({ byOwnHand: true })));
  };
  return (
    <Screen title={t('myAccess')} subtitle={brandName}>
      <Section title={roleName(role)} detail={storeNames(storeIds)}>
        <Rights role={role} rights={rightsOf(role)} />
      </Section>
      <Button kind="danger" label={t('leave')} onPress={leave} />
    </Screen>
  );
}
