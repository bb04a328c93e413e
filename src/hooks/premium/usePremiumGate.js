import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useIsPremium } from './useIsPremium.js';

/**
 * Returns a function of (feature, onAllowed). It calls onAllowed for a subscriber, and otherwise
 * opens the Premium screen on that feature.
 */
export function usePremiumGate() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  return useCallback(
    (feature, onAllowed) => (isPremium ? onAllowed() : navigation.navigate('Premium', { feature })),
    [isPremium, navigation],
  );
}
