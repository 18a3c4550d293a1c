import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Share } from 'react-native';
import { toast } from '@/components/ui';

/** Copies the text where no share sheet opens, as in most desktop browsers and in any browser over plain HTTP. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser's sheet that the person has closed.
    if ((error as Error).name === 'AbortError') return;
    if (await setStringAsync(message)) toast({ title: t('copied') });
  }
}
