import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Icon from '../common/Icon.js';

const MapFailure = ({ message, onRetry, style }) => (
  <View style={[styles.failure, style]}>
    <Icon icon={MapPinOff} color="secondaryText" size={26} isFixedSize />
    <AppText variant="label" color="secondaryText" maxScale={1.4} style={styles.text}>
      {['The map didn’t load.', message].filter(Boolean).join(' ')}
    </AppText>
    {onRetry && <Button isCompact variant="secondary" label="Reload map" onPress={onRetry} />}
  </View>
);

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  text: { textAlign: 'center' },
});

export default MapFailure;
