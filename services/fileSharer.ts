import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharer {
  shareJson(fileName: string, json: string): Promise<void>;
}

/** Uses expo-sharing, because React Native's `Share` cannot attach a file on Android. */
export const systemFileSharer: FileSharer = {
  async shareJson(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
