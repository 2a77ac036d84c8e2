import { useEffect, useState } from 'react';
import { useDependencies } from '../../common/dependencies';
import { readJson, tryWriteJson } from '../../common/storage/jsonStorage';

const LAST_VIEWPORT_KEY = 'lastViewport';
const WORLD_VIEWPORT = { center: { lat: 38, lng: -10 }, zoom: 0.9, bounds: null };

export function saveLastViewport(storage, viewport) {
  return tryWriteJson(storage, LAST_VIEWPORT_KEY, viewport);
}

/** Returns the `{ center, zoom, bounds }` saved before mount, or the world view; null until read. */
export function useLastViewport() {
  const { storage } = useDependencies();
  const [viewport, setViewport] = useState(null);

  useEffect(() => {
    readJson(storage, LAST_VIEWPORT_KEY).then((stored) => {
      setViewport(stored?.center ? stored : WORLD_VIEWPORT);
    });
  }, [storage]);

  return viewport;
}
