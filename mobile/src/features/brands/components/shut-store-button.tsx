import { hasStore, isOwner, routes, type Membership, type Store } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { hasStarted, nameOf } from '@/features/members/members';
import { useAll } from '@/hooks/use-read';
import { useSave } from '@/hooks/use-save';
import { useStores } from '@/hooks/use-stores';
import { describeFailure } from '@/i18n/failures';
import { refreshMe } from '@/services/auth/sign-in';

const worksInAny = (member: Membership, stores: Store[]) =>
  [member, ...member.assignments.filter(hasStarted)].some((held) => stores.some(({ id }) => hasStore(held, id)));

export function ShutStoreButton({ store: { id, brandId, name } }: { store: Store }) {
  const { t } = useTranslation('brands');
  const { save, isSaving } = useSave();
  const { data: stores = [] } = useStores();
  const team = useAll(routes.listMemberships, { brandId, storeId: id }, { enabled: false });

  async function question() {
    const { data: members = [] } = await team.refetch({ throwOnError: true });
    const others = stores.filter((store) => store.id !== id);
    const stranded = members.filter((member) => !isOwner(member) && !worksInAny(member, others)).map(nameOf);
    const warning = stranded.length > 0 && t('stranded', { count: stranded.length, names: stranded.join(', ') });
    return {
      icon: 'lock-closed-outline' as const,
      title: t('shutTitle', { name }),
      detail: [warning, t('shutDetail')].filter(Boolean).join('\n\n'),
      confirmLabel: t('confirmShut'),
    };
  }
  const shut = () =>
    save({
      question,
      work: (send) => send(routes.updateStore, { id, archived: true }).finally(refreshMe),
      done: t('wasShut', { name }),
      onFailed: (error) => toast({ tone: 'red', ...describeFailure(error, t('notShut', { name })) }),
    });
  return <Button kind="danger" icon="lock-closed-outline" label={t('shutStore')} busy={isSaving} onPress={shut} />;
}
