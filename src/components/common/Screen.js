import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import ScreenHeader from './ScreenHeader.js';

/** Returns the contentContainerStyle of a screen's own list. The tab bar covers a tab's bottom inset. */
export function useContentStyle({ isTab } = {}) {
  const insets = useSafeAreaInsets();
  return {
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg + (isTab ? 0 : insets.bottom),
  };
}

/**
 * A page with safe areas, a header when `title` is given, scrolling content and a pinned `footer`
 * that stays above the keyboard. With hasOwnList, the children do the scrolling.
 */
const Screen = ({ title, isTab, actions, footer, hasOwnList, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle({ isTab: isTab || Boolean(footer) });

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isTab}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {Boolean(title) && <ScreenHeader title={title} isTab={isTab} actions={actions} />}
      {hasOwnList ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
}));

export default Screen;
