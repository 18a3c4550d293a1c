import copy from 'copy-to-clipboard';
import { t } from 'i18next';
import { toast } from '@/components/ui';

/** Copies the text where there is no share sheet: in most desktop browsers, and in any over plain HTTP. */
export async function shareText(text: string): Promise<void> {
  // Closing the sheet rejects.
  if (typeof navigator.share === 'function') return navigator.share({ text }).catch(() => undefined);
  toast((await copy(text)) ? { title: t('copied') } : { tone: 'red', title: t('shareFailed') });
}
