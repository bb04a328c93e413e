import { useNavigation } from '@react-navigation/native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bus from 'lucide-react-native/icons/bus';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import TramFront from 'lucide-react-native/icons/tram-front';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { useBoardFilter } from '../../hooks/boards/useBoardFilter.js';
import { useOrigin } from '../../hooks/boards/useOrigin.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { enableLocation } from '../../store/boards/locationTracking.js';
import { formatCount } from '../../utils/text.js';
import Chip from '../common/Chip.js';

const MODE_CHIPS = [
  { value: 'bus', icon: Bus, text: 'Bus', label: 'Buses only' },
  { value: 'rail', icon: TramFront, text: 'L', label: 'L trains only' },
];

const MAX_NAMED_ROUTE_COUNT = 2;

/** The sort and the filters of a board. Active filters move to the front, to stay in view. */
const FilterChips = ({ board, style }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const catalog = useStopCatalog();
  const { isManual } = useOrigin();
  const { filter, sort, setSort, setStepFreeOnly, changeFilter } = useBoardFilter(board);
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: 0, animated: false });
  }, [filter, isManual]);

  const { mode, routeIds, catchableOnly, stepFreeOnly } = filter;
  const [sortText, otherSort] =
    sort === 'distance' ? ['Distance', 'earliest'] : ['Earliest', 'distance'];
  const [routesTitle, routeNoun] = board === 'metra' ? ['Lines', 'line'] : ['Routes', 'route'];
  const routesText =
    routeIds.length > MAX_NAMED_ROUTE_COUNT
      ? formatCount(routeIds.length, routeNoun)
      : routeIds.map((routeId) => catalog.getRoute(routeId).shortName).join(', ');

  const chips = [
    isManual && {
      id: 'location',
      icon: LocateFixed,
      text: 'Use my location',
      onPress: () => dispatch(enableLocation()),
    },
    {
      id: 'sort',
      icon: ArrowUpDown,
      text: sortText,
      label: `Sorted by ${sort}. Sort by ${otherSort}`,
      onPress: () => setSort(otherSort),
    },
    {
      id: 'catchable',
      icon: Check,
      text: 'Catchable',
      label: 'Catchable only',
      isSelected: catchableOnly,
      onPress: () => changeFilter({ catchableOnly: !catchableOnly }),
    },
    {
      id: 'stepFree',
      icon: Accessibility,
      text: 'Step-free',
      label: 'Step-free only',
      isSelected: stepFreeOnly,
      onPress: () => setStepFreeOnly(!stepFreeOnly),
    },
    ...(board === 'nearby' ? MODE_CHIPS : []).map(({ value, ...chip }) => ({
      ...chip,
      id: value,
      isSelected: mode === value,
      onPress: () => changeFilter({ mode: mode === value ? null : value }),
    })),
    routeIds.length > 0 && {
      id: 'selectedRoutes',
      icon: X,
      text: routesText,
      label: `Only ${routesText}`,
      isSelected: true,
      onPress: () => changeFilter({ routeIds: [] }),
    },
    {
      id: 'routes',
      icon: Route,
      text: routesTitle,
      label: `Choose ${routeNoun}s`,
      onPress: () => navigation.navigate('BoardFilter', { board }),
    },
  ].filter(Boolean);
  const orderedChips = [
    ...chips.filter((chip) => chip.isSelected),
    ...chips.filter((chip) => !chip.isSelected),
  ];

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
    >
      {orderedChips.map(({ id, ...chip }) => (
        <Chip key={id} {...chip} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});

export default FilterChips;
