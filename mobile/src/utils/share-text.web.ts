import { t } from 'i18next';
import { toast } from '@/components/ui';

/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<void> {
  // Closing the sheet rejects.
  if (typeof navigator.share === 'function') return navigator.share({ text }).catch(() => undefined);
  await navigator.clipboard.writeText(text);
  toast({ title: t('copied') });
}
