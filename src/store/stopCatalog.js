import { weakMapMemoize } from '@reduxjs/toolkit';
import { createStopCatalog } from '../domain/stops/stopCatalog.js';

/** Returns the catalog of services.bundledData, built on first use. */
export const getStopCatalog = weakMapMemoize((services) =>
  createStopCatalog(services.bundledData.loadStopList()),
);
