import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { useAccessNews } from '@/services/auth/access-changes';
import { useRoleName } from '../wording';

/** Tells the person why their screens have just changed. */
export function AccessNews() {
  const { t } = useTranslation(['team', 'common']);
  const roleName = useRoleName();
  const [change, ...later] = useAccessNews().changes;
  if (!change) return null;
  const {
    before: { brandName: brand },
    after,
  } = change;
  const count = after?.storeIds.length;
  const stores = count === 0 ? t('common:allStores') : count === 1 ? t('oneStore') : t('storeCount', { count });
  const dismiss = () => useAccessNews.setState({ changes: later });
  const detail = after ? t('nowHolds', { brand, role: roleName(after.role), stores }) : t('ended', { brand });
  return (
    <Dialog
      icon="key-outline"
      title={t('changed')}
      detail={detail}
      onClose={dismiss}
      buttons={<Button label={t('common:ok')} onPress={dismiss} className="flex-1" />}
    />
  );
}
