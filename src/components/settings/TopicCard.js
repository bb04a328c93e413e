import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import IconTile from '../common/IconTile.js';

const TopicCard = ({ icon, title, text }) => (
  <Card isPadded style={styles.card}>
    {!useTheme().isLargeText && <IconTile icon={icon} />}
    <View style={styles.text}>
      <AppText isHeading variant="heading">
        {title}
      </AppText>
      <AppText variant="label" weight="regular" color="secondaryText">
        {text}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, gap: SPACING.xs },
});

export default TopicCard;
