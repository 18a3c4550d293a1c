import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  const [asset] = (await getDocumentAsync({ type: ['.csv', '.tsv', '.txt', '.xlsx'], base64: false })).assets ?? [];
  return asset?.file && { name: asset.name, content: asset.file };
}
