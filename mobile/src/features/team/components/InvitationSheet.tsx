import type { Invitation } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components/ui';

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

export function InvitationSheet({
  invitation: { code, link, mail, brandName },
  onClose,
}: {
  invitation: Invitation;
  onClose: () => void;
}) {
  const { t } = useTranslation('team');
  // Where there is no share sheet, the code and link on screen can be copied.
  const share = () => Share.share({ message: t('shareText', { brand: brandName, link, code }) }).catch(() => undefined);
  return (
    <Sheet
      title={t('code')}
      onClose={onClose}
      footer={code && <Button icon="share-outline" label={t('share')} onPress={share} />}
    >
      {code ? (
        <Text kind="display" selectable className="text-center">
          {code}
        </Text>
      ) : (
        <Notice title={t('noCode')} />
      )}
      <Text kind="small" selectable className="text-center">
        {link}
      </Text>
      {LOOPBACK.test(link ?? '') && <Notice title={t('loopback')} />}
      {mail === 'sent' && <Notice tone="green" title={t('mailSent')} />}
      {mail === 'failed' && <Notice tone="red" title={t('mailFailed')} />}
    </Sheet>
  );
}
