import Bus from 'lucide-react-native/icons/bus';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import Card from '../components/common/Card.js';
import ListRow from '../components/common/ListRow.js';
import Screen from '../components/common/Screen.js';
import SectionLabel from '../components/common/SectionLabel.js';
import { TUTORIAL_PAGES } from '../data/guide/tutorials.js';

const APP_TUTORIALS = [
  { pageId: 'reading-the-board', icon: Clock, subtitle: 'See what you can still catch' },
  { pageId: 'following-a-trip', icon: Route, subtitle: 'Watch your ride, stop by stop' },
];

const RIDE_TUTORIALS = [
  { pageId: 'first-bus-ride', icon: Bus, subtitle: 'Find the stop, pay and get off' },
  { pageId: 'first-l-ride', icon: TramFront, subtitle: 'Lines, gates and the Loop' },
  { pageId: 'first-metra-ride', icon: TrainFront, subtitle: 'Terminals, tickets and expresses' },
];

const TutorialsScreen = ({ navigation }) => {
  const renderTutorial = ({ pageId, icon, subtitle }) => (
    <ListRow
      key={pageId}
      icon={icon}
      title={TUTORIAL_PAGES.find(({ id }) => id === pageId).title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Tutorial', { pageId })}
    />
  );

  return (
    <Screen title="Tutorials">
      <SectionLabel>Using the app</SectionLabel>
      <Card isList>
        {APP_TUTORIALS.map(renderTutorial)}
        <ListRow
          icon={RotateCcw}
          title="Replay the welcome tour"
          onPress={() => navigation.navigate('Onboarding', { isReplay: true })}
        />
      </Card>
      <SectionLabel>New to Chicago</SectionLabel>
      <Card isList>{RIDE_TUTORIALS.map(renderTutorial)}</Card>
    </Screen>
  );
};

export default TutorialsScreen;
