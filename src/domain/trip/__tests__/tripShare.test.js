import { getEpochAfterStart } from '../../../__tests__/support/records.js';
import { createFollowedTrip } from '../../../__tests__/support/tripRecords.js';
import { getTripProgress } from '../tripProgress.js';
import { createShareContent, typedShareCodeSchema } from '../tripShare.js';

const CODE = '7K2M9XQ4';

const { message } = createShareContent(
  getTripProgress(createFollowedTrip({ atMinutes: 11 }), getEpochAfterStart(11)),
  CODE,
);

test('the message gives the route, the stop and the arrival time', () => {
  expect(message).toContain(
    'I’m on the Red Line toward 95th/Dan Ryan, arriving at Chicago at 8:30 AM',
  );
});

test.each([
  '7K2M9XQ4',
  ' 7k2m-9xq4\n',
  '7K2M – 9XQ4',
  'catch312://share/7K2M9XQ4',
  'Catch312://share/7k2m9xq4/?from=chat',
  'Or enter the code 7K2M-9XQ4 in Settings',
  message,
  message.replaceAll('\n', ''),
])('the input %j gives the code', (input) => {
  expect(typedShareCodeSchema.parse(input)).toBe(CODE);
});

test.each(['', '7K2M', '7K2M9XQ45', 'see you at eight'])(
  'the input %j is refused with the expected length',
  (input) => {
    expect(typedShareCodeSchema.safeParse(input).error.issues[0].message).toMatch(
      /8 letters and numbers/,
    );
  },
);
