import { t } from 'i18next';
import { Share } from 'react-native';
import { toast } from '@/components/ui';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message }).catch(() => toast({ tone: 'red', title: t('shareFailed') }));
}
