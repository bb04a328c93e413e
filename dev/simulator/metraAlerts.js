import { encodeFeed } from './gtfsRealtime.js';
import { formatNoticeHtml } from './notices.js';

const createTranslation = (text) => ({ translation: [{ text, language: 'en' }] });

/** Metra sends one copy of an alert for each line, with no effect, active period or stop. */
export function buildMetraAlerts(notices, { now }) {
  const entities = notices.flatMap((notice) =>
    notice.routes.map((route) => ({
      id: `${notice.id}-${route.gtfsId}`,
      alert: {
        informedEntity: [{ routeId: route.gtfsId }],
        cause: 'UNKNOWN_CAUSE',
        effect: 'UNKNOWN_EFFECT',
        headerText: createTranslation(notice.headline),
        descriptionText: createTranslation(formatNoticeHtml(notice)),
      },
    })),
  );
  return encodeFeed(entities, now);
}
