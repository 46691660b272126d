import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from '@bedside/contract/imports';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Explained } from '../../ui/explain';

export interface PickedFile {
  name: string;
  base64: string;
}

/** Null if the user chose none. Any type can be chosen, since systems disagree on that of a CSV file. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: true })).assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_IMPORT_BYTES) throw new Explained(IMPORT_TOO_LARGE);
  // A browser gives the contents at once, as a data URL.
  const base64 = asset.base64?.replace(/^data:[^,]*,?/, '') ?? (await new File(asset.uri).base64());
  return { name: asset.name, base64 };
}
