import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const exportFolder = (): Directory => new Directory(Paths.cache, 'export/');

export function forgetExport(): void {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

/** The receiving app may read the file after its sheet closes, so it stays until it is forgotten. */
export async function saveMarkdown(fileName: string, text: string): Promise<void> {
  forgetExport();
  const folder = exportFolder();
  folder.create();
  // Given a bare name, `File` leaves `[` and `]` unescaped, and Android refuses such a URI.
  const file = new File(folder.uri + encodeURIComponent(fileName));
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/markdown', UTI: 'net.daringfireball.markdown' });
}

/** Null where the platform has no share sheet. */
export const shareLink: ((link: string) => void) | null = (link) =>
  void Share.share({ message: link });
