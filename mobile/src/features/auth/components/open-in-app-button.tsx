import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';
import { installedAppLink } from '@/services/auth/invite-links';
import { useSession } from '@/services/auth/session';

/** An invitation's link opens in the browser, since no app can claim every server's address. This hands it on. */
export function OpenInAppButton() {
  const { t } = useTranslation('auth');
  const { invite, linkCodes } = useSession();
  const code = invite && linkCodes?.[invite.id];
  if (Platform.OS !== 'web' || !code) return null;
  const link = installedAppLink(invite.id, code, location.origin);
  return (
    <Button kind="link" icon="phone-portrait-outline" label={t('openInApp')} onPress={() => location.assign(link)} />
  );
}
