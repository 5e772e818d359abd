import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { LocalFile } from './files';

/** The system's share sheet. A call resolves whether or not the member shares. */
export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
