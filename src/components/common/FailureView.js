import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView } from 'react-native';
import { createUseStyles } from '../../hooks/useTheme.js';
import EmptyState from './EmptyState.js';

/** Fills the screen after an error that left nothing else to show. */
const FailureView = ({ onRetry }) => {
  const styles = useStyles();

  return (
    <ScrollView style={styles.view} contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message="Your favorites, alarms and trip are still saved."
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    </ScrollView>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  view: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));

export default FailureView;
