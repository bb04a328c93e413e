import { View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';

const EMPTY_CELL = '–';

/** Each row is spoken as one sentence, because phone screen readers have no table navigation. */
function getRowLabel(header, [name, ...cells]) {
  const values = cells.map((cell, index) => cell.text && `${header[index + 1].text} ${cell.text}`);
  return [name.text, ...values.filter(Boolean)].join(', ');
}

/** A grid. At large text sizes, or with several columns of prose, each row lists its cells instead. */
const MarkdownTable = ({ header, rows }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const proseColumnCount = header.slice(1).filter(({ align }) => align !== 'right').length;

  if (isLargeText || proseColumnCount > 1) {
    return (
      <Card isList>
        {rows.map((row) => (
          <View
            key={row[0].text}
            accessible
            role="group"
            aria-label={getRowLabel(header, row)}
            style={styles.stackedRow}
          >
            <AppText variant="row" weight="semibold">
              {row[0].text}
            </AppText>
            {row.map(
              (cell, index) =>
                index > 0 &&
                cell.text !== '' && (
                  <View key={header[index].text} style={styles.pair}>
                    <AppText variant="label" weight="regular" color="secondaryText">
                      {header[index].text}
                    </AppText>
                    <AppText variant="label" style={styles.pairValue}>
                      {cell.text}
                    </AppText>
                  </View>
                ),
            )}
          </View>
        ))}
      </Card>
    );
  }

  const getCellStyle = ({ align }) => (align === 'right' ? styles.numberCell : styles.textCell);
  return (
    <Card isList>
      <View aria-hidden style={styles.row}>
        {header.map((cell) => (
          <AppText
            key={cell.text}
            variant="caption"
            weight="semibold"
            color="secondaryText"
            style={getCellStyle(cell)}
          >
            {cell.text}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row[0].text}
          accessible
          role="group"
          aria-label={getRowLabel(header, row)}
          style={styles.row}
        >
          {row.map((cell, index) => (
            <AppText
              key={header[index].text}
              variant="label"
              weight={cell.align === 'right' ? 'semibold' : 'medium'}
              style={getCellStyle(cell)}
            >
              {cell.text || EMPTY_CELL}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
};

const useStyles = createUseStyles(({ fontScale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  textCell: { flex: 1 },
  numberCell: { width: 60 * fontScale, textAlign: 'right' },
  stackedRow: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  pair: { flexDirection: 'row', gap: SPACING.md },
  pairValue: { flex: 1, textAlign: 'right' },
}));

export default MarkdownTable;
