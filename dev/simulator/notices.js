import { DAY_MS, HOUR_MS } from '../../server/timetable/serviceDates.js';

/** Keeps the ids of injected notices apart from those of the everyday ones. */
const FIRST_EVENT_NOTICE_ID = 1000;

const EVERYDAY_NOTICES = [
  {
    type: 'detour',
    routeId: 'cta:22',
    headline: 'Temporary Reroute at Clark & Addison',
    summary: '#22 Clark buses run via Addison, Racine and Grace during water main work.',
  },
  {
    type: 'delay',
    routeId: 'cta:Brn',
    headline: 'Brown Line Trains Running with Minor Delays',
    summary: 'Loop-bound trains are moving slowly near Sedgwick while crews inspect a signal.',
  },
  {
    type: 'detour',
    routeId: 'cta:8',
    headline: 'Temporary Reroute at Halsted & Chicago',
    summary: '#8 Halsted buses run via Division, Larrabee and Chicago during bridge repairs.',
  },
  { type: 'elevatorOutage', stopId: 'cta:41450' },
  {
    type: 'delay',
    routeId: 'metra:UP-NW',
    headline: 'UP-NW trains may be delayed',
    summary: 'Trains may run 5 to 10 minutes late because of track work near Des Plaines.',
  },
];

const getRouteTitle = ({ mode, shortName, longName }) =>
  ({ bus: `#${shortName} ${longName}`, rail: longName, commuter: shortName })[mode];

const DESCRIBERS = {
  delay: ({ minutes }, { routes: [route] }) => ({
    headline: `${getRouteTitle(route)} Running with Delays`,
    summary: `${getRouteTitle(route)} service is running about ${minutes} minutes late.`,
  }),
  detour: (_, { routes: [route] }) => ({
    headline: `${getRouteTitle(route)} Temporary Reroute`,
    summary: `${getRouteTitle(route)} service is rerouted because of an emergency closure.`,
  }),
  elevatorOutage: (_, { station }) => ({
    headline: `Elevator at ${station.name} Temporarily Out of Service`,
    summary: `The platform elevator at ${station.name} is temporarily out of service.`,
  }),
};

/** Returns the routes and station that an event names, or null if the timetable has neither. */
function findSubject(timetable, { routeId, stopId }) {
  const station = timetable.getStop(stopId);
  if (station) {
    const routes = timetable.getBoardingGroups(stopId).map(([{ pattern }]) => pattern.route);
    return { station, routes: [...new Set(routes)] };
  }
  const route = timetable.getRoute(routeId);
  return route && { station: null, routes: [route] };
}

/** Returns one agency's notices: `{ id, type, headline, summary, routes, station, startsAt }`. */
export function listNotices({ timetable, state, now }) {
  const previousMidnightUtc = now - (now % DAY_MS) - DAY_MS;
  const everydayNotices = EVERYDAY_NOTICES.map((notice, index) => ({
    ...notice,
    id: index + 1,
    startsAt: previousMidnightUtc + (20 - index) * HOUR_MS,
  }));
  const eventNotices = state.events
    .filter((event) => event.type in DESCRIBERS)
    .map((event) => ({ ...event, id: FIRST_EVENT_NOTICE_ID + event.id }));

  return [...(state.hasEverydayAlerts ? everydayNotices : []), ...eventNotices].flatMap(
    (notice) => {
      const subject = findSubject(timetable, notice);
      if (!subject) return [];
      return { ...DESCRIBERS[notice.type](notice, subject), ...notice, ...subject };
    },
  );
}

/** Both agencies publish a notice's body as HTML with entities and inline styles. */
export function formatNoticeHtml({ type, summary }) {
  const advice =
    type === 'elevatorOutage'
      ? 'Use the nearest accessible station, or ask station staff for help.'
      : 'Allow extra travel time.';
  return [
    `<p><strong>How does this affect my trip?</strong><br />\r\n${summary}</p>`,
    `<p><span style="color: rgb(35, 31, 32);">&bull; ${advice}</span></p>`,
    '<p>We&rsquo;re sorry for the inconvenience.</p>',
  ].join('\r\n\r\n');
}
