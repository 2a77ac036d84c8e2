import { useState } from 'react';
import { useDependencies } from '../../common/dependencies';
import { saveLastViewport } from '../../places/hooks/useLastViewport';
import { prefetchNearestPlaces } from '../../places/services/placeService';
import { getBoundsArea, getNearbyBounds, getViewportArea } from '../services/exploreArea';

/**
 * Holds the `area` that the list shows. When the user moves the map, the list stays as it is and
 * `hasMapMoved` is true until `searchVisibleArea` is called. `isAreaChosen` is false until either
 * the user or the app has left `initialViewport`.
 */
export function useExploreArea(mapRef, { summaries, initialViewport, onAreaChosen }) {
  const dependencies = useDependencies();
  const [area, setArea] = useState(() => getViewportArea(initialViewport));
  const [movedArea, setMovedArea] = useState(null);
  const [isAreaChosen, setIsAreaChosen] = useState(false);

  function selectArea(nextArea) {
    setArea(nextArea);
    setMovedArea(null);
  }

  function prefetchPlaces(center) {
    // A failure only means that each place loads when it is opened.
    prefetchNearestPlaces(dependencies, summaries, center).catch(() => null);
  }

  function handleCameraIdle({ isUserGesture, ...viewport }) {
    saveLastViewport(dependencies.storage, viewport);
    // The momentum that follows a drag is not reported as a gesture.
    if (isUserGesture || movedArea) {
      setMovedArea(getViewportArea(viewport));
      setIsAreaChosen(true);
    } else {
      selectArea(getViewportArea(viewport));
    }
  }

  function searchVisibleArea() {
    selectArea(movedArea);
    onAreaChosen();
    prefetchPlaces(movedArea.center);
  }

  function showBounds(bounds) {
    selectArea(getBoundsArea(bounds));
    setIsAreaChosen(true);
    onAreaChosen();
    mapRef.current?.fitBounds(bounds);
  }

  function showNearby(position) {
    showBounds(getNearbyBounds(summaries, position));
    prefetchPlaces(position);
  }

  return {
    area,
    visibleArea: movedArea ?? area,
    hasMapMoved: movedArea !== null,
    isAreaChosen,
    handleCameraIdle,
    searchVisibleArea,
    showBounds,
    showNearby,
  };
}
