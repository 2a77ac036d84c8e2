import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import MapboxCanvas from './MapboxCanvas';
import { downloadPack, removePack } from './mapboxPacks';
import PlaceMap from './PlaceMap';

const UNAVAILABLE_MAP = {
  isAvailable: false,
  MapView: () => null,
  downloadPack: async () => ({ byteCount: 0 }),
  removePack: async () => {},
};

/** Android crashes when a Mapbox view is created before the access token is set. */
export function createMapboxMap(accessToken) {
  if (!accessToken) return UNAVAILABLE_MAP;

  // Deferred to first use, since background tasks load this module too and need no map.
  let configurationPromise = null;
  function configureMapbox() {
    configurationPromise ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
    return configurationPromise;
  }

  function ConfiguredCanvas(props) {
    const [isConfigured, setIsConfigured] = useState(false);
    useEffect(() => {
      configureMapbox().then(() => setIsConfigured(true));
    }, []);
    return isConfigured ? <MapboxCanvas {...props} /> : null;
  }

  return {
    isAvailable: true,
    MapView: (props) => <PlaceMap {...props} Canvas={ConfiguredCanvas} />,
    downloadPack: (options) => configureMapbox().then(() => downloadPack(options)),
    removePack: (name) => configureMapbox().then(() => removePack(name)),
  };
}
