import { useEffect, useState } from 'react';
import { useServices } from '../useServices.js';

/** Loads the store's plan. `offer` is null after a failure, and `reloadOffer` tries again. */
export function useOffer() {
  const { billing } = useServices();
  const [{ offer, isLoading }, setResult] = useState({ offer: null, isLoading: true });

  useEffect(() => {
    if (!isLoading) return;
    billing
      .getOffers()
      .catch(() => [])
      .then((offers) => setResult({ offer: offers[0] ?? null, isLoading: false }));
  }, [billing, isLoading]);

  return { offer, isLoading, reloadOffer: () => setResult({ offer: null, isLoading: true }) };
}
