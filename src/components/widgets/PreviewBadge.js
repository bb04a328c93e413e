import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText.js';

/** Draws the result of describeRouteBadge as the widgets and the lock screen do. */
const PreviewBadge = ({ badge, fontSize, style }) => (
  <View
    style={[
      styles.badge,
      { backgroundColor: badge.color, borderRadius: badge.cornerRadius },
      style,
    ]}
  >
    <AppText
      variant="caption"
      weight="bold"
      maxScale={1}
      style={{ color: badge.textColor, fontSize }}
    >
      {badge.text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
});

export default PreviewBadge;
