import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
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
import { useStopSearch } from '../hooks/boards/useStopSearch.js';
import { createUseStyles, useTheme } from '../hooks/useTheme.js';
import { manualPointChosen } from '../store/boards/locationSlice.js';

const TITLES = { stop: 'Search', point: 'Starting point', alarm: 'Alarm for which stop?' };

const MAX_QUERY_LENGTH = 80;

/** By params.purpose, a result opens Stop Detail, becomes the manual point or starts an alarm. */
const SearchScreen = ({ navigation, route: { params } }) => {
  const { purpose } = params;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const dispatch = useDispatch();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const { stops, isSuggested, point } = useStopSearch(query);

  function selectStop({ id: stopId, lat, lon, name }) {
    if (purpose === 'stop') navigation.navigate('StopDetail', { stopId });
    else if (purpose === 'alarm') navigation.replace('AlarmEditor', { stopId });
    else {
      dispatch(manualPointChosen({ lat, lon, name }));
      navigation.goBack();
    }
  }

  const renderStop = ({ item, index }) => (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === stops.length - 1 && styles.lastRow,
      ]}
    >
      {index > 0 && <Divider />}
      <StopResultRow stop={item} point={point} onPress={() => selectStop(item)} />
    </View>
  );

  return (
    <Screen hasOwnList title={TITLES[purpose]}>
      <TextField
        label="Stop name, route or stop number"
        isLabelHidden
        placeholder={isLargeText ? 'Stop or route' : 'Stop, route or number'}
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
          isSuggested ? (
            <View style={styles.header}>
              {purpose !== 'alarm' && <StartingPointOptions purpose={purpose} />}
              <SectionLabel>Suggestions</SectionLabel>
            </View>
          ) : null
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

const useStyles = createUseStyles(({ colors }) => ({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: { gap: 0 },
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));

export default SearchScreen;
