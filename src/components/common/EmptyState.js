import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconTile from './IconTile.js';

/** An empty or error state. `actions` is [{ label, icon?, onPress }]; the first is the main one. */
const EmptyState = ({ icon, tone = 'info', title, message, actions = [] }) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} size={60} />
    <View style={styles.text}>
      <AppText isHeading variant="countdown" style={styles.centered}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" style={styles.centered}>
          {message}
        </AppText>
      )}
    </View>
    {actions.length > 0 && (
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            isCompact
            variant={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.xs, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.sm, minWidth: 200, maxWidth: '100%' },
});

export default EmptyState;
