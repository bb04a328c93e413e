import * as Clipboard from 'expo-clipboard';

export const createClipboard = () => ({
  copyText: (text) => Clipboard.setStringAsync(text),
});
