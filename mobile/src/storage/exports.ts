import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.cache, 'exports');

export function eraseExports(): void {
  if (folder.exists) folder.delete();
}

/**
 * Names a file and returns its new address. It stays until the next export or until the cache is erased, since on
 * Android the app that receives it may read it after the share sheet has closed.
 */
export async function keepExport(uri: string, name: string): Promise<string> {
  eraseExports();
  folder.create();
  const kept = new File(folder, name);
  await new File(uri).move(kept);
  return kept.uri;
}
