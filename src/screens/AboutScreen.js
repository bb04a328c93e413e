import Bus from 'lucide-react-native/icons/bus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Shapes from 'lucide-react-native/icons/shapes';
import TrainFront from 'lucide-react-native/icons/train-front';
import Type from 'lucide-react-native/icons/type';
import { StyleSheet, View } from 'react-native';
import AppLogo from '../components/common/AppLogo.js';
import AppText from '../components/common/AppText.js';
import Card from '../components/common/Card.js';
import Footnote from '../components/common/Footnote.js';
import Icon from '../components/common/Icon.js';
import ListRow from '../components/common/ListRow.js';
import Screen from '../components/common/Screen.js';
import SectionLabel from '../components/common/SectionLabel.js';
import { INDEPENDENCE_STATEMENT } from '../config/constants.js';
import { SPACING } from '../config/theme.js';
import { useOpenUrl } from '../hooks/useOpenUrl.js';
import { useServices } from '../hooks/useServices.js';

const CREDITS = [
  {
    icon: Bus,
    title: 'Buses and the L',
    subtitle: 'Data provided by Chicago Transit Authority',
    url: 'https://www.transitchicago.com/developers/',
  },
  {
    icon: TrainFront,
    title: 'Commuter rail',
    subtitle: 'Data provided by Metra',
    url: 'https://metra.com/developers',
  },
  {
    icon: MapIcon,
    title: 'Map',
    subtitle: '© OpenStreetMap contributors, through Protomaps and MapLibre',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: Type,
    title: 'Typeface',
    subtitle: 'Outfit, Open Font License',
    url: 'https://openfontlicense.org/',
  },
  {
    icon: Shapes,
    title: 'Icons',
    subtitle: 'Lucide, ISC License',
    url: 'https://lucide.dev/license',
  },
];

const AboutScreen = () => {
  const openUrl = useOpenUrl();
  const { appShell } = useServices();

  return (
    <Screen title="About">
      <View style={styles.identity}>
        <AppLogo size={72} />
        <AppText variant="title" style={styles.name}>
          Catch 312
        </AppText>
        <AppText variant="label" color="secondaryText">{`Version ${appShell.version}`}</AppText>
      </View>
      <Card isPadded>
        <AppText>One look tells you which bus, L or Metra train you can still catch.</AppText>
        <AppText variant="label" weight="regular" color="secondaryText">
          {INDEPENDENCE_STATEMENT}
        </AppText>
      </Card>
      <SectionLabel>Data and credits</SectionLabel>
      <Card isList>
        {CREDITS.map(({ url, ...credit }) => (
          <ListRow
            key={url}
            role="link"
            trailing={<Icon icon={ExternalLink} color="secondaryText" size={18} />}
            onPress={() => openUrl(url)}
            {...credit}
          />
        ))}
      </Card>
      <Footnote>
        Times come from the agencies and can be late or wrong. Walk times and catch colors are our
        own estimates.
      </Footnote>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
  name: { marginTop: SPACING.md },
});

export default AboutScreen;
