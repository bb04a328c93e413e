import { createLiveActivity } from 'expo-widgets';
import { Platform } from 'react-native';
import { getEpochAfterStart } from '../../__tests__/support/records.js';
import { createFollowedTrip } from '../../__tests__/support/tripRecords.js';
import { listTexts, runLayout } from '../../__tests__/support/widgetRuntime.js';
import { getTripProgress } from '../../domain/trip/tripProgress.js';
import { getLockScreenContent } from '../../domain/widgets/lockScreenContent.js';
import { createLockScreen } from '../lockScreen.js';

const mockActivity = { getInstances: jest.fn(), start: jest.fn() };

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn(() => mockActivity) }));

const NOW = getEpochAfterStart(13);
const CONTENT = getLockScreenContent(
  getTripProgress(createFollowedTrip({ atMinutes: 13 }), NOW),
  NOW,
);

function describeLiveActivity() {
  const lockScreen = createLockScreen();
  const instance = { update: jest.fn(), end: jest.fn() };

  async function drawActivity(environment = {}) {
    await lockScreen.show(CONTENT);
    return runLayout(createLiveActivity.mock.lastCall[1], CONTENT, environment);
  }

  beforeEach(() => {
    mockActivity.start.mockReset();
    mockActivity.getInstances.mockReturnValue([]);
  });

  test('show starts an activity that opens the trip and goes stale in three minutes', async () => {
    await lockScreen.show(CONTENT);

    expect(mockActivity.start).toHaveBeenCalledWith(
      CONTENT,
      'catch312://trip',
      new Date(getEpochAfterStart(16)),
    );
  });

  test('show updates the running activity, also one from an earlier process', async () => {
    mockActivity.getInstances.mockReturnValue([instance]);

    await lockScreen.show(CONTENT);

    expect(instance.update).toHaveBeenCalledWith(CONTENT, expect.any(Date));
    expect(mockActivity.start).not.toHaveBeenCalled();
  });

  test('show reports that Live Activities are off', async () => {
    mockActivity.start.mockImplementation(() => {
      throw new Error('Live Activities are not supported');
    });

    expect(await lockScreen.show(CONTENT)).toBe(false);
  });

  test('hide ends the activity at once', async () => {
    mockActivity.getInstances.mockReturnValue([instance]);

    await lockScreen.hide();

    expect(instance.end).toHaveBeenCalledWith('immediate');
  });

  test.each([
    [
      'banner',
      [
        'Red',
        'Red Line to 95th/Dan Ryan',
        '3 stops to Chicago',
        'Next: North/Clybourn',
        '8:30',
        'Live',
      ],
    ],
    ['compactLeading', ['Red']],
    ['compactTrailing', ['3 left']],
    ['minimal', ['Red']],
    ['expandedTrailing', ['8:30', 'Live']],
    ['expandedBottom', ['3 stops to Chicago', 'Next: North/Clybourn']],
  ])('the %s layout shows %j', async (region, expectedTexts) => {
    expect(listTexts((await drawActivity())[region])).toEqual(expectedTexts);
  });

  test('a stale activity gives its age in place of "Live"', async () => {
    const { expandedTrailing } = await drawActivity({ isStale: true });

    expect(listTexts(expandedTrailing)).toEqual(['8:30', 'As of 8:25']);
  });
}

function describeOngoingNotification() {
  const createNotifications = (permission) => ({
    getPermission: async () => permission,
    schedule: jest.fn(),
    dismiss: jest.fn(),
  });

  test('show posts the route, next stop, stops left and arrival time on the silent channel', async () => {
    const notifications = createNotifications('granted');

    await createLockScreen(notifications).show(CONTENT);

    expect(notifications.schedule.mock.lastCall[0]).toMatchObject({
      channel: 'trip',
      title: '3 stops to Chicago · Arrive 8:30',
      body: 'Next: North/Clybourn\nRed Line to 95th/Dan Ryan\nAs of 8:25 · Live',
    });
  });

  test('show reports a missing permission', async () => {
    expect(await createLockScreen(createNotifications('denied')).show(CONTENT)).toBe(false);
  });

  test('hide dismisses the notification that show posted', async () => {
    const notifications = createNotifications('granted');
    const lockScreen = createLockScreen(notifications);
    await lockScreen.show(CONTENT);

    await lockScreen.hide();

    expect(notifications.dismiss).toHaveBeenCalledWith(notifications.schedule.mock.lastCall[0].id);
  });
}

describe(
  Platform.OS,
  Platform.select({ ios: describeLiveActivity, android: describeOngoingNotification }),
);
