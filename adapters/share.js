import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export const share = {
  async shareLink({ message, url }) {
    // Android ignores the url field.
    await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` });
  },

  async shareFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
