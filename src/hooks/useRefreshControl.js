import { useTheme } from './useTheme.js';

/** Returns the props of a RefreshControl that pulls to refresh a source with { isRefreshing, refresh }. */
export function useRefreshControl({ isRefreshing, refresh }) {
  const { colors } = useTheme();
  return {
    refreshing: isRefreshing,
    onRefresh: refresh,
    tintColor: colors.secondaryText,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
