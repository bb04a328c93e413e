import Search from 'lucide-react-native/icons/search';
import { Fragment } from 'react';
import Card from '../components/common/Card.js';
import ListRow from '../components/common/ListRow.js';
import RouteBadge from '../components/common/RouteBadge.js';
import Screen from '../components/common/Screen.js';
import SectionLabel from '../components/common/SectionLabel.js';
import { getSpokenRouteName } from '../domain/stops/routeNames.js';
import { useSystemMap } from '../hooks/map/useSystemOverlays.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';

const SECTIONS = [
  { mode: 'rail', title: 'L lines' },
  { mode: 'commuter', title: 'Metra lines' },
];

/** "Red Line", or "Metra UP-N, Union Pacific North". */
const getSpokenLineName = (route) =>
  route.mode === 'rail' ? route.longName : `${getSpokenRouteName(route)}, ${route.longName}`;

/** The system map as a list, which a screen reader can use. */
const LinesScreen = ({ navigation, route: { params } }) => {
  const catalog = useStopCatalog();
  const lines = useSystemMap()
    .railLines.map((line) => ({ ...line, route: catalog.getRoute(line.routeId) }))
    .sort((first, second) => first.route.longName.localeCompare(second.route.longName));

  const renderLine = ({ route, stationIds }) => (
    <ListRow
      key={route.id}
      leading={<RouteBadge route={route} />}
      title={route.longName}
      subtitle={`${stationIds.length} stations`}
      label={`${getSpokenLineName(route)}, ${stationIds.length} stations`}
      onPress={() => navigation.navigate('LineStations', { ...params, routeId: route.id })}
    />
  );

  return (
    <Screen title="Lines and stations">
      <Card>
        <ListRow
          icon={Search}
          title="Find a bus stop or station"
          subtitle="By name, route or stop number"
          onPress={() => navigation.navigate('Search', { purpose: 'stop' })}
        />
      </Card>
      {SECTIONS.map(({ mode, title }) => (
        <Fragment key={mode}>
          <SectionLabel>{title}</SectionLabel>
          <Card isList>{lines.filter(({ route }) => route.mode === mode).map(renderLine)}</Card>
        </Fragment>
      ))}
    </Screen>
  );
};

export default LinesScreen;
