import { View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import ListRow from '../common/ListRow.js';

/** Explains the `symbol` element. Symbols share one column width, so that the titles line up. */
const SymbolRow = ({ symbol, title, subtitle }) => (
  <ListRow
    title={title}
    subtitle={subtitle}
    leading={
      <View aria-hidden style={useStyles().symbol}>
        {symbol}
      </View>
    }
  />
);

const useStyles = createUseStyles(({ isLargeText }) => ({
  symbol: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: isLargeText ? 0 : 60,
  },
}));

export default SymbolRow;
