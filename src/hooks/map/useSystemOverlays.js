import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { createCollection } from '../../domain/map/features.js';
import { createBusLineLayers, createRailLineLayers } from '../../domain/map/lineLayers.js';
import {
  createBusStopLayers,
  createSelectedStopLayers,
  createStationLayers,
  RIDER_LAYERS,
} from '../../domain/map/stopLayers.js';
import {
  createBusLineData,
  createBusStopData,
  createRailLineData,
  createRiderData,
  createSelectedStopData,
  createStationData,
} from '../../domain/map/systemFeatures.js';
import { useServices } from '../useServices.js';
import { useStopCatalog } from '../useStopCatalog.js';
import { useTheme } from '../useTheme.js';

const NO_DATA = createCollection([]);
const NO_ITEMS = [];
const NO_OUTAGES = new Map();

const getRailLineData = weakMapMemoize(createRailLineData);
const getBusLineData = weakMapMemoize(createBusLineData);
const getBusStopData = weakMapMemoize(createBusStopData);

export const useSystemMap = () => useServices().bundledData.loadSystemMap();

/**
 * Returns the overlays of the transit network, bottom first. `modes` shows and hides lines by
 * changing layers alone, so data reaches the map again only when its own argument changes.
 */
export function useSystemOverlays({
  modes,
  stations = NO_ITEMS,
  outages = NO_OUTAGES,
  busLines,
  busStops,
  selectedStop,
  riderPoint,
  hasLineNames = false,
}) {
  const theme = useTheme();
  const catalog = useStopCatalog();
  const systemMap = useSystemMap();

  const layers = useMemo(
    () => ({
      busLines: createBusLineLayers({ isVisible: modes.bus }, theme),
      railLines: createRailLineLayers(
        { routes: catalog.routes, modes, hasNames: hasLineNames },
        theme,
      ),
      busStops: createBusStopLayers({ isVisible: modes.bus }, theme),
      stations: createStationLayers({ selectedStopId: selectedStop?.id ?? '' }, theme),
      selectedStop: createSelectedStopLayers(theme),
    }),
    [catalog, hasLineNames, modes, selectedStop, theme],
  );
  const stationData = useMemo(
    () => createStationData(systemMap, stations, outages),
    [outages, stations, systemMap],
  );
  const selectedStopData = useMemo(
    () => (selectedStop ? createSelectedStopData(systemMap, selectedStop) : NO_DATA),
    [selectedStop, systemMap],
  );
  const riderData = useMemo(
    () => (riderPoint ? createRiderData(riderPoint) : NO_DATA),
    [riderPoint],
  );

  return useMemo(
    () => [
      {
        id: 'bus-lines',
        data: busLines ? getBusLineData(busLines, catalog) : NO_DATA,
        layers: layers.busLines,
      },
      { id: 'rail-lines', data: getRailLineData(systemMap, catalog), layers: layers.railLines },
      {
        id: 'bus-stops',
        data: busStops ? getBusStopData(busStops) : NO_DATA,
        layers: layers.busStops,
      },
      { id: 'stations', data: stationData, layers: layers.stations },
      // Under the selected stop, whose name must always find room.
      { id: 'rider', data: riderData, layers: RIDER_LAYERS },
      { id: 'selected-stop', data: selectedStopData, layers: layers.selectedStop },
    ],
    [busLines, busStops, catalog, layers, riderData, selectedStopData, stationData, systemMap],
  );
}
