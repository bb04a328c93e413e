import { useNavigation } from '@react-navigation/native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bus from 'lucide-react-native/icons/bus';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import TramFront from 'lucide-react-native/icons/tram-front';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { useBoardFilter } from '../../hooks/useBoardFilter.js';
import { useOrigin } from '../../hooks/useOrigin.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { enableLocation } from '../../store/boards/locationTracking.js';
import { formatCount } from '../../utils/text.js';
import Chip from '../common/Chip.js';

const MODE_CHIPS = {
  bus: { icon: Bus, text: 'Bus', label: 'Buses only' },
  rail: { icon: TramFront, text: 'L', label: 'L trains only' },
};

const MAX_NAMED_ROUTE_COUNT = 2;

/** The sort and the filters of a board. Active mode and route filters move to the front, to stay in view. */
const FilterChips = ({ board, style }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const catalog = useStopCatalog();
  const { isManual } = useOrigin();
  const { filter, sort, setSort, setStepFreeOnly, changeFilter } = useBoardFilter(board);
  const { mode, routeIds, catchableOnly, stepFreeOnly } = filter;
  const routeNoun = board === 'metra' ? 'line' : 'route';
  const routesText =
    routeIds.length > MAX_NAMED_ROUTE_COUNT
      ? formatCount(routeIds.length, routeNoun)
      : routeIds.map((routeId) => catalog.getRoute(routeId).shortName).join(', ');
  const [sortText, otherSort] =
    sort === 'distance' ? ['Distance', 'earliest'] : ['Earliest', 'distance'];

  return (
    // A new key scrolls back to the start, where a newly active filter is.
    <ScrollView
      key={`${mode}|${routeIds.length > 0}`}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
    >
      {mode && (
        <Chip
          {...MODE_CHIPS[mode]}
          icon={X}
          isSelected
          onPress={() => changeFilter({ mode: null })}
        />
      )}
      {routeIds.length > 0 && (
        <Chip
          icon={X}
          text={routesText}
          label={`Only ${routesText}`}
          isSelected
          onPress={() => changeFilter({ routeIds: [] })}
        />
      )}
      {isManual && (
        <Chip
          icon={LocateFixed}
          text="Use my location"
          onPress={() => dispatch(enableLocation())}
        />
      )}
      <Chip
        icon={ArrowUpDown}
        text={sortText}
        label={`Sorted by ${sort}. Sort by ${otherSort}`}
        onPress={() => setSort(otherSort)}
      />
      <Chip
        icon={Check}
        text="Catchable"
        label="Catchable only"
        isSelected={catchableOnly}
        onPress={() => changeFilter({ catchableOnly: !catchableOnly })}
      />
      <Chip
        icon={Accessibility}
        text="Step-free"
        label="Step-free only"
        isSelected={stepFreeOnly}
        onPress={() => setStepFreeOnly(!stepFreeOnly)}
      />
      {board === 'nearby' &&
        !mode &&
        Object.entries(MODE_CHIPS).map(([value, chip]) => (
          <Chip
            key={value}
            {...chip}
            isSelected={false}
            onPress={() => changeFilter({ mode: value })}
          />
        ))}
      <Chip
        icon={Route}
        text={board === 'metra' ? 'Lines' : 'Routes'}
        label={`Choose ${routeNoun}s`}
        onPress={() => navigation.navigate('BoardFilter', { board })}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

export default FilterChips;
