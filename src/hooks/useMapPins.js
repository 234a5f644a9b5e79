// The Map's pins, what a press on each does, and the list that stands in for them.
import sortBy from 'lodash/sortBy.js';
import { useCallback, useMemo, useState } from 'react';

import { formatCount } from '../../domain/format.js';
import {
  getBoundsCenter,
  getDiagonalM,
  getDistanceM,
  getEnclosingBounds,
  getFramingBounds,
  isInBounds,
} from '../../domain/geo.js';
import { useShowError, useShowToast } from '../components/feedback/Toast.js';
import { buildMarkerPin } from '../components/map/AppMap.js';
import { getClusterPinName } from '../theme/pins.js';
import { useVisitedIds } from './useHistory.js';
import { useMarkerFilter } from './useMarkerFilter.js';
import { useViewportPins } from './useMarkerQueries.js';
import { useOpenMarker } from './useOpenMarker.js';
import { useServices } from './useServices.js';

// Pins closer than this overlap even at the closest zoom.
const SAME_POSITION_DISTANCE_M = 15;
const MAX_LISTED_MARKER_COUNT = 50;
const CLOSEST_MARKER_COUNT = 3;
const EMPTY_VIEWPORT = { markers: [], clusters: [] };

function buildClusterPin({ id, lat, lng, count, bounds }) {
  return { id, lat, lng, bounds, imageName: getClusterPinName(count), label: formatCount(count, 'marker') };
}

function buildSamePositionList(markers) {
  return { title: 'At this location', markers, totalCount: markers.length, isVisible: true };
}

export function useMapPins({ mapRef, bounds }) {
  const services = useServices();
  const openMarker = useOpenMarker();
  const showToast = useShowToast();
  const showError = useShowError();
  const visitedIds = useVisitedIds();
  const filter = useMarkerFilter();
  const viewportQuery = useViewportPins(bounds);
  const { markers, clusters } = viewportQuery.data ?? EMPTY_VIEWPORT;
  const [list, setList] = useState({ title: '', markers: [], totalCount: 0, isVisible: false });

  const pins = useMemo(
    () => [
      ...markers.map((marker) => buildMarkerPin(marker, visitedIds.has(marker.id))),
      ...clusters.map(buildClusterPin),
    ],
    [markers, clusters, visitedIds],
  );

  const handlePinPress = useCallback(
    async ({ marker, bounds: clusterBounds }) => {
      if (marker) openMarker(marker);
      else if (getDiagonalM(clusterBounds) > SAME_POSITION_DISTANCE_M)
        mapRef.current.showBounds(clusterBounds);
      else
        setList(
          buildSamePositionList(
            (await services.markers.getMarkersInBounds(clusterBounds, { filter })).markers,
          ),
        );
    },
    [filter, mapRef, openMarker, services],
  );

  function handleClusterPress(clusteredPins) {
    const canSeparate = getDiagonalM(getEnclosingBounds(clusteredPins)) > SAME_POSITION_DISTANCE_M;
    if (canSeparate) mapRef.current.showBounds(getFramingBounds(clusteredPins, 0));
    else setList(buildSamePositionList(clusteredPins.map((pin) => pin.marker)));
  }

  async function listMarkersInView() {
    const origin = getBoundsCenter(bounds);
    const isInView = (position) => isInBounds(position, bounds);
    try {
      // A cluster holds only a count, so its markers must be read.
      const candidates =
        clusters.length === 0
          ? markers
          : (await services.markers.getNearestMarkers({ origin, count: MAX_LISTED_MARKER_COUNT, filter }))
              .markers;
      const sortedMarkers = sortBy(candidates.filter(isInView), (marker) => getDistanceM(origin, marker));
      const listedMarkers = sortedMarkers.slice(0, MAX_LISTED_MARKER_COUNT);
      const pinnedCount = clusters
        .filter(isInView)
        .reduce((sum, { count }) => sum + count, markers.filter(isInView).length);
      setList({
        title: 'In view',
        markers: listedMarkers,
        totalCount: Math.max(pinnedCount, listedMarkers.length),
        isVisible: true,
      });
    } catch (error) {
      showError(error);
    }
  }

  async function showClosestMarkers() {
    const origin = getBoundsCenter(bounds);
    try {
      const closest = await services.markers.getNearestMarkers({
        origin,
        count: CLOSEST_MARKER_COUNT,
        filter,
      });
      if (closest.markers.length > 0)
        mapRef.current.showBounds(getFramingBounds([origin, ...closest.markers]));
      else showToast({ message: 'Your filters leave no marker to visit.' });
    } catch (error) {
      showError(error);
    }
  }

  return {
    pins,
    viewportQuery,
    list,
    closeList: () => setList({ ...list, isVisible: false }),
    handlePinPress,
    handleClusterPress,
    listMarkersInView,
    showClosestMarkers,
  };
}
