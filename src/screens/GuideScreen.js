import CreditCard from 'lucide-react-native/icons/credit-card';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shapes from 'lucide-react-native/icons/shapes';
import Ticket from 'lucide-react-native/icons/ticket';
import { Pressable, StyleSheet, View } from 'react-native';
import Card from '../components/common/Card.js';
import Footnote from '../components/common/Footnote.js';
import ListRow from '../components/common/ListRow.js';
import Screen from '../components/common/Screen.js';
import HolidayGuideEntry from '../components/holiday/HolidayGuideEntry.js';
import SystemMapPreview from '../components/map/SystemMapPreview.js';
import { INDEPENDENCE_STATEMENT } from '../config/constants.js';

const TOPICS = [
  {
    routeName: 'Alerts',
    icon: Megaphone,
    title: 'Service alerts',
    subtitle: 'Delays, detours and elevator outages',
  },
  { routeName: 'Fares', icon: Ticket, title: 'Fares', subtitle: 'CTA and Metra fares and passes' },
  {
    routeName: 'HowToPay',
    icon: CreditCard,
    title: 'How to pay',
    subtitle: 'Ventra, contactless and cash',
  },
  {
    routeName: 'Symbols',
    icon: Shapes,
    title: 'Symbols',
    subtitle: 'What every color and icon means',
  },
  {
    routeName: 'Tutorials',
    icon: GraduationCap,
    title: 'Tutorials',
    subtitle: 'Your first bus, L and Metra ride',
  },
];

const GuideScreen = ({ navigation }) => {
  const openSystemMap = () => navigation.navigate('SystemMap');

  return (
    <Screen isTab title="Guide">
      <Card>
        <View aria-hidden style={styles.map}>
          <SystemMapPreview />
          <Pressable tabIndex={-1} onPress={openSystemMap} style={StyleSheet.absoluteFill} />
        </View>
        <ListRow
          title="System map"
          subtitle="L, Metra and buses on one map"
          onPress={openSystemMap}
        />
      </Card>
      <HolidayGuideEntry />
      <Card isList>
        {TOPICS.map(({ routeName, ...row }) => (
          <ListRow key={routeName} {...row} onPress={() => navigation.navigate(routeName)} />
        ))}
      </Card>
      <Footnote isCentered>{INDEPENDENCE_STATEMENT}</Footnote>
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { height: 164 },
});

export default GuideScreen;
