import { tap } from './app';

export async function chooseFile(page, lines, button: string | RegExp = 'Choose a file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles({ name: 'shop.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
