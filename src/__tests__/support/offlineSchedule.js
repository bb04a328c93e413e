import { STOPS } from './testNetwork.js';

const toSeconds = (hours, minutes) => (hours * 60 + minutes) * 60;

/** Red Line trains leave Belmont for Howard at 8:20, 8:30 and 0:30 on January 11 and 12, 2027. */
export const createOfflineSchedule = (fields) => ({
  version: 'v1',
  validThrough: '2027-01-13T05:59:59.000Z',
  patterns: [
    {
      [STOPS.belmont.id]: [
        {
          routeId: 'cta:Red',
          headsign: 'Howard',
          times: [toSeconds(8, 20), toSeconds(8, 30), toSeconds(24, 30)],
        },
      ],
    },
  ],
  dates: [
    { date: '2027-01-11', startsAt: '2027-01-11T06:00:00.000Z', patternIndexes: [0] },
    { date: '2027-01-12', startsAt: '2027-01-12T06:00:00.000Z', patternIndexes: [0] },
  ],
  ...fields,
});
