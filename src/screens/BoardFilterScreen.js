import Accessibility from 'lucide-react-native/icons/accessibility';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import RouteOption from '../components/board/RouteOption.js';
import Button from '../components/common/Button.js';
import SectionLabel from '../components/common/SectionLabel.js';
import SegmentedControl from '../components/common/SegmentedControl.js';
import SheetScreen from '../components/common/SheetScreen.js';
import SwitchRow from '../components/common/SwitchRow.js';
import { SPACING } from '../config/theme.js';
import { isFilterActive } from '../domain/boards/boardFilter.js';
import { findFilterRoutes } from '../domain/boards/nearbySet.js';
import { useBoardFilter } from '../hooks/boards/useBoardFilter.js';
import { useOrigin } from '../hooks/boards/useOrigin.js';
import { useFavoritesScope } from '../hooks/favorites/useFavorites.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';

const SORT_OPTIONS = [
  { value: 'distance', text: 'Nearest stop' },
  { value: 'earliest', text: 'Earliest departure' },
];

const MODE_OPTIONS = [
  { value: null, text: 'All' },
  { value: 'bus', text: 'Bus' },
  { value: 'rail', text: 'L' },
];

/** Changes apply at once to the board behind the sheet. */
const BoardFilterScreen = ({ navigation, route: { params } }) => {
  const { board } = params;
  const catalog = useStopCatalog();
  const { anchor } = useOrigin();
  const favoriteRouteIds = useFavoritesScope().routeIds;
  const { filter, sort, setSort, setStepFreeOnly, changeFilter, clearFilter } =
    useBoardFilter(board);
  const { mode, routeIds } = filter;
  const routes = useMemo(
    () =>
      findFilterRoutes(catalog, anchor, {
        board,
        extraRouteIds: [...favoriteRouteIds, ...routeIds],
      }),
    [anchor, board, catalog, favoriteRouteIds, routeIds],
  ).filter((route) => !mode || route.mode === mode);

  const toggleRoute = (routeId) =>
    changeFilter({
      routeIds: routeIds.includes(routeId)
        ? routeIds.filter((id) => id !== routeId)
        : [...routeIds, routeId],
    });

  return (
    <SheetScreen title="Sort and filter">
      <SegmentedControl label="Sort by" options={SORT_OPTIONS} value={sort} onChange={setSort} />
      <View style={styles.switches}>
        <SwitchRow
          icon={Check}
          tone="success"
          title="Catchable only"
          subtitle="Hide times you can’t make"
          isOn={filter.catchableOnly}
          onChange={(catchableOnly) => changeFilter({ catchableOnly })}
        />
        <SwitchRow
          icon={Accessibility}
          title="Step-free only"
          subtitle="Hide stations without confirmed access"
          isOn={filter.stepFreeOnly}
          onChange={setStepFreeOnly}
        />
      </View>
      {routes.length > 0 && (
        <SectionLabel style={styles.label}>{board === 'metra' ? 'Lines' : 'Routes'}</SectionLabel>
      )}
      {board === 'nearby' && (
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(value) => changeFilter({ mode: value })}
        />
      )}
      <View style={styles.routes}>
        {routes.map((route) => (
          <RouteOption
            key={route.id}
            route={route}
            isSelected={routeIds.includes(route.id)}
            onPress={() => toggleRoute(route.id)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Clear all"
          disabled={!isFilterActive(filter)}
          onPress={clearFilter}
          style={styles.action}
        />
        <Button label="Done" onPress={() => navigation.goBack()} style={styles.action} />
      </View>
    </SheetScreen>
  );
};

const styles = StyleSheet.create({
  switches: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  label: { marginTop: 0 },
  routes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1, minWidth: '45%' },
});

export default BoardFilterScreen;
