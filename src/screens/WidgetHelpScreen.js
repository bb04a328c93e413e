import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import BackgroundRefreshNotice from '../components/alarms/BackgroundRefreshNotice.js';
import AppText from '../components/common/AppText.js';
import Card from '../components/common/Card.js';
import Footnote from '../components/common/Footnote.js';
import ListRow from '../components/common/ListRow.js';
import Notice from '../components/common/Notice.js';
import Screen from '../components/common/Screen.js';
import SectionLabel from '../components/common/SectionLabel.js';
import SegmentedControl from '../components/common/SegmentedControl.js';
import WidgetPreview from '../components/widgets/WidgetPreview.js';
import { RADII, SPACING } from '../config/theme.js';
import { buildWidgetTimeline, getWidgetFavorites } from '../domain/widgets/widgetTimeline.js';
import { useDepartures } from '../hooks/boards/useDepartures.js';
import { useIsPremium } from '../hooks/premium/useIsPremium.js';
import { useNow } from '../hooks/useNow.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';
import { createUseStyles } from '../hooks/useTheme.js';
import { selectWidgetData } from '../store/alarms/widgetsSlice.js';

const SIZES = [
  { value: 'small', text: 'Small' },
  { value: 'medium', text: 'Medium' },
];

const SETUP = Platform.select({
  android: {
    steps: [
      'Touch and hold an empty spot on your home screen, then tap Widgets.',
      'Find Catch 312 and drag Favorites to your home screen.',
      'Make it narrower for one stop, or wider for two.',
    ],
    refreshNote: 'They refresh about every 30 minutes, or when you tap the blue bar.',
  },
  default: {
    steps: [
      'Touch and hold an empty spot on your Home Screen.',
      'Tap Edit, then Add Widget, and search for Catch 312.',
      'Choose small for one stop or medium for two, then tap Add Widget.',
    ],
    refreshNote: 'They refresh whenever you use the app, and now and then in the background.',
  },
});

const WidgetHelpScreen = ({ navigation }) => {
  const styles = useStyles();
  const now = useNow();
  const catalog = useStopCatalog();
  const isPremium = useIsPremium();
  const data = useSelector(selectWidgetData, shallowEqual);
  const [size, setSize] = useState('medium');
  useDepartures(getWidgetFavorites(data.favorites, catalog).map(({ stopId }) => stopId));
  // A free rider sees what Premium would show.
  const [{ content }] = useMemo(
    () => buildWidgetTimeline({ ...data, catalog, isPremium: true }, now),
    [catalog, data, now],
  );

  return (
    <Screen title="Widgets">
      {!isPremium && (
        <Notice
          icon={Sparkles}
          title="Widgets come with Premium."
          message="Here’s how yours would look."
          onPress={() => navigation.navigate('Premium', { feature: 'widgets' })}
        />
      )}
      <BackgroundRefreshNotice message="Widgets will only get new times when you open the app." />
      <View style={styles.wallpaper}>
        <WidgetPreview content={content} size={size} />
      </View>
      <SegmentedControl label="Widget size" options={SIZES} value={size} onChange={setSize} />
      <SectionLabel>Add a widget</SectionLabel>
      <Card isList>
        {SETUP.steps.map((step, index) => (
          <ListRow
            key={step}
            title={step}
            leading={
              <AppText variant="countdown" color="primary" style={styles.stepNumber}>
                {index + 1}
              </AppText>
            }
          />
        ))}
      </Card>
      <Card>
        <ListRow
          icon={Star}
          title="Choose the stops"
          subtitle="Widgets show your first two favorites. Star one route to see only that."
          onPress={() => navigation.popTo('Tabs', { screen: 'Favorites' })}
        />
      </Card>
      <Footnote>
        Widgets show clock times and when they were last checked. {SETUP.refreshNote} Tap a stop for
        its live board.
      </Footnote>
    </Screen>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  wallpaper: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.sky,
  },
  stepNumber: { minWidth: SPACING.lg, textAlign: 'center' },
}));

export default WidgetHelpScreen;
