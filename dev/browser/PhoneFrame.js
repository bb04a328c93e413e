import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../src/config/theme.js';

const BEZEL_WIDTH = 10;

/**
 * Shows this same page in an iframe of the phone's size, where it renders the app alone. The app so
 * gets a phone's window dimensions, and takes its color scheme from the iframe.
 */
const PhoneFrame = ({ size: { width, height, cornerRadius }, colorScheme, maxHeight }) => {
  const frameWidth = width + 2 * BEZEL_WIDTH;
  const frameHeight = height + 2 * BEZEL_WIDTH;
  const scale = Math.min(1, maxHeight / frameHeight);

  return (
    <View style={{ width: frameWidth * scale, height: frameHeight * scale }}>
      <View
        style={[
          styles.bezel,
          { width: frameWidth, borderRadius: cornerRadius + BEZEL_WIDTH, transform: [{ scale }] },
        ]}
      >
        <iframe
          title="Catch 312"
          src={window.location.href}
          style={{ width, height, border: 0, borderRadius: cornerRadius, colorScheme }}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bezel: {
    padding: BEZEL_WIDTH,
    backgroundColor: COLORS.dark.divider,
    boxShadow: '0 16px 48px rgba(8, 16, 28, 0.28)',
    transformOrigin: 'top left',
  },
});

export default PhoneFrame;
