import { hasStore, routes, type Store } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, Pill, RowCard } from '@/components/ui';
import { useRoleName } from '@/features/members/wording';
import { useAction } from '@/hooks/use-save';
import { useScope } from '@/hooks/use-scope';
import { refreshMe } from '@/services/auth/sign-in';

export function StoreRow({ store: { id, name, address }, onPress }: { store: Store; onPress: () => void }) {
  const { access } = useScope();
  const roles = new Set(access.grants.filter((grant) => hasStore(grant, id)).map(useRoleName()));
  return (
    <RowCard
      lead={<IconCircle name="storefront" />}
      title={name}
      detail={address}
      pills={!access.hasEveryStore && [...roles].map((role) => <Pill key={role} tone="gold" label={role} />)}
      onPress={onPress}
    />
  );
}

export function ShutStoreRow({ store: { id, name, address } }: { store: Store }) {
  const { t } = useTranslation('brands');
  const { can } = useScope();
  const { run } = useAction();
  const reopen = () =>
    run((send) => send(routes.updateStore, { id, archived: false }).finally(refreshMe), {
      question: {
        icon: 'lock-open-outline',
        title: t('reopenTitle', { name }),
        detail: t('reopenDetail'),
        confirmLabel: t('reopen'),
      },
      done: t('wasReopened', { name }),
    });
  return (
    <RowCard
      lead={<IconCircle name="storefront" tone="grey" />}
      title={name}
      detail={address}
      pills={<Pill icon="lock-closed-outline" label={t('shut')} />}
      onPress={can('brand.edit') ? reopen : undefined}
    />
  );
}
