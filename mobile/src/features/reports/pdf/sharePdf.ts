import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS takes the page's margins from this option, and Android from the document's @page rule.
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

export async function sharePdf(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
