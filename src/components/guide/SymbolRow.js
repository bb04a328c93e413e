import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import ListRow from '../common/ListRow.js';

/** Explains the `symbol` element. Symbols share one column width, so that the titles line up. */
const SymbolRow = ({ symbol, title, subtitle }) => (
  <ListRow
    title={title}
    subtitle={subtitle}
    leading={
      <View aria-hidden style={styles.symbol}>
        {symbol}
      </View>
    }
  />
);

const styles = StyleSheet.create({
  symbol: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 60,
  },
});

export default SymbolRow;
