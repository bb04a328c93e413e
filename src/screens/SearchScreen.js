import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Divider from '../components/common/Divider.js';
import EmptyState from '../components/common/EmptyState.js';
import IconButton from '../components/common/IconButton.js';
import Screen, { useContentStyle } from '../components/common/Screen.js';
import SectionLabel from '../components/common/SectionLabel.js';
import TextField from '../components/common/TextField.js';
import StartingPointOptions from '../components/search/StartingPointOptions.js';
import StopResultRow from '../components/search/StopResultRow.js';
import { RADII, SPACING } from '../config/theme.js';
import { findNearestStations, isInRegion } from '../domain/nearbySet.js';
import { useOrigin } from '../hooks/useOrigin.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';
import { useStopSearch } from '../hooks/useStopSearch.js';
import { useTheme } from '../hooks/useTheme.js';
import { manualPointChosen } from '../store/boards/locationSlice.js';

/** State and Madison, which orders the results for a rider with no position in the region. */
const DOWNTOWN = { lat: 41.882, lon: -87.6278 };

const SUGGESTION_COUNT = 6;
const MAX_QUERY_LENGTH = 80;

/** With params.purpose 'stop' a result opens Stop Detail; with 'point' it becomes the manual point. */
const SearchScreen = ({ navigation, route: { params } }) => {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const catalog = useStopCatalog();
  const { anchor } = useOrigin();
  // Fixed when the screen opens, so that results keep their order while the rider moves.
  const [point] = useState(anchor && isInRegion(anchor) ? anchor : null);
  const [query, setQuery] = useState('');
  const matches = useStopSearch(query, point ?? DOWNTOWN);
  const suggestions = useMemo(
    () => findNearestStations(catalog, point ?? DOWNTOWN, SUGGESTION_COUNT),
    [catalog, point],
  );
  const hasQuery = query.trim() !== '';
  const stops = hasQuery ? matches : suggestions;

  function selectStop({ id, lat, lon, name }) {
    if (params.purpose === 'stop') return navigation.navigate('StopDetail', { stopId: id });
    dispatch(manualPointChosen({ lat, lon, name }));
    return navigation.goBack();
  }

  const renderStop = ({ item, index }) => (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.firstRow,
        index === stops.length - 1 && styles.lastRow,
      ]}
    >
      {index > 0 && <Divider />}
      <StopResultRow stop={item} point={point} onPress={() => selectStop(item)} />
    </View>
  );

  return (
    <Screen hasOwnList title={params.purpose === 'stop' ? 'Search' : 'Starting point'}>
      <TextField
        label="Stop name, route or stop number"
        isLabelHidden
        placeholder="Stop, route or stop number"
        icon={Search}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        trailing={
          query !== '' && (
            <IconButton
              icon={X}
              variant="plain"
              color="secondaryText"
              label="Clear search"
              onPress={() => setQuery('')}
            />
          )
        }
        style={styles.field}
      />
      <FlatList
        data={stops}
        renderItem={renderStop}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          hasQuery ? null : (
            <View style={styles.header}>
              <StartingPointOptions purpose={params.purpose} />
              <SectionLabel>{point ? 'Nearest stations' : 'Downtown stations'}</SectionLabel>
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No stops found"
            message="Try two cross streets, a station, a route, or the number on the bus stop sign."
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: { gap: 0 },
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});

export default SearchScreen;
