import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Touchable from './Touchable.js';

/**
 * A row of a grouped list. With onPress it is a control, and ends in a chevron unless `trailing`
 * is given. At large text sizes the icon tile is omitted, and `leading`, which replaces it, moves
 * above the title.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  label,
  onPress,
  children,
  ...props
}) => {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <View style={styles.text}>
        {isLargeText && leading && <View style={styles.stackedLeading}>{leading}</View>}
        <AppText variant="row">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="secondaryText" size={18} />)}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing && !children} style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stackedLeading: { alignSelf: 'flex-start' },
  text: { flex: 1, gap: SPACING.xxs },
});

export default ListRow;
