import { Share } from 'react-native';

export const createShareSheet = () => ({
  /** Opens the system's share sheet. Android reads `title`, and iOS mail reads `subject`. */
  async open({ title, message }) {
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  },
});
