import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  content: Blob;
  /** Erases the app's own copy. */
  discard?: () => void;
}

/** Takes any type, since phones disagree on what a CSV file is. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const content = new File(asset.uri);
  return { name: asset.name, content, discard: () => content.exists && content.delete() };
}
