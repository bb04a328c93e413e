import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, TOUCH_TARGET } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * A tinted strip: a bold `title`, then `message` on the same line. `onPress` makes the text a
 * button; `actions` ([{ label, onPress }]) follow it, on their own line when space is short.
 */
const Notice = ({ tone = 'info', icon, title, message, onPress, actions = [], style }) => {
  const { colors, isLargeText } = useTheme();
  const { color, tint } = TONES[tone];
  const isStacked =
    actions.length > 1 || (actions.length === 1 && (isLargeText || actions[0].label.length > 10));
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} size={19} />}
      <AppText variant="label" weight="regular" color={color} style={styles.text}>
        {Boolean(title) && <AppText weight="semibold">{message ? `${title} ` : title}</AppText>}
        {message}
      </AppText>
      {onPress && <Icon icon={ChevronRight} color={color} size={17} />}
    </>
  );
  const contentStyle = [styles.content, isStacked ? styles.contentStacked : styles.contentInline];

  return (
    <View
      style={[styles.notice, !isStacked && styles.inline, { backgroundColor: colors[tint] }, style]}
    >
      {onPress ? (
        <Touchable
          label={[title, message].filter(Boolean).join(' ')}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-live="polite" style={contentStyle}>
          {content}
        </View>
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Touchable
              key={action.label}
              label={action.label}
              onPress={action.onPress}
              style={styles.action}
            >
              <AppText variant="label" weight="semibold" color={color}>
                {action.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.button },
  inline: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  contentInline: { flex: 1, minHeight: TOUCH_TARGET, paddingVertical: SPACING.sm },
  contentStacked: { paddingTop: SPACING.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
});

export default Notice;
