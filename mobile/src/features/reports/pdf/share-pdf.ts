import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { keepExport } from '@/storage/exports';

// In points. iOS takes the page's margins from this option, and Android from the document's @page rule.
const margins = { top: 40, right: 40, bottom: 40, left: 40 };
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export async function sharePdf(html: string, title: string, fileName: string): Promise<void> {
  const paper = LETTER_REGIONS.includes(getLocales()[0]?.regionCode ?? '') ? LETTER : A4;
  // Expo Go on Android prints to a folder that the app can neither read nor share from.
  const { uri, base64 = '' } = await printToFileAsync({ html, margins, base64: true, ...paper });
  const printed = new File(uri);
  if (printed.exists) printed.delete();
  const named = keepExport(`${fileName}.pdf`, base64, { encoding: 'base64' });
  await shareAsync(named, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
