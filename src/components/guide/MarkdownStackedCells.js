import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import AppText from '../common/AppText.js';

/** A table row as its name, then one line for each of its `entries`: [{ columnName, value }]. */
const MarkdownStackedCells = ({ name, entries }) => (
  <>
    <AppText variant="row" weight="semibold">
      {name}
    </AppText>
    {entries.map(({ columnName, value }) => (
      <View key={columnName} style={styles.entry}>
        <AppText variant="label" weight="regular" color="secondaryText">
          {columnName}
        </AppText>
        <AppText variant="label" style={styles.value}>
          {value}
        </AppText>
      </View>
    ))}
  </>
);

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACING.md },
  value: { flex: 1, textAlign: 'right' },
});

export default MarkdownStackedCells;
