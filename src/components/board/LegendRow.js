import { View } from 'react-native';
import ListRow from '../common/ListRow.js';
import TimeChip from './TimeChip.js';

/** Explains one kind of TimeChip beside an example. `departure` holds its realtime, untracked or cancelled flag. */
const LegendRow = ({
  title,
  subtitle,
  minutes,
  status = 'comfortable',
  isStale = false,
  departure = { realtime: true },
}) => (
  <ListRow
    title={title}
    subtitle={subtitle}
    leading={
      <View aria-hidden>
        <TimeChip time={{ departure, departsAt: 0, minutes, status, isStale }} />
      </View>
    }
  />
);

export default LegendRow;
