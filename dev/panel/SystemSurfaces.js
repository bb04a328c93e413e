import Card from '../../src/components/common/Card.js';
import ListRow from '../../src/components/common/ListRow.js';
import SectionLabel from '../../src/components/common/SectionLabel.js';
import LockScreenPreview from '../../src/components/widgets/LockScreenPreview.js';
import WidgetPreview from '../../src/components/widgets/WidgetPreview.js';
import { selectNow } from '../../src/store/appSlice.js';
import EmptyCard from './EmptyCard.js';
import NotificationList from './NotificationList.js';
import { useAppState, useFakeState } from './useFakeState.js';

/** What the app has handed to the system: the parts of a phone that lie outside the app. */
const SystemSurfaces = ({ preview }) => {
  const { lockScreen, widgets, shareSheet } = preview.services;
  const now = useAppState(preview, selectNow);
  const lockScreenContent = useFakeState(lockScreen).content;
  const widgetEntry = useFakeState(widgets).timeline.findLast(({ startsAt }) => startsAt <= now);
  const lastShare = useFakeState(shareSheet).shared.at(-1);

  return (
    <>
      <SectionLabel>Notifications</SectionLabel>
      <NotificationList preview={preview} />
      <SectionLabel>Lock screen</SectionLabel>
      {lockScreenContent ? (
        <LockScreenPreview content={lockScreenContent} />
      ) : (
        <EmptyCard text="With Premium, follow a trip and turn on Lock screen." />
      )}
      <SectionLabel>Home screen widget</SectionLabel>
      {widgetEntry ? (
        <WidgetPreview content={widgetEntry.content} size="medium" />
      ) : (
        <EmptyCard text="With Premium, add a favorite." />
      )}
      {lastShare && (
        <>
          <SectionLabel>Last shared</SectionLabel>
          <Card>
            <ListRow title={lastShare.title} subtitle={lastShare.message} />
          </Card>
        </>
      )}
    </>
  );
};

export default SystemSurfaces;
