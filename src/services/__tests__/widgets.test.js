import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { createDeparture, START_TIME } from '../../__tests__/support/records.js';
import { createStopList, STOPS } from '../../__tests__/support/testNetwork.js';
import { listTexts, listViewProps, runLayout } from '../../__tests__/support/widgetRuntime.js';
import { COLORS } from '../../config/theme.js';
import { createStopCatalog } from '../../domain/stops/stopCatalog.js';
import { buildWidgetTimeline } from '../../domain/widgets/widgetTimeline.js';
import { createWidgets } from '../widgets.js';

const mockWidget = { updateTimeline: jest.fn() };

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => mockWidget) }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const createEntry = (departures) => ({ departures, fetchedAt: START_TIME, status: 'live' });

const buildTimeline = (fields) =>
  buildWidgetTimeline(
    {
      isPremium: true,
      favorites: [STOPS.belmont, STOPS.clarkBus].map(({ id }) => ({ stopId: id, routeId: null })),
      entriesByStopId: {
        [STOPS.belmont.id]: createEntry(
          [4, 9, 15].map((inMinutes) => createDeparture({ inMinutes })),
        ),
        [STOPS.clarkBus.id]: createEntry([]),
      },
      timetablesByStopId: {},
      catalog: createStopCatalog(createStopList()),
      ...fields,
    },
    START_TIME,
  );

/** Publishes a timeline, and returns this platform's layout of its first entry. */
async function drawWidget({
  size = 'medium',
  colorScheme = 'light',
  height = 180,
  ...fields
} = {}) {
  await createWidgets().publish(buildTimeline(fields));
  if (Platform.OS === 'android') {
    const [{ renderWidget }] = requestWidgetUpdate.mock.lastCall;
    return renderWidget({ width: size === 'small' ? 150 : 320, height })[colorScheme];
  }
  const [[{ props }]] = mockWidget.updateTimeline.mock.lastCall;
  const widgetFamily = size === 'small' ? 'systemSmall' : 'systemMedium';
  return runLayout(createWidget.mock.lastCall[1], props, { widgetFamily, colorScheme });
}

const listLinks = (layout) =>
  listViewProps(layout)
    .flatMap((props) => [
      props.destination,
      props.clickActionData?.uri,
      ...(props.modifiers ?? []).map(({ url }) => url),
    ])
    .filter(Boolean);

test('the small widget shows the first favorite’s times and their age', async () => {
  const texts = listTexts(await drawWidget({ size: 'small' }));

  expect(texts.sort()).toEqual([
    '8:16',
    '8:21',
    '95th/Dan Ryan',
    'As of Mon 8:12 AM',
    'Belmont',
    'Red',
  ]);
});

test('the medium widget adds the second favorite', async () => {
  expect(listTexts(await drawWidget())).toEqual(
    expect.arrayContaining(['Clark & Belmont', 'No departures before 9:12 AM']),
  );
});

test('each row opens its stop', async () => {
  expect(listLinks(await drawWidget()).slice(-2)).toEqual([
    'catch312://stop/cta%3A41320',
    'catch312://stop/cta%3A1826',
  ]);
});

test('a notice fills the widget and opens its link', async () => {
  const layout = await drawWidget({ isPremium: false });

  expect(listTexts(layout)).toEqual(
    expect.arrayContaining(['Widgets are Premium', 'Tap to see your favorites here.']),
  );
  expect(listLinks(layout)).toEqual(['catch312://premium']);
});

test.each(['light', 'dark'])('the %s widget has that theme’s surface', async (colorScheme) => {
  const [{ style, modifiers }] = listViewProps(await drawWidget({ colorScheme }));

  const backgroundColor =
    style?.backgroundColor ??
    modifiers.find(({ $type }) => $type === 'containerBackground').style.color;
  expect(backgroundColor).toBe(COLORS[colorScheme].surface);
});

if (Platform.OS === 'ios') {
  test('every entry reaches WidgetKit with its date', async () => {
    const timeline = buildTimeline();

    await createWidgets().publish(timeline);

    expect(mockWidget.updateTimeline.mock.lastCall[0].map(({ date }) => date.getTime())).toEqual(
      timeline.map(({ startsAt }) => startsAt),
    );
  });

  test('the gallery’s widget, which has no props, asks for the app', async () => {
    await drawWidget();

    expect(listTexts(runLayout(createWidget.mock.lastCall[1], {}, {}))).toContain(
      'Open the app to see your favorites here.',
    );
  });
} else {
  test('a short widget shows only the rows that fit', async () => {
    expect(listLinks(await drawWidget({ height: 110 }))).toEqual(['catch312://stop/cta%3A41320']);
  });

  test.each([
    ['WIDGET_ADDED', 1],
    ['WIDGET_UPDATE', 1],
    ['WIDGET_CLICK', 1],
    ['WIDGET_DELETED', 0],
  ])('%s runs the refresh task %i times', async (widgetAction, runCount) => {
    const task = jest.fn();
    createWidgets().defineRefreshTask(task);

    await registerWidgetTaskHandler.mock.lastCall[0]({ widgetAction });

    expect(task).toHaveBeenCalledTimes(runCount);
  });
}
