import { eraseExports, EXPORT_FRAME_ID } from '@/storage/exports.web';

/** Opens the print dialog, which can save a PDF. In a browser expo-print would print the app's own page. */
export async function sharePdf(html: string, title: string): Promise<void> {
  // Some browsers return from print() before they have read the page, so a frame stays until the next export.
  eraseExports();
  const frame = Object.assign(document.createElement('iframe'), { id: EXPORT_FRAME_ID, title, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
