import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

async function compressFile(path) {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  // Over plain HTTP, browsers do not ask for Brotli.
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Puts Brotli and gzip copies beside each script, style sheet and font, for the server to send as they are. */
export async function compressFolder(folder) {
  const files = (await readdir(folder, { recursive: true })).filter((file) => /\.(js|css|ttf|html|ico)$/.test(file));
  await Promise.all(files.map((file) => compressFile(join(folder, file))));
}
