import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { isFilterActive } from '../../domain/boards/boardFilter.js';
import { useBoardFilter } from '../../hooks/boards/useBoardFilter.js';
import IconButton from '../common/IconButton.js';
import ScreenHeader from '../common/ScreenHeader.js';

/** A board's title with its search and filter buttons. `children` sit under the title. */
const BoardHeader = ({ board, title, children }) => {
  const navigation = useNavigation();
  const isFiltered = isFilterActive(useBoardFilter(board).filter);
  const actions = (
    <>
      <IconButton
        icon={Search}
        label="Search stops"
        onPress={() => navigation.navigate('Search', { purpose: 'stop' })}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={isFiltered ? 'Filters, active' : 'Filters'}
        hasDot={isFiltered}
        onPress={() => navigation.navigate('BoardFilter', { board })}
      />
    </>
  );

  return (
    <ScreenHeader isTab title={title} actions={actions}>
      {children}
    </ScreenHeader>
  );
};

export default BoardHeader;
