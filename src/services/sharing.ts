import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  shareText(text: string): Promise<unknown>;
  shareFile(file: SharedFile): Promise<void>;
  openUrl(url: string): Promise<unknown>;
}

export const expoSharing: Sharing = {
  shareText: (text) => Share.share({ message: text }),
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType }).finally(() => file.delete());
  },
  openUrl: (url) => Linking.openURL(url),
};
