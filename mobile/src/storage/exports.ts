import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.cache, 'exports');

export function eraseExports(): void {
  if (folder.exists) folder.delete();
}

/**
 * Writes a file and returns its address. It stays until the next export or until the cache is erased, since on
 * Android the app that receives it may read it after the share sheet has closed.
 */
export function keepExport(name: string, ...content: Parameters<File['write']>): string {
  eraseExports();
  folder.create();
  const kept = new File(folder, name);
  kept.write(...content);
  return kept.uri;
}
