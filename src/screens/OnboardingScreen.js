import { useFocusEffect } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import CatchLegend from '../components/board/CatchLegend.js';
import AppLogo from '../components/common/AppLogo.js';
import AppText from '../components/common/AppText.js';
import Button from '../components/common/Button.js';
import Card from '../components/common/Card.js';
import ListRow from '../components/common/ListRow.js';
import OnboardingPage from '../components/onboarding/OnboardingPage.js';
import PageDots from '../components/onboarding/PageDots.js';
import PrivacyFacts from '../components/onboarding/PrivacyFacts.js';
import RideSteps from '../components/onboarding/RideSteps.js';
import SkyBackground from '../components/onboarding/SkyBackground.js';
import { SPACING } from '../config/theme.js';
import { createUseStyles } from '../hooks/useTheme.js';
import { requestLocation } from '../store/boards/locationTracking.js';
import { settingsChanged } from '../store/boards/settingsSlice.js';

const PAGES = [
  {
    title: 'Know if you’ll make it.',
    message:
      'Every time is colored by your walk to the stop, so one look tells you whether to stroll or hurry.',
    children: <CatchLegend />,
  },
  {
    title: 'Follow your ride live.',
    message: 'See where your bus or train is, the stops that are left and when you’ll get there.',
    children: <RideSteps />,
  },
  {
    title: 'See what’s near you.',
    message: 'Allow location to find the closest stops and work out your walk to each.',
    children: <PrivacyFacts />,
  },
];

const LAST_PAGE_INDEX = PAGES.length - 1;

const createSwipe = (directionName, onSwipe) =>
  Gesture.Fling()
    .direction(Directions[directionName])
    .withTestId(`swipe-${directionName.toLowerCase()}`)
    .runOnJS(true)
    .onStart(onSwipe);

/** The tutorial and the location request. With params.isReplay it asks for nothing and returns. */
const OnboardingScreen = ({ navigation, route: { params } }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const [pageIndex, setPageIndex] = useState(0);
  const [needsPoint, setNeedsPoint] = useState(false);
  const isReplay = Boolean(params?.isReplay);
  const isLastPage = pageIndex === LAST_PAGE_INDEX;

  const showPage = useCallback((index) => {
    setNeedsPoint(false);
    setPageIndex(Math.max(0, Math.min(index, LAST_PAGE_INDEX)));
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (pageIndex === 0) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        showPage(needsPoint ? pageIndex : pageIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [needsPoint, pageIndex, showPage]),
  );

  /** Opens Nearby, with nextRoutes above it. */
  function finishOnboarding(...nextRoutes) {
    dispatch(settingsChanged({ hasOnboarded: true }));
    navigation.reset({ index: nextRoutes.length, routes: [{ name: 'Tabs' }, ...nextRoutes] });
  }

  async function askForLocation() {
    const { status } = await dispatch(requestLocation());
    if (status === 'granted') finishOnboarding();
    else setNeedsPoint(true);
  }

  function handleContinue() {
    if (!isLastPage) showPage(pageIndex + 1);
    else if (isReplay) navigation.goBack();
    else askForLocation();
  }

  const swipes = Gesture.Race(
    createSwipe('LEFT', () => isLastPage || showPage(pageIndex + 1)),
    createSwipe('RIGHT', () => showPage(pageIndex - 1)),
  );

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.md }]}
    >
      <SkyBackground />
      <View style={styles.header}>
        <AppLogo />
        <AppText variant="countdown" weight="semibold" maxScale={1.3} style={styles.fill}>
          Catch 312
        </AppText>
        {/* Skipping still passes the last page, which discloses telemetry and asks for location. */}
        {!isLastPage && (
          <Button
            isCompact
            variant="plain"
            label="Skip"
            onPress={isReplay ? () => navigation.goBack() : () => showPage(LAST_PAGE_INDEX)}
          />
        )}
      </View>
      <GestureDetector gesture={swipes}>
        <View collapsable={false} style={styles.fill}>
          {needsPoint ? (
            <OnboardingPage
              title="Choose a starting point."
              message="Walk times start there. You can change it any time."
            >
              <Card isList>
                <ListRow
                  icon={Search}
                  title="Search for a stop"
                  subtitle="By name, route or stop number"
                  onPress={() => finishOnboarding({ name: 'Search', params: { purpose: 'point' } })}
                />
                <ListRow
                  icon={MapIcon}
                  title="Choose on the map"
                  subtitle="Tap where you are"
                  onPress={() => finishOnboarding({ name: 'PointPicker' })}
                />
              </Card>
            </OnboardingPage>
          ) : (
            <OnboardingPage key={pageIndex} {...PAGES[pageIndex]} />
          )}
        </View>
      </GestureDetector>
      {!needsPoint && (
        <View style={styles.footer}>
          <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
          {/* Apple's guidelines allow one neutral button before the system's permission prompt. */}
          <Button label={isLastPage && isReplay ? 'Done' : 'Continue'} onPress={handleContinue} />
        </View>
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  fill: { flex: 1 },
  footer: { gap: SPACING.xs, paddingTop: SPACING.md, paddingHorizontal: SPACING.xl },
}));

export default OnboardingScreen;
