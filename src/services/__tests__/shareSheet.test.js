import { Share } from 'react-native';
import { createShareSheet } from '../shareSheet.js';

test('open passes the message to the system sheet, with the title as its subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const content = { title: 'My trip to Chicago', message: 'Arriving at 8:30 AM' };

  await createShareSheet().open(content);

  expect(share).toHaveBeenCalledWith(content, expect.objectContaining({ subject: content.title }));
});
