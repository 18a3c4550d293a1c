import { shareAsync } from 'expo-sharing';
import { keepExport } from '@/storage/exports';

export const shareCsv = (name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> =>
  shareAsync(keepExport(name, bytes), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
