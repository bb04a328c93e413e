import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';
import { SPACING, TOUCH_TARGET } from '../../config/theme.js';
import { describeFavorite } from '../../domain/favorites.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { removeFavorite } from '../../store/favorites/favoritesSlice.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import RemoveButton from './RemoveButton.js';

/**
 * A favorite with a drag handle and a remove button. The screen reader's actions do the same.
 * movableCount favorites can trade places; without onMove, this one is read-only.
 */
const FavoriteEditRow = ({ favorite, movableCount, onMove }) => {
  const dispatch = useDispatch();
  const { title, subtitle } = describeFavorite(favorite, useStopCatalog());
  const { position } = favorite;
  const name = `${title}, ${subtitle}`;
  const remove = () => dispatch(removeFavorite(favorite));

  const actions = [
    onMove && position > 0 && { name: 'moveUp', label: 'Move up', run: () => onMove(position - 1) },
    onMove &&
      position < movableCount - 1 && {
        name: 'moveDown',
        label: 'Move down',
        run: () => onMove(position + 1),
      },
    { name: 'remove', label: 'Remove', run: remove },
  ].filter(Boolean);

  return (
    <Card style={styles.row}>
      {onMove ? (
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon icon={GripVertical} color="secondaryText" />
          </View>
        </Sortable.Handle>
      ) : (
        <View style={styles.handle}>
          <Icon icon={Lock} color="secondaryText" size={17} />
        </View>
      )}
      <View
        accessible
        role="group"
        aria-label={`${name}, ${onMove ? `${position + 1} of ${movableCount}` : 'read-only'}`}
        accessibilityActions={actions.map(({ run, ...action }) => action)}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find((action) => action.name === nativeEvent.actionName)?.run()
        }
        style={styles.text}
      >
        <AppText variant="heading">{title}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
      <RemoveButton name={name} onPress={remove} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET + SPACING.xs,
    height: TOUCH_TARGET + SPACING.lg,
  },
  text: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md },
});

export default FavoriteEditRow;
