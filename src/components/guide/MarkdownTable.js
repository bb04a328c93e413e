import { useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import MarkdownStackedCells from './MarkdownStackedCells.js';

const EMPTY_CELL = '–';

/** The width of a number column, and the least width of a text column, at 100% text. */
const COLUMN_WIDTH = 60;

/** The screen's margins and a row's padding. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

const isNumberCell = ({ align }) => align === 'right';

/** Returns the cells after a row's name as [{ columnName, value }], without the empty ones. */
const getRowEntries = (header, row) =>
  row
    .map((cell, index) => ({ columnName: header[index].text, value: cell.text }))
    .filter(({ value }, index) => index > 0 && value !== '');

/** Each row is spoken as one sentence, because phone screen readers have no table navigation. */
const getRowLabel = (name, entries) =>
  [name, ...entries.map(({ columnName, value }) => `${columnName} ${value}`)].join(', ');

/** A grid. When its columns do not fit, or several hold prose, each row lists its cells instead. */
const MarkdownTable = ({ header, rows }) => {
  const styles = useStyles();
  const { isLargeText, fontScale } = useTheme();
  const availableWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const gridWidth = header.length * (COLUMN_WIDTH * fontScale + SPACING.xs);
  const proseColumnCount = header.slice(1).filter((cell) => !isNumberCell(cell)).length;
  const isGrid = !isLargeText && gridWidth <= availableWidth && proseColumnCount <= 1;

  const renderGridCells = (cells, textProps) =>
    cells.map((cell, index) => (
      <AppText
        key={header[index].text}
        variant="label"
        weight={isNumberCell(cell) ? 'semibold' : 'medium'}
        style={isNumberCell(cell) ? styles.numberCell : styles.textCell}
        {...textProps}
      >
        {cell.text || EMPTY_CELL}
      </AppText>
    ));

  return (
    <Card isList>
      {isGrid && (
        <View aria-hidden style={[styles.row, styles.gridRow]}>
          {renderGridCells(header, {
            variant: 'caption',
            weight: 'semibold',
            color: 'secondaryText',
          })}
        </View>
      )}
      {rows.map((row) => {
        const name = row[0].text;
        const entries = getRowEntries(header, row);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={getRowLabel(name, entries)}
            style={[styles.row, isGrid && styles.gridRow]}
          >
            {isGrid ? renderGridCells(row) : <MarkdownStackedCells name={name} entries={entries} />}
          </View>
        );
      })}
    </Card>
  );
};

const useStyles = createUseStyles(({ fontScale }) => ({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  gridRow: { flexDirection: 'row', alignItems: 'center' },
  textCell: { flex: 1 },
  numberCell: { width: COLUMN_WIDTH * fontScale, textAlign: 'right' },
}));

export default MarkdownTable;
