import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export const share = {
  async shareLink({ message, url }) {
    // Android ignores the url field.
    const androidContent = { message: [message, url].filter(Boolean).join('\n') };
    await Share.share(Platform.OS === 'ios' ? { message, url } : androidContent);
  },

  async shareFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
