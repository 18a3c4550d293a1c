import type { Invitation } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { shareText } from '@/utils/share-text';

const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

export function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose: () => void }) {
  const { t } = useTranslation('members');
  const format = useFormat();
  const { code, link = '', mail, brandName: brand, email, expiresAt } = invitation;
  const share = () => shareText(t('shareText', { brand, email, link, code }));
  return (
    <Sheet
      title={t('code')}
      opensSystemSheet
      onClose={onClose}
      footer={code && <Button icon="share-outline" label={t('share')} onPress={share} />}
    >
      {code ? (
        <>
          <Text tone="muted">{t('passOn', { email, time: format.dateTime(expiresAt ?? '') })}</Text>
          <View className="gap-2 rounded-2xl bg-cream p-4">
            <Text kind="title" selectable className="text-center tracking-widest">
              {code}
            </Text>
            <Text kind="caption" selectable className="text-center">
              {link}
            </Text>
          </View>
        </>
      ) : (
        <Notice title={t('noCode')} />
      )}
      {LOOPBACK.test(link) && <Notice title={t('loopback')} />}
      {mail === 'sent' && <Notice tone="green" title={t('mailSent')} />}
      {mail === 'limited' && <Notice title={t('mailLimited')} />}
      {mail === 'failed' && <Notice tone="red" title={t('mailFailed')} />}
    </Sheet>
  );
}
