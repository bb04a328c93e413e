import { Suspense, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, Text } from 'react-native';
import { COLORS, SPACING } from '../../src/config/theme.js';

const LoadedPreview = ({ pendingPreview, children }) => children(use(pendingPreview));

const renderFailure = ({ error }) => (
  <Text role="alert" style={styles.failure}>
    {`The preview could not start. Is "npm run dev" running?\n\n${error.message}`}
  </Text>
);

/** Renders `children(preview)` once `pendingPreview` resolves, or the reason that it did not. */
const PreviewLoader = (props) => (
  <ErrorBoundary fallbackRender={renderFailure}>
    <Suspense>
      <LoadedPreview {...props} />
    </Suspense>
  </ErrorBoundary>
);

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    paddingHorizontal: SPACING.xl,
    paddingTop: 96,
    color: COLORS.light.tooLate,
    backgroundColor: COLORS.light.surface,
  },
});

export default PreviewLoader;
