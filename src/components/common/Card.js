import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import Divider from './Divider.js';

/** A rounded surface. `isList` puts a divider between children; `isPadded` insets and spaces them. */
const Card = ({ isList, isPadded, style, children, ...viewProps }) => {
  const styles = useStyles();

  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps}>
      {isList
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    ...SHADOWS.card,
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));

export default Card;
