import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { useServices } from '../../hooks/useServices.js';
import { favoriteMoved } from '../../store/favorites/favoritesSlice.js';
import Footnote from '../common/Footnote.js';
import { useContentStyle } from '../common/Screen.js';
import ExtraFavoritesHeader from './ExtraFavoritesHeader.js';
import FavoriteEditRow from './FavoriteEditRow.js';

/** Reorders and removes favorites. `extras` are over the limit, and can only be removed. */
const FavoritesEditor = ({ favorites, extras }) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const contentStyle = useContentStyle({ isTab: true });
  const scrollableRef = useAnimatedRef();
  const movableCount = favorites.length;

  const renderRow = useCallback(
    ({ item: favorite }) => {
      function moveFavorite(position) {
        dispatch(favoriteMoved({ id: favorite.id, position }));
        AccessibilityInfo.announceForAccessibility(
          `${favorite.stopName} moved to ${position + 1} of ${movableCount}`,
        );
      }
      return (
        <FavoriteEditRow favorite={favorite} movableCount={movableCount} onMove={moveFavorite} />
      );
    },
    [dispatch, movableCount],
  );

  return (
    <Animated.ScrollView ref={scrollableRef} contentContainerStyle={contentStyle}>
      <Sortable.Grid
        customHandle
        data={favorites}
        renderItem={renderRow}
        rowGap={SPACING.sm}
        overDrag="vertical"
        activeItemScale={1.03}
        dragActivationDelay={0}
        scrollableRef={scrollableRef}
        onOrderChange={() => haptics.playSelection()}
        onDragEnd={({ key, toIndex }) => dispatch(favoriteMoved({ id: key, position: toIndex }))}
      />
      {movableCount > 1 && (
        <Footnote isCentered>Drag to reorder. Your boards use the same order.</Footnote>
      )}
      {extras.length > 0 && <ExtraFavoritesHeader />}
      {extras.map((favorite) => (
        <FavoriteEditRow key={favorite.id} favorite={favorite} />
      ))}
    </Animated.ScrollView>
  );
};

export default FavoritesEditor;
